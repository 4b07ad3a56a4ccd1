import { Keyboard, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import { useLargeText } from '../theme/useLargeText';
import { cardStyle } from './Card';
import FieldError from './FieldError';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A field whose value is chosen in a sheet. */
const PickerField = ({ icon, label, value, prompt, error, onPress }) => {
  const largeText = useLargeText();
  const open = () => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <View style={styles.field}>
      <Touchable
        label={`${label}: ${value || prompt}`}
        onPress={open}
        style={[cardStyle, styles.box, error && styles.wrong]}
      >
        {!largeText && <Icon name={icon} tone="accent" />}
        <View style={styles.words}>
          <Text kind="caption" tone="muted">
            {label}
          </Text>
          <Text kind={value ? 'strong' : 'body'} tone={value ? 'text' : 'muted'}>
            {value || prompt}
          </Text>
        </View>
        <Icon name="chevron-down" />
      </Touchable>
      <FieldError message={error} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing[4] },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[12],
    paddingVertical: spacing[8],
    minHeight: 56,
    borderColor: colors.line,
  },
  wrong: { borderColor: colors.danger },
  words: { flex: 1 },
});

export default PickerField;
