import { StyleSheet, View } from 'react-native';

import { corner, gap, palette } from '../theme';
import Problem from './Problem';
import Text from './Text';

/** A screen's actions, under the sentence that says what the first of them will do. */
const Tray = ({ sentence, problem, children }) => (
  <View style={styles.tray}>
    <Problem message={problem} />
    {sentence && !problem ? (
      <Text kind="detail" tone="muted" align="center">
        {sentence}
      </Text>
    ) : null}
    {children}
  </View>
);

const styles = StyleSheet.create({
  tray: {
    gap: gap[8],
    padding: gap[12],
    borderRadius: corner.tray,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.raised,
  },
});

export default Tray;
