import { holdPose, performReps } from '../../../../dev/athlete/movements';
import { createWorkoutHarness, startWorkout } from '../../../../test/support/workoutHarness';

const CHALLENGE = { mode: 'challenge' };
const AT_BOTTOM = { elbowAngle: 80 };

test('"Ready" starts a three-second countdown', () => {
  const workout = createWorkoutHarness(CHALLENGE);

  workout.playMovements(holdPose(1040));
  expect(workout.getView()).toMatchObject({ phase: 'countdown', countdownSeconds: 3 });

  workout.advanceTime(3000);
  expect(workout.getView()).toMatchObject({ phase: 'active', challengeSeconds: 60 });
});

test.each([
  { tUpMs: 60_000, expectedReps: 2 },
  { tUpMs: 60_001, expectedReps: 1 },
])('a second rep that completes at $tUpMs ms gives $expectedReps', ({ tUpMs, expectedReps }) => {
  const workout = startWorkout(CHALLENGE);

  // The smoothed angle reaches Up on the third straight-armed frame.
  workout.playMovements(performReps(1), holdPose(57_880, AT_BOTTOM), holdPose(80));
  workout.advanceTime(tUpMs - 60_000);
  workout.playMovements(holdPose(200));

  expect(workout.getDraft().session.reps).toBe(expectedReps);
});

test('a rep whose Down came during the countdown is not counted', () => {
  const workout = createWorkoutHarness(CHALLENGE);

  workout.playMovements(holdPose(3000), holdPose(1500, AT_BOTTOM), holdPose(500));

  expect(workout.getView()).toMatchObject({ phase: 'active', repCount: 0 });
});

test('the timer runs out with no frames', () => {
  const workout = startWorkout(CHALLENGE);

  workout.playMovements(performReps(1));
  workout.advanceTime(59_000);

  expect(workout.getDraft().session).toMatchObject({ reps: 1, durationMs: 60_000 });
});

test.each([3_600_000, -3_600_000])('it lasts 60 s when the wall clock jumps by %i ms', (jumpMs) => {
  const workout = startWorkout(CHALLENGE);

  workout.playMovements(performReps(1));
  workout.time.wallOffsetMs += jumpMs;
  workout.advanceTime(57_900);
  expect(workout.getView().challengeSeconds).toBe(1);

  workout.advanceTime(1000);
  const { startedAt, endedAt } = workout.getDraft().session;
  expect(Date.parse(endedAt) - Date.parse(startedAt)).toBe(60_000);
});

test('standing up does not end it', () => {
  const workout = startWorkout(CHALLENGE);

  workout.playMovements(holdPose(20_000, { stance: 'standing' }));

  expect(workout.getView()).toMatchObject({ phase: 'active', finishSeconds: null });
});

test.each([
  { action: 'handleBackground', expectedPhase: 'voided' },
  { action: 'endWorkout', expectedPhase: 'stopped' },
  { action: 'handleCameraFailure', expectedPhase: 'camera-lost' },
])('$action before the timer runs out stores nothing', ({ action, expectedPhase }) => {
  const workout = startWorkout(CHALLENGE);

  workout.playMovements(performReps(5));
  workout.store.getState()[action]('busy');

  expect(workout.getView().phase).toBe(expectedPhase);
  expect(workout.storage.getAllKeys()).toEqual([]);
});

test('backgrounding as the timer reaches 0 keeps the result', () => {
  const workout = startWorkout(CHALLENGE);

  workout.playMovements(performReps(5));
  workout.advanceTime(50_000);
  workout.store.getState().handleBackground();

  expect(workout.getDraft().session.reps).toBe(5);
});

test.each([
  { bestRepTimesMs: [3000, 9000], expectedLead: 2 },
  { bestRepTimesMs: [2000, 4000, 6000, 6001], expectedLead: 0 },
  { bestRepTimesMs: [1000, 2000, 3000, 4000], expectedLead: -1 },
  { bestRepTimesMs: null, expectedLead: null },
])(
  'three reps in 6 s lead a best of $bestRepTimesMs by $expectedLead',
  ({ bestRepTimesMs, expectedLead }) => {
    const workout = startWorkout({ ...CHALLENGE, bestRepTimesMs });

    workout.playMovements(performReps(3));

    expect(workout.getView().leadOverBest).toBe(expectedLead);
  },
);

test('the countdown lasts 3 s when the camera’s clock stopped during a pause in setup', () => {
  const workout = createWorkoutHarness(CHALLENGE);
  workout.playMovements(holdPose(200));
  workout.store.getState().handleBackground();
  workout.advanceTime(300_000);
  workout.time.captureOffsetMs -= 300_000;

  workout.playMovements(holdPose(1100));

  expect(workout.getView()).toMatchObject({ countdownSeconds: 3, challengeSeconds: 60 });
});
