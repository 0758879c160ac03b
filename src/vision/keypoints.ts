import { interpolatePoint } from '@/domain/counting/geometry';
import type { Joint, JointName, PoseFrame, SideJoints } from '@/domain/pose';

import type { CropRegion } from './cropRegion';

const OUTPUT_KEYPOINT_COUNT = 17;
const MISSING_JOINT: Joint = { x: 0, y: 0, confidence: 0 };

/** COCO indices. Each right joint follows its left counterpart. */
const LEFT_KEYPOINT_INDICES: Record<JointName, number> = {
  shoulder: 5,
  elbow: 7,
  wrist: 9,
  hip: 11,
  knee: 13,
  ankle: 15,
};

/** MoveNet's scores are not probabilities: a joint in plain view scores about this much. */
const FULL_CONFIDENCE_SCORE = 0.7;
/** Below this confidence a joint's position is the model's guess. */
export const MIN_RELIABLE_CONFIDENCE = 0.5;

/** Both sides' joints, in image pixels. */
export type PixelPose = Pick<PoseFrame, 'left' | 'right'>;

export function mapJoints(createJoint: (name: JointName) => Joint): SideJoints {
  return {
    shoulder: createJoint('shoulder'),
    elbow: createJoint('elbow'),
    wrist: createJoint('wrist'),
    hip: createJoint('hip'),
    knee: createJoint('knee'),
    ankle: createJoint('ankle'),
  };
}

/** Converts the model's (y, x, score) triples, relative to `cropRegion`, to image pixels. */
export function decodeKeypoints(output: ArrayLike<number>, cropRegion: CropRegion): Joint[] {
  const keypoints: Joint[] = [];
  for (let index = 0; index < OUTPUT_KEYPOINT_COUNT; index++) {
    const y = cropRegion.y + cropRegion.size * (output[3 * index] ?? NaN);
    const x = cropRegion.x + cropRegion.size * (output[3 * index + 1] ?? NaN);
    const confidence = Math.min(1, (output[3 * index + 2] ?? NaN) / FULL_CONFIDENCE_SCORE);
    keypoints.push(Number.isFinite(x + y + confidence) ? { x, y, confidence } : MISSING_JOINT);
  }
  return keypoints;
}

export function selectPose(keypoints: readonly Joint[]): PixelPose {
  return {
    left: mapJoints((name) => keypoints[LEFT_KEYPOINT_INDICES[name]] ?? MISSING_JOINT),
    right: mapJoints((name) => keypoints[LEFT_KEYPOINT_INDICES[name] + 1] ?? MISSING_JOINT),
  };
}

/** The confidence-weighted mean of a pair of joints, which a left/right swap does not change. */
export function getMidlineJoint(pose: PixelPose, name: JointName): Joint {
  const left = pose.left[name];
  const right = pose.right[name];
  const confidence = Math.max(left.confidence, right.confidence);
  const rightWeight = confidence > 0 ? right.confidence / (left.confidence + right.confidence) : 0;
  const { x, y } = interpolatePoint(left, right, rightWeight);
  return { x, y, confidence };
}
