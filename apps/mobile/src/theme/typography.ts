/** Each weight is its own family, so no style sets `fontWeight`. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const { regular, semiBold, bold } = fontFamilies;

export const typography = {
  count: { fontFamily: bold, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: bold, fontSize: 24, lineHeight: 30 },
  recordTitle: { fontFamily: bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: bold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: bold, fontSize: 17, lineHeight: 22 },
  buttonCompact: { fontFamily: bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: semiBold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: semiBold, fontSize: 14, lineHeight: 19 },
  chip: { fontFamily: semiBold, fontSize: 13, lineHeight: 16 },
  tab: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof typography;
