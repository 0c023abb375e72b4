export const fontFamilies = {
  regular: 'Geologica-Regular',
  medium: 'Geologica-Medium',
  semibold: 'Geologica-SemiBold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const textStyles = {
  pageTitle: { fontSize: 28, lineHeight: 36, fontFamily: fontFamilies.semibold },
  title: { fontSize: 24, lineHeight: 32, fontFamily: fontFamilies.semibold },
  price: { fontSize: 20, lineHeight: 28, fontFamily: fontFamilies.semibold },
  section: { fontSize: 18, lineHeight: 26, fontFamily: fontFamilies.semibold },
  header: { fontSize: 16, lineHeight: 24, fontFamily: fontFamilies.semibold },
  cardTitle: { fontSize: 15, lineHeight: 22, fontFamily: fontFamilies.semibold },
  body: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.regular },
  badge: { fontSize: 11, lineHeight: 15, fontFamily: fontFamilies.medium },
  // No line height: it misaligns the text in an iOS TextInput.
  input: { fontSize: 16, fontFamily: fontFamilies.regular },
} as const;

export type TextVariant = keyof typeof textStyles;

export const MAX_FONT_SCALE = 2;
/** Large styles grow less, as the systems' own do, so that a long word still fits on a line. */
export const maxFontScales: Record<TextVariant, number> = {
  pageTitle: 1.35,
  title: 1.4,
  price: 1.6,
  section: 1.65,
  header: 1.75,
  cardTitle: 1.85,
  body: MAX_FONT_SCALE,
  caption: MAX_FONT_SCALE,
  badge: MAX_FONT_SCALE,
  input: 1.5,
};
/** For bars that stay on screen and would otherwise cover the content. */
export const MAX_BAR_FONT_SCALE = 1.3;
/** For labels that share one line. */
export const MAX_TAB_FONT_SCALE = 1.15;
