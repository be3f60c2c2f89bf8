import type { TextStyle } from 'react-native';

export const colors = {
  page: '#07060B',
  profilePage: '#0C0916',
  surface: '#101116',
  raised: '#171820',
  group: '#15121D',
  hairline: '#292A35',
  line: '#3A3B48',
  text: '#FFFFFF',
  secondary: '#BDB8CC',
  muted: '#8B8798',
  violet: '#8B5CF6',
  /** The violet to put white text on: 5.7:1. */
  violetFill: '#7C3AED',
  lavender: '#C4B5FD',
  gain: '#4ADE80',
  loss: '#EF6262',
  caution: '#F5C26B',
  violetTint: 'rgba(75, 47, 168, 0.34)',
  gainTint: 'rgba(74, 222, 128, 0.12)',
  lossTint: 'rgba(239, 98, 98, 0.12)',
  cautionTint: 'rgba(245, 194, 107, 0.12)',
  pressed: 'rgba(255, 255, 255, 0.06)',
  glass: 'rgba(12, 10, 20, 0.55)',
  glassRim: 'rgba(196, 181, 253, 0.14)',
  /** The near-white card of sign-in, and what is drawn on it. */
  card: '#FAF8FD',
  cardField: '#FFFFFF',
  cardLine: '#8E879E',
  ink: '#16121F',
  inkMuted: '#5D566E',
  inkError: '#B42323',
} as const;

/** Each runs from top to bottom. */
export const ramps = {
  violet: ['#7C3AED', '#6324CF'],
  green: ['#5CE79B', '#22B96C'],
  red: ['#D23434', '#A82020'],
  neutral: ['#191A22', '#0E0F14'],
  wash: ['#3E2C86', '#261B56', '#120D28', colors.page],
  banner: ['#3E2C86', '#191138'],
  welcome: ['#000000', '#29175C', '#5935B5', '#F5EFFA'],
  fadeToPage: ['rgba(7, 6, 11, 0)', 'rgba(7, 6, 11, 0.92)'],
} as const;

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
export { MARK } from './mark';
