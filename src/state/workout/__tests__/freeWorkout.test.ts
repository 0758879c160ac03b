import { holdPose, performReps } from '../../../../dev/athlete/movements';
import { createWorkoutHarness, startWorkout } from '../../../../test/support/workoutHarness';

const STANDING = { stance: 'standing' };
const OUT_OF_VIEW = { confidence: 0 };

test('a free workout starts after a plank of one second', () => {
  const workout = createWorkoutHarness();

  workout.playMovements(holdPose(1000));
  expect(workout.getView().phase).toBe('setup');

  workout.playMovements(holdPose(40));
  expect(workout.getView().phase).toBe('active');
});

test('the duration runs to the last rep, not to End', () => {
  const workout = startWorkout();

  workout.playMovements(performReps(3), holdPose(10_000));
  workout.store.getState().endWorkout();

  const { session, detail } = workout.getDraft();
  expect(session.durationMs).toBe(detail.repEvents[2].tUpMs);
  expect(session.durationMs).toBeCloseTo(6000, -3);
});

test('the side is mixed when reps were counted on both', () => {
  const workout = startWorkout();

  workout.playMovements(
    performReps(1, { facing: 'left' }),
    holdPose(500, { facing: 'right' }),
    performReps(1, { facing: 'right' }),
  );
  workout.store.getState().endWorkout();

  expect(workout.getDraft().session.side).toBe('mixed');
});

test('a workout with no reps stores nothing', () => {
  const workout = startWorkout();

  workout.playMovements(performReps(2, { bottomAngle: 110 }));
  workout.store.getState().endWorkout();

  expect(workout.storage.getAllKeys()).toEqual([]);
});

describe('pause', () => {
  function pauseAfterTwoReps() {
    const workout = startWorkout();
    workout.playMovements(performReps(2));
    workout.store.getState().handleBackground();
    workout.advanceTime(300_000);
    return workout;
  }

  test('backgrounding keeps the reps and returns to setup', () => {
    expect(pauseAfterTwoReps().getView()).toMatchObject({
      phase: 'setup',
      isPaused: true,
      repCount: 2,
    });
  });

  test('the duration leaves out the pause', () => {
    const workout = pauseAfterTwoReps();

    workout.playMovements(holdPose(1040), performReps(1));
    workout.store.getState().endWorkout();

    expect(workout.getDraft().session.reps).toBe(3);
    expect(workout.getDraft().session.durationMs).toBeCloseTo(6000, -3);
  });

  test('a pause after the last rep is not part of the session', () => {
    const workout = pauseAfterTwoReps();

    workout.store.getState().endWorkout();

    const { startedAt, endedAt, durationMs } = workout.getDraft().session;
    expect(Date.parse(endedAt) - Date.parse(startedAt)).toBe(durationMs);
  });

  test('a rep that was open at the pause is dropped', () => {
    const workout = startWorkout();

    workout.playMovements(holdPose(600, { elbowAngle: 80 }));
    workout.store.getState().handleBackground();
    workout.playMovements(holdPose(2000));

    expect(workout.getView()).toMatchObject({ phase: 'active', repCount: 0 });
  });
});

describe('hands-free finish', () => {
  test.each([
    ['standing up', holdPose(7000, STANDING)],
    ['leaving the view', holdPose(9000, OUT_OF_VIEW)],
  ])('%s finishes the workout', (_description, movement) => {
    const workout = startWorkout();

    workout.playMovements(performReps(2), movement);

    expect(workout.getDraft().session.reps).toBe(2);
  });

  test('the workout finishes when frames stop', () => {
    const workout = startWorkout();

    workout.advanceTime(2100);
    workout.advanceTime(6500);

    expect(workout.getView().phase).toBe('finished');
  });

  test('a plank cancels the countdown', () => {
    const workout = startWorkout();
    workout.playMovements(holdPose(4000, STANDING));
    expect(workout.getView().finishSeconds).toBe(3);

    workout.playMovements(holdPose(10_000));

    expect(workout.getView()).toMatchObject({ phase: 'active', finishSeconds: null });
  });

  test.each([
    ['with the hips high', { bodyLineDeviation: -60 }],
    ['on the knees', { stance: 'knees' }],
    ['at the bottom', { elbowAngle: 60 }],
  ])('resting %s starts no countdown', (_description, pose) => {
    const workout = startWorkout();

    workout.playMovements(holdPose(20_000, pose));

    expect(workout.getView()).toMatchObject({ phase: 'active', finishSeconds: null });
  });
});

describe('knee push-ups', () => {
  const KNEE_REPS = performReps(2, { stance: 'knees' });

  test('are offered after a refusal for knees', () => {
    const workout = startWorkout();

    workout.playMovements(KNEE_REPS);

    expect(workout.getView()).toMatchObject({ repCount: 0, isKneeModeOffered: true });
  });

  test('are not offered in a challenge', () => {
    const workout = startWorkout({ mode: 'challenge' });

    workout.playMovements(KNEE_REPS);

    expect(workout.getView()).toMatchObject({ correction: 'knees-down', isKneeModeOffered: false });
  });

  test('stay on offer in setup while the athlete walks to the phone', () => {
    const workout = createWorkoutHarness();

    workout.playMovements(holdPose(1500, { stance: 'knees' }), holdPose(5000, OUT_OF_VIEW));

    expect(workout.getView().isKneeModeOffered).toBe(true);
  });
});

test('an athlete who starts without holding still loses no rep', () => {
  const workout = createWorkoutHarness();

  workout.playMovements(performReps(5, { repDurationMs: 1400 }));

  expect(workout.getView().repCount).toBe(5);
});

test('a rep that was open at "Ready" keeps its whole duration', () => {
  const workout = createWorkoutHarness();

  workout.playMovements(performReps(1, { repDurationMs: 1400 }), holdPose(200));
  workout.store.getState().endWorkout();

  expect(workout.getDraft().session.durationMs).toBeGreaterThan(1000);
});
