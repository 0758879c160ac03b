import { createPoseFrames, holdPose, performReps } from '../../../dev/athlete/movements';
import { IMAGE_SIZE, runEstimator, updateJoints } from '../../../test/support/countingHarness';
import { getFullImageRegion } from '../cropRegion';
import { createPoseEstimator } from '../poseEstimator';

const FULL_IMAGE_REGION = { x: 0, y: -80, size: 640 };

function listCropRegions(frames) {
  return runEstimator(frames).map((estimate) => estimate.cropRegion);
}

function isJointInside({ x, y, size }, joint): boolean {
  const offsets = [joint.x * IMAGE_SIZE.width - x, joint.y * IMAGE_SIZE.height - y];
  return offsets.every((offset) => offset > 0 && offset < size);
}

it('starts with the whole image, centred in a square', () => {
  expect(createPoseEstimator().getCropRegion(IMAGE_SIZE)).toEqual(FULL_IMAGE_REGION);
});

it('zooms in on a small athlete', () => {
  const frames = createPoseFrames([holdPose(1000, { scale: 0.7 })]);

  expect(listCropRegions(frames).at(-1).size).toBeLessThan(IMAGE_SIZE.width / 2);
});

it('keeps every joint inside the crop throughout a rep', () => {
  const frames = createPoseFrames([holdPose(1000), performReps(1)]);

  const outsideJoints = listCropRegions(frames).flatMap((cropRegion, index) =>
    Object.values(frames[index].left).filter((joint) => !isJointInside(cropRegion, joint)),
  );
  expect(outsideJoints).toEqual([]);
});

it('leaves the crop unchanged while the athlete sways', () => {
  const sway = {
    durationMs: 6000,
    getPose: (elapsedMs) => ({ handShift: 0.01 * Math.sin(elapsedMs / 200) }),
  };

  expect(new Set(listCropRegions(createPoseFrames([sway])).slice(60)).size).toBe(1);
});

it('leaves room for legs that the model has lost', () => {
  const frames = createPoseFrames([holdPose(1000)]);
  const leglessFrames = frames.map((frame) =>
    updateJoints(
      frame,
      (_, name) => ['knee', 'ankle'].includes(name) && { ...frame.left.hip, confidence: 0.1 },
    ),
  );

  expect(isJointInside(listCropRegions(leglessFrames).at(-1), frames[0].left.ankle)).toBe(true);
});

it('does not zoom in on someone standing', () => {
  const frames = createPoseFrames([holdPose(1000, { stance: 'standing', scale: 0.7 })]);

  expect(listCropRegions(frames).at(-1)).toEqual(FULL_IMAGE_REGION);
});

it('searches the whole image and its parts once the athlete is lost', () => {
  const frames = createPoseFrames([holdPose(1000), holdPose(1000, { confidence: 0 })]);

  expect(listCropRegions(frames).slice(-4)).toEqual(
    expect.arrayContaining([
      FULL_IMAGE_REGION,
      ...[0, 80, 160].map((x) => ({ x, y: 0, size: 480 })),
    ]),
  );
});

it('starts again when the image size changes', () => {
  const estimator = createPoseEstimator();
  const portraitSize = { width: 480, height: 640 };
  estimator.estimatePose({
    keypoints: new Array(51).fill(0.5),
    cropRegion: FULL_IMAGE_REGION,
    imageSize: IMAGE_SIZE,
    timestampMs: 0,
  });

  expect(estimator.getCropRegion(portraitSize)).toEqual(getFullImageRegion(portraitSize));
});
