import moment from 'moment';

import type { Settings } from './settings';

/** Each day has its own notification, so that one can be skipped. iOS keeps at most 64. */
const SCHEDULED_DAY_COUNT = 30;

/** The local times at which to remind the athlete, leaving out today if it already has a set. */
export function listReminderDates(
  { isEnabled, hour, minute }: Settings['reminder'],
  nowMs: number,
  hasSetToday: boolean,
): Date[] {
  if (!isEnabled) return [];
  const firstDayOffset = hasSetToday ? 1 : 0;
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, index) =>
    moment(nowMs)
      .startOf('day')
      .add(firstDayOffset + index, 'days')
      .set({ hour, minute })
      .toDate(),
  ).filter((date) => date.getTime() > nowMs);
}
