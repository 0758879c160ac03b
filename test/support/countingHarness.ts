import type { PoseFrame } from '@/domain/pose';
import { mapJoints } from '@/vision/keypoints';
import { createPoseEstimator } from '@/vision/poseEstimator';

import { createModelOutput } from '../../dev/athlete/modelOutput';
import {
  createPoseFrames,
  holdPose,
  type Movement,
  type SamplingOptions,
} from '../../dev/athlete/movements';
import { getEventName } from '../../dev/counting/clipScore';
import { collectCounterEvents } from '../../dev/counting/replayFrames';

export const IMAGE_SIZE = { width: 640, height: 480 };

/** The frames of `movements`, between two 500 ms holds of the poses they start and end in. */
export function createSetFrames(movements: Movement[], options?: SamplingOptions): PoseFrame[] {
  const lastMovement = movements.at(-1);
  const startPose = movements[0].getPose(0);
  const endPose = lastMovement.getPose(lastMovement.durationMs);
  return createPoseFrames(
    [holdPose(500, startPose), ...movements, holdPose(500, endPose)],
    options,
  );
}

/** `rep` for each counted rep and the reason for each refusal, in order. */
export function listEvents(frames: PoseFrame[], variant?): string[] {
  return collectCounterEvents(frames, variant).map(getEventName);
}

export function countReps(frames: PoseFrame[]): number {
  return listEvents(frames).filter((name) => name === 'rep').length;
}

/** Merges `getChanges(joint, name, side)` into every joint of `frame`. */
export function updateJoints(frame: PoseFrame, getChanges): PoseFrame {
  const updateSide = (side) =>
    mapJoints((name) => ({ ...frame[side][name], ...getChanges(frame[side][name], name, side) }));
  return { ...frame, left: updateSide('left'), right: updateSide('right') };
}

export function hideJoints(frame: PoseFrame, names: string[]): PoseFrame {
  return updateJoints(frame, (_, name) => names.includes(name) && { confidence: 0 });
}

/** Runs the estimator as if the model had detected exactly `frames`. */
export function runEstimator(frames: PoseFrame[], imageSize = IMAGE_SIZE) {
  const estimator = createPoseEstimator();
  return frames.map((frame) => {
    const cropRegion = estimator.getCropRegion(imageSize);
    const keypoints = createModelOutput(frame, cropRegion, imageSize);
    const { timestampMs } = frame;
    return {
      cropRegion,
      ...estimator.estimatePose({ keypoints, cropRegion, imageSize, timestampMs }),
    };
  });
}

export function repairFrames(frames: PoseFrame[], imageSize = IMAGE_SIZE): PoseFrame[] {
  return runEstimator(frames, imageSize).map((estimate) => estimate.frame);
}
