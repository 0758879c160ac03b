import { createPoseFrames, holdPose, performReps } from '../../../../dev/athlete/movements';
import { collectCounterEvents, replayCounter } from '../../../../dev/counting/replayFrames';
import { countReps, createSetFrames, listEvents } from '../../../../test/support/countingHarness';

/** One frame for each angle, 100 ms apart. */
function createAngleFrames(elbowAngles: number[]) {
  return createPoseFrames(
    elbowAngles.map((elbowAngle) => holdPose(100, { elbowAngle })),
    { fps: 10 },
  );
}

function getFinalState(frames) {
  return replayCounter(frames).at(-1).state;
}

describe('position', () => {
  it('goes from idle through up and down to up', () => {
    const frames = createPoseFrames([
      holdPose(300, { elbowAngle: 120 }),
      holdPose(300),
      performReps(1),
    ]);
    const positions = replayCounter(frames).map((step) => step.state.position);

    const changes = positions.filter((position, index) => position !== positions[index - 1]);
    expect(changes).toEqual(['idle', 'up', 'down', 'up']);
  });

  it.each([
    [90, 'down'],
    [90.01, 'up'],
    [91, 'up'],
  ])('after a descent to %d° is %s', (angle, expected) => {
    expect(getFinalState(createAngleFrames([170, angle, angle, angle])).position).toBe(expected);
  });

  it.each([
    [160, 'up'],
    [159.99, 'down'],
    [159, 'down'],
  ])('after an ascent to %d° is %s', (angle, expected) => {
    const frames = createAngleFrames([170, 80, 80, 80, angle, angle, angle]);

    expect(getFinalState(frames).position).toBe(expected);
  });

  it('uses the mean elbow angle of the last three frames', () => {
    expect(getFinalState(createAngleFrames([170, 150, 110, 100])).elbowAngle).toBe(120);
  });
});

describe('counting', () => {
  it('reports the times and the depth of a rep', () => {
    const frames = createAngleFrames([170, 170, 170, 80, 80, 80, 80, 170, 170, 170, 170]);

    expect(collectCounterEvents(frames)).toEqual([
      {
        type: 'rep',
        side: 'left',
        tStartMs: 200,
        tDownMs: 500,
        tUpMs: 900,
        minElbowAngle: 80,
        bodyLineDeviation: 0,
      },
    ]);
  });

  it('does not count a first push off the floor', () => {
    expect(listEvents(createAngleFrames([70, 70, 70, 100, 130, 170, 170, 170]))).toEqual([]);
  });

  it.each([9 / 16, 3 / 4, 16 / 9])('counts five reps at aspect ratio %d', (aspectRatio) => {
    expect(countReps(createSetFrames([performReps(5)], { aspectRatio }))).toBe(5);
  });

  it('counts 90 reps a minute between 165° and 85°', () => {
    const reps = performReps(90, { topAngle: 165, bottomAngle: 85, repDurationMs: 60_000 / 90 });

    expect(countReps(createSetFrames([reps]))).toBe(90);
  });

  it('keeps a state whose size does not grow with the set', () => {
    const measureState = (repCount) =>
      JSON.stringify(getFinalState(createSetFrames([performReps(repCount)]))).length;

    expect(measureState(50)).toBeLessThan(1.1 * measureState(1));
  });
});

describe('side', () => {
  it.each(['left', 'right'] as const)('is %s when that side is more confident', (facing) => {
    const frames = createSetFrames([performReps(1)], { facing });

    expect(collectCounterEvents(frames)).toMatchObject([{ side: facing }]);
  });

  it.each([
    [0.5, 'left'],
    [0.49, null],
  ])('at confidence %d is %s', (confidence, expected) => {
    expect(getFinalState(createPoseFrames([holdPose(100, { confidence })])).side).toBe(expected);
  });
});

describe('losing the athlete at the bottom of the second rep', () => {
  function createOccludedFrames(occlusionMs: number) {
    const bottom = holdPose(400, { elbowAngle: 80 });
    const occlusion = holdPose(occlusionMs, { elbowAngle: 80, confidence: 0.2 });
    return createSetFrames(
      [performReps(1), holdPose(400), bottom, occlusion, bottom, holdPose(400)],
      { fps: 20 },
    );
  }

  it('for 300 ms keeps the rep', () => {
    expect(listEvents(createOccludedFrames(300))).toEqual(['rep', 'rep']);
  });

  it('for exactly 2 s between usable frames keeps the rep', () => {
    expect(listEvents(createOccludedFrames(1950))).toEqual(['rep', 'rep']);
  });

  it('for 2.1 s drops that rep only', () => {
    expect(listEvents(createOccludedFrames(2100))).toEqual(['rep', 'out-of-view']);
  });

  it('for 2.1 s without any frames drops that rep only', () => {
    const frames = createOccludedFrames(2100).filter((frame) => frame.left.hip.confidence > 0.5);

    expect(listEvents(frames)).toEqual(['rep', 'out-of-view']);
  });
});

it('resets to idle when the athlete is lost', () => {
  const frames = createPoseFrames([holdPose(500), holdPose(2100, { confidence: 0 })]);

  expect(getFinalState(frames)).toMatchObject({ position: 'idle', side: null, elbowAngle: null });
});
