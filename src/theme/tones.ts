import type { Colors } from './tokens';

/** Foreground and background pairs for chips, banners and icon tiles. */
export const TONES = {
  primary: { foreground: 'primary', background: 'primarySoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  neutral: { foreground: 'textMuted', background: 'track' },
} as const satisfies Record<string, { foreground: keyof Colors; background: keyof Colors }>;

export type ColorTone = keyof typeof TONES;
