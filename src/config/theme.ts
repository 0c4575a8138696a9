/** Design tokens. No colour, font or radius is declared outside this file. */

import type { TextStyle } from 'react-native';

export const SPACING = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export type SpacingName = keyof typeof SPACING;

/** Horizontal padding of every screen and sheet. */
export const GUTTER = SPACING.lg;

export const RADII = {
  badge: 6,
  card: 12,
  hero: 16,
  sheet: 24,
  pill: 999,
} as const;

export const SIZES = {
  /** Height of fields and buttons. */
  control: 52,
  /** Minimum width and height of anything tappable. */
  touchTarget: 44,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
} as const;

export const OPACITY = { pressed: 0.6, disabled: 0.4 } as const;

/** PostScript names. Each file is one weight, so styles never set fontWeight. */
const FONTS = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

/** For estimating the width of bold text before it is laid out. */
export const AVERAGE_GLYPH_WIDTH_EM = 0.6;

/** The largest text scale of titles and headers, which would otherwise crowd out the content. */
export const MAX_TITLE_SCALE = 1.4;

function createTextStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
) {
  return {
    fontFamily,
    fontSize,
    lineHeight,
    letterSpacing,
  } satisfies TextStyle;
}

export const TEXT_STYLES = {
  display: createTextStyle(FONTS.bold, 38, 46, -0.8),
  largeTitle: createTextStyle(FONTS.bold, 26, 34, -0.4),
  title: createTextStyle(FONTS.bold, 20, 27),
  numericInput: createTextStyle(FONTS.semiBold, 20, 27, 0.3),
  input: createTextStyle(FONTS.regular, 16, 22),
  section: createTextStyle(FONTS.bold, 16, 22),
  button: createTextStyle(FONTS.semiBold, 16, 22),
  body: createTextStyle(FONTS.regular, 15, 21),
  bodyStrong: createTextStyle(FONTS.semiBold, 15, 21),
  detail: createTextStyle(FONTS.regular, 14, 20),
  label: createTextStyle(FONTS.semiBold, 14, 20),
  caption: createTextStyle(FONTS.regular, 13, 18),
  badge: createTextStyle(FONTS.semiBold, 12, 16),
  tab: createTextStyle(FONTS.semiBold, 11, 16, -0.1),
};

export type TextVariant = keyof typeof TEXT_STYLES;

const LIGHT_COLORS = {
  page: '#FFFFFF',
  card: '#FFFFFF',
  panel: '#F3F6F7',
  hairline: '#E1E8EB',
  fieldBorder: '#7F939B',
  text: '#12222A',
  muted: '#566970',
  primary: '#0C4A5E',
  onPrimary: '#FFFFFF',
  hero: '#0C4A5E',
  onHero: '#FFFFFF',
  onHeroMuted: '#C9DFE7',
  heroHairline: 'rgba(255, 255, 255, 0.18)',
  accent: '#FFCB2F',
  onAccent: '#12222A',
  success: '#0B7548',
  warning: '#8F5400',
  danger: '#B92A24',
  blue: '#2459C9',
  violet: '#7B38C4',
  countBadge: '#C9302A',
  onCountBadge: '#FFFFFF',
  chartBar: '#5B93A6',
  selectedSegment: '#FFFFFF',
  backdrop: 'rgba(12, 23, 28, 0.6)',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  ...LIGHT_COLORS,
  page: '#0C171C',
  card: '#13232A',
  panel: '#1A2D35',
  hairline: '#263C45',
  fieldBorder: '#627A84',
  text: '#EEF4F6',
  muted: '#9DB1B9',
  primary: '#8AD3EA',
  onPrimary: '#0C171C',
  hero: '#0F5167',
  success: '#62D9A0',
  warning: '#FFC566',
  danger: '#FF948C',
  blue: '#94B8FF',
  violet: '#CDA6F7',
  selectedSegment: '#314B56',
  backdrop: 'rgba(0, 0, 0, 0.66)',
};

/** The foreground colour that each tone puts on its tint. */
export const TONE_COLORS = {
  neutral: 'muted',
  brand: 'primary',
  success: 'success',
  warning: 'warning',
  danger: 'danger',
  blue: 'blue',
  violet: 'violet',
} as const satisfies Record<string, ColorName>;

export type Tone = keyof typeof TONE_COLORS;

export type Theme = {
  isDark: boolean;
  colors: Record<ColorName, string>;
  tints: Record<Tone, string>;
  /** Values for the boxShadow style. */
  shadows: { card: string; raised: string };
};

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  tints: {
    neutral: LIGHT_COLORS.panel,
    brand: '#E3EFF3',
    success: '#E2F5EB',
    warning: '#FFF2D6',
    danger: '#FDE9E7',
    blue: '#E7EFFD',
    violet: '#F2EAFC',
  },
  shadows: {
    card: '0 1px 2px rgba(18, 34, 42, 0.06)',
    raised: '0 4px 10px rgba(12, 74, 94, 0.28)',
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  tints: {
    neutral: DARK_COLORS.panel,
    brand: '#15343F',
    success: '#123527',
    warning: '#3A2B0E',
    danger: '#401B19',
    blue: '#182A4B',
    violet: '#2E1F45',
  },
  shadows: {
    card: '0 1px 2px rgba(0, 0, 0, 0.2)',
    raised: '0 4px 10px rgba(0, 0, 0, 0.4)',
  },
};
