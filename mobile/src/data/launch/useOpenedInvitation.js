import { useSelector } from 'react-redux';

import { useRemote } from '../requests/useRemote';
import { checkInvitation } from './launchThunks';
import { selectPendingLink } from './pendingLinkSlice';

/** The invitation whose link was opened, checked with the server. Without one it has no `token`. */
export const useOpenedInvitation = () => {
  const { token, openedAt, preview, dead } = useSelector(selectPendingLink) ?? {};
  const remote = useRemote(checkInvitation, { token, openedAt }, { enabled: Boolean(token) });
  return { token, preview, dead, remote };
};
