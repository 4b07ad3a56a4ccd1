import { PUBLISHING_THRESHOLD } from '../../../../../rules/community';
import Card from '../../../components/Card';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import ContactCard from '../../feedback/components/ContactCard';

const SECTIONS = {
  'What is stored': [
    'Your e-mail address, a scrambled form of your password, your profile, and your matches, corrections, alerts, invitations, blocks and feedback. This phone keeps a copy of your matches until you sign out, and unsent ones until you send or discard them. It keeps unsent feedback until that is sent.',
    'Your location is sent only to sort venues, and is not kept. A venue gets coordinates only if you say that you are there.',
    'A file that you import is read by the server and is not kept. Only you see its matches until you link them to a player, and its venues are listed only if you add them.',
  ],
  'Who sees it': [
    'A match is seen by its two players and no other. Other players can find your name and country unless your profile is private. No player sees your e-mail address.',
    'Anyone who has the link of your invitation sees your name, the name you gave that opponent and how many matches you played. The player who accepts it gets those matches to confirm.',
    'A venue that you add is seen by every player, but not who added it.',
    `Community stats count validated matches by country and month, with no names, and hide any count under ${PUBLISHING_THRESHOLD}. Where few people play, a count may be one player's.`,
    'Whoever runs the server can read its database, and reads your feedback and reports. If they turn on crash reports, those hold no names, matches or positions.',
  ],
  'Mail that you get': [
    'A code, to reset your password or confirm an address. If you move to a new address, your old one is told, if it was confirmed.',
    'Once you confirm your address, a reminder when results wait unread. It holds no names, scores or venues, and you can turn reminders off in Settings.',
  ],
  'When you delete your account': [
    'Your sign-in, profile, alerts, invitations, feedback, blocks, notes and matches against people who are not on the app are erased at once.',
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
