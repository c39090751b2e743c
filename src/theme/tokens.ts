export const colors = {
  primary: '#0B5FEA',
  primaryContainer: '#EEF4FF',
  primaryOutline: '#DCE8FF',
  codeBackground: '#0B1F4B',
  codePrefix: '#FFC933',
  codeOutline: '#4A5A7D',
  text: '#14181F',
  textStrong: '#3B4250',
  textSecondary: '#667085',
  disabled: '#9AA1AE',
  outline: '#E1E4EA',
  divider: '#EEF0F3',
  surfaceVariant: '#F6F7F9',
  surface: '#FFFFFF',
  success: '#0B7A53',
  successContainer: '#E3F7EE',
  warning: '#8A5200',
  warningContainer: '#FFF4DB',
  error: '#C8102E',
  errorContainer: '#FDECEE',
  scrim: 'rgba(20, 24, 31, 0.5)',
  mapLand: '#F3F1EC',
  mapBuilding: '#E4E0D7',
  mapPark: '#D5E9C8',
  mapMainRoad: '#FFF0C2',
} as const;

export type ColorName = keyof typeof colors;

/** One family per weight: Android ignores a custom family when fontWeight is set. */
export const fonts = {
  regular: 'PretendardStd-Regular',
  medium: 'PretendardStd-Medium',
  semiBold: 'PretendardStd-SemiBold',
  bold: 'PretendardStd-Bold',
  mono: 'JetBrainsMono-Bold',
} as const;

export const typography = {
  headline: {fontFamily: fonts.bold, fontSize: 26, lineHeight: 34},
  title: {fontFamily: fonts.bold, fontSize: 20, lineHeight: 28},
  appBar: {fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 26},
  button: {fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 24},
  body: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 24},
  bodyStrong: {fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 24},
  label: {fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20},
  notice: {fontFamily: fonts.medium, fontSize: 14, lineHeight: 20},
  secondary: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16},
  code: {
    fontFamily: fonts.mono,
    fontSize: 17,
    lineHeight: 24,
    letterSpacing: 1,
  },
  coordinates: {fontFamily: fonts.mono, fontSize: 14, lineHeight: 20},
} as const;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
} as const;

export const radii = {
  badge: 8,
  input: 12,
  button: 14,
  card: 16,
  sheet: 24,
  round: 999,
} as const;

export const sizes = {
  button: 56,
  input: 52,
  touchTarget: 48,
} as const;

/** Shadows are reserved for elements that float over the map. */
export const shadows = {
  floating: '0 2px 10px rgba(20, 24, 31, 0.18)',
  sheet: '0 -4px 20px rgba(20, 24, 31, 0.10)',
} as const;

/** Upper bound of the system font scale for text in a fixed-height bar or control. */
export const MAX_CONTROL_FONT_SCALE = 1.4;
