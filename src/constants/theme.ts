import type { TextStyle } from 'react-native';

export const LIGHT_COLORS = {
  background: '#F3F5F2',
  surface: '#FFFFFF',
  surfaceInset: '#ECF0EB',
  /** A selected segment on `surfaceInset`. */
  surfaceRaised: '#FFFFFF',
  text: '#18201A',
  textMuted: '#5A665D',
  outline: '#DDE3DC',
  /** Lines that carry meaning and need 3:1 contrast. */
  outlineStrong: '#7D897F',
  primary: '#1E7A3C',
  primaryContainer: '#DFF2E3',
  gradientStart: '#25863F',
  gradientEnd: '#0F6E56',
  onPrimary: '#FFFFFF',
  downbeat: '#A94D08',
  downbeatContainer: '#FDEFD9',
  stop: '#F59E2C',
  onStop: '#2A1A00',
  leftHand: '#1565C0',
  /** The second layer of a polyrhythm or polymeter. */
  secondary: '#1565C0',
  secondaryContainer: '#E3EEFB',
  error: '#C62828',
  errorContainer: '#FDECEA',
  shadow: 'rgba(24, 32, 26, 0.07)',
  scrim: 'rgba(10, 14, 11, 0.58)',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  background: '#111412',
  surface: '#1C211D',
  surfaceInset: '#272E29',
  surfaceRaised: '#3A443C',
  text: '#F2F6F2',
  textMuted: '#A3B0A6',
  outline: '#323A34',
  outlineStrong: '#748177',
  primary: '#81D497',
  primaryContainer: '#1F3527',
  gradientStart: '#8FDD9B',
  gradientEnd: '#56C7A5',
  onPrimary: '#0B2012',
  downbeat: '#FFB85C',
  downbeatContainer: '#3A2D18',
  stop: '#FFB85C',
  onStop: '#2A1A00',
  leftHand: '#7DBBFF',
  secondary: '#7DBBFF',
  secondaryContainer: '#1C2E42',
  error: '#FF8A80',
  errorContainer: '#3D2220',
  shadow: 'rgba(0, 0, 0, 0.2)',
  scrim: 'rgba(0, 0, 0, 0.66)',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { sheet: 28, card: 20, row: 16, control: 14, tile: 10, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;
/** The width at which a single column of cards stops growing. */
export const MAX_COLUMN_WIDTH = 640;
/** The width of the tab bar when it stands at the side, in phone landscape. */
export const TAB_RAIL_WIDTH = 80;
export const MAX_FONT_SCALE = 2;

export const FONTS = {
  medium: 'ZenKakuGothicNew-Medium',
  bold: 'ZenKakuGothicNew-Bold',
  numeral: 'BarlowSemiCondensed-SemiBold',
} as const;

const NUMERAL_FONT = {
  fontFamily: FONTS.numeral,
  fontVariant: ['tabular-nums'],
} satisfies TextStyle;

export const TEXT_VARIANTS = {
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 34 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 26 },
  subheading: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 23 },
  input: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 21 },
  captionBold: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 17 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 17 },
  numeralLarge: { ...NUMERAL_FONT, fontSize: 32, lineHeight: 39 },
  numeral: { ...NUMERAL_FONT, fontSize: 24, lineHeight: 29 },
  numeralSmall: { ...NUMERAL_FONT, fontSize: 17, lineHeight: 21 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
