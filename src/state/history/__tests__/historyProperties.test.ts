import * as fc from 'fast-check';
import moment from 'moment';

import { REWARD_DEFINITIONS } from '@/domain/history/rewards';

import { createHistoryHarness } from '../../../../test/support/historyHarness';
import { createRecordAt } from '../../../../test/support/historyRecords';
import { restoreTimeZone, setTimeZone } from '../../../../test/support/timeZone';

/** The 16 days from this time include a month's end and daylight saving changes. */
const RANGE_START = '2025-10-22T00:00Z';
const TIME_ZONES = ['Pacific/Kiritimati', 'Asia/Kathmandu', 'Europe/Berlin', 'America/Los_Angeles'];

const addDays = (date, dayCount) => moment.utc(date).add(dayCount, 'days').format('YYYY-MM-DD');
const sumReps = (sessions) => sessions.reduce((total, session) => total + session.reps, 0);
const listChallenges = (sessions) => sessions.filter((session) => session.mode === 'challenge');

function countStreakEndingOn(sessions, date) {
  const isActive = sessions.some((session) => session.localDate === date);
  return isActive ? 1 + countStreakEndingOn(sessions, addDays(date, -1)) : 0;
}

function computeMetrics(sessions) {
  const streaks = sessions.map((session) => countStreakEndingOn(sessions, session.localDate));
  return {
    totalReps: sumReps(sessions),
    longestStreak: Math.max(0, ...streaks),
    bestChallengeReps: Math.max(0, ...listChallenges(sessions).map((session) => session.reps)),
  };
}

function sumPeriod(sessions, date, unit) {
  const period = moment.utc(date);
  return sumReps(sessions.filter((session) => period.isSame(moment.utc(session.localDate), unit)));
}

/** The reference implementation: every figure from scratch, with no regard for speed. */
function computeExpectedState(sessions, today) {
  const metrics = computeMetrics(sessions);
  const metricsBySession = sessions.map((_, index) => computeMetrics(sessions.slice(0, index + 1)));
  const lastActiveDate =
    sessions
      .map((session) => session.localDate)
      .sort()
      .at(-1) ?? null;
  const yesterday = addDays(today, -1);
  const streakEndDates = [yesterday, today, lastActiveDate].filter((date) => date >= yesterday);
  const challenges = listChallenges(sessions);
  return {
    sessions,
    todayReps: sumPeriod(sessions, today, 'day'),
    weekReps: sumPeriod(sessions, today, 'isoWeek'),
    totalReps: metrics.totalReps,
    bestDayReps: Math.max(
      0,
      ...sessions.map(({ localDate }) => sumPeriod(sessions, localDate, 'day')),
    ),
    streak: {
      current: Math.max(...streakEndDates.map((date) => countStreakEndingOn(sessions, date))),
      longest: metrics.longestStreak,
      lastActiveDate,
    },
    personalBest: challenges.find(({ reps }) => reps === metrics.bestChallengeReps) ?? null,
    challengeResults: challenges.map(({ localDate, reps }) => ({ date: localDate, reps })),
    rewards: REWARD_DEFINITIONS.map(({ code, metric, target }) => ({
      code,
      unlockedAt:
        sessions.find((_, index) => metricsBySession[index][metric] >= target)?.endedAt ?? null,
    })),
  };
}

const timeArbitrary = fc
  .noBias(fc.nat(16 * 24))
  .map((hours) => moment.utc(RANGE_START).add(hours, 'hours').toISOString());
const profileIdArbitrary = fc.constantFrom('local', 'local', 'local', 'account');
const sessionArbitrary = fc.record({
  id: fc.uuid({ version: 4 }),
  startTime: timeArbitrary,
  profileId: profileIdArbitrary,
  mode: fc.constantFrom('free', 'challenge'),
  reps: fc.integer({ min: 1, max: 90 }),
});
const patchArbitrary = fc.oneof(
  fc.record({ syncState: fc.constantFrom('synced', 'rejected') }),
  fc.record({ profileId: profileIdArbitrary }),
);
const stepArbitrary = fc.record({
  timeZone: fc.constantFrom(...TIME_ZONES),
  saves: fc.array(sessionArbitrary, { maxLength: 3 }),
  update: fc.option(fc.record({ index: fc.nat(10), patch: patchArbitrary }), { freq: 2 }),
  deleteIndex: fc.nat(30),
});

/** Applies `step` to the repository and to `expectedById`, a plain map of the same sessions. */
function applyStep({ timeZone, saves, update, deleteIndex }, sessionRepository, expectedById) {
  setTimeZone(timeZone);
  const deleted = [...expectedById.values()][deleteIndex];
  if (deleted) {
    sessionRepository.deleteSession(deleted.id);
    expectedById.delete(deleted.id);
  }

  const records = saves.map(({ startTime, ...fields }) => createRecordAt(startTime, fields));
  sessionRepository.saveRecords(records);
  for (const { session } of records) expectedById.set(session.id, session);

  const updated = update && [...expectedById.values()][update.index];
  if (updated) {
    sessionRepository.updateSessions([updated.id], update.patch);
    expectedById.set(updated.id, { ...updated, ...update.patch });
  }
}

function expectFiguresToMatch(state, allSessions) {
  const getSortKey = (session) => session.startedAt + session.id;
  const sessions = allSessions
    .filter((session) => session.profileId === 'local')
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));

  expect(state).toMatchObject(computeExpectedState(sessions, moment().format('YYYY-MM-DD')));
  for (const [period, unit] of Object.entries({ day: 'day', week: 'isoWeek', month: 'month' })) {
    const totals = state.periodTotals[period];
    expect(totals).toEqual(
      totals.map(({ date }) => ({ date, reps: sumPeriod(sessions, date, unit) })),
    );
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  restoreTimeZone();
});

test('figures match the reference after random saves, updates, deletes and time zones', () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 20, size: 'max' });
  const property = fc.property(timeArbitrary, stepsArbitrary, (nowTime, steps) => {
    const { sessionRepository, emitForeground, getState } = createHistoryHarness(nowTime);
    const expectedById = new Map();
    for (const step of steps) applyStep(step, sessionRepository, expectedById);
    emitForeground();
    expectFiguresToMatch(getState(), [...expectedById.values()]);
  });
  fc.assert(property, { seed: 20251022, numRuns: 150 });
});

test('figures match the reference when sessions are appended in time order', () => {
  const saveArbitrary = fc.tuple(sessionArbitrary, fc.constantFrom(...TIME_ZONES));
  const savesArbitrary = fc.uniqueArray(saveArbitrary, {
    comparator: ([first], [second]) =>
      first.id === second.id || first.startTime === second.startTime,
    maxLength: 30,
    size: 'max',
  });
  const property = fc.property(timeArbitrary, savesArbitrary, (nowTime, saves) => {
    const { saveSessionAt, emitForeground, getState } = createHistoryHarness(nowTime);
    const sessions = saves
      .toSorted(([first], [second]) => first.startTime.localeCompare(second.startTime))
      .map(([{ startTime, ...fields }, timeZone]) => {
        setTimeZone(timeZone);
        return saveSessionAt(startTime, fields);
      });
    emitForeground();
    expectFiguresToMatch(getState(), sessions);
  });
  fc.assert(property, { seed: 20251023, numRuns: 150 });
});
