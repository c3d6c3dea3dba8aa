export const colors = {
  background: '#F7F1E3',
  surface: '#FFFCF5',
  surfaceMuted: '#EDE4CF',
  text: '#2B2523',
  textSecondary: '#665B51',
  primary: '#B73824',
  primaryMuted: '#FBE6DA',
  primaryPressed: '#8C2818',
  onPrimary: '#FFFCF5',
  secondary: '#23426B',
  secondaryMuted: '#E2E9F1',
  onSecondary: '#FFFCF5',
  accentText: '#7A5A10',
  accent: '#C9A24A',
  accentStrong: '#B0841F',
  accentMuted: '#F5E3B8',
  success: '#33664A',
  border: '#E0D4B9',
  borderStrong: '#8F8268',
  cardFace: '#FCF7E8',
  cardText: '#1E1A1A',
  cardAuthor: '#7A2A1C',
  cardBorder: '#1F4A37',
  cardEdge: '#123023',
  tatami: '#CFCB94',
  inverseSurface: '#1B2F4F',
  inverseSurfaceDeep: '#111D36',
  inverseBorder: '#3A5480',
  onInverse: '#FFFCF5',
  onInverseMuted: '#A9B9D2',
  onInverseAccent: '#EBCD7E',
  scrim: 'rgba(17, 25, 44, 0.66)',
} as const;

export type ColorName = keyof typeof colors;

/** Indexed by level. */
export const levelColors = ['#EDE4CF', '#DDE8D0', '#C2D9B4', '#A1C69A', '#7DB085', '#33664A'];

export const cardTints = {
  nobleman: '#DFEBD6',
  princess: '#FAD6D8',
  monk: '#D5D7DC',
  emperor: '#F7E6B0',
};

/** Grounds for `onSecondary` text that names the kind of a reading card. */
export const cardKindColors = {
  nobleman: '#33664A',
  princess: '#B0365B',
  monk: '#4B4A55',
  specialMonk: '#23426B',
  emperor: '#7A5A10',
};

/** Light grounds for illustrations. */
export const artTints = {
  blue: '#E2E9F1',
  green: '#E6EDD8',
  pink: '#FAE3E0',
  gold: '#F8EBC8',
  orange: '#FADFC4',
  teal: '#DAEAEE',
  purple: '#DDD2EA',
};

export const colorGroupColors = {
  blue: '#3F73B8',
  pink: '#E8859B',
  yellow: '#E0B429',
  green: '#4A9560',
  orange: '#E67E33',
};

export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 } as const;

export const radii = { input: 14, button: 16, panel: 20, sheet: 28, round: 999 } as const;

export const shadows = {
  panel: '0 2px 8px rgba(110, 84, 36, 0.08)',
  card: '0 3px 6px rgba(43, 37, 20, 0.25)',
} as const;

export const breakpoints = { compact: 0, wide: 600, tablet: 1000 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Values of `maxScale`, for text whose box can grow only a little. */
export const textScaleLimits = { tight: 1.15, regular: 1.3 } as const;

export const DISABLED_OPACITY = 0.35;

export const FLIP_PERSPECTIVE = 1200;

export const durationsMs = {
  press: 80,
  reducedMotion: 120,
  take: 240,
  mark: 260,
  flip: 320,
  celebration: 600,
} as const;

export const SIDE_RAIL_WIDTH = 88;

/** The bar of a `Header`, without the top inset. */
export const HEADER_HEIGHT = 52;

/** The footer of a `Screen` with one button, without the bottom inset. */
export const FOOTER_HEIGHT = 76;

/** A wide `ContentColumn`, with its margins. */
export const MAX_CONTENT_WIDTH = 1080;

/** The gap that keeps cards and panels clear of the fold. */
export const FOLD_GUTTER = 22;

/** A wide window that is lower than this is a phone in landscape. */
export const LANDSCAPE_PHONE_HEIGHT_THRESHOLD = 500;
