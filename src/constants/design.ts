import type { TextStyle } from 'react-native';

export type ColorScheme = 'light' | 'dark';

const DARK_PALETTE = {
  background: '#010102',
  surface: '#0F1011',
  surfaceRaised: '#18191A',
  border: '#23252A',
  borderStrong: '#34343A',
  textPrimary: '#F7F8F8',
  textSecondary: '#9BA1AB',
  accent: '#5E6AD2',
  accentText: '#828FFF',
  onAccent: '#FFFFFF',
  success: '#34D399',
  warning: '#FBBF24',
  neutral: '#62666D',
  danger: '#F87171',
  accentTint: '#1B1D35',
  successTint: '#10271F',
  warningTint: '#2B2310',
  dangerTint: '#2E1819',
  scrim: 'rgba(0, 0, 0, 0.6)',
  floatingBorder: '#34343A',
  /** Lifts a control off the map. Elsewhere a 1 px border separates surfaces. */
  floatingShadow: '0 2px 12px rgba(0, 0, 0, 0.45)',
  map: {
    land: '#14161B',
    park: '#15241D',
    water: '#101C2B',
    road: '#292C35',
    majorRoad: '#353945',
    roadCasing: '#0E0F13',
    label: '#A4AAB6',
    labelHalo: '#14161B',
    coverageOutline: '#828FFF',
    outsideCoverage: 'rgba(1, 1, 2, 0.5)',
    routeCasing: '#C3C9FF',
    accuracyCircle: 'rgba(130, 143, 255, 0.16)',
  },
};

export type Palette = typeof DARK_PALETTE;

/** The name of a palette entry that is a single colour. */
export type ColorName = Exclude<keyof Palette, 'map' | 'floatingShadow'>;

const LIGHT_PALETTE: Palette = {
  background: '#EEF1F6',
  surface: '#FFFFFF',
  surfaceRaised: '#F5F7FA',
  border: '#E2E6EE',
  borderStrong: '#CBD2DE',
  textPrimary: '#101318',
  textSecondary: '#4B5563',
  accent: '#5E6AD2',
  accentText: '#4A56BB',
  onAccent: '#FFFFFF',
  success: '#047857',
  warning: '#A84D08',
  neutral: '#9CA3AF',
  danger: '#C81E1E',
  accentTint: '#EBEDFB',
  successTint: '#E3F5EE',
  warningTint: '#FDF1DF',
  dangerTint: '#FDEBEB',
  scrim: 'rgba(16, 19, 24, 0.4)',
  floatingBorder: '#E2E6EE',
  floatingShadow: '0 2px 12px rgba(16, 19, 24, 0.12)',
  map: {
    land: '#EDEFF3',
    park: '#D9EBDC',
    water: '#CCDFF3',
    road: '#FFFFFF',
    majorRoad: '#FFFFFF',
    roadCasing: '#D6DBE4',
    label: '#4B5563',
    labelHalo: '#FFFFFF',
    coverageOutline: '#5E6AD2',
    outsideCoverage: 'rgba(110, 120, 142, 0.2)',
    routeCasing: '#39439B',
    accuracyCircle: 'rgba(94, 106, 210, 0.16)',
  },
};

export const PALETTES: Record<ColorScheme, Palette> = { dark: DARK_PALETTE, light: LIGHT_PALETTE };

export const SPACING = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const RADIUS = { card: 12, sheet: 20, pill: 999 } as const;

/** Minimum sizes in points. */
export const TOUCH_TARGET = { regular: 48, driving: 56 } as const;

export const MOTION = { pressedScale: 0.96, fadeDurationMs: 280, staggerMs: 40 } as const;

/** Widths in points of the lines that a map adapter styles itself. */
export const MAP_LINE_WIDTH = { route: 7, routeCasing: 10, coverageOutline: 1.5 } as const;

export const FONT_FAMILY = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONT_FAMILY.semiBold, fontSize: 34, lineHeight: 39, letterSpacing: -0.8 },
  title: { fontFamily: FONT_FAMILY.semiBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  cardTitle: {
    fontFamily: FONT_FAMILY.semiBold,
    fontSize: 20,
    lineHeight: 25,
    letterSpacing: -0.3,
  },
  bodyStrong: {
    fontFamily: FONT_FAMILY.semiBold,
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: -0.1,
  },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 22 },
  captionStrong: { fontFamily: FONT_FAMILY.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18 },
  sectionLabel: {
    fontFamily: FONT_FAMILY.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
