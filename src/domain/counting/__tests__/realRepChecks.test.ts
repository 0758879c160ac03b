import { createPoseFrame } from '../../../../dev/athlete/athletePose';
import { createPoseFrames, holdPose, performReps } from '../../../../dev/athlete/movements';
import {
  createSetFrames,
  hideJoints,
  listEvents,
  updateJoints,
} from '../../../../test/support/countingHarness';

function createRepFrames(options = {}) {
  return createSetFrames([performReps(1, options)]);
}

/** A rep at 20 fps that holds `pose` for `frameCount` frames at its bottom. */
function createInterruptedRepFrames(pose, frameCount: number) {
  const bottom = holdPose(300, { elbowAngle: 80 });
  const interruption = holdPose(50 * frameCount, { elbowAngle: 80, ...pose });
  return createPoseFrames([holdPose(300), bottom, interruption, bottom, holdPose(300)], {
    fps: 20,
  });
}

describe('range of motion', () => {
  it('refuses a rep that stops at 110°', () => {
    expect(listEvents(createRepFrames({ bottomAngle: 110 }))).toEqual(['too-shallow']);
  });

  it('ignores a slight dip', () => {
    expect(listEvents(createRepFrames({ bottomAngle: 152 }))).toEqual([]);
  });

  it('refuses each ascent that stops short, and counts the one that locks out', () => {
    const partialReps = performReps(3, { topAngle: 135 });

    expect(listEvents(createPoseFrames([holdPose(500), partialReps, holdPose(500)]))).toEqual([
      'arms-not-straightened',
      'arms-not-straightened',
      'rep',
    ]);
  });

  it('gives a reason to an athlete who has never locked out', () => {
    expect(listEvents(createSetFrames([performReps(2, { topAngle: 135 })]))).toEqual([
      'arms-not-straightened',
    ]);
  });
});

describe('body line', () => {
  it.each([
    [25, 'rep'],
    [25.1, 'hips-low'],
    [-25, 'rep'],
    [-25.1, 'hips-high'],
  ])('%d° off straight gives %s', (bodyLineDeviation, expected) => {
    expect(listEvents(createRepFrames({ bodyLineDeviation }))).toEqual([expected]);
  });

  it.each([9 / 16, 3 / 4, 16 / 9])('refuses a 40° sag at aspect ratio %d', (aspectRatio) => {
    expect(listEvents(createRepFrames({ bodyLineDeviation: 40, aspectRatio }))).toEqual([
      'hips-low',
    ]);
  });

  it('tells a sag from a pike when the athlete faces right', () => {
    expect(listEvents(createRepFrames({ bodyLineDeviation: 40, facing: 'right' }))).toEqual([
      'hips-low',
    ]);
  });

  it.each([
    [1, 'rep'],
    [2, 'hips-low'],
  ])('a sag of %d frames gives %s', (frameCount, expected) => {
    expect(listEvents(createInterruptedRepFrames({ bodyLineDeviation: 40 }, frameCount))).toEqual([
      expected,
    ]);
  });

  it('allows a rest at the top with the hips high', () => {
    const rest = holdPose(3000, { bodyLineDeviation: -60 });

    expect(listEvents(createSetFrames([performReps(1), rest, performReps(1)]))).toEqual([
      'rep',
      'rep',
    ]);
  });

  it('refuses a rep whose feet are never visible', () => {
    expect(listEvents(createRepFrames().map((frame) => hideJoints(frame, ['ankle'])))).toEqual([
      'out-of-view',
    ]);
  });
});

describe('duration', () => {
  it.each([
    [400, 'rep'],
    [390, 'too-fast'],
  ])('%d ms gives %s', (durationMs, expected) => {
    // At 100 fps, the last Up frame and the smoothing add 30 ms to the time at the bottom.
    const bottom = holdPose(durationMs - 30, { elbowAngle: 80 });

    expect(
      listEvents(createPoseFrames([holdPose(100), bottom, holdPose(100)], { fps: 100 })),
    ).toEqual([expected]);
  });
});

describe('wrist', () => {
  it.each([
    [0.15, 'rep'],
    [0.151, 'hands-moved'],
  ])('a shift of %d of the frame width gives %s', (handShift, expected) => {
    expect(listEvents(createInterruptedRepFrames({ handShift }, 4))).toEqual([expected]);
  });

  it('ignores a shift that lasts one frame', () => {
    expect(listEvents(createInterruptedRepFrames({ handShift: 0.3 }, 1))).toEqual(['rep']);
  });
});

describe('knees', () => {
  it.each([0, 25, 80])('refuses a standard rep on the knees with shins at %d°', (shinAngle) => {
    expect(listEvents(createRepFrames({ stance: 'knees', shinAngle }))).toEqual(['knees-down']);
  });

  it.each([0, 25, 80])('counts a knee-variant rep with shins at %d°', (shinAngle) => {
    expect(listEvents(createRepFrames({ stance: 'knees', shinAngle }), 'knee')).toEqual(['rep']);
  });

  it('needs no ankle in the knee variant', () => {
    const frames = createRepFrames({ stance: 'knees' }).map((frame) =>
      hideJoints(frame, ['ankle']),
    );

    expect(listEvents(frames, 'knee')).toEqual(['rep']);
  });

  it('judges the knee variant on shoulder, hip and knee', () => {
    expect(
      listEvents(createRepFrames({ stance: 'knees', bodyLineDeviation: -30 }), 'knee'),
    ).toEqual(['hips-high']);
  });
});

describe('other movements give neither a rep nor a refusal', () => {
  it('standing curls after a plank', () => {
    expect(
      listEvents(createSetFrames([holdPose(1000), performReps(5, { stance: 'standing' })])),
    ).toEqual([]);
  });

  it('wall push-ups', () => {
    const frames = createRepFrames({ aspectRatio: 1 }).map((frame) =>
      updateJoints(frame, ({ x, y }) => ({ x: 1 - y, y: x })),
    );

    expect(listEvents(frames)).toEqual([]);
  });

  it('lifting a hand while the shoulder stays still', () => {
    const shoulderY = createPoseFrame().left.shoulder.y;
    const frames = createRepFrames().map((frame) =>
      updateJoints(frame, ({ y }) => ({ y: y + shoulderY - frame.left.shoulder.y })),
    );

    expect(listEvents(frames)).toEqual([]);
  });

  it('shifting weight on all fours', () => {
    const frames = createRepFrames({ stance: 'knees', bodyLineDeviation: -90, bottomAngle: 125 });

    expect(listEvents(frames)).toEqual([]);
  });

  it('bending the arms with the body folded at the hips', () => {
    expect(listEvents(createRepFrames({ bodyLineDeviation: -75 }))).toEqual([]);
  });

  it('standing up from the bottom and walking away', () => {
    const frames = createPoseFrames([
      holdPose(500),
      holdPose(500, { elbowAngle: 80 }),
      holdPose(500, { stance: 'standing' }),
      holdPose(2500, { confidence: 0 }),
    ]);

    expect(listEvents(frames)).toEqual([]);
  });
});
