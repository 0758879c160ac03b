import moment from 'moment';

import type { Board } from './leaderboard';

const ALL_TIME_PERIOD_KEY = 'all';

const PERIODS: Partial<Record<Board, { unit: 'day' | 'isoWeek'; keyFormat: string }>> = {
  day: { unit: 'day', keyFormat: 'YYYY-MM-DD' },
  week: { unit: 'isoWeek', keyFormat: 'GGGG-[W]WW' },
};

/** Returns the UTC period that contains `timeMs`: "2025-06-03", "2025-W23" or "all". */
export function getPeriodKey(board: Board, timeMs: number): string {
  const period = PERIODS[board];
  // Other locales can format with non-ASCII digits.
  return period ? moment.utc(timeMs).locale('en').format(period.keyFormat) : ALL_TIME_PERIOD_KEY;
}

/** Returns when the period that contains `timeMs` ends, or `null` if `board` never resets. */
export function getPeriodEndMs(board: Board, timeMs: number): number | null {
  const period = PERIODS[board];
  return period ? moment.utc(timeMs).endOf(period.unit).valueOf() + 1 : null;
}

export function isValidPeriodKey(board: Board, periodKey: string): boolean {
  const period = PERIODS[board];
  if (!period) return periodKey === ALL_TIME_PERIOD_KEY;
  return moment.utc(periodKey, period.keyFormat, 'en', true).isValid();
}
