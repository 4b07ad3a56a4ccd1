import { StyleSheet, View } from 'react-native';

import { corner, gap, palette } from '../theme';
import Tap from './Tap';
import Text from './Text';

/** A switch between a few views. `options` are `[value, label]` pairs. */
const Segments = ({ label, options, value, onChange }) => (
  <View role="tablist" aria-label={label} style={styles.track}>
    {options.map(([option, text]) => (
      <Tap
        key={text}
        role="tab"
        label={text}
        aria-selected={option === value}
        onPress={() => onChange(option)}
        style={[styles.segment, option === value && styles.selected]}
      >
        <Text kind="label" tone={option === value ? 'onBall' : 'muted'} align="center">
          {text}
        </Text>
      </Tap>
    ))}
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.sheet,
  },
  segment: { flex: 1, paddingHorizontal: gap[4], borderRadius: corner.control },
  selected: { backgroundColor: palette.ball },
});

export default Segments;
