import { useDispatch, useSelector } from 'react-redux';

import { playerTag } from '../../../../../rules/players';
import Card, { cardStyle } from '../../../components/Card';
import Fact from '../../../components/Fact';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import { countryName } from '../../../utils/countries';
import { countOf, dotted, unsentCount } from '../../../utils/words';
import { signOut } from '../../account/accountThunks';
import ExportRows from '../../account/components/ExportRows';
import { selectProfile } from '../../account/sessionSlice';
import { toastShown } from '../../notices/noticesSlice';
import { useSaving } from '../../notices/useSaving';
import { selectUnsentCount } from '../../outbox/outboxSlice';
import { selectBlockedIds } from '../../players/playersSlice';
import VisibilityChoice from '../../profile/components/VisibilityChoice';
import { saveProfile } from '../../profile/profileThunks';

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
        subtitle={dotted(countryName(profile.country), profile.region, 'Edit profile')}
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
        <Fact label="E-mail" value={profile.email} />
        <Fact label="Your tag, among namesakes" value={playerTag(profile.id)} />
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
