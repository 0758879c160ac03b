import {
  fromDayNumber,
  fromMonthNumber,
  toDayNumber,
  toMonthNumber,
  toWeekStartDayNumber,
} from './dates';
import type { DatedReps, HistoryIndex } from './historyIndex';

const DAYS_PER_WEEK = 7;
const DAY_COUNT = 14;
const WEEK_COUNT = 12;
const MIN_MONTH_COUNT = 6;

export type Period = 'day' | 'week' | 'month';

/** Returns the `count` consecutive integers that end with `last`. */
function createRangeEndingAt(last: number, count: number): number[] {
  return Array.from({ length: count }, (_, offset) => last - count + 1 + offset);
}

function sumDays(index: HistoryIndex, firstDayNumber: number, dayCount: number): DatedReps {
  let reps = 0;
  for (let offset = 0; offset < dayCount; offset += 1) {
    reps += index.repsByDayNumber.get(firstDayNumber + offset) ?? 0;
  }
  return { date: fromDayNumber(firstDayNumber), reps };
}

function listDayTotals(index: HistoryIndex, today: string): DatedReps[] {
  return createRangeEndingAt(toDayNumber(today), DAY_COUNT).map((day) => sumDays(index, day, 1));
}

function listWeekTotals(index: HistoryIndex, today: string): DatedReps[] {
  const currentWeekStart = toWeekStartDayNumber(today);
  return createRangeEndingAt(0, WEEK_COUNT).map((weekOffset) =>
    sumDays(index, currentWeekStart + weekOffset * DAYS_PER_WEEK, DAYS_PER_WEEK),
  );
}

function listMonthTotals({ repsByMonthNumber }: HistoryIndex, today: string): DatedReps[] {
  const months = [toMonthNumber(today), ...repsByMonthNumber.keys()];
  const lastMonth = Math.max(...months);
  const monthCount = Math.max(lastMonth - Math.min(...months) + 1, MIN_MONTH_COUNT);
  return createRangeEndingAt(lastMonth, monthCount).map((month) => ({
    date: fromMonthNumber(month),
    reps: repsByMonthNumber.get(month) ?? 0,
  }));
}

/** The last 14 days, the last 12 weeks and every month: oldest first, empty periods included. */
export function getPeriodTotals(index: HistoryIndex, today: string): Record<Period, DatedReps[]> {
  return {
    day: listDayTotals(index, today),
    week: listWeekTotals(index, today),
    month: listMonthTotals(index, today),
  };
}

/** Returns Monday to Sunday of the week of `today`. Days that are not in `dayTotals` have 0 reps. */
export function listWeekDays(dayTotals: readonly DatedReps[], today: string): DatedReps[] {
  const monday = toWeekStartDayNumber(today);
  return Array.from({ length: DAYS_PER_WEEK }, (_, offset) => {
    const date = fromDayNumber(monday + offset);
    return dayTotals.find((total) => total.date === date) ?? { date, reps: 0 };
  });
}
