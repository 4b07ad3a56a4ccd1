import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import Text from '../../../components/Text';
import { useTextScale } from '../../../services/textScale';
import { colors, radius, spacing } from '../../../theme';
import { matchCount } from '../../../utils/words';
import { OUTCOMES, runDates } from '../statisticsText';

const SMALLEST_MARK = 21;
const LARGEST_MARK = 32;
const LETTER_TONES = { win: 'onAccent', loss: 'muted', draw: 'text' };

const RecentForm = ({ statistics: { form, longestRun } }) => {
  const scale = useTextScale();
  const size = { minWidth: SMALLEST_MARK * scale, maxWidth: LARGEST_MARK * scale };
  const run = longestRun ? matchCount(longestRun.wins) : 'None';
  return (
    <Card
      title="Recent form"
      aside={
        form.length > 1 && (
          <Text aria-hidden kind="caption" tone="muted">
            Oldest to latest
          </Text>
        )
      }
    >
      <View
        accessible
        role="img"
        aria-label={`Oldest to latest: ${form.map(outcome => OUTCOMES[outcome].word).join(', ')}`}
        style={styles.marks}
      >
        {form.map((outcome, index) => (
          <View key={index} style={[styles.mark, styles[outcome], size]}>
            <Text kind="label" tone={LETTER_TONES[outcome]} align="center">
              {OUTCOMES[outcome].letter}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.run}>
        <View
          accessible
          role="group"
          aria-label={`Longest winning run: ${run}`}
          style={styles.runLength}
        >
          <Text kind="detail" style={styles.runTitle}>
            Longest winning run
          </Text>
          <Text kind="label">{run}</Text>
        </View>
        {longestRun && (
          <Text kind="caption" tone="muted">
            {runDates(longestRun)}
          </Text>
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing[4] },
  mark: {
    flex: 1,
    paddingVertical: spacing[4],
    borderRadius: radius.tag,
    borderWidth: 1,
    borderColor: colors.clear,
  },
  win: { backgroundColor: colors.accent },
  loss: { backgroundColor: colors.mutedTint },
  draw: { borderColor: colors.accentDim },
  run: { gap: 2, paddingTop: spacing[12], borderTopWidth: 1, borderTopColor: colors.hairline },
  runLength: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing[8],
  },
  runTitle: { flexShrink: 1 },
});

export default RecentForm;
