import { BODY_SIDES, JOINT_NAMES, type PoseFrame } from '@/domain/pose';
import type { CropRegion, ImageSize } from '@/vision/cropRegion';

const FACE_KEYPOINT_COUNT = 5;

/** The 51 values that an exact model would return for `frame`, with the face at the shoulder. */
export function createModelOutput(
  frame: PoseFrame,
  cropRegion: CropRegion,
  imageSize: ImageSize,
): number[] {
  const faceJoints = Array.from({ length: FACE_KEYPOINT_COUNT }, () => frame.left.shoulder);
  const bodyJoints = JOINT_NAMES.flatMap((name) => BODY_SIDES.map((side) => frame[side][name]));
  return [...faceJoints, ...bodyJoints].flatMap(({ x, y, confidence }) => [
    (y * imageSize.height - cropRegion.y) / cropRegion.size,
    (x * imageSize.width - cropRegion.x) / cropRegion.size,
    confidence,
  ]);
}
