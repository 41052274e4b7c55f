import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'Nunito_400Regular',
  semiBold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
} as const;

export const textStyles = {
  timer: { fontFamily: fontFamilies.extraBold, fontSize: 68, lineHeight: 82, fontVariant: ['tabular-nums'] },
  display: { fontFamily: fontFamilies.extraBold, fontSize: 30, lineHeight: 38 },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 22, lineHeight: 29 },
  heading: { fontFamily: fontFamilies.extraBold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  callout: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  calloutStrong: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  microStrong: { fontFamily: fontFamilies.extraBold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
