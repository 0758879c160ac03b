import moment from 'moment';

import { restoreTimeZone, setTimeZone } from '../../../../test/support/timeZone';
import { fromDayNumber, toLocalDate, toWeekStartDayNumber } from '../dates';

afterEach(() => {
  restoreTimeZone();
  moment.locale('en');
});

test.each([
  ['Asia/Tokyo', '2025-06-02'],
  ['America/Los_Angeles', '2025-06-01'],
])('23:00 UTC on 1 June in %s has the local date %s', (timeZone, expectedDate) => {
  setTimeZone(timeZone);
  expect(toLocalDate(Date.parse('2025-06-01T23:00Z'))).toBe(expectedDate);
});

test('a local date has ASCII digits when the locale of moment is Arabic', () => {
  expect(moment.locale('ar')).toBe('ar');
  expect(toLocalDate(Date.parse('2025-06-03T12:00'))).toBe('2025-06-03');
});

test.each([
  ['2025-12-28', '2025-12-22'],
  ['2025-12-29', '2025-12-29'],
  ['2027-01-01', '2026-12-28'],
])('the week of %s starts on Monday %s', (date, expectedDate) => {
  expect(fromDayNumber(toWeekStartDayNumber(date))).toBe(expectedDate);
});
