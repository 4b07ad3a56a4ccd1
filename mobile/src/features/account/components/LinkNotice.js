import { useSelector } from 'react-redux';

import Notice from '../../../components/Notice';
import { selectPendingLink } from '../../../data/launch/pendingLinkSlice';
import { useOpenedInvitation } from '../../../data/launch/useOpenedInvitation';
import { DEAD_INVITATION, invitationText } from '../../../utils/invitationText';

const PURPOSES = {
  DeleteAccount: 'Sign in to delete your account.',
  Inbox: 'Sign in to see what is waiting for you.',
  Invitation: 'Sign up or sign in to see your invitation.',
  MatchDetail: 'Sign in to see this match.',
};

/** Says what the link that brought the player here leads to. */
const LinkNotice = () => {
  const purpose = PURPOSES[useSelector(selectPendingLink)?.screen];
  const { preview, dead } = useOpenedInvitation();
  if (dead) return <Notice {...DEAD_INVITATION} />;
  if (preview) return <Notice tone="good" {...invitationText(preview)} />;
  return purpose ? <Notice tone="muted" message={purpose} /> : null;
};

export default LinkNotice;
