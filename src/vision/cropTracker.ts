import { interpolatePoint, type Point } from '@/domain/counting/geometry';
import type { Joint } from '@/domain/pose';

import { type CropRegion, getFullImageRegion, type ImageSize } from './cropRegion';
import { getMidlineJoint, MIN_RELIABLE_CONFIDENCE, type PixelPose, selectPose } from './keypoints';

/** Size of the crop over the longer side of the keypoints' bounding box. */
const CROP_TO_BODY_RATIO = 1.3;
/** Fraction of the distance to the measured region that the smoothed region moves on each frame. */
const EASING = 0.25;
/** Drift that the crop ignores, as a fraction of its size. A new size reallocates on Android. */
const DRIFT_TOLERANCE = 0.06;
/** Mean keypoint confidence below which a frame shows no body. */
const MIN_BODY_CONFIDENCE = 0.35;
/** Consecutive frames without a body after which the search starts. */
const MAX_MISSED_FRAME_COUNT = 4;
/** Positions of the search squares along the image's longer side: middle, end and start. */
const SEARCH_OFFSETS = [0.5, 1, 0];
/** As a fraction of the image's shorter side. */
const MIN_CROP_SIZE = 0.3;
/** Height over width above which a body is upright. */
const MAX_BODY_ASPECT = 1.5;
/** Shoulder-to-ankle distance over shoulder-to-hip distance. */
const BODY_TO_TORSO_RATIO = 2.4;

export interface CropTracker {
  /** The crop for the next frame. */
  cropRegion: CropRegion;
  /** The smoothed region around the body. Null while searching. */
  bodyRegion: CropRegion | null;
  missedFrameCount: number;
}

export function createCropTracker(imageSize: ImageSize): CropTracker {
  return { cropRegion: getFullImageRegion(imageSize), bodyRegion: null, missedFrameCount: 0 };
}

/** Cycles through the whole image and three squares along it, in which a small body is readable. */
function getSearchRegion(imageSize: ImageSize, step: number): CropRegion {
  const offset = SEARCH_OFFSETS[step % (SEARCH_OFFSETS.length + 1)];
  if (offset === undefined) return getFullImageRegion(imageSize);
  const size = Math.min(imageSize.width, imageSize.height);
  return { x: offset * (imageSize.width - size), y: offset * (imageSize.height - size), size };
}

/** Unseen feet are extrapolated from the torso. A crop that left them out would never find them. */
function locateFeet(pose: PixelPose): Point {
  const ankle = getMidlineJoint(pose, 'ankle');
  if (ankle.confidence >= MIN_RELIABLE_CONFIDENCE) return ankle;
  const shoulder = getMidlineJoint(pose, 'shoulder');
  const hip = getMidlineJoint(pose, 'hip');
  return interpolatePoint(shoulder, hip, BODY_TO_TORSO_RATIO);
}

function measureBodyRegion(keypoints: readonly Joint[], { width, height }: ImageSize): CropRegion {
  const points = [...keypoints, locateFeet(selectPose(keypoints))];
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  const left = Math.max(0, Math.min(width, ...xs));
  const right = Math.min(width, Math.max(0, ...xs));
  const top = Math.max(0, Math.min(height, ...ys));
  const bottom = Math.min(height, Math.max(0, ...ys));
  // An upright person may be a bystander, and a crop around them would hide the athlete for good.
  if (bottom - top > MAX_BODY_ASPECT * (right - left)) return getFullImageRegion({ width, height });
  const size = Math.max(
    CROP_TO_BODY_RATIO * Math.max(right - left, bottom - top),
    MIN_CROP_SIZE * Math.min(width, height),
  );
  return { x: (left + right - size) / 2, y: (top + bottom - size) / 2, size };
}

function easeRegion(from: CropRegion, to: CropRegion): CropRegion {
  const { x, y } = interpolatePoint(from, to, EASING);
  return { x, y, size: from.size + EASING * (to.size - from.size) };
}

/** The largest distance between corresponding edges of two regions. */
function getEdgeDrift(from: CropRegion, to: CropRegion): number {
  const x = to.x - from.x;
  const y = to.y - from.y;
  const size = to.size - from.size;
  return Math.max(Math.abs(x), Math.abs(y), Math.abs(x + size), Math.abs(y + size));
}

/** `keypoints` are in image pixels and were found in `usedRegion`. */
export function stepCropTracker(
  tracker: CropTracker,
  keypoints: readonly Joint[],
  usedRegion: CropRegion,
  imageSize: ImageSize,
): CropTracker {
  const confidenceSum = keypoints.reduce((sum, keypoint) => sum + keypoint.confidence, 0);
  if (confidenceSum / keypoints.length < MIN_BODY_CONFIDENCE) {
    const missedFrameCount = tracker.missedFrameCount + 1;
    return missedFrameCount < MAX_MISSED_FRAME_COUNT
      ? { ...tracker, missedFrameCount }
      : {
          cropRegion: getSearchRegion(imageSize, missedFrameCount - MAX_MISSED_FRAME_COUNT),
          bodyRegion: null,
          missedFrameCount,
        };
  }

  const measuredRegion = measureBodyRegion(keypoints, imageSize);
  const bodyRegion = easeRegion(tracker.bodyRegion ?? usedRegion, measuredRegion);
  const hasDrifted =
    getEdgeDrift(tracker.cropRegion, bodyRegion) > DRIFT_TOLERANCE * bodyRegion.size;
  return {
    cropRegion: hasDrifted ? bodyRegion : tracker.cropRegion,
    bodyRegion,
    missedFrameCount: 0,
  };
}
