import { StyleSheet, Text as NativeText } from 'react-native';

import { FONT_FACTOR } from '../services/textScale';
import { colors, typography } from '../theme';

// Large type grows less than body text, as it does in the phones' own apps.
const GROWTH_LIMIT = { score: 1.5, brand: 1.25, headline: 1.5, title: 1.65 };

const limited = (base, limit) => {
  const shrink = Math.min(1, limit / FONT_FACTOR);
  return { fontSize: base.fontSize * shrink, lineHeight: base.lineHeight * shrink };
};

const Text = ({ kind = 'body', tone = 'text', align, growthLimit, style, ...props }) => {
  const limit = growthLimit ?? GROWTH_LIMIT[kind];
  const base = typography[kind];
  return (
    <NativeText
      maxFontSizeMultiplier={limit}
      style={[
        styles.text,
        base,
        limit && limited(base, limit),
        { color: colors[tone], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
};

// Lets one long word break in a browser, as it does on a phone.
const styles = StyleSheet.create({ text: { minWidth: 0 } });

export default Text;
