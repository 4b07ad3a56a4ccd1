import { createContext, useContext } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../theme';
import { guardPress } from './taps';

/** True around the controls of a form that is being saved. */
export const LockedContext = createContext(false);

// In a browser, Space presses nothing but a button by itself.
const pressWithSpace = onPress => event => {
  if (event.key !== ' ') return;
  event.preventDefault();
  onPress();
};

/**
 * Anything that can be tapped: it has a role, fits a thumb and shows that it is pressed. A double
 * tap presses it once, unless it is `repeatable`.
 */
const Touchable = ({ label, role = 'button', disabled, repeatable, onPress, style, ...props }) => {
  // The button that is at work stays enabled, or it would lose the keyboard's focus.
  const locked = useContext(LockedContext) && !props['aria-busy'];
  const inactive = disabled || locked;
  const press = guardPress(onPress, { repeatable });
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={inactive}
      onPress={press}
      onKeyDown={role === 'button' || inactive ? undefined : pressWithSpace(press)}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.off,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  off: { opacity: 0.4 },
});

export default Touchable;
