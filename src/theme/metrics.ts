import type { TextStyle } from 'react-native';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;
export const radii = { inset: 14, card: 20, sheet: 28, full: 999 } as const;

export const sizes = {
  /** The smallest touch target; crews wear gloves. */
  target: 48,
  row: 52,
  button: 56,
  drivingTarget: 72,
  /** Forms, sheets and dialogs stop growing here in landscape and on tablets. */
  maxContentWidth: 560,
} as const;

export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
} as const;

export const textVariants = {
  figure: { fontFamily: fonts.semiBold, fontSize: 52, lineHeight: 60 },
  title: { fontFamily: fonts.semiBold, fontSize: 26, lineHeight: 34 },
  metric: { fontFamily: fonts.semiBold, fontSize: 21, lineHeight: 28 },
  heading: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 26 },
  button: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  captionStrong: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof textVariants;

export const MAX_FONT_SCALE = 2;

/** Large styles grow less with the system text size, as the platforms' own titles do. */
export const maxFontScaleByVariant: Partial<Record<TextVariant, number>> = {
  figure: 1.1,
  title: 1.3,
  metric: 1.4,
  heading: 1.7,
};

export const MOTION_DURATION_MS = 200;
