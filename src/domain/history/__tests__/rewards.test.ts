import { createRecordAt } from '../../../../test/support/historyRecords';
import { summarizeHistory } from '../historyFigures';
import { buildHistoryIndex, previewAchievements } from '../historyIndex';
import { findLatestReward, findNextReward } from '../rewards';

function createJuneSession(dayOfMonth, overrides = {}) {
  return createRecordAt(`2025-06-${String(dayOfMonth).padStart(2, '0')}T12:00`, overrides).session;
}

function createStreak(dayCount, overrides = {}) {
  return Array.from({ length: dayCount }, (_, index) => createJuneSession(index + 1, overrides));
}

function listRewards(sessions) {
  return summarizeHistory(buildHistoryIndex(sessions), '2025-06-30').rewards;
}

function findReward(sessions, code) {
  return listRewards(sessions).find((reward) => reward.code === code);
}

describe('unlocking', () => {
  test('all ten rewards start locked', () => {
    expect(listRewards([]).map((reward) => reward.unlockedAt)).toEqual(Array(10).fill(null));
  });

  test('the first rep unlocks a reward at the end of its session', () => {
    const session = createJuneSession(1, { reps: 1 });
    expect(findReward([session], 'first-rep').unlockedAt).toBe(session.endedAt);
  });

  test.each([100, 1000, 10000])('the session that reaches %d total reps unlocks it', (target) => {
    const sessions = [
      createJuneSession(1, { reps: target - 1 }),
      createJuneSession(2, { reps: 1 }),
    ];
    expect(findReward(sessions, `total-${target}`).unlockedAt).toBe(sessions[1].endedAt);
  });

  test.each([3, 7, 30])('day %d of a streak unlocks it', (target) => {
    const sessions = createStreak(target);
    expect(findReward(sessions, `streak-${target}`).unlockedAt).toBe(sessions.at(-1).endedAt);
  });

  test.each([20, 40, 60])('only a challenge of %d reps unlocks it', (target) => {
    const sessions = [
      createJuneSession(1, { mode: 'free', reps: target }),
      createJuneSession(2, { mode: 'challenge', reps: target - 1 }),
      createJuneSession(3, { mode: 'challenge', reps: target }),
    ];
    expect(findReward(sessions, `challenge-${target}`).unlockedAt).toBe(sessions[2].endedAt);
  });

  test('progress toward a streak reward is the current streak, not the longest', () => {
    expect(findReward([...createStreak(6), createJuneSession(30)], 'streak-7').progress).toBe(1);
  });
});

describe('latest and next', () => {
  test('the latest reward is the one unlocked last', () => {
    const sessions = [
      createJuneSession(1, { mode: 'challenge', reps: 25 }),
      createJuneSession(5, { reps: 80 }),
    ];
    expect(findLatestReward(listRewards(sessions)).code).toBe('total-100');
  });

  test('a new athlete has no latest reward and the first rep next', () => {
    expect(findLatestReward(listRewards([]))).toBeNull();
    expect(findNextReward(listRewards([])).code).toBe('first-rep');
  });

  test('the next reward is the one nearest to completion', () => {
    const sessions = [createJuneSession(30, { mode: 'challenge', reps: 18 })];
    expect(findNextReward(listRewards(sessions)).code).toBe('challenge-20');
  });

  test('there is no next reward once all are unlocked', () => {
    const sessions = createStreak(30, { mode: 'challenge', reps: 400 });
    expect(findNextReward(listRewards(sessions))).toBeNull();
  });
});

describe('previewAchievements', () => {
  const createChallenge = (day, reps) => createJuneSession(day, { mode: 'challenge', reps });

  test('the first challenge is a personal best', () => {
    const index = buildHistoryIndex([]);
    expect(previewAchievements(index, createChallenge(1, 1)).isPersonalBest).toBe(true);
  });

  test.each([
    [19, false],
    [20, false],
    [21, true],
  ])('against a best of 20, a challenge of %d has isPersonalBest %s', (reps, expected) => {
    const index = buildHistoryIndex([createChallenge(1, 20)]);
    expect(previewAchievements(index, createChallenge(2, reps)).isPersonalBest).toBe(expected);
  });

  test('lists only the rewards that the session newly unlocks', () => {
    const index = buildHistoryIndex([createChallenge(1, 30), createChallenge(2, 30)]);
    const { newRewards } = previewAchievements(index, createChallenge(3, 40));
    expect(newRewards.map(({ code }) => code)).toEqual(['total-100', 'streak-3', 'challenge-40']);
  });

  test('leaves the index unchanged', () => {
    const index = buildHistoryIndex([]);
    previewAchievements(index, createChallenge(1, 30));
    expect(index).toEqual(buildHistoryIndex([]));
  });
});
