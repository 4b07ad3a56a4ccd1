import { Pressable, StyleSheet, View } from 'react-native';

import Text from '../../../components/Text';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../../theme';

/**
 * Every year as a thin bar, with the `shown` page lit. A tap is a short cut to a page, which screen
 * readers and keyboards reach by the pager instead.
 */
const CareerOutline = ({ pages, shown, most, onShow }) => (
  <View aria-hidden style={styles.outline}>
    <View style={styles.row}>
      {pages.map(page => (
        <Pressable
          key={page[0].year}
          accessible={false}
          tabIndex={-1}
          onPress={() => onShow(page)}
          style={[styles.page, { flex: page.length }]}
        >
          {page.map(({ year, played }) => (
            <View
              key={year}
              style={[
                styles.bar,
                page === shown && styles.lit,
                { height: Math.ceil((MIN_TOUCH_SIZE * played) / most) },
              ]}
            />
          ))}
        </Pressable>
      ))}
    </View>
    <View style={styles.row}>
      {[pages[0][0], pages.at(-1).at(-1)].map(({ year }) => (
        <Text key={year} kind="caption" tone="muted">
          {year}
        </Text>
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  outline: { gap: spacing[4] },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  page: { flexDirection: 'row', alignItems: 'flex-end', height: MIN_TOUCH_SIZE },
  bar: { flex: 1, marginHorizontal: 0.75, borderRadius: 1, backgroundColor: colors.line },
  lit: { backgroundColor: colors.muted },
});

export default CareerOutline;
