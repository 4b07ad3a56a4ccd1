import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { corner, gap, lettering, palette } from '../theme';
import { useLargeText } from '../theme/useLargeText';
import Icon from './Icon';
import IconButton from './IconButton';
import Problem from './Problem';
import Text from './Text';

/** A labelled input. `bare` leaves the label to screen readers; `secret` can be shown on request. */
const TextField = ({ label, bare, icon, hint, problem, secret, multiline, ...input }) => {
  const [shown, setShown] = useState(false);
  const largeText = useLargeText();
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
          aria-invalid={Boolean(problem)}
          error={Boolean(problem)}
          multiline={multiline}
          secureTextEntry={secret && !shown}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={0}
          placeholderTextColor={palette.muted}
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
      <Problem message={problem} />
      {hint && !problem ? (
        <Text kind="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: gap[4] },
  box: { justifyContent: 'center' },
  input: { backgroundColor: palette.raised, fontSize: lettering.body.fontSize },
  outline: { borderRadius: corner.card },
  text: { minHeight: 56, fontFamily: lettering.body.fontFamily },
  afterIcon: { marginLeft: 30 },
  beforeEye: { marginRight: 36 },
  lines: { minHeight: 128, paddingTop: gap[12], paddingBottom: gap[12] },
  icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  eye: { position: 'absolute', right: gap[4] },
});

export default TextField;
