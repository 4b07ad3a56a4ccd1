import { useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { may } from '../../../../../rules/actions';
import Button from '../../../components/Button';
import ConfirmSheet from '../../../components/ConfirmSheet';
import { selectOffline } from '../../../data/connection/connectionSlice';
import { selectHistory } from '../../../data/history/historySlice';
import { selectBlockedIds } from '../../../data/players/playersSlice';
import { useSaving } from '../../../data/requests/useSaving';
import { selectPlayerId } from '../../../data/session/sessionSlice';
import { toastShown } from '../../../data/toasts/toastsSlice';
import { countOf } from '../../../utils/words';
import { blockPlayer, unblockPlayer } from '../blockThunks';

const WHAT_A_BLOCK_DOES = [
  'They will not be able to find you, name you in a new result, or edit or correct the matches you share. You get no alerts from them.',
  'They can still answer your results and corrections, and delete or move their own that you have not approved.',
  'They are not told, and you can undo this in Settings.',
].join('\n\n');

const countPendingFrom = (state, playerId) =>
  selectHistory(state).filter(
    match =>
      match.recorder_id === playerId &&
      !match.declined &&
      may('decline', match, selectPlayerId(state)),
  ).length;

const BlockPlayer = ({ player: { id, display_name: name } }) => {
  const dispatch = useDispatch();
  const store = useStore();
  const offline = useSelector(selectOffline);
  const blocked = useSelector(selectBlockedIds).includes(id);
  const { save, saving } = useSaving();
  const [asking, setAsking] = useState(null);

  const change = (action, outcome) =>
    save(async () => {
      await dispatch(action).unwrap();
      dispatch(toastShown(`${name} is ${outcome}.`));
    });
  const block = decline => change(blockPlayer({ id, decline }), 'blocked');
  const press = () =>
    blocked
      ? change(unblockPlayer(id), 'no longer blocked')
      : setAsking({ pending: countPendingFrom(store.getState(), id) });

  return (
    <>
      <Button
        kind="quiet"
        label={`${blocked ? 'Unblock' : 'Block'} ${name}`}
        busy={Boolean(saving)}
        disabled={offline}
        onPress={press}
      />
      {asking && (
        <ConfirmSheet
          title={`Block ${name}?`}
          message={WHAT_A_BLOCK_DOES}
          answers={[
            asking.pending > 0 && {
              label: `Block and decline ${countOf(asking.pending, 'pending result')}`,
              kind: 'danger',
              onPress: () => block(true),
            },
            {
              label: asking.pending > 0 ? 'Only block' : 'Block',
              kind: 'outline',
              onPress: () => block(false),
            },
          ]}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
};

export default BlockPlayer;
