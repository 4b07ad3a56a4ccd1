import { useSelector } from 'react-redux';

import Notice from '../../../components/Notice';
import { selectOffline, selectSendingFails } from '../../../data/connection/connectionSlice';
import { CHANGED_MEANWHILE } from '../../../data/sending/delivery';
import { selectStoredMatch } from '../../../data/timeline/timeline';
import MatchNews from '../../recording/components/MatchNews';
import ServerTroubleNotice from './ServerTroubleNotice';

/** Why a match is still on the phone. */
const UnsentNotice = ({ match, me }) => {
  const offline = useSelector(selectOffline);
  const failing = useSelector(selectSendingFails);
  const stored = useSelector(state => selectStoredMatch(state, match.id));
  const { held } = match;

  if (held?.code === CHANGED_MEANWHILE && stored) {
    return (
      <Notice title="Your edit is waiting" message={held.message}>
        <MatchNews seen={match} match={stored} me={me} verb="Without your edit" />
      </Notice>
    );
  }
  if (held) return <Notice tone="danger" title="Not sent" message={held.message} />;
  if (failing) return <ServerTroubleNotice subject="This match is" />;
  const message = offline ? 'It will be sent as soon as there is a connection.' : 'Sending…';
  return <Notice tone="muted" message={message} />;
};

export default UnsentNotice;
