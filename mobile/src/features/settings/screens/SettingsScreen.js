import { useSelector } from 'react-redux';

import { playerTag } from '../../../../../rules/players';
import Card, { cardStyle } from '../../../components/Card';
import DetailRow from '../../../components/DetailRow';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import { selectBlockedIds } from '../../../data/players/playersSlice';
import { saveProfile } from '../../../data/profile/profileThunks';
import { selectProfile } from '../../../data/session/sessionSlice';
import { countryName } from '../../../utils/countries';
import { countOf, joinDetails } from '../../../utils/words';
import ExportRows from '../../account/components/ExportRows';
import VisibilityChoice from '../../profile/components/VisibilityChoice';
import RemindersRow from '../components/RemindersRow';
import SignOutRow from '../components/SignOutRow';
import { useSetting } from '../useSetting';

const setVisibility = visibility => saveProfile({ visibility });

const SettingsScreen = ({ navigation }) => {
  const profile = useSelector(selectProfile);
  const blocked = useSelector(selectBlockedIds).length;
  const { choose, saving } = useSetting(setVisibility, () => 'Visibility saved.');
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
        <VisibilityChoice value={profile.visibility} saving={saving} onChange={choose} />
        <Row
          icon="account-cancel-outline"
          title="Blocked players"
          subtitle={blocked ? countOf(blocked, 'player') : 'None'}
          {...to('Blocked')}
        />
        <DetailRow label="Your tag, among namesakes" value={playerTag(profile.id)} />
      </Card>
      <Card title="Your record">
        <Row
          icon="account-multiple-outline"
          title="Guests"
          subtitle="Opponents who are not on the app"
          {...to('Guests')}
        />
        <Row
          icon="file-import-outline"
          title="Import matches"
          subtitle="From a spreadsheet, or undo an import"
          {...to('Import')}
        />
        <ExportRows />
      </Card>
      <Card title="E-mail and password">
        <RemindersRow />
        <Row
          icon="email-outline"
          title="Change e-mail"
          subtitle={profile.email}
          {...to('ChangeEmail')}
        />
        <Row icon="lock-outline" title="Change password" {...to('ChangePassword')} />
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
        <SignOutRow />
        <Row icon="delete-outline" tone="danger" title="Delete account" {...to('DeleteAccount')} />
      </Card>
    </Screen>
  );
};

export default SettingsScreen;
