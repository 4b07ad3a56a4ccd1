import { useSelector } from 'react-redux';

import { may } from '../../../../rules/actions';
import { selectOffline } from '../sync/connectionSlice';
import { standingOf } from './matchWords';
import { useSeenVersion } from './useSeenVersion';

/** What stands in the way of a form that edits or corrects a match. Its own save is no news. */
export const useRevision = (action, match, me, busy) => {
  const offline = useSelector(selectOffline);
  const notice = useSeenVersion(match, me);
  if (busy) return {};
  if (!may(action, match, me)) {
    return { hindrance: `This match can no longer be changed here. ${standingOf(match, me)}.` };
  }
  if (notice) return { notice, hindrance: 'Look at what changed first.' };
  return offline && !match.unsent ? { hindrance: 'This needs a connection.' } : {};
};
