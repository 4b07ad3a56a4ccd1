import { useSelector } from 'react-redux';

import { may } from '../../../../rules/actions';
import { selectOffline } from '../../data/connection/connectionSlice';
import { standingOf } from '../../utils/matchText';
import { useSeenVersion } from '../matches/useSeenVersion';

/** What stands in the way of a form that edits or corrects a match. Its own save is no news. */
export const useEditGuard = (action, match, me, busy) => {
  const offline = useSelector(selectOffline);
  const notice = useSeenVersion(match, me);
  if (busy) return {};
  if (!may(action, match, me)) {
    return {
      disabledReason: `This match can no longer be changed here. ${standingOf(match, me)}.`,
    };
  }
  if (notice) return { notice, disabledReason: 'Look at what changed first.' };
  return offline && !match.unsent ? { disabledReason: 'This needs a connection.' } : {};
};
