import { advanceWorkoutClock, readWorkoutClock } from '../workoutClock';

const FIRST_FRAME = advanceWorkoutClock(null, 900_000, 5000);

test('a late frame keeps its capture time', () => {
  expect(advanceWorkoutClock(FIRST_FRAME, 900_033, 8000).frameTimeMs).toBe(33);
});

test.each([0, 5_000_000, NaN])(
  'a capture clock that restarts at %d advances by the time between arrivals',
  (captureTimeMs) => {
    expect(advanceWorkoutClock(FIRST_FRAME, captureTimeMs, 5400).frameTimeMs).toBe(400);
  },
);

test('between frames it follows the monotonic clock', () => {
  expect(readWorkoutClock(FIRST_FRAME, 5250)).toBe(250);
});
