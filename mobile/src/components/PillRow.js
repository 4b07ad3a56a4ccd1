import { StyleSheet, View } from 'react-native';

import Text from './Text';

/** Pills wrap and never scroll, so none is out of sight at any text size. */
const PillRow = ({ title, label = title, children }) => (
  <View>
    {title && (
      <Text kind="detail" tone="muted">
        {title}
      </Text>
    )}
    <View role="group" aria-label={label} style={styles.row}>
      {children}
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});

export default PillRow;
