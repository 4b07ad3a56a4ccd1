import { StyleSheet, View } from 'react-native';

import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { colors, radius, spacing } from '../../../theme';
import { formatNumber, matchCount } from '../../../utils/words';

const TALLEST = 80;

const heightOf = (count, most) => Math.ceil((TALLEST * count) / most);

/** One year's matches as a bar, with the part that was won solid. A second tap lets the year go. */
const YearColumn = ({ record: { year, played, wins }, most, chosen, onChoose }) => (
  <Touchable
    label={`${matchCount(played)} in ${year}, ${formatNumber(wins)} won`}
    role="radio"
    aria-checked={chosen}
    disabled={played === 0}
    onPress={() => onChoose(chosen ? null : year)}
    style={[styles.column, chosen && styles.chosen]}
  >
    <Text kind="caption" tone="muted" style={{ marginTop: TALLEST - heightOf(played, most) }}>
      {formatNumber(played)}
    </Text>
    <View style={[styles.bar, { height: heightOf(played, most) }]}>
      <View style={[styles.won, { height: heightOf(wins, most) }]} />
    </View>
    <Text kind="caption" tone={chosen ? 'accent' : 'text'}>
      {year}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  column: {
    flex: 1,
    maxWidth: '50%',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing[4],
    paddingVertical: spacing[4],
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.clear,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentFaint },
  bar: {
    justifyContent: 'flex-end',
    width: 28,
    overflow: 'hidden',
    borderTopLeftRadius: radius.tag / 2,
    borderTopRightRadius: radius.tag / 2,
    backgroundColor: colors.accentDim,
  },
  won: { backgroundColor: colors.accent },
});

export default YearColumn;
