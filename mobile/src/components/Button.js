import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../theme';
import Spinner from './Spinner';
import Text from './Text';
import Touchable from './Touchable';

const TONES = {
  primary: 'onAccent',
  outline: 'text',
  danger: 'danger',
  link: 'accent',
  quiet: 'muted',
};

const Button = ({ label, kind = 'primary', busy = false, onPress, disabled, style }) => (
  <Touchable
    label={label}
    aria-busy={busy}
    disabled={disabled}
    onPress={() => onPress()}
    style={[styles.button, styles[kind], style]}
  >
    {busy && <Spinner label="Working" tone={TONES[kind]} />}
    <Text
      kind={kind === 'link' || kind === 'quiet' ? 'label' : 'strong'}
      tone={TONES[kind]}
      align="center"
      style={styles.label}
    >
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[8],
    paddingHorizontal: spacing[12],
    paddingVertical: spacing[8],
    borderRadius: radius.card,
  },
  primary: { minHeight: 52, backgroundColor: colors.accent },
  outline: { minHeight: 52, borderWidth: 1, borderColor: colors.line },
  danger: { minHeight: 52, backgroundColor: colors.dangerTint },
  label: { flexShrink: 1 },
});

export default Button;
