import { createWorkoutState } from '../../workout/workoutState';
import { createWorkoutView } from '../../workout/workoutView';
import { createCoachState, stepCoach } from '../coach';

const ACTIVE = { phase: 'active' };

/** Applies each `[timeMs, viewChanges]` in turn and returns the cues. */
function collectCues(mode, initialChanges, steps) {
  let state = createCoachState({
    ...createWorkoutView(createWorkoutState(mode, 'standard'), null),
    ...initialChanges,
  });
  return steps.flatMap(([timeMs, changes]) => {
    const step = stepCoach(state, { ...state.view, ...changes }, timeMs);
    state = step.state;
    return step.cue ?? [];
  });
}

function collectSpeech(mode, initialChanges, steps) {
  return collectCues(mode, initialChanges, steps).flatMap((cue) => cue.speech ?? []);
}

function createRefusal(reason) {
  return { correction: reason, refusedAttempts: [{ tMs: 0, reason }] };
}

describe('setup hints', () => {
  test('a status that lasts a second is spoken once', () => {
    const steps = [[0, { setupStatus: 'turn-sideways' }], [1000], [30_000]];

    expect(collectSpeech('free', {}, steps)).toEqual(['Turn sideways']);
  });

  test('a passing status is not spoken', () => {
    const steps = [
      [0, { setupStatus: 'step-back' }],
      [900, { setupStatus: 'get-into-plank' }],
      [1900],
    ];

    expect(collectSpeech('free', {}, steps)).toEqual(['Get into a plank']);
  });
});

describe('timing', () => {
  test('a time mark is announced even when its second was skipped', () => {
    expect(collectSpeech('challenge', ACTIVE, [[31_000, { challengeSeconds: 29 }]])).toEqual([
      '30 seconds left',
    ]);
  });

  test('a rep during an announcement is a tone, and its number is never spoken', () => {
    const steps = [
      [30_000, { challengeSeconds: 30 }],
      [30_500, { repCount: 41 }],
      [31_200],
      [31_300, { repCount: 42 }],
    ];

    expect(collectCues('challenge', ACTIVE, steps)).toEqual([
      { speech: '30 seconds left', tone: 'tick' },
      { speech: null, tone: 'rep' },
      { speech: '42', tone: 'rep' },
    ]);
  });

  test('the finish countdown and its cancellation are spoken', () => {
    const steps = [
      [0, { finishSeconds: 5 }],
      [2000, { finishSeconds: 3 }],
      [2500, { finishSeconds: null }],
    ];

    expect(collectSpeech('free', ACTIVE, steps)).toEqual(['Finishing in 5', '3', 'Keep going']);
  });

  test('a lost camera is announced', () => {
    expect(collectSpeech('free', ACTIVE, [[0, { phase: 'camera-lost' }]])).toEqual([
      'The camera stopped',
    ]);
  });
});

describe('corrections', () => {
  test('the same correction is spoken at most every eight seconds', () => {
    const steps = [0, 2000, 4000, 6000, 8000].map((timeMs) => [
      timeMs,
      createRefusal('too-shallow'),
    ]);

    expect(collectSpeech('free', ACTIVE, steps)).toEqual(['Go lower', 'Go lower']);
  });

  test('a different correction waits three seconds', () => {
    const steps = [
      [0, createRefusal('too-shallow')],
      [2000, createRefusal('hips-high')],
      [3000, createRefusal('hips-low')],
    ];

    expect(collectSpeech('free', ACTIVE, steps)).toEqual(['Go lower', 'Lift your hips']);
  });

  test('an unspoken correction is still a warning tone', () => {
    const steps = [
      [0, createRefusal('too-fast')],
      [500, createRefusal('too-fast')],
    ];

    expect(collectCues('free', ACTIVE, steps)[1]).toEqual({ speech: null, tone: 'warning' });
  });
});
