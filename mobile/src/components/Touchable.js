import { Pressable, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../theme';

// In a browser, Space presses nothing but a button by itself.
const pressWithSpace = onPress => event => {
  if (event.key !== ' ') return;
  event.preventDefault();
  onPress();
};

/** Anything that can be tapped: it has a role, fits a thumb and shows that it is pressed. */
const Touchable = ({ label, role = 'button', disabled, style, ...props }) => (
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
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  off: { opacity: 0.4 },
});

export default Touchable;
