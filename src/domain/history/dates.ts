import moment from 'moment';

export const MS_PER_DAY = 86_400_000;
const MONTHS_PER_YEAR = 12;

/** Returns `YYYY-MM-DD` in the device's time zone. The fixed locale keeps the digits ASCII. */
export function toLocalDate(epochMs: number): string {
  return moment(epochMs).locale('en').format('YYYY-MM-DD');
}

/** Days since 1970-01-01. Consecutive dates differ by exactly 1, whatever the time zone or DST. */
export function toDayNumber(date: string): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): string {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns the day number of the Monday that starts the ISO week of `date`. */
export function toWeekStartDayNumber(date: string): number {
  return moment.utc(date).startOf('isoWeek').valueOf() / MS_PER_DAY;
}

/** Months since January 1970. */
export function toMonthNumber(date: string): number {
  const midnightUtc = new Date(date);
  return (midnightUtc.getUTCFullYear() - 1970) * MONTHS_PER_YEAR + midnightUtc.getUTCMonth();
}

/** Returns the first date of the month. */
export function fromMonthNumber(monthNumber: number): string {
  return fromDayNumber(Date.UTC(1970, monthNumber) / MS_PER_DAY);
}
