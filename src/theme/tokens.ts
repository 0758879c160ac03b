export const lightColors = {
  page: '#F6F7F5',
  surface: '#FFFFFF',
  /** The selected segment, which sits on `track`. */
  raised: '#FFFFFF',
  border: '#E6EAE4',
  /** Outlines of fields and switches, at 3:1 against `surface`. */
  outline: '#8A938C',
  track: '#EAEEE9',
  text: '#0F1512',
  textMuted: '#646D66',
  /** Green for text and icons. */
  primary: '#15803D',
  /** Green for bars, rings and drawings; too light for text. */
  primaryVivid: '#22C55E',
  primarySoft: '#EAFAF0',
  warning: '#92400E',
  warningVivid: '#F59E0B',
  warningSoft: '#FEF3C7',
  danger: '#B91C1C',
  dangerSoft: '#FEE9E7',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  page: '#0B100D',
  surface: '#161D19',
  raised: '#39453E',
  border: '#26302A',
  outline: '#6F7B73',
  track: '#232C26',
  text: '#F2F5F2',
  textMuted: '#A0ABA3',
  primary: '#4ADE80',
  primaryVivid: '#22C55E',
  primarySoft: '#14301F',
  warning: '#FCD34D',
  warningVivid: '#F59E0B',
  warningSoft: '#372A0C',
  danger: '#FCA5A5',
  dangerSoft: '#3B1715',
};

/** Colours of surfaces that look the same in light and dark mode: heroes, buttons, the camera. */
export const fixedColors = {
  white: '#FFFFFF',
  brand: '#15803D',
  brandDeep: '#166534',
  accent: '#4ADE80',
  gold: '#FCD34D',
  alert: '#DC2626',
  /** Tracks and decoration on a hero or the camera. */
  highlight: 'rgba(255, 255, 255, 0.16)',
  camera: '#070A08',
  cameraPanel: 'rgba(9, 14, 11, 0.78)',
  scrim: 'rgba(7, 10, 8, 0.6)',
};

export const gradients = {
  primary: ['#16873F', '#166534'],
  hero: ['#15803D', '#0D4526'],
  gold: ['#FCD34D', '#F59E0B'],
  cameraScrim: ['#070A08', '#070A0800'],
} as const;

export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 } as const;

export const radii = { sm: 12, md: 16, lg: 20, card: 24, dialog: 28, pill: 999 } as const;

export const shadows = {
  card: '0 2px 10px rgba(15, 30, 20, 0.06)',
  glow: '0 10px 22px -8px rgba(22, 163, 74, 0.55)',
} as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 560;
