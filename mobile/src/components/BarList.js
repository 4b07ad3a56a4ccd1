import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../theme';
import { formatNumber } from '../utils/words';
import Text from './Text';

/** The same `{ name, value }` as ColumnChart, lying down: readable however many, and however large the text. */
const BarList = ({ bars }) => {
  const longest = Math.max(...bars.map(({ value }) => value), 1);
  return bars.map(({ name, value }) => (
    <View key={name} accessible style={styles.item}>
      <View style={styles.words}>
        <Text kind="detail" style={styles.name}>
          {name}
        </Text>
        <Text kind="strong">{formatNumber(value)}</Text>
      </View>
      <View
        style={[
          styles.bar,
          value === longest && styles.longest,
          { width: `${(100 * value) / longest}%` },
        ]}
      />
    </View>
  ));
};

const styles = StyleSheet.create({
  item: { gap: spacing[4] },
  words: { flexDirection: 'row', alignItems: 'center', gap: spacing[8] },
  name: { flex: 1 },
  bar: { height: 8, borderRadius: radius.tag, backgroundColor: colors.accentDim },
  longest: { backgroundColor: colors.accent },
});

export default BarList;
