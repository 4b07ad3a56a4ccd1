import { matchCount } from './words';

export const invitationText = ({ inviter, guest_name, matches }) => ({
  title: `${inviter} invited you`,
  message: `They recorded ${matchCount(matches)} against you, as “${guest_name}”.`,
});

export const DEAD_INVITATION = {
  title: 'This invitation no longer works',
  message: 'It may have been used, withdrawn or left too long. Ask your opponent for a new link.',
};
