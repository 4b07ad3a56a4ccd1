import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../theme';

/** The double-dot squash ball. */
const Logo = ({ size = 88 }) => (
  <View aria-hidden style={[styles.ball, { width: size, height: size }]}>
    <View style={[styles.dot, styles.first]} />
    <View style={[styles.dot, styles.second]} />
  </View>
);

const styles = StyleSheet.create({
  ball: {
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.round,
    backgroundColor: colors.sheet,
  },
  dot: {
    position: 'absolute',
    width: '13%',
    height: '13%',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  first: { left: '48%', top: '27%' },
  second: { left: '69%', top: '37%' },
});

export default Logo;
