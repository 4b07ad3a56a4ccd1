import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../theme';
import Card from './Card';

/** Card shapes that hold the place of a list on its first load. */
const ListSkeleton = () => (
  <View accessible role="progressbar" aria-label="Loading" style={styles.stack}>
    {[1, 2, 3].map(key => (
      <Card key={key}>
        <View style={[styles.line, styles.short]} />
        <View style={styles.line} />
        <View style={styles.line} />
      </Card>
    ))}
  </View>
);

const styles = StyleSheet.create({
  stack: { gap: spacing[12] },
  line: { height: 16, borderRadius: radius.tag, backgroundColor: colors.hairline },
  short: { width: '50%' },
});

export default ListSkeleton;
