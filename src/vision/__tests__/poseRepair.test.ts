import { interpolatePoint } from '@/domain/counting/geometry';

import { createPoseFrames, holdPose, performReps } from '../../../dev/athlete/movements';
import { replayCounter } from '../../../dev/counting/replayFrames';
import {
  countReps,
  createSetFrames,
  listEvents,
  repairFrames,
  runEstimator,
  updateJoints,
} from '../../../test/support/countingHarness';

/** Puts the elbow on the line from shoulder to wrist, where it appears when it points at the camera. */
function flareElbow(frame) {
  const elbow = interpolatePoint(frame.left.shoulder, frame.left.wrist, 0.5);
  return updateJoints(frame, (_, name) => name === 'elbow' && elbow);
}

/** One rep in which `getChanges` applies to the joint `jointName` for `frameCount` frames at the bottom. */
function createMisreadRep(jointName: string, frameCount: number, getChanges) {
  const firstIndex = 42;
  return createSetFrames([performReps(1)]).map((frame, index) =>
    index >= firstIndex && index < firstIndex + frameCount
      ? updateJoints(frame, (joint, name) => name === jointName && getChanges(joint))
      : frame,
  );
}

function countBeforeAndAfterRepair(frames) {
  return { before: countReps(frames), after: countReps(repairFrames(frames)) };
}

describe('elbow', () => {
  it('recovers reps whose elbow points at the camera', () => {
    const frames = createSetFrames([performReps(3, { bottomAngle: 70 })]).map(flareElbow);

    expect(countBeforeAndAfterRepair(frames)).toEqual({ before: 0, after: 3 });
  });

  it('leaves a shallow rep shallow when its elbow points at the camera', () => {
    const frames = createSetFrames([performReps(1, { bottomAngle: 105 })]).map(flareElbow);

    expect(listEvents(repairFrames(frames))).toEqual(['too-shallow']);
  });

  it('never takes the top of repeated half reps for a straight arm', () => {
    const halfReps = performReps(10, { topAngle: 110, bottomAngle: 60 });
    const frames = createPoseFrames([holdPose(500), halfReps]).map(flareElbow);

    expect(countReps(repairFrames(frames))).toBe(0);
  });

  it('keeps counting while the camera slowly backs away', () => {
    const reps = Array.from({ length: 10 }, (_, index) =>
      performReps(1, { scale: 1 - 0.03 * index }),
    );

    expect(countReps(repairFrames(createSetFrames(reps)))).toBe(10);
  });

  it('recovers fast reps at 15 fps whose range the model narrows', () => {
    const reps = performReps(5, { topAngle: 150, bottomAngle: 85, repDurationMs: 2000 / 3 });

    expect(countBeforeAndAfterRepair(createSetFrames([reps], { fps: 15 }))).toEqual({
      before: 0,
      after: 5,
    });
  });

  it('does not turn a top of 140° into a lockout', () => {
    const frames = createPoseFrames([holdPose(500), performReps(5, { topAngle: 140 })]);

    expect(countReps(repairFrames(frames))).toBe(0);
  });

  it('does not turn a sudden jump to 102° into Down', () => {
    const frames = createSetFrames([
      holdPose(500),
      holdPose(500, { elbowAngle: 102 }),
      holdPose(500),
    ]);

    expect(listEvents(repairFrames(frames))).toEqual(['too-shallow']);
  });

  it('relearns the arm length when the athlete moves away from the camera', () => {
    const farPose = { scale: 0.6 };
    const frames = createSetFrames([
      holdPose(1000),
      holdPose(500, farPose),
      performReps(2, farPose),
    ]);

    expect(countReps(repairFrames(frames))).toBe(2);
  });
});

describe('misread joints', () => {
  it.each(['wrist', 'hip', 'ankle'])(
    'ignores a confident jump of the %s for two frames',
    (name) => {
      const frames = createMisreadRep(name, 2, ({ y }) => ({ y: y - 0.3 }));

      expect(countBeforeAndAfterRepair(frames)).toEqual({ before: 0, after: 1 });
    },
  );

  it('holds the wrist while the model only guesses it', () => {
    const frames = createMisreadRep('wrist', 10, ({ x }) => ({ x: x + 0.2, confidence: 0.2 }));

    expect(countBeforeAndAfterRepair(frames)).toEqual({ before: 0, after: 1 });
  });
});

describe.each(['left', 'right'] as const)('the body line, facing %s', (facing) => {
  it.each([
    [18, 'rep'],
    [23, 'hips-low'],
    [-23, 'rep'],
    [-27, 'hips-high'],
  ])('read as %d° gives %s', (bodyLineDeviation, expected) => {
    const frames = createSetFrames([performReps(1, { bodyLineDeviation, facing })]);

    expect(listEvents(repairFrames(frames))).toEqual([expected]);
  });
});

it.each(['left', 'right'] as const)(
  'reports the %s side by the head, whichever side scores higher',
  (facing) => {
    const frames = createSetFrames([performReps(1)], { facing }).map((frame, index) =>
      index % 2 === 0 ? { ...frame, left: frame.right, right: frame.left } : frame,
    );

    const sides = replayCounter(repairFrames(frames)).map((step) => step.state.side);
    expect(new Set(sides)).toEqual(new Set([facing]));
  },
);

describe('overlay', () => {
  it('shows the elbow where it appears, not where the repair puts it', () => {
    const frames = createPoseFrames([holdPose(500), holdPose(500, { elbowAngle: 70 })]).map(
      flareElbow,
    );

    expect(runEstimator(frames).at(-1).overlayFrame.left.elbow.x).toBeCloseTo(
      frames.at(-1).left.elbow.x,
    );
  });

  it('damps jitter', () => {
    const jitter = 0.004;
    const frames = createPoseFrames([holdPose(100), holdPose(100, { handShift: jitter })], {
      fps: 10,
    });

    const [firstX, secondX] = runEstimator(frames).map(
      ({ overlayFrame }) => overlayFrame.left.wrist.x,
    );
    expect(Math.abs(secondX - firstX)).toBeLessThan(jitter / 4);
  });
});
