import { createRecordAt } from '../../../../test/support/historyRecords';
import { restoreTimeZone, setTimeZone } from '../../../../test/support/timeZone';
import { formatPeriod, formatSessionStart } from '../labels';

const TODAY = '2025-06-15';

afterEach(restoreTimeZone);

test.each([
  ['day', '2025-06-15', 'Today'],
  ['day', '2025-06-14', 'Yesterday'],
  ['day', '2025-06-03', 'Tue, Jun 3'],
  ['day', '2024-12-31', 'Dec 31, 2024'],
  ['week', '2025-06-09', 'This week'],
  ['week', '2025-06-02', 'Last week'],
  ['week', '2025-05-26', 'May 26 – Jun 1'],
  ['month', '2025-02-01', 'February 2025'],
] as const)('the %s that starts on %s is labelled "%s"', (period, startDate, expectedLabel) => {
  expect(formatPeriod(period, startDate, TODAY)).toBe(expectedLabel);
});

test('a session is labelled with its day and local time', () => {
  const { session } = createRecordAt('2025-06-14T19:05');
  expect(formatSessionStart(session, TODAY)).toBe('Yesterday, 7:05 PM');
});

test('a session keeps its date, without a time, when travel moves it across midnight', () => {
  setTimeZone('Asia/Tokyo');
  const { session } = createRecordAt('2025-06-02T08:00');
  setTimeZone('America/Los_Angeles');
  expect(formatSessionStart(session, TODAY)).toBe('Mon, Jun 2');
});
