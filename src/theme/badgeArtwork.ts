import type { RewardCode, RewardMetrics } from '@/domain/history/rewards';

export const CONFETTI_PALETTE = ['#FACC15', '#22C55E', '#38BDF8', '#F472B6', '#FB923C', '#C084FC'];

/** Every path here is drawn in a square of this size. */
export const BADGE_VIEW_SIZE = 96;

/** A hexagon for totals, a rosette for streaks and a shield for challenges. */
export const BADGE_OUTLINES: Record<keyof RewardMetrics, string> = {
  totalReps:
    'M42 3.6q6-3.4 12 0l29.5 17q6 3.4 6 10.4v34q0 7-6 10.4L54 92.4q-6 3.4-12 0l-29.5-17q-6-3.4-6-10.4V31q0-7 6-10.4z',
  longestStreak:
    'M58.7 7.9A13 13 0 0 1 77.3 18.7A13 13 0 0 1 88.1 37.3A13 13 0 0 1 88.1 58.7A13 13 0 0 1 77.3 77.3A13 13 0 0 1 58.7 88.1A13 13 0 0 1 37.3 88.1A13 13 0 0 1 18.7 77.3A13 13 0 0 1 7.9 58.7A13 13 0 0 1 7.9 37.3A13 13 0 0 1 18.7 18.7A13 13 0 0 1 37.3 7.9A13 13 0 0 1 58.7 7.9z',
  bestChallengeReps:
    'M45 2.6q3-1.2 6 0L82 13q6 2 6 8v27c0 23-16 37-37 45.4q-3 1.2-6 0C24 85 8 71 8 48V21q0-6 6-8z',
};

export interface BadgePalette {
  light: string;
  dark: string;
  rim: string;
}

interface BadgeArtwork {
  caption: string;
  palette: BadgePalette;
  /** The filled and the stroked parts of the emblem. */
  fillPath?: string;
  strokePath?: string;
}

export const BADGE_ARTWORK: Record<RewardCode, BadgeArtwork> = {
  // An athlete in a plank
  'first-rep': {
    caption: '1st',
    palette: { light: '#4ADE80', dark: '#15803D', rim: '#14532D' },
    fillPath:
      'M23 29a6 6 0 1 0 12 0a6 6 0 1 0-12 0zM36 35a5 5 0 0 1 7.2-4.5L71.5 46.5a3 3 0 0 1-2.6 5.4L42 40.5V49a3 3 0 0 1-3 3h-5a2 2 0 0 1 0-4h2z',
  },
  // Rank chevrons
  'total-100': {
    caption: '100',
    palette: { light: '#2DD4BF', dark: '#0F766E', rim: '#134E4A' },
    fillPath: 'M48 20l15 10v8.5l-15-10-15 10V30zM48 34l15 10v8.5l-15-10-15 10V44z',
  },
  // A summit with a flag
  'total-1000': {
    caption: '1K',
    palette: { light: '#38BDF8', dark: '#0369A1', rim: '#0C4A6E' },
    fillPath:
      'M27 52l16.5-23V17l13 4.2-10.5 3.6V29l8 11.3 4-5.3 11 17zM44.7 33l-5 7 3.5-1 2 2.5 1.8-2.7 2.5.9z',
  },
  // A crown
  'total-10000': {
    caption: '10K',
    palette: { light: '#FACC15', dark: '#B45309', rim: '#713F12' },
    fillPath: 'M29 27l10.5 8L48 21l8.5 14L67 27l-4 18H33zM33 48h30v4H33z',
  },
  // A flame
  'streak-3': {
    caption: '3',
    palette: { light: '#FBBF24', dark: '#EA580C', rim: '#9A3412' },
    fillPath:
      'M47 18c2 9 14 13 14 23a13 13 0 0 1-26 0c0-4 2-8 5-11q1 3 3 4c-1-6 0-12 4-16zM48 37c-2 3-5 5-5 8.5a5 5 0 0 0 10 0c0-3.5-3-5.5-5-8.5z',
  },
  // A ticked calendar
  'streak-7': {
    caption: '7',
    palette: { light: '#FB7185', dark: '#BE123C', rim: '#881337' },
    strokePath:
      'M38 26h20q4 0 4 4v17q0 4-4 4H38q-4 0-4-4V30q0-4 4-4zM41 21v6M55 21v6M42 39l4.5 4.5 8-8.5',
  },
  // A moon, for a month
  'streak-30': {
    caption: '30',
    palette: { light: '#C084FC', dark: '#6D28D9', rim: '#4C1D95' },
    fillPath:
      'M45 21a16 16 0 1 0 18 21A14.5 14.5 0 0 1 45 21zM57 21l2.2 5.3 5.3 2.2-5.3 2.2L57 36l-2.2-5.3-5.3-2.2 5.3-2.2z',
  },
  // A stopwatch
  'challenge-20': {
    caption: '20',
    palette: { light: '#60A5FA', dark: '#1D4ED8', rim: '#1E3A8A' },
    strokePath: 'M35 38a13 13 0 1 0 26 0a13 13 0 1 0-26 0zM44 19h8M48 38l4.5-5.5M58.5 27.5l2.5-2.5',
  },
  // A lightning bolt
  'challenge-40': {
    caption: '40',
    palette: { light: '#F472B6', dark: '#A21CAF', rim: '#701A75' },
    fillPath: 'M53 17L34 39h11.5L43 54l19-23H50.5z',
  },
  // A rocket
  'challenge-60': {
    caption: '60',
    palette: { light: '#475569', dark: '#0F172A', rim: '#F59E0B' },
    fillPath:
      'M48 15c7 5 9 12 8.5 21l6.5 6v6l-9-4H42l-9 4v-6l6.5-6c-.5-9 1.5-16 8.5-21zM44.5 29a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0-7 0zM44 46.5h8q-.5 5-4 8-3.5-3-4-8z',
  },
};
