import { createPoseFrame } from '../../../../dev/athlete/athletePose';
import { createPoseFrames, holdPose, performReps } from '../../../../dev/athlete/movements';
import { collectCounterEvents, replaySetup } from '../../../../dev/counting/replayFrames';
import { hideJoints, updateJoints } from '../../../../test/support/countingHarness';

function getFinalState(frames, variant?) {
  return replaySetup(frames, variant).at(-1);
}

function createHoldFrames(pose = {}) {
  return createPoseFrames([holdPose(1500, pose)]);
}

it('says to step back when nobody is visible', () => {
  expect(getFinalState(createHoldFrames({ confidence: 0.2 })).status).toBe('step-back');
});

it('says to step back when the feet are not visible', () => {
  const frames = createHoldFrames().map((frame) => hideJoints(frame, ['ankle']));

  expect(getFinalState(frames).status).toBe('step-back');
});

it('says to turn sideways when the athlete faces the camera', () => {
  const frames = createHoldFrames({ stance: 'standing' }).map((frame) =>
    updateJoints(frame, ({ x }, _, side) => side === 'left' && { x: x + 0.13 }),
  );

  expect(getFinalState(frames).status).toBe('turn-sideways');
});

it.each([
  { stance: 'standing' },
  { elbowAngle: 90 },
  { bodyLineDeviation: 40 },
  { bodyLineDeviation: -40 },
])('asks for a plank from the pose %j', (pose) => {
  expect(getFinalState(createHoldFrames(pose))).toMatchObject({
    status: 'get-into-plank',
    isKneePlank: false,
  });
});

it.each([
  [999, 'holding'],
  [1000, 'ready'],
])('after %d ms in a plank is %s', (durationMs, expected) => {
  const frames = [0, 500, durationMs].map((timestampMs) => createPoseFrame({}, timestampMs));

  expect(getFinalState(frames).status).toBe(expected);
});

it('keeps timing the hold through a few outliers', () => {
  const frames = createPoseFrames([holdPose(600), holdPose(100, { confidence: 0 }), holdPose(400)]);

  expect(getFinalState(frames).status).toBe('ready');
});

it('is ready before the first rep ends when the athlete starts at once', () => {
  const frames = createPoseFrames([performReps(2, { repDurationMs: 1300 })]);
  const readyIndex = replaySetup(frames).findIndex((state) => state.status === 'ready');

  expect(frames[readyIndex].timestampMs).toBeLessThan(collectCounterEvents(frames)[0].tUpMs);
});

it('is not ready while the athlete lies on the floor after a brief plank', () => {
  const frames = createPoseFrames([holdPose(300), holdPose(3000, { elbowAngle: 50 })]);

  expect(getFinalState(frames).status).toBe('holding');
});

it('reports a plank on the knees when the athlete starts knee reps at once', () => {
  const frames = createPoseFrames([performReps(1.5, { stance: 'knees', repDurationMs: 1300 })]);

  expect(getFinalState(frames).isKneePlank).toBe(true);
});

it('restarts the hold after the athlete leaves the plank', () => {
  const frames = createPoseFrames([
    holdPose(900),
    holdPose(400, { bodyLineDeviation: -50 }),
    holdPose(900),
  ]);

  expect(getFinalState(frames).status).toBe('holding');
});

it('restarts the hold after frames stop for more than 2 s', () => {
  expect(getFinalState([createPoseFrame({}, 0), createPoseFrame({}, 2100)]).status).toBe('holding');
});

it('reports a plank on the knees in the standard variant', () => {
  expect(getFinalState(createHoldFrames({ stance: 'knees' }))).toMatchObject({
    status: 'get-into-plank',
    isKneePlank: true,
  });
});

it('accepts a plank on the knees, without feet, in the knee variant', () => {
  const frames = createHoldFrames({ stance: 'knees' }).map((frame) => hideJoints(frame, ['ankle']));

  expect(getFinalState(frames, 'knee').status).toBe('ready');
});
