import { memo } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

import { FONT_FACTOR } from '../services/textScale';
import { colors, typography } from '../theme';

// Large type grows less than body text, as it does in the phones' own apps.
const GROWTH_LIMIT = { score: 1.5, brand: 1.25, headline: 1.5, title: 1.65 };

const limited = (base, limit) => {
  const shrink = limit / FONT_FACTOR;
  return { fontSize: base.fontSize * shrink, lineHeight: base.lineHeight * shrink };
};

const Text = ({ kind = 'body', tone = 'text', align, growthLimit, style, ...props }) => {
  const limit = growthLimit ?? GROWTH_LIMIT[kind];
  return (
    <NativeText
      maxFontSizeMultiplier={limit}
      style={[
        kinds[kind],
        tones[tone],
        limit < FONT_FACTOR && limited(typography[kind], limit),
        align && { textAlign: align },
        style,
      ]}
      {...props}
    />
  );
};

// Made once, because a browser works out an inline style again at every render.
const stylesOf = (table, styleOf) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(table).map(([name, value]) => [name, styleOf(value)])),
  );

// The width lets one long word break in a browser, as it does on a phone.
const kinds = stylesOf(typography, base => ({ ...base, minWidth: 0 }));
const tones = stylesOf(colors, color => ({ color }));

export default memo(Text);
