import type { TextStyle } from 'react-native';

import type { colors } from './colors';

export { colors, ramps } from './colors';
export { MARK } from './mark';

export const space = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32, huge: 40, giant: 56 } as const;

export const radius = { sm: 10, md: 16, lg: 24, xl: 32, pill: 999 } as const;

export const sizes = { touch: 48, content: 520, narrowScreen: 360, tabBar: 58, tabBarReserve: 82 } as const;

export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semibold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
  hand: 'PatrickHand-Regular',
} as const;

export const textStyles = {
  display: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 54 },
  title: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 39 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 27 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 23 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 21 },
  detail: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 18 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  wordmark: { fontFamily: fonts.hand, fontSize: 40, lineHeight: 52 },
} as const satisfies Record<string, TextStyle>;

export const springs = {
  press: { damping: 22, stiffness: 420, mass: 0.6 },
  glide: { damping: 26, stiffness: 280, mass: 0.9 },
} as const;

export type ColorName = keyof typeof colors;
export type TextVariant = keyof typeof textStyles;
