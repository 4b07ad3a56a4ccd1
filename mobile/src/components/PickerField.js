import { Keyboard, StyleSheet, View } from 'react-native';

import { gap, palette } from '../theme';
import { useLargeText } from '../theme/useLargeText';
import { cardStyle } from './Card';
import Icon from './Icon';
import Problem from './Problem';
import Tap from './Tap';
import Text from './Text';

/** A field whose value is chosen in a sheet. */
const PickerField = ({ icon, label, value, prompt, problem, onPress }) => {
  const largeText = useLargeText();
  const open = () => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <View style={styles.field}>
      <Tap
        label={`${label}: ${value || prompt}`}
        onPress={open}
        style={[cardStyle, styles.box, problem && styles.wrong]}
      >
        {!largeText && <Icon name={icon} tone="ball" />}
        <View style={styles.words}>
          <Text kind="caption" tone="muted">
            {label}
          </Text>
          <Text kind={value ? 'strong' : 'body'} tone={value ? 'ink' : 'muted'}>
            {value || prompt}
          </Text>
        </View>
        <Icon name="chevron-down" />
      </Tap>
      <Problem message={problem} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: gap[4] },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap[12],
    paddingVertical: gap[8],
    minHeight: 56,
    borderColor: palette.line,
  },
  wrong: { borderColor: palette.danger },
  words: { flex: 1 },
});

export default PickerField;
