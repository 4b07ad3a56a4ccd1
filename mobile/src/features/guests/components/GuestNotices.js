import { useSelector } from 'react-redux';

import { may } from '../../../../../rules/actions';
import { selectGuest, selectLinks } from '../guestList';
import { useHandovers } from '../useHandovers';
import InvitationNotice from './InvitationNotice';
import LinkCard from './LinkCard';

/** On a match's own screen: the invitation that is out for its guest, or who that guest became. */
const GuestNotices = ({ match, me }) => {
  // Linking raises the version, so a match that has just been recorded costs no request.
  const mayBeLinked = Boolean(match.opponent_id) && match.version > 1 && may('edit', match, me);
  const guest = useSelector(state => match.guest_name && selectGuest(state, match.guest_name));
  const links = useSelector(state => mayBeLinked && selectLinks(state));
  useHandovers(mayBeLinked || Boolean(guest));

  if (guest?.invitation) return <InvitationNotice guest={guest} />;
  return (links || [])
    .filter(({ player_id, undoable }) => player_id === match.opponent_id && undoable > 0)
    .filter(({ linked_at }) => linked_at >= match.created_at)
    .map(link => <LinkCard key={link.key} link={link} />);
};

export default GuestNotices;
