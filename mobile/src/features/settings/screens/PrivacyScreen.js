import { PUBLISHING_THRESHOLD } from '../../../../../rules/community';
import Card from '../../../components/Card';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import ContactCard from '../../feedback/components/ContactCard';

const SECTIONS = {
  'What is stored': [
    'Your e-mail address, a scrambled form of your password, your profile, and your matches, corrections, alerts, blocks and feedback. This phone keeps a copy of your matches until you sign out.',
    'Your location is sent only to sort venues, and is not kept. A venue gets coordinates only if you say that you are there.',
  ],
  'Who sees it': [
    'A match is seen by its two players and no other. Other players can find your name and country unless your profile is private. No player sees your e-mail address.',
    `Community stats count validated matches by country and month, with no names, and hide any count under ${PUBLISHING_THRESHOLD}.`,
    'Whoever runs the server can read its database, and reads your feedback. If they turn on crash reports, those hold no names, matches or positions.',
  ],
  'When you delete your account': [
    'Your sign-in, profile, alerts, feedback, blocks, notes and matches against people who are not on the app are erased at once.',
    'Your opponents keep the matches they played with you, because those are their record too. You appear there as "Deleted player". Venues you added stay for everyone, with no link to you.',
    "The server's backups may hold your data until they are discarded. Restoring one does not bring your account back.",
  ],
};

const PrivacyScreen = () => (
  <Screen title="Privacy">
    {Object.entries(SECTIONS).map(([title, paragraphs]) => (
      <Card key={title} title={title}>
        {paragraphs.map(paragraph => (
          <Text key={paragraph}>{paragraph}</Text>
        ))}
      </Card>
    ))}
    <ContactCard />
  </Screen>
);

export default PrivacyScreen;
