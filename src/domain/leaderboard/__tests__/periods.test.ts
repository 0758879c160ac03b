import moment from 'moment';
import 'moment/locale/ar';

import { getPeriodEndMs, getPeriodKey, isValidPeriodKey } from '../periods';

describe.each(['en', 'ar'])('with moment in the %s locale', (locale) => {
  beforeEach(() => void moment.locale(locale));

  test.each([
    ['day', '2025-06-03T23:59:59.999Z', '2025-06-03'],
    ['day', '2025-06-04T08:00:00+09:00', '2025-06-03'],
    ['week', '2025-06-08T23:59:59.999Z', '2025-W23'],
    ['week', '2025-12-29T00:00:00Z', '2026-W01'],
    ['week', '2027-01-01T00:00:00Z', '2026-W53'],
    ['all', '2025-06-03T00:00:00Z', 'all'],
    ['challenge', '2025-06-03T00:00:00Z', 'all'],
  ])('the %s key of %s is %s', (board, time, expectedKey) => {
    expect(getPeriodKey(board, Date.parse(time))).toBe(expectedKey);
    expect(isValidPeriodKey(board, expectedKey)).toBe(true);
  });
});

test.each([
  ['day', '2025-02-30'],
  ['day', '2025-6-3'],
  ['day', 'all'],
  ['week', '2025-W53'],
  ['all', '2025-06-03'],
  ['all', 'all/x/y'],
])('the %s board has no period %s', (board, periodKey) => {
  expect(isValidPeriodKey(board, periodKey)).toBe(false);
});

test.each([
  ['day', Date.parse('2025-06-04T00:00:00Z')],
  ['week', Date.parse('2025-06-09T00:00:00Z')],
  ['all', null],
])('the %s period of a Tuesday ends at %s', (board, expectedEndMs) => {
  expect(getPeriodEndMs(board, Date.parse('2025-06-03T12:00:00Z'))).toBe(expectedEndMs);
});
