import { useSelector } from 'react-redux';

import Notice from '../../../components/Notice';
import { selectOffline } from '../../../data/connection/connectionSlice';
import { selectGuest } from '../guestList';
import { selectJoinedGuests } from '../joinedGuests';
import LinkButton from './LinkButton';

/** Offers to link a guest who seems to be the player `playerId`, or without that any player. */
const JoinedGuestNotice = ({ playerId }) => {
  const offline = useSelector(selectOffline);
  const joined = useSelector(selectJoinedGuests).find(
    ({ player }) => !playerId || player.id === playerId,
  );
  const guest = useSelector(state => joined && selectGuest(state, joined.guestName));
  if (!guest) return null;
  return (
    <Notice
      title={`Is ${joined.player.display_name} your guest “${guest.display_name}”?`}
      message="You have the same result against both on one day. If they are one person, link them so that each match counts once."
    >
      <LinkButton label="Link them" guest={guest} to={joined.player} disabled={offline} />
    </Notice>
  );
};

export default JoinedGuestNotice;
