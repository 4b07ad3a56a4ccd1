import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import Text from '../../../components/Text';
import { colors, spacing } from '../../../theme';
import { useLargeText } from '../../../theme/useLargeText';
import { formatDay } from '../../../utils/days';
import { sidesOf, venueLabel } from '../../../utils/matchText';
import ScoreLine from '../../matches/components/ScoreLine';

/** Whatever differs from `against` is yellow, and says so. */
const VersionCard = ({ title, match, me, result, against = result, differs, style, children }) => {
  const before = sidesOf(match, against);
  const facts = [
    ['Date', formatDay(result.played_on), result.played_on !== against.played_on],
    ['Venue', venueLabel(result.venue), result.venue_id !== against.venue_id],
  ];
  return (
    <Card title={title} tone={against === result ? 'muted' : 'accent'} style={[styles.card, style]}>
      <View>
        {sidesOf(match, result, me).map(({ role, name, games }, index) => (
          <ScoreLine
            key={role}
            name={name}
            games={games}
            marked={games !== before[index].games}
            kind="headline"
          />
        ))}
      </View>
      {facts.map(([label, value, changed]) => (
        <View key={label} accessible style={styles.fact}>
          <Text kind="caption" tone="muted">
            {changed ? `${label} (${differs})` : label}
          </Text>
          <Text kind={changed ? 'label' : 'detail'} tone={changed ? 'accent' : 'text'}>
            {value}
          </Text>
        </View>
      ))}
      {children}
    </Card>
  );
};

/**
 * Two versions of a match's result side by side, each `{ title, result, children }`. `differs` is
 * the word for a value of the second that is not the first's.
 */
const Versions = ({ first, second, ...both }) => {
  const stacked = useLargeText();
  const style = !stacked && styles.column;
  return (
    <View style={[styles.versions, !stacked && styles.sideBySide]}>
      <VersionCard {...both} {...first} style={style} />
      <VersionCard {...both} {...second} against={first.result} style={style} />
    </View>
  );
};

const styles = StyleSheet.create({
  versions: { gap: spacing[8] },
  sideBySide: { flexDirection: 'row' },
  column: { flex: 1 },
  card: { padding: spacing[12] },
  fact: { paddingTop: spacing[8], borderTopWidth: 1, borderTopColor: colors.hairline },
});

export default Versions;
