import type { TextStyle } from 'react-native';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export type SpacingName = keyof typeof spacing;

export const radii = { chip: 4, card: 10, sheet: 20, pill: 999 } as const;

export const sizes = {
  control: 56,
  touchTarget: 44,
  icon: 22,
  /** How far the In / Out disc rises above the tab bar. */
  discOverhang: 36,
} as const;

export const durationsMs = { press: 80, short: 160, medium: 240 } as const;

export const fontFamilies = {
  regular: 'NotoSans-Regular',
  medium: 'NotoSans-Medium',
  bold: 'NotoSans-Bold',
} as const;

const { regular, medium, bold } = fontFamilies;

export const typography = {
  display: { fontFamily: bold, fontSize: 26, lineHeight: 34 },
  title: { fontFamily: bold, fontSize: 22, lineHeight: 30 },
  heading: { fontFamily: bold, fontSize: 17, lineHeight: 24 },
  button: { fontFamily: medium, fontSize: 17, lineHeight: 24 },
  bodyStrong: { fontFamily: medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  paragraph: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  control: { fontFamily: medium, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  chip: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: medium, fontSize: 11, lineHeight: 15 },
} as const satisfies Record<string, TextStyle>;

export type TypographyVariant = keyof typeof typography;
