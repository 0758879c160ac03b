import { setTimeZone } from '../../../test/support/timeZone';
import { listReminderDates } from '../reminders';
import { DEFAULT_SETTINGS } from '../settings';

const REMINDER = { isEnabled: true, hour: 18, minute: 30 };
const NOON_MS = Date.parse('2026-03-28T12:00:00+01:00');

beforeEach(() => setTimeZone('Europe/Berlin'));

test('the reminder is off by default', () => {
  expect(listReminderDates(DEFAULT_SETTINGS.reminder, NOON_MS, false)).toEqual([]);
});

test('it keeps its local time across a change to summer time', () => {
  expect(listReminderDates(REMINDER, NOON_MS, false).slice(0, 2)).toEqual([
    new Date('2026-03-28T18:30:00+01:00'),
    new Date('2026-03-29T18:30:00+02:00'),
  ]);
});

test('a day with a set is skipped', () => {
  expect(listReminderDates(REMINDER, NOON_MS, true)[0].getDate()).toBe(29);
});

test('a time that has passed today is skipped', () => {
  expect(listReminderDates({ ...REMINDER, hour: 7 }, NOON_MS, false)[0].getDate()).toBe(29);
});
