import type { PoseEstimate } from '@/domain/pose';

import { type CropRegion, getFullImageRegion, type ImageSize, trackCropRegion } from './cropRegion';
import { decodeKeypoints, getSideJoints } from './keypoints';

export interface ModelResult {
  /** The model's 51 output values. */
  keypoints: ArrayLike<number>;
  /** The crop that the model was given, which may differ from the latest `getCropRegion`. */
  cropRegion: CropRegion;
  imageSize: ImageSize;
  timestampMs: number;
}

export interface PoseEstimator {
  /** The crop to give the model for the next frame. */
  getCropRegion(imageSize: ImageSize): CropRegion;
  estimatePose(result: ModelResult): PoseEstimate;
}

/** Creates the estimator for one stream of frames. It resets when the image size changes. */
export function createPoseEstimator(): PoseEstimator {
  let state: { imageSize: ImageSize; cropRegion: CropRegion } | null = null;

  function getCropRegion(imageSize: ImageSize): CropRegion {
    return state?.imageSize.width === imageSize.width && state.imageSize.height === imageSize.height
      ? state.cropRegion
      : getFullImageRegion(imageSize);
  }

  function estimatePose({
    keypoints,
    cropRegion,
    imageSize,
    timestampMs,
  }: ModelResult): PoseEstimate {
    const decoded = decodeKeypoints(keypoints, cropRegion);
    state = {
      imageSize,
      cropRegion: trackCropRegion(getCropRegion(imageSize), decoded, imageSize),
    };
    const normalized = decoded.map(({ x, y, confidence }) => ({
      x: x / imageSize.width,
      y: y / imageSize.height,
      confidence,
    }));
    const frame = {
      timestampMs,
      aspectRatio: imageSize.width / imageSize.height,
      left: getSideJoints(normalized, 'left'),
      right: getSideJoints(normalized, 'right'),
    };
    return { frame, overlayFrame: frame };
  }

  return { getCropRegion, estimatePose };
}
