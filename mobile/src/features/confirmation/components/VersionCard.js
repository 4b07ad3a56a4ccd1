import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import Text from '../../../components/Text';
import { colors, spacing } from '../../../theme';
import { formatDay } from '../../../utils/days';
import { sidesOf, venueLabel } from '../../../utils/matchText';
import ScoreLine from '../../matches/components/ScoreLine';

/** One side of a correction. Whatever differs from `against` is yellow, and says so. */
const VersionCard = ({ title, match, result, against = result, style }) => {
  const before = sidesOf(match, against);
  const facts = [
    ['Date', formatDay(result.played_on), result.played_on !== against.played_on],
    ['Venue', venueLabel(result.venue), result.venue_id !== against.venue_id],
  ];
  return (
    <Card title={title} tone={against === result ? 'muted' : 'accent'} style={[styles.card, style]}>
      <View>
        {sidesOf(match, result).map(({ role, name, games }, index) => (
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
            {changed ? `${label} (changed)` : label}
          </Text>
          <Text kind={changed ? 'label' : 'detail'} tone={changed ? 'accent' : 'text'}>
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: spacing[12] },
  fact: { paddingTop: spacing[8], borderTopWidth: 1, borderTopColor: colors.hairline },
});

export default VersionCard;
