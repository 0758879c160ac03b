import { hasConsistentTiming, isPlausibleSession } from '../plausibility';

describe('isPlausibleSession', () => {
  test.each([
    ['challenge', 90, 60_000, true],
    ['challenge', 91, 60_000, false],
    ['free', 91, 60_000, true],
    ['free', 10, 4000, true],
    ['free', 10, 3999, false],
  ])('a %s session of %i reps in %i ms gives %s', (mode, reps, durationMs, expected) => {
    expect(isPlausibleSession({ mode, reps, durationMs })).toBe(expected);
  });
});

describe('hasConsistentTiming', () => {
  const challenge = {
    mode: 'challenge',
    durationMs: 60_000,
    startedAt: '2026-06-03T10:00:00.000Z',
    endedAt: '2026-06-03T10:01:00.000Z',
  };
  const serverTimeMs = Date.parse('2026-06-03T12:00:00.000Z');

  test.each([
    ['a challenge of 60,000 ms', {}, true],
    ['a challenge of 59,999 ms', { durationMs: 59_999 }, false],
    ['a free workout shorter than the elapsed time', { mode: 'free', durationMs: 20_000 }, true],
    ['a free workout longer than the elapsed time', { mode: 'free', durationMs: 60_001 }, false],
    ['an end before the start', { endedAt: '2026-06-03T09:00:00.000Z' }, false],
    ['an end exactly a day ahead', { endedAt: '2026-06-04T12:00:00.000Z' }, true],
    ['an end more than a day ahead', { endedAt: '2026-06-04T12:00:00.001Z' }, false],
  ])('%s', (_description, overrides, expected) => {
    expect(hasConsistentTiming({ ...challenge, ...overrides }, serverTimeMs)).toBe(expected);
  });
});
