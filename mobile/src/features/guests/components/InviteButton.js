import { useState } from 'react';
import { useDispatch } from 'react-redux';

import Button from '../../../components/Button';
import { useSaving } from '../../../data/requests/useSaving';
import { useShareText } from '../../../data/requests/useShareText';
import { inviteGuest } from '../guestThunks';
import { invitationMessage } from '../shareMessage';
import InvitationSheet from './InvitationSheet';

/** Makes a guest's invitation and shares it, in one tap. */
const InviteButton = ({ guest, ...button }) => {
  const dispatch = useDispatch();
  const { save, saving } = useSaving();
  const [unshared, setUnshared] = useState(null);
  // A browser shares only just after a tap, and the server may have taken longer than that.
  const share = useShareText(setUnshared);

  const invite = () =>
    save(async () => {
      const token = await dispatch(inviteGuest(guest.display_name)).unwrap();
      await share(invitationMessage(guest, token));
    });

  return (
    <>
      <Button
        kind={guest.invitation ? 'outline' : 'primary'}
        label={guest.invitation ? 'Invite again' : 'Invite'}
        busy={Boolean(saving)}
        onPress={invite}
        {...button}
      />
      {unshared && (
        <InvitationSheet message={unshared} onShare={share} onClose={() => setUnshared(null)} />
      )}
    </>
  );
};

export default InviteButton;
