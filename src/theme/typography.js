// Each value is both the file name (Android) and the PostScript name (iOS).
// Select weight and slant by family: with `fontWeight` or `fontStyle`, Android
// replaces an asset font with the system font.
export const FONTS = {
  regular: 'Inter-Regular',
  italic: 'Inter-Italic',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  boldItalic: 'Inter-BoldItalic',
  serif: 'SourceSerif4-SemiBold',
  serifItalic: 'SourceSerif4-SemiBoldItalic',
  monospace: 'JetBrainsMono-Regular',
};

export const TEXT_STYLES = {
  display: {fontFamily: FONTS.serif, fontSize: 36, lineHeight: 42},
  title: {fontFamily: FONTS.serif, fontSize: 30, lineHeight: 36},
  subtitle: {fontFamily: FONTS.serif, fontSize: 22, lineHeight: 28},
  cardTitle: {fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22},
  note: {fontFamily: FONTS.regular, fontSize: 17, lineHeight: 26},
  body: {fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24},
  button: {fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 24},
  excerpt: {fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21},
  message: {fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20},
  messageLabel: {fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20},
  metadata: {fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18},
  label: {fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18},
  code: {fontFamily: FONTS.monospace, fontSize: 14, lineHeight: 22},
};
