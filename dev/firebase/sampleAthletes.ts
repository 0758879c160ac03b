import { BOARDS, type Board } from '@/domain/leaderboard/leaderboard';
import { getPeriodKey } from '@/domain/leaderboard/periods';
import { createAnonLabel } from '@/domain/profile';

import { seedEntries } from './serverAccess';

const SAMPLE_ATHLETE_COUNT = 40;
const ANONYMOUS_INTERVAL = 5;
const NAME_PREFIXES = ['rep', 'set', 'gym', 'mat', 'fit', 'arm', 'up'];

/** The ranges of the totals do not overlap, so each athlete's day ≤ week ≤ all-time. */
const VALUE_RANGES: Record<Board, { min: number; max: number }> = {
  day: { min: 5, max: 240 },
  week: { min: 240, max: 1400 },
  all: { min: 1400, max: 24_000 },
  challenge: { min: 6, max: 68 },
};

/** Spreads consecutive values of `index` evenly over [0, 1), the same way in every run. */
function getScatteredFraction(index: number): number {
  return (index * Math.SQRT2) % 1;
}

function getSampleName(athleteNumber: number): string {
  return athleteNumber % ANONYMOUS_INTERVAL === 0
    ? createAnonLabel(getScatteredFraction(athleteNumber))
    : `${NAME_PREFIXES[athleteNumber % NAME_PREFIXES.length]}_sample${athleteNumber}`;
}

/** Fills the current period of every board. Running it again changes nothing. */
export async function seedSampleAthletes(): Promise<void> {
  for (const [boardIndex, board] of BOARDS.entries()) {
    const { min, max } = VALUE_RANGES[board];
    const entries = Array.from({ length: SAMPLE_ATHLETE_COUNT }, (_, index) => {
      const strength = getScatteredFraction(boardIndex * SAMPLE_ATHLETE_COUNT + index) ** 2;
      return {
        uid: `sample-${index + 1}`,
        displayName: getSampleName(index + 1),
        value: Math.round(min + strength * (max - min)),
      };
    });
    await seedEntries(board, getPeriodKey(board, Date.now()), entries);
  }
}
