import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../theme';
import FieldError from './FieldError';
import Text from './Text';

/** A screen's actions, under the sentence that says what the first of them will do. */
const ActionBar = ({ sentence, error, children }) => (
  <View style={styles.bar}>
    <FieldError message={error} />
    {sentence && !error ? (
      <Text kind="detail" tone="muted" align="center">
        {sentence}
      </Text>
    ) : null}
    {children}
  </View>
);

const styles = StyleSheet.create({
  bar: {
    gap: spacing[8],
    padding: spacing[12],
    borderRadius: radius.bar,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
});

export default ActionBar;
