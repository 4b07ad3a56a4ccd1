import { useDispatch, useSelector } from 'react-redux';

import { playerTag } from '../../../../../rules/players';
import Card, { cardStyle } from '../../../components/Card';
import DetailRow from '../../../components/DetailRow';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import { signOut } from '../../../data/account/accountThunks';
import { selectUnsentCount } from '../../../data/outbox/outboxSlice';
import { selectBlockedIds } from '../../../data/players/playersSlice';
import { saveProfile } from '../../../data/profile/profileThunks';
import { useSaving } from '../../../data/requests/useSaving';
import { selectProfile } from '../../../data/session/sessionSlice';
import { toastShown } from '../../../data/toasts/toastsSlice';
import { countryName } from '../../../utils/countries';
import { countOf, joinDetails, unsentCount } from '../../../utils/words';
import ExportRows from '../../account/components/ExportRows';
import VisibilityChoice from '../../profile/components/VisibilityChoice';

const SettingsScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const profile = useSelector(selectProfile);
  const unsent = useSelector(selectUnsentCount);
  const blocked = useSelector(selectBlockedIds).length;
  const { save, saving } = useSaving();

  const setVisibility = visibility =>
    save(async () => {
      await dispatch(saveProfile({ ...profile, visibility })).unwrap();
      dispatch(toastShown('Visibility saved.'));
    }, visibility);
  const to = screen => ({ end: 'chevron-right', onPress: () => navigation.navigate(screen) });

  return (
    <Screen root inTabs title="Settings">
      <Row
        initial={profile.display_name}
        title={profile.display_name}
        subtitle={joinDetails(countryName(profile.country), profile.region, 'Edit profile')}
        style={cardStyle}
        {...to('EditProfile')}
      />
      <Card title="Visibility">
        <Text kind="detail" tone="muted">
          Whichever you choose, a match is seen only by its two players.
        </Text>
        <VisibilityChoice value={profile.visibility} saving={saving} onChange={setVisibility} />
        <Row
          icon="account-cancel-outline"
          title="Blocked players"
          subtitle={blocked ? countOf(blocked, 'player') : 'None'}
          {...to('Blocked')}
        />
      </Card>
      <Card title="Your record">
        <ExportRows />
      </Card>
      <Card title="Help">
        <Row
          icon="message-text-outline"
          title="Feedback"
          subtitle="Ideas, questions and bugs"
          {...to('Feedback')}
        />
        <Row
          icon="shield-lock-outline"
          title="Privacy"
          subtitle="What is stored, and who sees it"
          {...to('Privacy')}
        />
      </Card>
      <Card title="Account">
        <DetailRow label="E-mail" value={profile.email} />
        <DetailRow label="Your tag, among namesakes" value={playerTag(profile.id)} />
        <Row
          icon="logout"
          title="Sign out"
          subtitle={unsent > 0 && `${unsentCount(unsent)} will wait for your next sign-in`}
          onPress={() => dispatch(signOut())}
        />
        <Row icon="delete-outline" tone="danger" title="Delete account" {...to('DeleteAccount')} />
      </Card>
    </Screen>
  );
};

export default SettingsScreen;
