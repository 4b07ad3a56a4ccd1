import { DarkTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme } from 'react-native-paper';

import { FONT_FACTOR, fontFamily } from '../services/textScale';

export const colors = {
  page: '#000000',
  card: '#111111',
  raised: '#161616',
  sheet: '#1A1A1A',
  hairline: 'rgba(255, 255, 255, 0.08)',
  line: 'rgba(255, 255, 255, 0.15)',
  accent: '#FFCC00',
  accentFaint: 'rgba(255, 204, 0, 0.1)',
  accentSoft: 'rgba(255, 204, 0, 0.2)',
  accentDim: 'rgba(255, 204, 0, 0.33)',
  onAccent: '#000000',
  text: '#FFFFFF',
  muted: '#A0AAB5',
  mutedTint: 'rgba(160, 170, 181, 0.15)',
  good: '#2ED573',
  goodTint: 'rgba(46, 213, 115, 0.15)',
  waiting: '#FF9F2E',
  waitingTint: 'rgba(255, 143, 0, 0.15)',
  danger: '#FF8078',
  dangerTint: 'rgba(244, 67, 54, 0.15)',
  badge: '#D32F2F',
  clear: 'transparent',
};

export const spacing = { 4: 4, 8: 8, 12: 12, 16: 16, 24: 24, 32: 32 };

export const radius = { tag: 6, control: 10, card: 14, bar: 20, sheet: 28, round: 999 };

/** The smallest thing a thumb is asked to hit. */
export const MIN_TOUCH_SIZE = 48;

/** Sheets and dialogs stay phone-sized on a tablet or in a desktop browser. */
export const MAX_SHEET_WIDTH = 480;

const face = {
  regular: fontFamily('Outfit-Regular'),
  medium: fontFamily('Outfit-Medium'),
  semibold: fontFamily('Outfit-SemiBold'),
  bold: fontFamily('Outfit-Bold'),
  heavy: fontFamily('Outfit-ExtraBold'),
};

const style = (size, family, extra) => ({
  fontFamily: family,
  fontSize: size * FONT_FACTOR,
  lineHeight: Math.round(size * 1.3) * FONT_FACTOR,
  ...extra,
});

export const typography = {
  score: style(40, face.heavy),
  brand: style(32, face.heavy),
  headline: style(24, face.bold),
  title: style(20, face.bold),
  heading: style(18, face.semibold),
  strong: style(16, face.semibold),
  body: style(16, face.regular),
  label: style(14, face.semibold),
  detail: style(14, face.regular),
  caption: style(12, face.medium),
  overline: style(12, face.bold, { letterSpacing: 1, textTransform: 'uppercase' }),
};

export const paperTheme = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily: face.regular, fontWeight: 'normal' } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    background: colors.page,
    surface: colors.card,
    surfaceVariant: colors.raised,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    outline: colors.line,
    outlineVariant: colors.hairline,
    error: colors.danger,
    inverseSurface: colors.text,
    inverseOnSurface: colors.page,
  },
};

export const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.page },
};
