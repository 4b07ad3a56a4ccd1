import { StyleSheet, View } from 'react-native';

import { corner, gap, palette } from '../theme';
import Icon from './Icon';
import Tap from './Tap';
import Text from './Text';

/** One of a row of choices. With `role` 'button' it does something other than choose itself. */
const Pill = ({ text, label = text, role = 'radio', selected, icon, onPress, style }) => (
  <Tap
    label={label}
    role={role}
    aria-checked={role === 'radio' ? selected : undefined}
    onPress={onPress}
    style={[styles.target, style]}
  >
    <View style={[styles.pill, selected && styles.selected]}>
      <Text
        kind={selected ? 'label' : 'detail'}
        tone={selected ? 'ball' : 'muted'}
        style={styles.text}
      >
        {text}
      </Text>
      {icon && <Icon name={icon} size={16} tone={selected ? 'ball' : 'muted'} />}
    </View>
  </Tap>
);

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: gap[4] },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap[4],
    minHeight: 38,
    paddingHorizontal: gap[12],
    borderRadius: corner.tray,
    borderWidth: 1,
    borderColor: palette.line,
  },
  // The thicker ring marks the choice without its colour.
  selected: {
    paddingHorizontal: gap[12] - 1,
    borderWidth: 2,
    borderColor: palette.ball,
    backgroundColor: palette.ballFaint,
  },
  text: { flexShrink: 1 },
});

export default Pill;
