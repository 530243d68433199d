import type {TextStyle, ViewStyle} from 'react-native';

export const colors = {
  chrome: '#000000',
  sheet: '#131315',
  control: '#1D1D20',
  raised: '#3D3D42',
  hairline: 'rgba(255, 255, 255, 0.08)',
  text: '#F5F3EF',
  textSecondary: '#A09E99',
  textOnAccent: '#131315',
  accent: '#FFB224',
  accentTint: 'rgba(255, 178, 36, 0.15)',
  danger: '#FF453A',
  scrim: 'rgba(0, 0, 0, 0.55)',
  /** Behind text that lies over a picture. */
  overlay: 'rgba(0, 0, 0, 0.7)',
  transparent: 'rgba(0, 0, 0, 0)',
} as const;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  screenMargin: 16,
  tileGap: 2,
} as const;

export const radii = {thumbnail: 12, card: 16, sheet: 24, round: 999} as const;

export const MIN_TARGET_SIZE = 44;
export const TOP_BAR_HEIGHT = 56;
export const TRANSITION_MS = 200;

const fonts = {
  display: 'Barlow-SemiBold',
  regular: 'Inter-Regular',
  strong: 'Inter-SemiBold',
} as const;

const display: TextStyle = {
  fontFamily: fonts.display,
  fontVariant: ['tabular-nums'],
};

export const textStyles = {
  hero: {...display, fontSize: 32, lineHeight: 36},
  title: {...display, fontSize: 24, lineHeight: 30},
  number: {...display, fontSize: 18, lineHeight: 22},
  numberSmall: {...display, fontSize: 13, lineHeight: 16},
  overline: {
    ...display,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  heading: {fontFamily: fonts.strong, fontSize: 16, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 21},
  label: {fontFamily: fonts.strong, fontSize: 14, lineHeight: 18},
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  micro: {fontFamily: fonts.regular, fontSize: 11, lineHeight: 14},
} satisfies Record<string, TextStyle>;

export const centerContent: ViewStyle = {
  alignItems: 'center',
  justifyContent: 'center',
};

export const fillParent = {
  position: 'absolute',
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
} as const;
