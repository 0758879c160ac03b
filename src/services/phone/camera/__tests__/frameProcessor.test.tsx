import { createCounterState, stepCounter } from '@/domain/counting/counter';
import { JOINT_NAMES, type PoseEstimate } from '@/domain/pose';
import { getFullImageRegion } from '@/vision/cropRegion';

import { createPoseFrame } from '../../../../../dev/athlete/athletePose';
import {
  ATHLETE_FORMS,
  holdPose,
  performReps,
  samplePoses,
} from '../../../../../dev/athlete/movements';
import { createModelInput } from '../../../../../dev/counting/modelInput';
import {
  drawScene,
  renderPreview,
  setUpPhone,
} from '../../../../../test/support/phone/cameraHarness';
import { nativeTflite } from '../../../../../test/support/phone/nitroModules';
import { startSyncModel } from '../../../../../test/support/phone/syncModel';

const PLATFORMS = ['ios', 'android'] as const;
const FACINGS = ['front', 'back'] as const;
const ORIENTATIONS = ['upright', 'counterclockwise', 'clockwise', 'upside-down'] as const;

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

describe.each(PLATFORMS)('on %s', (platform) => {
  describe.each(FACINGS)('the %s camera gives the model an upright, unmirrored image', (facing) => {
    /** The mean difference per channel, out of 255, from a reference resize of the whole scene. */
    function measureInputError(preview, orientation): number {
      // The first frame tells the estimator the image size.
      preview.captureFrame(0);
      preview.captureFrame(33);
      const scene = drawScene(orientation);
      const image = scene.getContext('2d').getImageData(0, 0, scene.width, scene.height);
      const expectedInput = createModelInput(image, getFullImageRegion(scene));
      const [input] = nativeTflite.invoke.mock.lastCall;
      const { abs } = Math;
      return getMean(Array.from(expectedInput, (value, index) => abs(value - input[index])));
    }

    it.each(ORIENTATIONS)('when opened %s', async (orientation) => {
      const preview = await renderPreview(setUpPhone(platform), { facing }, orientation);

      expect(measureInputError(preview, orientation)).toBeLessThan(1);
    });

    it('after a switch from the other camera in landscape', async () => {
      const otherFacing = facing === 'front' ? 'back' : 'front';
      const preview = await renderPreview(
        setUpPhone(platform),
        { facing: otherFacing },
        'clockwise',
      );
      preview.setProps({ facing });

      expect(measureInputError(preview, 'clockwise')).toBeLessThan(1);
    });

    it('when turned from one landscape to the other', async () => {
      const preview = await renderPreview(setUpPhone(platform), { facing }, 'clockwise');
      preview.rotatePhone('counterclockwise');

      expect(measureInputError(preview, 'counterclockwise')).toBeLessThan(1);
    });
  });

  it('reports capture times in milliseconds', async () => {
    const preview = await renderPreview(setUpPhone(platform));
    preview.captureFrame(86_400_250);

    expect(preview.onPose.mock.lastCall[0].frame.timestampMs).toBe(86_400_250);
  });
});

describe('with the real model', () => {
  const top = { elbowAngle: ATHLETE_FORMS.good.topAngle };
  const reps = performReps(2, { ...ATHLETE_FORMS.good, repDurationMs: 1400 });
  const samples = samplePoses([holdPose(400, top), reps, holdPose(200, top)], { fps: 15 });
  let model;

  beforeAll(async () => {
    model = await startSyncModel();
  });
  afterAll(() => model.stop());

  // One row for each buffer rotation, with the mirrored front preview and with the back camera.
  describe.each([
    [0, 'ios', 'front', 'clockwise'],
    [90, 'ios', 'front', 'upright'],
    [180, 'android', 'front', 'clockwise'],
    [270, 'android', 'front', 'upright'],
    [0, 'android', 'back', 'counterclockwise'],
    [90, 'ios', 'back', 'upright'],
    [180, 'ios', 'back', 'clockwise'],
    [270, 'android', 'back', 'upside-down'],
  ] as const)('a set in buffers turned %d° (%s, %s)', (_degrees, platform, facing, orientation) => {
    let estimates: PoseEstimate[];
    let events;

    beforeAll(async () => {
      const preview = await renderPreview(setUpPhone(platform), { facing }, orientation);
      nativeTflite.invoke.mockImplementation(model.run);
      samples.forEach(({ timestampMs, pose }) => preview.captureFrame(timestampMs, pose));
      estimates = preview.onPose.mock.calls.map(([estimate]) => estimate);

      let counterState = createCounterState('standard');
      events = estimates.flatMap(({ frame }) => {
        const { state, event } = stepCounter(counterState, frame);
        counterState = state;
        return event ?? [];
      });
    });

    it('counts both reps on the left side', () => {
      expect(events).toMatchObject([
        { type: 'rep', side: 'left' },
        { type: 'rep', side: 'left' },
      ]);
    });

    it('puts the overlay on the body, within 3% of the image width on average', () => {
      const distances = estimates.flatMap(({ overlayFrame: { left, aspectRatio } }, index) => {
        const expected = createPoseFrame({ ...samples[index].pose, aspectRatio }).left;
        return JOINT_NAMES.map((name) =>
          Math.hypot(
            left[name].x - expected[name].x,
            (left[name].y - expected[name].y) / aspectRatio,
          ),
        );
      });

      expect(getMean(distances)).toBeLessThan(0.03);
    });
  });
});
