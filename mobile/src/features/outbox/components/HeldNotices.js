import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import Notice from '../../../components/Notice';
import { selectSendingFails } from '../../../data/connection/connectionSlice';
import { selectOutbox } from '../../../data/outbox/outboxSlice';
import { useSaving } from '../../../data/requests/useSaving';
import { LOST_BY_SERVER } from '../../../data/sending/lostMatches';
import { resendMatches } from '../../../data/sending/sendingThunks';
import { matchCount } from '../../../utils/words';
import ServerTroubleNotice from './ServerTroubleNotice';

/** Brings stuck matches to the top of Home, since their dates may put them far down the list. */
const HeldNotices = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { save, saving } = useSaving();
  const failing = useSelector(selectSendingFails);
  const queued = useSelector(selectOutbox).filter(({ kind }) => kind === 'match');
  const held = queued.filter(item => item.held);
  const waiting = queued.length - held.length;
  const lost = held.filter(item => item.held.code === LOST_BY_SERVER).map(({ id }) => id);
  const refused = held.filter(item => item.held.code !== LOST_BY_SERVER);

  return (
    <>
      {lost.length > 0 && (
        <Notice
          title={`The server lost ${matchCount(lost.length)}`}
          message="It was restored from a backup. This phone still has what you recorded, and your opponents will be asked to confirm again."
          action={{
            label: 'Send again',
            busy: Boolean(saving),
            onPress: () => save(() => dispatch(resendMatches(lost)).unwrap()),
          }}
        />
      )}
      {failing && waiting > 0 && (
        <ServerTroubleNotice subject={`${matchCount(waiting)} ${waiting === 1 ? 'is' : 'are'}`} />
      )}
      {refused.length > 0 && (
        <Notice
          tone="danger"
          title={`${matchCount(refused.length)} could not be sent`}
          action={{
            label: 'See why',
            onPress: () => navigation.navigate('MatchDetail', { id: refused[0].id }),
          }}
        />
      )}
    </>
  );
};

export default HeldNotices;
