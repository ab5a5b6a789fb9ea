import type { TextStyle } from 'react-native';

/**
 * Each name is both the font's file name (Android) and its PostScript name (iOS).
 * Styles never set `fontWeight`, with which Android would fall back to the system font.
 */
export const fontFamilies = {
  400: 'Inter-Regular',
  600: 'Inter-SemiBold',
  700: 'Inter-Bold',
  800: 'Inter-ExtraBold',
  900: 'Inter-Black',
} as const;

/** Inter's ascent plus descent. A smaller line height clips the top of large glyphs. */
export const MIN_LINE_HEIGHT_RATIO = 1.22;

function createTextStyle(
  fontSize: number,
  weight: keyof typeof fontFamilies,
  overrides: TextStyle = {},
): TextStyle & { fontSize: number } {
  return {
    fontFamily: fontFamilies[weight],
    lineHeight: Math.ceil(fontSize * MIN_LINE_HEIGHT_RATIO),
    includeFontPadding: false,
    ...overrides,
    fontSize,
  };
}

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export const textStyles = {
  eyebrow: createTextStyle(11, 800, { letterSpacing: 2.2, textTransform: 'uppercase' }),
  sectionLabel: createTextStyle(11, 700, { letterSpacing: 1.4, textTransform: 'uppercase' }),
  tag: createTextStyle(11, 600),
  caption: createTextStyle(13, 400, { lineHeight: 18 }),
  captionStrong: createTextStyle(13, 600, { lineHeight: 18 }),
  chip: createTextStyle(13, 700),
  body: createTextStyle(15, 400, { lineHeight: 22 }),
  bodyStrong: createTextStyle(15, 600, { lineHeight: 20 }),
  button: createTextStyle(16, 700),
  subtitle: createTextStyle(18, 600, { lineHeight: 24 }),
  sheetTitle: createTextStyle(20, 700),
  cardTitle: createTextStyle(22, 700, { letterSpacing: -0.3 }),
  screenTitle: createTextStyle(30, 900, { letterSpacing: -0.6 }),
  cue: createTextStyle(48, 900, { letterSpacing: -1.2 }),
  smallNumber: createTextStyle(18, 800, TABULAR),
  number: createTextStyle(22, 800, TABULAR),
  largeNumber: createTextStyle(28, 800, { ...TABULAR, letterSpacing: -0.6 }),
  count: createTextStyle(56, 900, TABULAR),
};

export type TextVariant = keyof typeof textStyles;

/** Returns the limit of system text scaling: small text grows most, display text not at all. */
export function getMaxFontScale(fontSize: number): number {
  if (fontSize > 30) {
    return 1;
  }
  return fontSize > 16 ? 1.3 : 1.6;
}
