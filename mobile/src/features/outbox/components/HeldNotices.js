import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import Notice from '../../../components/Notice';
import { selectSendingFails } from '../../../data/connection/connectionSlice';
import { selectOutbox } from '../../../data/outbox/outboxSlice';
import { LOST_BY_SERVER } from '../../../data/sending/lostMatches';
import { matchCount } from '../../../utils/words';
import LostMatchesNotice from './LostMatchesNotice';
import ServerTroubleNotice from './ServerTroubleNotice';

/** Brings stuck matches to the top of Home, since their dates may put them far down the list. */
const HeldNotices = () => {
  const navigation = useNavigation();
  const failing = useSelector(selectSendingFails);
  const queued = useSelector(selectOutbox).filter(({ kind }) => kind === 'match');
  const held = queued.filter(item => item.held);
  const waiting = queued.length - held.length;
  const lost = held.filter(item => item.held.code === LOST_BY_SERVER);
  const refused = held.filter(item => item.held.code !== LOST_BY_SERVER);

  return (
    <>
      {lost.length > 0 && <LostMatchesNotice lost={lost} />}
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
