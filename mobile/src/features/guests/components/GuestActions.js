import { useSelector } from 'react-redux';

import { selectOffline } from '../../../data/connection/connectionSlice';
import { selectGuest } from '../guestList';
import InviteButton from './InviteButton';
import LinkButton from './LinkButton';

/** The two ways in which a match against a guest can come to be confirmed. */
const GuestActions = ({ match }) => {
  const offline = useSelector(selectOffline);
  const guest = useSelector(state => selectGuest(state, match.guest_name));
  return (
    <>
      <InviteButton
        guest={guest}
        disabled={offline}
        {...(!guest.invitation && { label: 'Invite them to confirm' })}
      />
      <LinkButton
        kind="link"
        label="They joined? Link to their account"
        guest={guest}
        match={match}
        disabled={offline}
      />
    </>
  );
};

export default GuestActions;
