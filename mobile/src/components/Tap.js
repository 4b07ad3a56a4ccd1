import { Pressable, StyleSheet } from 'react-native';

import { TARGET } from '../theme';

// In a browser, Space presses nothing but a button by itself.
const pressWithSpace = onPress => event => {
  if (event.key !== ' ') return;
  event.preventDefault();
  onPress();
};

/** Anything that can be tapped: it has a role, fits a thumb and shows that it is pressed. */
const Tap = ({ label, role = 'button', disabled, style, ...props }) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    onKeyDown={role === 'button' ? undefined : pressWithSpace(props.onPress)}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && styles.off,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  off: { opacity: 0.4 },
});

export default Tap;
