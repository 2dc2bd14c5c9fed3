/** Design tokens. tailwind.config.js exposes `colors` and `radii` as classes. */

export const colors = {
  background: '#000000',
  backdrop: '#1E1B4B',
  backdropFade: '#16091F',
  sheet: '#0B0D12',
  scrim: 'rgba(0, 0, 0, 0.7)',
  panel: 'rgba(10, 12, 18, 0.92)',
  panelBorder: 'rgba(255, 255, 255, 0.15)',
  card: 'rgba(255, 255, 255, 0.06)',
  /** `card` flattened on black, for a card that slides over other content. */
  cardOpaque: '#0F0F10',
  cardBorder: 'rgba(255, 255, 255, 0.12)',
  raised: '#171A22',
  toast: '#262C3B',
  skeleton: 'rgba(255, 255, 255, 0.12)',

  primary: '#FFFFFF',
  secondary: '#B6BCC8',
  inverse: '#0B0D12',
  warning: '#FBBF24',
  warningBorder: 'rgba(251, 191, 36, 0.5)',
  warningTint: 'rgba(245, 158, 11, 0.16)',
  error: '#FCA5A5',
  destructive: '#C81E1E',

  fog: '#67E8F9',
  highCloud: '#FB7185',
  golden: '#F59E0B',
  blue: '#3B82F6',
  blueText: '#93C5FD',
  day: '#3C4A63',
  night: '#1B2130',
  sunrise: '#FDE047',
  sunset: '#FB7A3C',
  sunLine: 'rgba(255, 255, 255, 0.5)',

  badgeLow: '#C4C9D4',
  badgeLowTint: 'rgba(196, 201, 212, 0.14)',
  badgeMedium: '#FDE047',
  badgeMediumTint: 'rgba(253, 224, 71, 0.14)',
  badgeHigh: '#6EE7B7',
  badgeHighTint: 'rgba(52, 211, 153, 0.18)',

  mapWater: '#070B14',
  mapLand: '#2B3242',
  mapTerrain: '#232A38',
  mapRoad: '#4A546B',
  mapCoast: '#8793B0',
} as const;

export type ColorName = keyof typeof colors;

/** Heatmap colours at the lowest drawn value, at 60 and at 100. */
export const ramps = {
  fog: ['#1D6EDC', '#06C8F0', '#82FFFA'],
  high: ['#9628AA', '#FF5082', '#FFA06E'],
} as const;

export const radii = { control: '14px', card: '20px', panel: '26px' } as const;

/** A custom font takes its weight from the family name, not from `fontWeight`. */
export const fonts = {
  light: 'Poppins_300Light',
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.light, fontSize: 44, lineHeight: 52 },
  displayCompact: { fontFamily: fonts.light, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: fonts.semibold, fontSize: 28, lineHeight: 38 },
  heading: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 28 },
  time: { fontFamily: fonts.medium, fontSize: 20, lineHeight: 28 },
  subheading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 24 },
  control: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 22 },
  strong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
  micro: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 16 },
  microStrong: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 16 },
} as const;

export const MAX_FONT_SCALE = 1.5;
export const SCREEN_MARGIN = 16;
export const MIN_TOUCH_SIZE = 44;
export const MOTION_DURATION_MS = 220;
