import { createHistoryHarness } from '../../../../test/support/historyHarness';

const NOW = '2025-06-03T18:00';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a fresh install has zeros and no personal best', () => {
  expect(createHistoryHarness(NOW).getState()).toMatchObject({
    sessions: [],
    todayReps: 0,
    totalReps: 0,
    streak: { current: 0, longest: 0, lastActiveDate: null },
    personalBest: null,
  });
});

test('deleting the best challenge restores the previous best', () => {
  const { saveSessionAt, sessionRepository, getState } = createHistoryHarness(NOW);
  const previousBest = saveSessionAt('2025-06-01T12:00', { mode: 'challenge', reps: 20 });
  const best = saveSessionAt('2025-06-02T12:00', { mode: 'challenge', reps: 25 });

  sessionRepository.deleteSession(best.id);

  expect(getState().personalBest).toEqual(previousBest);
});

test('deleting the middle day of a streak shortens the longest streak', () => {
  const { saveSessionAt, sessionRepository, getState } = createHistoryHarness(NOW);
  const sessions = ['01', '02', '03'].map((day) => saveSessionAt(`2025-06-${day}T12:00`));

  sessionRepository.deleteSession(sessions[1].id);

  expect(getState().streak.longest).toBe(1);
});

test.each([{ variant: 'knee' }, { syncState: 'rejected' }])(
  'a session with %j counts toward totals and the streak',
  (overrides) => {
    const { saveSessionAt, getState } = createHistoryHarness(NOW);
    saveSessionAt('2025-06-03T12:00', { reps: 12, ...overrides });
    expect(getState()).toMatchObject({ todayReps: 12, totalReps: 12, streak: { current: 1 } });
  },
);

test('figures follow the active profile', () => {
  const { saveSessionAt, activateProfile, getState } = createHistoryHarness(NOW);
  saveSessionAt('2025-06-03T11:00', { reps: 5 });
  saveSessionAt('2025-06-03T12:00', { reps: 30, profileId: 'account' });
  expect(getState().totalReps).toBe(5);

  activateProfile('account');

  expect(getState().totalReps).toBe(30);
});

test('a sync state change updates the session without recomputing the figures', () => {
  const { saveSessionAt, sessionRepository, getState } = createHistoryHarness(NOW);
  const { id } = saveSessionAt('2025-06-03T12:00', { mode: 'challenge', syncState: 'pending' });
  const { periodTotals } = getState();

  sessionRepository.updateSessions([id], { syncState: 'synced' });

  expect(getState().sessions[0].syncState).toBe('synced');
  expect(getState().personalBest.syncState).toBe('synced');
  expect(getState().periodTotals).toBe(periodTotals);
});

test('a saved session is not counted a second time in a preview', () => {
  const { saveSessionAt, getState } = createHistoryHarness(NOW);
  const session = saveSessionAt('2025-06-03T12:00', { reps: 60 });
  expect(getState().previewAchievements(session).newRewards).toEqual([]);
});
