import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import ActionBar from '../../../components/ActionBar';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import ListStatus from '../../../components/ListStatus';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import { linkClosed } from '../../../data/launch/pendingLinkSlice';
import { useOpenedInvitation } from '../../../data/launch/useOpenedInvitation';
import { saveProfile } from '../../../data/profile/profileThunks';
import { useSaving } from '../../../data/requests/useSaving';
import { selectProfile } from '../../../data/session/sessionSlice';
import { toastShown } from '../../../data/toasts/toastsSlice';
import { DEAD_INVITATION, invitationText } from '../../../utils/invitationText';
import { formatNumber, matchCount } from '../../../utils/words';
import { answerRoute } from '../../matches/answerRoute';
import { acceptInvitation } from '../invitationThunks';

const InvitationScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const profile = useSelector(selectProfile);
  const { token, preview, dead, remote } = useOpenedInvitation();
  const { save, saving, unknown } = useSaving();
  const isPrivate = profile.visibility === 'private';
  const goHome = () => navigation.popTo('Tabs', { screen: 'Home' });

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(linkClosed())),
    [dispatch, navigation],
  );

  const accept = () =>
    save(async () => {
      const { linked, remaining, inviter_id, waiting } = await dispatch(
        acceptInvitation(token),
      ).unwrap();
      if (waiting.length > 1) navigation.replace('ApproveMany', { playerId: inviter_id });
      else if (waiting.length === 1) navigation.replace(...answerRoute(waiting[0]));
      else goHome();

      if (remaining > 0) {
        const rest = `${preview.inviter} can send the other ${formatNumber(remaining)} once you have answered.`;
        dispatch(toastShown(`You have the latest ${matchCount(linked)}. ${rest}`));
      } else if (waiting.length === 0) dispatch(toastShown('Invitation accepted.'));
    }, 'accept');
  const becomeNameable = () =>
    save(() => dispatch(saveProfile({ visibility: 'opponents' })).unwrap(), 'profile');

  // An acceptance whose reply was lost has used the link up, and repeating it says so.
  if (!token || (dead && !saving && !unknown)) {
    return (
      <Screen title="Invitation">
        <EmptyState
          icon="link-variant-off"
          title={DEAD_INVITATION.title}
          message={`${DEAD_INVITATION.message} If it was you who accepted it, the matches are already in your record.`}
          action={{ label: 'Back to Home', onPress: goHome }}
        />
      </Screen>
    );
  }
  if (!preview) {
    return (
      <Screen title="Invitation">
        <ListStatus remote={remote} note="Opening an invitation needs a connection." />
      </Screen>
    );
  }
  return (
    <Screen
      title="Invitation"
      actionBar={
        <ActionBar
          sentence={`You are accepting as ${profile.display_name}. Nothing is validated until you approve it.`}
        >
          <Button
            label="Accept invitation"
            busy={saving === 'accept'}
            disabled={remote.offline || isPrivate}
            onPress={accept}
          />
          <Button kind="quiet" label="Not now" onPress={() => navigation.goBack()} />
        </ActionBar>
      }
    >
      {isPrivate && (
        <Notice
          message="Your profile is private, so nobody can name you as their opponent. You can go private again after accepting."
          action={{
            label: 'Switch to Opponents only',
            busy: saving === 'profile',
            onPress: becomeNameable,
          }}
        />
      )}
      <EmptyState icon="email-open-outline" {...invitationText(preview)} />
    </Screen>
  );
};

export default InvitationScreen;
