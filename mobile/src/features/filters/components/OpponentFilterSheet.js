import { useState } from 'react';
import { useSelector } from 'react-redux';

import ListStatus from '../../../components/ListStatus';
import SearchSheet from '../../../components/SearchSheet';
import PlayerRow from '../../players/components/PlayerRow';
import { namedLike } from '../../players/namedLike';
import { selectRivalChoices } from '../choices';

/** Chooses among the people in the player's own record. */
const OpponentFilterSheet = ({ within, onPick, onClose }) => {
  const rivals = useSelector(selectRivalChoices);
  const [query, setQuery] = useState('');
  return (
    <SearchSheet
      title="Filter by opponent"
      searchLabel="Search your opponents"
      query={query}
      onQuery={setQuery}
      onClose={onClose}
      data={namedLike(rivals, query)}
      renderItem={({ item }) => <PlayerRow player={item} onPress={() => onPick(item.key)} />}
      ListEmptyComponent={<ListStatus note={`You have played nobody of that name${within}.`} />}
    />
  );
};

export default OpponentFilterSheet;
