import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { colors, radius, spacing, typography } from '../theme';
import { useLargeText } from '../theme/useLargeText';
import { useFormStatus } from '../utils/formStatus';
import FieldError from './FieldError';
import Icon from './Icon';
import IconButton from './IconButton';
import Text from './Text';

/** A labelled input. `bare` leaves the label to screen readers; `secret` can be shown on request. */
const TextField = ({ label, bare, icon, hint, error, secret, multiline, ...input }) => {
  const [shown, setShown] = useState(false);
  const largeText = useLargeText();
  const { saving } = useFormStatus();
  const withIcon = Boolean(icon) && !largeText;
  return (
    <View style={styles.field}>
      {!bare && (
        <Text aria-hidden kind="detail" tone="muted">
          {label}
        </Text>
      )}
      <View style={styles.box}>
        <TextInput
          mode="outlined"
          aria-label={label}
          aria-invalid={Boolean(error)}
          error={Boolean(error)}
          multiline={multiline}
          editable={!saving}
          secureTextEntry={secret && !shown}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={0}
          placeholderTextColor={colors.muted}
          outlineStyle={styles.outline}
          style={styles.input}
          contentStyle={[
            styles.text,
            withIcon && styles.afterIcon,
            secret && styles.beforeEye,
            multiline && styles.lines,
          ]}
          {...input}
        />
        {withIcon && (
          <View style={styles.icon}>
            <Icon name={icon} size={22} />
          </View>
        )}
        {secret && (
          <IconButton
            icon={shown ? 'eye-off-outline' : 'eye-outline'}
            label={shown ? 'Hide password' : 'Show password'}
            tone="muted"
            onPress={() => setShown(!shown)}
            style={styles.eye}
          />
        )}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text kind="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing[4] },
  box: { justifyContent: 'center' },
  input: { backgroundColor: colors.raised, fontSize: typography.body.fontSize },
  outline: { borderRadius: radius.card },
  text: { minHeight: 56, fontFamily: typography.body.fontFamily },
  afterIcon: { marginLeft: 30 },
  beforeEye: { marginRight: 36 },
  lines: { minHeight: 128, paddingTop: spacing[12], paddingBottom: spacing[12] },
  icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  eye: { position: 'absolute', right: spacing[4] },
});

export default TextField;
