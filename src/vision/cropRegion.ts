import { MIN_JOINT_CONFIDENCE } from '@/domain/counting/thresholds';
import type { Joint } from '@/domain/pose';

/** Width and height of the model's RGB input, in pixels. */
export const MODEL_INPUT_SIZE = 192;

export interface ImageSize {
  width: number;
  height: number;
}

/** A square in pixels of the upright, unmirrored image. Callers pad any part outside it with black. */
export interface CropRegion {
  x: number;
  y: number;
  size: number;
}

/** Size of the crop over the longer side of the keypoints' bounding box. */
const CROP_TO_BODY_RATIO = 1.4;
/** Fraction of the distance to its target that the crop moves on each frame. */
const CROP_EASING = 0.3;
const MIN_TRACKED_KEYPOINT_COUNT = 8;

export function getFullImageRegion({ width, height }: ImageSize): CropRegion {
  const size = Math.max(width, height);
  return { x: (width - size) / 2, y: (height - size) / 2, size };
}

function getBodyRegion(keypoints: readonly Joint[]): CropRegion | null {
  const visible = keypoints.filter((keypoint) => keypoint.confidence >= MIN_JOINT_CONFIDENCE);
  if (visible.length < MIN_TRACKED_KEYPOINT_COUNT) return null;
  const xs = visible.map((keypoint) => keypoint.x);
  const ys = visible.map((keypoint) => keypoint.y);
  const [minX, maxX, minY, maxY] = [
    Math.min(...xs),
    Math.max(...xs),
    Math.min(...ys),
    Math.max(...ys),
  ];
  const size = CROP_TO_BODY_RATIO * Math.max(maxX - minX, maxY - minY);
  return { x: (minX + maxX - size) / 2, y: (minY + maxY - size) / 2, size };
}

/** Moves `region` toward the body, or toward the whole image when no body is visible. */
export function trackCropRegion(
  region: CropRegion,
  keypoints: readonly Joint[],
  imageSize: ImageSize,
): CropRegion {
  const target = getBodyRegion(keypoints) ?? getFullImageRegion(imageSize);
  return {
    x: region.x + CROP_EASING * (target.x - region.x),
    y: region.y + CROP_EASING * (target.y - region.y),
    size: region.size + CROP_EASING * (target.size - region.size),
  };
}
