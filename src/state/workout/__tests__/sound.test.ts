import { holdPose, performReps } from '../../../../dev/athlete/movements';
import { startWorkout } from '../../../../test/support/workoutHarness';

test.each([
  { soundMode: 'voice', spokenTexts: ['1', 'Go lower'], tones: [] },
  { soundMode: 'beeps', spokenTexts: [], tones: ['rep', 'warning'] },
  { soundMode: 'silent', spokenTexts: [], tones: [] },
])('a rep and a shallow attempt in $soundMode mode', ({ soundMode, spokenTexts, tones }) => {
  const workout = startWorkout({ soundMode });

  workout.playMovements(performReps(1), performReps(1, { bottomAngle: 110 }));

  expect(workout).toMatchObject({ spokenTexts, tones });
});

test('every number is spoken at 90 reps a minute', () => {
  const workout = startWorkout();

  workout.playMovements(performReps(90, { repDurationMs: 60_000 / 90 }), holdPose(200));

  expect(workout.spokenTexts).toEqual(Array.from({ length: 90 }, (_, index) => String(index + 1)));
});
