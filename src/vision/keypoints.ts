import type { BodySide, Joint, SideJoints } from '@/domain/pose';

import type { CropRegion } from './cropRegion';

const KEYPOINT_COUNT = 17;
const MISSING_JOINT: Joint = { x: 0, y: 0, confidence: 0 };

/** Converts the model's (y, x, score) triples, relative to `cropRegion`, to image pixels. */
export function decodeKeypoints(output: ArrayLike<number>, cropRegion: CropRegion): Joint[] {
  const keypoints: Joint[] = [];
  for (let index = 0; index < KEYPOINT_COUNT; index++) {
    const y = cropRegion.y + cropRegion.size * (output[3 * index] ?? NaN);
    const x = cropRegion.x + cropRegion.size * (output[3 * index + 1] ?? NaN);
    const confidence = output[3 * index + 2] ?? NaN;
    keypoints.push(Number.isFinite(x + y + confidence) ? { x, y, confidence } : MISSING_JOINT);
  }
  return keypoints;
}

/** Picks one side's joints from keypoints in COCO order, where each right joint follows the left. */
export function getSideJoints(keypoints: readonly Joint[], side: BodySide): SideJoints {
  const offset = side === 'left' ? 0 : 1;
  return {
    shoulder: keypoints[5 + offset] ?? MISSING_JOINT,
    elbow: keypoints[7 + offset] ?? MISSING_JOINT,
    wrist: keypoints[9 + offset] ?? MISSING_JOINT,
    hip: keypoints[11 + offset] ?? MISSING_JOINT,
    knee: keypoints[13 + offset] ?? MISSING_JOINT,
    ankle: keypoints[15 + offset] ?? MISSING_JOINT,
  };
}
