import { StyleSheet } from 'react-native';

import { corner, gap, palette } from '../theme';
import Spinner from './Spinner';
import Tap from './Tap';
import Text from './Text';

const TONES = { primary: 'onBall', outline: 'ink', danger: 'danger', link: 'ball', quiet: 'muted' };

const Button = ({ label, kind = 'primary', busy = false, onPress, disabled, style }) => (
  <Tap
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
  </Tap>
);

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap[8],
    paddingHorizontal: gap[12],
    paddingVertical: gap[8],
    borderRadius: corner.card,
  },
  primary: { minHeight: 52, backgroundColor: palette.ball },
  outline: { minHeight: 52, borderWidth: 1, borderColor: palette.line },
  danger: { minHeight: 52, backgroundColor: palette.dangerTint },
  label: { flexShrink: 1 },
});

export default Button;
