import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../theme';
import FieldError from './FieldError';
import Text from './Text';

const DOUBLE_TAP_MS = 350;

/**
 * A screen's actions, under the sentence that says what the first of them will do. A `decisive`
 * bar lets the second half of a double tap pass, since that was aimed at the screen before.
 */
const ActionBar = ({ sentence, error, decisive, children }) => {
  const [deaf, setDeaf] = useState(decisive);
  useEffect(() => {
    if (!deaf) return undefined;
    const timer = setTimeout(() => setDeaf(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [deaf]);

  return (
    <View style={styles.bar}>
      <FieldError message={error} />
      {sentence && !error ? (
        <Text kind="detail" tone="muted" align="center">
          {sentence}
        </Text>
      ) : null}
      {children}
      {deaf && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
};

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
