import { StyleSheet, View } from 'react-native';

import { corner, gap, palette } from '../theme';
import { formatNumber } from '../utils/words';
import Text from './Text';

/** The same `{ name, value }` as Bars, lying down: readable however many, and however large the text. */
const BarList = ({ bars }) => {
  const longest = Math.max(...bars.map(({ value }) => value), 1);
  return bars.map(({ name, value }) => (
    <View key={name} accessible style={styles.item}>
      <View style={styles.words}>
        <Text kind="detail" style={styles.name}>
          {name}
        </Text>
        <Text kind="label">{formatNumber(value)}</Text>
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
  item: { gap: gap[4] },
  words: { flexDirection: 'row', gap: gap[8] },
  name: { flex: 1 },
  bar: { height: 8, borderRadius: corner.tag, backgroundColor: palette.ballDim },
  longest: { backgroundColor: palette.ball },
});

export default BarList;
