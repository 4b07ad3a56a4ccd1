import { useState } from 'react';

import { MAX_PLAYERS_FOUND } from '../../../../../rules/players';
import { fold } from '../../../../../rules/text';
import ListStatus from '../../../components/ListStatus';
import Row from '../../../components/Row';
import SearchSheet from '../../../components/SearchSheet';
import { searchPlayers } from '../../../data/players/playerThunks';
import { useRemote } from '../../../data/requests/useRemote';
import { withTags } from '../../../data/timeline/rivals';
import { namedLike } from '../namedLike';
import { usePickableRivals } from '../usePickableRivals';
import GuestSheet from './GuestSheet';
import PlayerRow from './PlayerRow';

const TYPING_PAUSE_MS = 250;

/** Past opponents first, then the rest of what the server found. */
const combine = (known, found) => {
  if (!found) return known;
  const byId = new Map(found.map(player => [player.id, { ...player, key: player.id }]));
  // Someone missing from a complete answer has gone private, and can no longer be named.
  const complete = found.length < MAX_PLAYERS_FOUND;
  const familiar = known
    .filter(({ id }) => !id || byId.has(id) || !complete)
    .map(rival => ({ ...rival, ...byId.get(rival.id) }));
  for (const { id } of familiar) byId.delete(id);
  return withTags([...familiar, ...byId.values()]);
};

const noteFor = ({ searching, offline, count }) => {
  if (offline) return 'With no connection, only people you have played before are listed.';
  if (count > 0) return null;
  return searching
    ? 'No player found. They may not have joined yet, may use another name, or may have set their profile to private.'
    : 'Search for your opponent by the name they use here.';
};

const OpponentSheet = ({ title = 'Opponent', startWith = '', playersOnly, onPick, onClose }) => {
  const rivals = usePickableRivals();
  const [query, setQuery] = useState(startWith);
  const [namingGuest, setNamingGuest] = useState(false);
  const searching = Boolean(fold(query));
  const remote = useRemote(searchPlayers, query, { delay: TYPING_PAUSE_MS, enabled: searching });

  if (namingGuest) return <GuestSheet name={query} onPick={onPick} onClose={onClose} />;

  const known = namedLike(rivals, query).filter(({ id }) => id || !playersOnly);
  const players = combine(known, remote.data);
  return (
    <SearchSheet
      title={title}
      searchLabel="Search players by name"
      query={query}
      onQuery={setQuery}
      onClose={onClose}
      data={players}
      renderItem={({ item }) => <PlayerRow player={item} onPress={() => onPick(item)} />}
      ListFooterComponent={
        <ListStatus
          remote={remote}
          note={noteFor({ searching, offline: remote.offline, count: players.length })}
        />
      }
      footer={
        !playersOnly && (
          <Row
            icon="account-plus-outline"
            title="Not on the app"
            end="chevron-right"
            onPress={() => setNamingGuest(true)}
          />
        )
      }
    />
  );
};

export default OpponentSheet;
