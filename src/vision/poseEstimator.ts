import type { BodySide, PoseEstimate, PoseFrame } from '@/domain/pose';

import type { CropRegion, ImageSize } from './cropRegion';
import { createCropTracker, type CropTracker, stepCropTracker } from './cropTracker';
import { decodeKeypoints, mapJoints, type PixelPose, selectPose } from './keypoints';
import { smoothOverlayPose } from './overlaySmoothing';
import { INITIAL_REPAIR_STATE, repairPose, type RepairState } from './poseRepair';

/** The model is as confident of hidden joints as of visible ones, so the far side's are capped. */
const MAX_FAR_TO_NEAR_CONFIDENCE = 0.9;

export interface ModelResult {
  /** The model's 51 output values. */
  keypoints: ArrayLike<number>;
  /** The crop that the model was given, which may differ from the latest `getCropRegion`. */
  cropRegion: CropRegion;
  imageSize: ImageSize;
  timestampMs: number;
}

export interface PoseEstimator {
  /** The crop to give the model for the next frame. It changes only when the body has moved. */
  getCropRegion(imageSize: ImageSize): CropRegion;
  estimatePose(result: ModelResult): PoseEstimate;
}

interface EstimatorState {
  imageSize: ImageSize;
  cropTracker: CropTracker;
  repair: RepairState;
  overlayPose: PixelPose | null;
}

function createPoseFrame(
  pose: PixelPose,
  nearSide: BodySide,
  { imageSize, timestampMs }: ModelResult,
): PoseFrame {
  const { width, height } = imageSize;
  const normalizeSide = (side: BodySide) =>
    mapJoints((name) => {
      const { x, y, confidence } = pose[side][name];
      const maxConfidence =
        side === nearSide ? 1 : MAX_FAR_TO_NEAR_CONFIDENCE * pose[nearSide][name].confidence;
      return { x: x / width, y: y / height, confidence: Math.min(confidence, maxConfidence) };
    });
  return {
    timestampMs,
    aspectRatio: width / height,
    left: normalizeSide('left'),
    right: normalizeSide('right'),
  };
}

/** Creates the estimator for one stream of frames. It resets when the image size changes. */
export function createPoseEstimator(): PoseEstimator {
  let state: EstimatorState | null = null;

  function getState(imageSize: ImageSize): EstimatorState {
    if (state?.imageSize.width === imageSize.width && state.imageSize.height === imageSize.height)
      return state;
    return {
      imageSize,
      cropTracker: createCropTracker(imageSize),
      repair: INITIAL_REPAIR_STATE,
      overlayPose: null,
    };
  }

  function estimatePose(result: ModelResult): PoseEstimate {
    const { cropRegion, imageSize, timestampMs } = result;
    const previous = getState(imageSize);
    const keypoints = decodeKeypoints(result.keypoints, cropRegion);
    const pose = selectPose(keypoints);

    const cropTracker = stepCropTracker(previous.cropTracker, keypoints, cropRegion, imageSize);
    const { state: repair, nearJoints } = repairPose(previous.repair, pose, timestampMs);
    const overlayPose = smoothOverlayPose(previous.overlayPose ?? pose, pose, cropRegion.size);
    state = { imageSize, cropTracker, repair, overlayPose };

    return {
      frame: createPoseFrame({ ...pose, [repair.nearSide]: nearJoints }, repair.nearSide, result),
      overlayFrame: createPoseFrame(overlayPose, repair.nearSide, result),
    };
  }

  return { getCropRegion: (imageSize) => getState(imageSize).cropTracker.cropRegion, estimatePose };
}
