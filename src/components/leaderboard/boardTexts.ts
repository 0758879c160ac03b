import type { Board } from '@/domain/leaderboard/leaderboard';

interface BoardTexts {
  tabLabel: string;
  podiumTitle: string;
  emptyMessage: string;
  /** Shown in the pinned row of an athlete who has no entry. */
  joinHint: string;
}

export const BOARD_TEXTS: Record<Board, BoardTexts> = {
  day: {
    tabLabel: 'Today',
    podiumTitle: 'Most reps today',
    emptyMessage: 'Nobody has posted a set today. Yours would take first place.',
    joinHint: 'Save a set today to join',
  },
  week: {
    tabLabel: 'This week',
    podiumTitle: 'Most reps this week',
    emptyMessage: 'Nobody has posted a set this week. Yours would take first place.',
    joinHint: 'Save a set this week to join',
  },
  all: {
    tabLabel: 'All-time',
    podiumTitle: 'Most reps ever',
    emptyMessage: 'Nobody has posted a set yet. Yours would take first place.',
    joinHint: 'Save a set to join',
  },
  challenge: {
    tabLabel: '1-minute record',
    podiumTitle: 'Most reps in a minute',
    emptyMessage: 'Nobody has posted a challenge yet. Yours would be the world record.',
    joinHint: 'Save a challenge to join',
  },
};
