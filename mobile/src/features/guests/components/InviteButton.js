import { useState } from 'react';
import { useDispatch } from 'react-redux';

import Button from '../../../components/Button';
import { useSaving } from '../../../data/requests/useSaving';
import { toastShown } from '../../../data/toasts/toastsSlice';
import { shareText } from '../../../services/sharing';
import { inviteGuest } from '../guestThunks';
import { invitationMessage } from '../shareMessage';
import InvitationSheet from './InvitationSheet';

/** Makes a guest's invitation and shares it, in one tap. */
const InviteButton = ({ guest, ...button }) => {
  const dispatch = useDispatch();
  const { save, saving } = useSaving({ failure: "Couldn't share — try again" });
  const [unshared, setUnshared] = useState(null);

  const share = async message => {
    try {
      const outcome = await shareText(message);
      setUnshared(null);
      if (outcome === 'copied') dispatch(toastShown('Copied. Paste it into a message.'));
    } catch {
      // A browser shares only just after a tap, and the server may have taken longer than that.
      setUnshared(message);
    }
  };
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
        <InvitationSheet
          message={unshared}
          onShare={() => share(unshared)}
          onClose={() => setUnshared(null)}
        />
      )}
    </>
  );
};

export default InviteButton;
