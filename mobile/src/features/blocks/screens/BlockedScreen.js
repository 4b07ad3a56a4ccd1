import { useDispatch, useSelector } from 'react-redux';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import ListStatus from '../../../components/ListStatus';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import { selectBlockedIds } from '../../../data/players/playersSlice';
import { loadBlocked } from '../../../data/players/playerThunks';
import { useRemote } from '../../../data/requests/useRemote';
import { useSaving } from '../../../data/requests/useSaving';
import { taggedName, withTags } from '../../../data/timeline/rivals';
import { unblockPlayer } from '../blockThunks';

const BlockedScreen = () => {
  const dispatch = useDispatch();
  const remote = useRemote(loadBlocked, null);
  const blockedIds = useSelector(selectBlockedIds);
  const { save, saving } = useSaving();
  const players = withTags((remote.data ?? []).filter(({ id }) => blockedIds.includes(id)));

  return (
    <Screen title="Blocked players">
      {players.map(player => (
        <Card key={player.id}>
          <Row initial={player.display_name} title={taggedName(player)} />
          <Button
            kind="outline"
            label={`Unblock ${taggedName(player)}`}
            busy={saving === player.id}
            disabled={remote.offline}
            onPress={() => save(() => dispatch(unblockPlayer(player.id)).unwrap(), player.id)}
          />
        </Card>
      ))}
      {remote.data && players.length === 0 && (
        <EmptyState
          icon="account-cancel-outline"
          title="Nobody is blocked"
          message="You can block a player from any match that you share with them."
        />
      )}
      <ListStatus remote={remote} note={remote.offline && 'This list needs a connection.'} />
    </Screen>
  );
};

export default BlockedScreen;
