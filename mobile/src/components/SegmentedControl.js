import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../theme';
import Text from './Text';
import Touchable from './Touchable';

/** A switch between a few views. `options` are `[value, label]` pairs. */
const SegmentedControl = ({ label, options, value, onChange }) => (
  <View role="tablist" aria-label={label} style={styles.track}>
    {options.map(([option, text]) => (
      <Touchable
        key={text}
        role="tab"
        label={text}
        aria-selected={option === value}
        onPress={() => onChange(option)}
        style={[styles.segment, option === value && styles.selected]}
      >
        <Text kind="label" tone={option === value ? 'onAccent' : 'muted'} align="center">
          {text}
        </Text>
      </Touchable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.sheet,
  },
  segment: { flex: 1, paddingHorizontal: spacing[4], borderRadius: radius.control },
  selected: { backgroundColor: colors.accent },
});

export default SegmentedControl;
