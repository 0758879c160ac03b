import moment from 'moment';

import { formatInteger } from '../format';
import type { Session } from '../session';
import { toDayNumber, toLocalDate } from './dates';
import type { Period } from './periodTotals';
import type { Reward, RewardDefinition } from './rewards';

/** Formats a `YYYY-MM-DD` date with a moment `pattern`. */
export function formatDate(date: string, pattern: string): string {
  return moment.utc(date).format(pattern);
}

/** "Today", "Yesterday", "Tue, Jun 3" or, in another year, "Jun 3, 2025". */
export function formatDay(date: string, today: string): string {
  const daysAgo = toDayNumber(today) - toDayNumber(date);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  const isThisYear = moment.utc(date).isSame(moment.utc(today), 'year');
  return formatDate(date, isThisYear ? 'ddd, MMM D' : 'MMM D, YYYY');
}

/** "This week", "Last week" or "May 26 – Jun 1". */
function formatWeek(startDate: string, today: string): string {
  const weeksAgo = moment.utc(today).diff(moment.utc(startDate), 'weeks');
  if (weeksAgo === 0) return 'This week';
  if (weeksAgo === 1) return 'Last week';
  const lastDay = moment.utc(startDate).endOf('isoWeek');
  return `${formatDate(startDate, 'MMM D')} – ${lastDay.format('MMM D')}`;
}

export function formatPeriod(period: Period, startDate: string, today: string): string {
  switch (period) {
    case 'day':
      return formatDay(startDate, today);
    case 'week':
      return formatWeek(startDate, today);
    case 'month':
      return formatDate(startDate, 'MMMM YYYY');
  }
}

/** "Today, 7:05 PM". The time is omitted when, after travel, it falls on another date. */
export function formatSessionStart({ startedAt, localDate }: Session, today: string): string {
  const day = formatDay(localDate, today);
  const startMs = Date.parse(startedAt);
  return toLocalDate(startMs) === localDate ? `${day}, ${moment(startMs).format('LT')}` : day;
}

/** What the athlete must do to unlock the reward. */
export function formatRewardRequirement({ metric, target }: RewardDefinition): string {
  switch (metric) {
    case 'totalReps':
      return target === 1 ? 'One counted push-up' : `${formatInteger(target)} push-ups in total`;
    case 'longestStreak':
      return `Push-ups on ${target} days in a row`;
    case 'bestChallengeReps':
      return `${target} push-ups in one challenge`;
  }
}

/** "340 / 1,000" */
export function formatRewardProgress({ progress, target }: Reward): string {
  return `${formatInteger(progress)} / ${formatInteger(target)}`;
}

export function formatUnlockDay(unlockedAt: string, today: string): string {
  return formatDay(toLocalDate(Date.parse(unlockedAt)), today);
}
