import { expect, type AppDriver } from './app';
import {
  createPoseFrames,
  holdPose,
  performReps,
  type Movement,
  type SamplingOptions,
} from '../../../dev/athlete/movements';

/** Plays movements of the drawn athlete as PoseFrames, starting one frame after the latest. */
export function playMovements(
  app: AppDriver,
  movements: Movement[],
  options: SamplingOptions = {},
) {
  return app.feedPoses(createPoseFrames(movements, { fps: 25, startMs: 40, ...options }));
}

export async function openSetup(app: AppDriver, buttonName: 'Free workout' | '1-minute challenge') {
  await app.tapButton(buttonName);
  await expect(app.page.getByTestId('camera-preview')).toBeVisible();
}

/** Holds a plank until the frame on which setup says "Ready". */
export function holdUntilReady(app: AppDriver, options?: SamplingOptions) {
  return playMovements(app, [holdPose(1040)], options);
}

export async function startFreeWorkout(app: AppDriver, options?: SamplingOptions) {
  await openSetup(app, 'Free workout');
  await holdUntilReady(app, options);
}

/** Ends on the frame at which the countdown reaches 0. */
export async function startChallenge(app: AppDriver) {
  await openSetup(app, '1-minute challenge');
  await holdUntilReady(app);
  await playMovements(app, [holdPose(3000)]);
}

export async function expectRepCount(app: AppDriver, repCount: number) {
  await expect(app.page.getByTestId('rep-count')).toHaveText(String(repCount));
}

/** Goes from Home to Summary. */
export async function completeFreeWorkout(app: AppDriver, repCount: number) {
  await startFreeWorkout(app);
  await playMovements(app, [performReps(repCount)]);
  await app.tapButton('End');
  await app.expectMetric('Reps', String(repCount));
}

/** Goes from Home to Summary, at one rep a second. */
export async function completeChallenge(app: AppDriver, repCount: number) {
  await startChallenge(app);
  await playMovements(app, [performReps(repCount, { repDurationMs: 1000 }), holdPose(200)]);
  await app.advanceTime(61_000 - repCount * 1000);
  await app.expectMetric('Reps', String(repCount));
}
