import Card from '../../../components/Card';
import Text from '../../../components/Text';
import { countOf, matchCount } from '../../../utils/words';

const lines = texts =>
  texts.filter(Boolean).map(text => (
    <Text key={text} kind="detail">
      {text}
    </Text>
  ));

/** What deleting this account erases and what it leaves, in this player's own numbers. */
const DeletionSummary = ({ summary: { email, erased, kept } }) => (
  <>
    <Card title="Erased for good" tone="danger">
      {lines([
        `Your sign-in (${email}), your password and your profile.`,
        erased.guest_matches > 0 &&
          `${matchCount(erased.guest_matches)} against people who are not on the app.`,
        erased.orphaned_matches > 0 &&
          `${matchCount(erased.orphaned_matches)} against players who have already left.`,
        erased.notes > 0 && `${countOf(erased.notes, 'note')} that you wrote on corrections.`,
        erased.alerts > 0 && `${countOf(erased.alerts, 'alert')}.`,
        erased.feedback > 0 && `${countOf(erased.feedback, 'feedback message')}.`,
        erased.blocks > 0 && `${countOf(erased.blocks, 'block')}.`,
      ])}
    </Card>
    <Card title="What others keep">
      {lines([
        kept.matches > 0
          ? `Your opponents keep ${matchCount(kept.matches)} in their own records, with "Deleted player" in place of your name. Any not yet validated can no longer be confirmed.`
          : 'No other player has a match with you.',
        kept.venues > 0 &&
          `The shared list keeps ${countOf(kept.venues, 'venue')} that you added, with no link to you.`,
        'Community totals stay as they are. They hold no names.',
      ])}
    </Card>
  </>
);

export default DeletionSummary;
