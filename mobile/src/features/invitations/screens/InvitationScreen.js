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
import { goHome } from '../../../utils/goHome';
import { DEAD_INVITATION, invitationText } from '../../../utils/invitationText';
import { useAccepting } from '../useAccepting';

const InvitationScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const profile = useSelector(selectProfile);
  const { token, preview, dead, remote } = useOpenedInvitation();
  const { save, saving } = useSaving();
  const isPrivate = profile.visibility === 'private';
  const { accept, accepting, unknown, refusal } = useAccepting({ token, preview, dead });

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(linkClosed())),
    [dispatch, navigation],
  );

  const becomeNameable = () =>
    save(() => dispatch(saveProfile({ visibility: 'opponents' })).unwrap());

  if (!token || (dead && !accepting && !unknown)) {
    return (
      <Screen title="Invitation">
        <EmptyState
          icon="link-variant-off"
          title={DEAD_INVITATION.title}
          message={`${DEAD_INVITATION.message} If you have already accepted it, look on Home.`}
          action={{ label: 'Back to Home', onPress: () => goHome(navigation) }}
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
          error={refusal}
          sentence={`You are accepting as ${profile.display_name}. Nothing is validated until you approve it.`}
        >
          <Button
            label="Accept invitation"
            busy={accepting}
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
            busy: Boolean(saving),
            onPress: becomeNameable,
          }}
        />
      )}
      <EmptyState icon="email-open-outline" {...invitationText(preview)} />
    </Screen>
  );
};

export default InvitationScreen;
