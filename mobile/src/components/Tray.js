import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, gap, palette } from '../theme';
import Problem from './Problem';
import Text from './Text';

const DOUBLE_TAP_MS = 350;

/**
 * A screen's actions, under the sentence that says what the first of them will do. A `decisive`
 * tray lets the second half of a double tap pass, since that was aimed at the screen before.
 */
const Tray = ({ sentence, problem, decisive, children }) => {
  const [deaf, setDeaf] = useState(decisive);
  useEffect(() => {
    if (!deaf) return undefined;
    const timer = setTimeout(() => setDeaf(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [deaf]);

  return (
    <View style={styles.tray}>
      <Problem message={problem} />
      {sentence && !problem ? (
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
