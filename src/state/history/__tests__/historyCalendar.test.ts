import { createHistoryHarness } from '../../../../test/support/historyHarness';
import { restoreTimeZone, setTimeZone } from '../../../../test/support/timeZone';

const MS_PER_MINUTE = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  restoreTimeZone();
});

describe('streaks', () => {
  test.each([
    ['2025-06-03T23:00', 3],
    ['2025-06-04T23:59', 3],
    ['2025-06-05T00:00', 0],
  ])('after sets on 1, 2 and 3 June, the current streak at %s is %d', (nowTime, expected) => {
    const { saveSessionAt, getState } = createHistoryHarness(nowTime);
    for (const day of ['01', '02', '03']) saveSessionAt(`2025-06-${day}T12:00`);
    expect(getState().streak).toEqual({
      current: expected,
      longest: 3,
      lastActiveDate: '2025-06-03',
    });
  });

  test('a streak built in Tokyo is intact in Los Angeles', () => {
    setTimeZone('Asia/Tokyo');
    const { saveSessionAt, emitForeground, getState } = createHistoryHarness('2025-06-04T04:00');
    for (const time of ['01T20:00', '02T08:00', '03T20:00']) saveSessionAt(`2025-06-${time}`);

    setTimeZone('America/Los_Angeles');
    emitForeground();

    expect(getState()).toMatchObject({ today: '2025-06-03', streak: { current: 3 } });
  });

  test('a later set with an earlier local date joins two streaks', () => {
    setTimeZone('Asia/Tokyo');
    const { saveSessionAt, getState } = createHistoryHarness('2025-06-03T15:00');
    saveSessionAt('2025-06-01T08:00');
    saveSessionAt('2025-06-03T01:00');

    setTimeZone('America/Los_Angeles');
    saveSessionAt('2025-06-02T22:00');

    expect(getState().streak).toMatchObject({ current: 3, longest: 3 });
  });

  test('a streak continues over the start of daylight saving time in Berlin', () => {
    setTimeZone('Europe/Berlin');
    const { saveSessionAt, getState } = createHistoryHarness('2026-03-30T12:00');
    for (const day of ['28', '29', '30']) saveSessionAt(`2026-03-${day}T00:30`);
    expect(getState().streak.current).toBe(3);
  });

  test('a set dated years ahead does not hide the current streak', () => {
    const { saveSessionAt, getState } = createHistoryHarness('2025-06-03T18:00');
    for (const date of ['2035-01-01', '2025-06-02', '2025-06-03']) saveSessionAt(`${date}T12:00`);
    expect(getState().streak.current).toBe(2);
  });
});

describe('date changes', () => {
  test('10 reps at 23:50 are 0 today and a streak of 1 at 00:05, with the app open', () => {
    const { saveSessionAt, getState } = createHistoryHarness('2025-06-03T23:51');
    saveSessionAt('2025-06-03T23:50', { reps: 10 });
    expect(getState().todayReps).toBe(10);

    jest.advanceTimersByTime(14 * MS_PER_MINUTE);

    expect(getState()).toMatchObject({ todayReps: 0, streak: { current: 1 } });
  });

  test('returning to the foreground after a missed day resets the current streak', () => {
    const { saveSessionAt, emitForeground, getState } = createHistoryHarness('2025-06-03T13:00');
    saveSessionAt('2025-06-03T12:00');

    jest.setSystemTime(Date.parse('2025-06-05T09:00'));
    emitForeground();

    expect(getState().streak).toMatchObject({ current: 0, longest: 1 });
  });

  test('the state is not replaced while the date stays the same', () => {
    const { getState } = createHistoryHarness('2025-06-03T13:00');
    const initialState = getState();
    jest.advanceTimersByTime(60 * MS_PER_MINUTE);
    expect(getState()).toBe(initialState);
  });

  test('dispose clears the timer', () => {
    createHistoryHarness('2025-06-03T13:00').getState().dispose();
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('period totals', () => {
  test('the day chart has 14 different days over the end of daylight saving time', () => {
    setTimeZone('Europe/Berlin');
    const { periodTotals } = createHistoryHarness('2025-10-28T00:30').getState();
    expect(periodTotals.day.map(({ date }) => date)).toEqual(
      Array.from({ length: 14 }, (_, index) => `2025-10-${15 + index}`),
    );
  });

  test('Sunday and Monday fall in different weeks', () => {
    const { saveSessionAt, getState } = createHistoryHarness('2026-01-01T12:00');
    saveSessionAt('2025-12-28T23:30', { reps: 7 });
    saveSessionAt('2025-12-29T00:30', { reps: 11 });
    expect(getState().periodTotals.week.slice(-2)).toEqual([
      { date: '2025-12-22', reps: 7 },
      { date: '2025-12-29', reps: 11 },
    ]);
  });

  test('months run from the first session to today, empty ones included', () => {
    const { saveSessionAt, getState } = createHistoryHarness('2025-06-03T12:00');
    saveSessionAt('2024-11-30T12:00', { reps: 7 });
    saveSessionAt('2025-02-01T12:00', { reps: 11 });
    expect(getState().periodTotals.month.map(({ reps }) => reps)).toEqual([
      7, 0, 0, 11, 0, 0, 0, 0,
    ]);
  });
});
