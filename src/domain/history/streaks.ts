import { toDayNumber } from './dates';

export interface Streak {
  current: number;
  longest: number;
  lastActiveDate: string | null;
}

/** Maps the day number of each active day to the length of the streak that ends on it. */
export type StreakLengths = Map<number, number>;

/** Returns the length of the streak that contains `dayNumber`, counting that day as active. */
export function measureStreakThrough(lengths: StreakLengths, dayNumber: number): number {
  let laterDayCount = 0;
  while (lengths.has(dayNumber + laterDayCount + 1)) laterDayCount += 1;
  return (lengths.get(dayNumber - 1) ?? 0) + 1 + laterDayCount;
}

export function markDayActive(lengths: StreakLengths, dayNumber: number): void {
  // After westward travel a session's date can precede active days, whose streak it then extends.
  for (let day = dayNumber; day === dayNumber || lengths.has(day); day += 1) {
    lengths.set(day, (lengths.get(day - 1) ?? 0) + 1);
  }
}

/** A streak is current while its last day is yesterday or later. */
export function getCurrentStreak(
  lengths: StreakLengths,
  { lastActiveDate, today }: { lastActiveDate: string | null; today: string },
): number {
  const todayNumber = toDayNumber(today);
  if (lastActiveDate === null || toDayNumber(lastActiveDate) < todayNumber - 1) return 0;
  // A session dated in the future by a wrong clock must not hide the streak that includes today.
  const endDays = [todayNumber - 1, todayNumber, toDayNumber(lastActiveDate)];
  return Math.max(...endDays.map((day) => lengths.get(day) ?? 0));
}
