import type { TextStyle } from 'react-native';

/** Each weight is a family of its own, so styles set `fontFamily` and never `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
};

const { regular, semiBold, bold, extraBold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  largeTitle: { fontFamily: extraBold, fontSize: 30, lineHeight: 36, letterSpacing: -0.7 },
  display: { fontFamily: extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  title: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  headline: { fontFamily: bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  callout: { fontFamily: regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: semiBold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

const MAX_FONT_SCALE = 2;
const MAX_HEADING_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  largeTitle: 1.3,
  display: 1.4,
  title: 1.6,
};

/** Headings scale less than body text, so that a long word still fits on one line. */
export function getMaxFontScale(variant: TextVariant): number {
  return MAX_HEADING_FONT_SCALES[variant] ?? MAX_FONT_SCALE;
}
