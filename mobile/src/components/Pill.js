import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** One of a row of choices. With `role` 'button' it does something other than choose itself. */
const Pill = ({ text, label = text, role = 'radio', selected, icon, onPress, style }) => (
  <Touchable
    label={label}
    role={role}
    aria-checked={role === 'radio' ? selected : undefined}
    onPress={onPress}
    style={[styles.target, style]}
  >
    <View style={[styles.pill, selected && styles.selected]}>
      <Text
        kind={selected ? 'label' : 'detail'}
        tone={selected ? 'accent' : 'muted'}
        style={styles.text}
      >
        {text}
      </Text>
      {icon && <Icon name={icon} size={16} tone={selected ? 'accent' : 'muted'} />}
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: spacing[4] },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing[4],
    minHeight: 38,
    paddingHorizontal: spacing[12],
    borderRadius: radius.bar,
    borderWidth: 1,
    borderColor: colors.line,
  },
  // The thicker ring marks the choice without its colour.
  selected: {
    paddingHorizontal: spacing[12] - 1,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentFaint,
  },
  text: { flexShrink: 1 },
});

export default Pill;
