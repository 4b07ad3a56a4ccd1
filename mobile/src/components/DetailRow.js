import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import Text from './Text';

/** A label and its value, under a rule. The value drops to its own line when it needs the room. */
const DetailRow = ({ label, value }) => (
  <View accessible style={styles.fact}>
    <Text kind="detail" tone="muted" style={styles.text}>
      {label}
    </Text>
    <Text kind="label" style={styles.text}>
      {value}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing[16],
    paddingTop: spacing[12],
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  text: { flexShrink: 1 },
});

export default DetailRow;
