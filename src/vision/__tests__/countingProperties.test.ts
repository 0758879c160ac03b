import {
  array,
  assert,
  boolean,
  configureGlobal,
  constantFrom,
  double,
  integer,
  nat,
  property,
  record,
} from 'fast-check';

import { JOINT_NAMES } from '@/domain/pose';
import { MIN_REP_DURATION_MS } from '@/domain/session';

import { createPoseFrames, holdPose, performReps } from '../../../dev/athlete/movements';
import { collectCounterEvents, replaySetup } from '../../../dev/counting/replayFrames';
import {
  countReps,
  createSetFrames,
  repairFrames,
  runEstimator,
  updateJoints,
} from '../../../test/support/countingHarness';

configureGlobal({ seed: 20_270_108, numRuns: 60 });

const repArbitrary = record({
  topAngle: integer({ min: 145, max: 178 }),
  bottomAngle: integer({ min: 60, max: 105 }),
  repDurationMs: integer({ min: 350, max: 2000 }),
  bodyLineDeviation: integer({ min: -32, max: 32 }),
});
const setArbitrary = array(repArbitrary, { minLength: 1, maxLength: 5 }).map((reps) =>
  createSetFrames(reps.map((options) => performReps(1, options))),
);
const corruptionsArbitrary = array(
  record({
    startIndex: nat(150),
    frameCount: integer({ min: 1, max: 30 }),
    jointName: constantFrom(...JOINT_NAMES),
    changes: constantFrom(
      { x: NaN },
      { y: Infinity },
      { confidence: NaN },
      { x: 0, y: 0, confidence: 0 },
    ),
  }),
  { minLength: 1 },
);

function corruptFrames(frames, corruptions) {
  return frames.map((frame, index) =>
    updateJoints(
      frame,
      (_, name) =>
        corruptions.find(
          ({ startIndex, frameCount, jointName }) =>
            jointName === name && index >= startIndex && index < startIndex + frameCount,
        )?.changes,
    ),
  );
}

describe.each([
  ['the counter alone', (frames) => frames],
  ['the estimator and the counter', (frames) => repairFrames(frames)],
])('%s', (_, prepareFrames) => {
  const getCount = (frames) => countReps(prepareFrames(frames));

  it('gives the same count in a mirror', () => {
    assert(
      property(setArbitrary, (frames) => {
        const mirroredFrames = frames.map((frame) =>
          updateJoints({ ...frame, left: frame.right, right: frame.left }, ({ x }) => ({
            x: 1 - x,
          })),
        );
        expect(getCount(mirroredFrames)).toBe(getCount(frames));
      }),
    );
  });

  it('gives the same count at any scale', () => {
    assert(
      property(setArbitrary, double({ min: 0.2, max: 1.2, noNaN: true }), (frames, scale) => {
        const scaledFrames = frames.map((frame) =>
          updateJoints(frame, ({ x, y }) => ({ x: x * scale, y: y * scale })),
        );
        expect(getCount(scaledFrames)).toBe(getCount(frames));
      }),
    );
  });

  it('never turns shallow reps into a count through NaN or missing joints', () => {
    const frames = createSetFrames([performReps(3, { bottomAngle: 108, repDurationMs: 1500 })]);
    assert(
      property(corruptionsArbitrary, (corruptions) => {
        expect(getCount(corruptFrames(frames, corruptions))).toBe(0);
      }),
    );
  });

  it('never counts frames whose timestamps repeat or run backward', () => {
    assert(
      property(setArbitrary, boolean(), (frames, isBackward) => {
        const stalledFrames = frames.map((frame) => ({
          ...frame,
          timestampMs: isBackward ? -frame.timestampMs : 0,
        }));
        expect(getCount(stalledFrames)).toBe(0);
      }),
    );
  });

  it('gives the same count when every frame arrives twice', () => {
    assert(
      property(setArbitrary, (frames) => {
        expect(getCount(frames.flatMap((frame) => [frame, frame]))).toBe(getCount(frames));
      }),
    );
  });

  it('never lowers the count as frames arrive', () => {
    assert(
      property(
        setArbitrary,
        corruptionsArbitrary,
        nat(300),
        (cleanFrames, corruptions, frameCount) => {
          const frames = corruptFrames(cleanFrames, corruptions);
          expect(getCount(frames)).toBeGreaterThanOrEqual(getCount(frames.slice(0, frameCount)));
        },
      ),
    );
  });

  it('reports only reps with valid figures, however corrupt the joints', () => {
    assert(
      property(setArbitrary, corruptionsArbitrary, (frames, corruptions) => {
        const events = collectCounterEvents(prepareFrames(corruptFrames(frames, corruptions)));
        for (const rep of events.filter((event) => event.type === 'rep')) {
          expect(rep.tUpMs - rep.tStartMs).toBeGreaterThan(MIN_REP_DURATION_MS - 0.001);
          expect(rep.minElbowAngle).toBeLessThanOrEqual(90);
          expect(rep.bodyLineDeviation).toBeLessThanOrEqual(25);
        }
      }),
    );
  });

  it('counts clean reps that follow corrupt frames', () => {
    const holdFrames = createPoseFrames([holdPose(3000)]);
    const setFrames = createSetFrames([performReps(2)], { startMs: 3000 });
    assert(
      property(corruptionsArbitrary, (corruptions) => {
        expect(getCount([...corruptFrames(holdFrames, corruptions), ...setFrames])).toBe(2);
      }),
    );
  });

  it('reaches "ready" in a plank that follows corrupt frames', () => {
    const frames = createPoseFrames([holdPose(7500)]);
    assert(
      property(corruptionsArbitrary, (corruptions) => {
        expect(replaySetup(prepareFrames(corruptFrames(frames, corruptions))).at(-1).status).toBe(
          'ready',
        );
      }),
    );
  });
});

it('keeps the crop finite, however corrupt the joints', () => {
  assert(
    property(setArbitrary, corruptionsArbitrary, (frames, corruptions) => {
      const cropValues = runEstimator(corruptFrames(frames, corruptions)).flatMap(
        ({ cropRegion }) => Object.values(cropRegion),
      );
      expect(cropValues.every(Number.isFinite)).toBe(true);
    }),
  );
});
