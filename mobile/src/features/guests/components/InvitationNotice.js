import { useDispatch, useSelector } from 'react-redux';

import { MAX_UNANSWERED } from '../../../../../rules/actions';
import Notice from '../../../components/Notice';
import { selectOffline } from '../../../data/connection/connectionSlice';
import { useSaving } from '../../../data/requests/useSaving';
import { toastShown } from '../../../data/toasts/toastsSlice';
import { dayOfMoment, formatDay } from '../../../utils/days';
import { formatNumber, matchCount } from '../../../utils/words';
import { revokeInvitation } from '../guestThunks';

/** Says that a guest's invitation is out, and revokes it. */
const InvitationNotice = ({ guest: { display_name: name, played, invitation } }) => {
  const dispatch = useDispatch();
  const offline = useSelector(selectOffline);
  const { save, saving } = useSaving();
  const inParts =
    played > MAX_UNANSWERED
      ? `, the latest ${formatNumber(MAX_UNANSWERED)} at once and the rest as you link them`
      : '';

  const revoke = () =>
    save(async () => {
      const acceptor = await dispatch(revokeInvitation(name)).unwrap();
      dispatch(
        toastShown(
          acceptor
            ? `${acceptor.display_name} had already accepted. You can undo the link.`
            : 'Invitation revoked. Its link no longer works.',
        ),
      );
    });

  return (
    <Notice
      tone="muted"
      title="An invitation is out"
      message={`Whoever accepts it first gets your ${matchCount(played)} against ${name} to confirm${inParts}. It expires on ${formatDay(dayOfMoment(invitation.expires_at))}.`}
      action={{
        label: 'Revoke invitation',
        busy: Boolean(saving),
        disabled: offline,
        onPress: revoke,
      }}
    />
  );
};

export default InvitationNotice;
