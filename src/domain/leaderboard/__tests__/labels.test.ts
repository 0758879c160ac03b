import { restoreTimeZone, setTimeZone } from '../../../../test/support/timeZone';
import { formatGap, formatOfflineNote, formatRank, formatResetTime } from '../labels';
import { rankEntries } from '../leaderboard';

const NOW_MS = Date.parse('2025-06-03T12:00:00-07:00');

beforeEach(() => setTimeZone('America/Los_Angeles'));
afterEach(restoreTimeZone);

test.each([
  [10_000, '10,000'],
  [10_001, '10,000+'],
])('rank %i reads %s', (rank, expected) => {
  expect(formatRank(rank)).toBe(expected);
});

test.each([
  ['day', 'Resets at 5:00 PM'],
  ['week', 'Resets Sun 5:00 PM'],
  ['challenge', null],
])('the reset of the %s board is given in local time', (board, expected) => {
  expect(formatResetTime(board, NOW_MS)).toBe(expected);
});

test.each([
  ['2025-06-03T09:05:00-07:00', 'Offline, updated 9:05 AM'],
  ['2025-06-01T21:30:00-07:00', 'Offline, updated Jun 1, 9:30 PM'],
])('a board fetched at %s reads "%s"', (fetchedAt, expected) => {
  expect(formatOfflineNote(Date.parse(fetchedAt), NOW_MS)).toBe(expected);
});

test.each([
  [[50, 40], 0, 'In the lead'],
  [[50, 50], 1, 'Tied for the lead'],
  [[50, 40, 40, 32], 3, '8 behind #2'],
])('on a board of %j, the gap of row %i is "%s"', (values, ownIndex, expected) => {
  const rows = rankEntries(values.map((value, index) => ({ value, isMe: index === ownIndex })));

  expect(formatGap(rows[ownIndex], rows)).toBe(expected);
});
