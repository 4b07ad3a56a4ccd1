import { useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { may } from '../../../../../rules/actions';
import Button from '../../../components/Button';
import Question from '../../../components/Question';
import { countOf } from '../../../utils/words';
import { selectPlayerId } from '../../account/sessionSlice';
import { selectHistory } from '../../matches/historySlice';
import { toastShown } from '../../notices/noticesSlice';
import { useSaving } from '../../notices/useSaving';
import { selectOffline } from '../../sync/connectionSlice';
import { selectBlockedIds } from '../playersSlice';
import { blockPlayer, unblockPlayer } from '../playerThunks';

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
        <Question
          title={`Block ${name}?`}
          message="They will not be able to find you, name you in a result or change your shared matches. They are not told. You can undo this in Settings."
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
