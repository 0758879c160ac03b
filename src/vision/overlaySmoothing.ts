import { getDistance, interpolatePoint } from '@/domain/counting/geometry';
import type { Joint } from '@/domain/pose';

import { mapJoints, type PixelPose } from './keypoints';

/** As a fraction of the crop's size: a joint that moves this far in one frame is not smoothed. */
const MAX_JITTER = 0.03;

function smoothJoint(previous: Joint, current: Joint, cropSize: number): Joint {
  const weight = Math.min(1, getDistance(previous, current) / (MAX_JITTER * cropSize));
  const { x, y } = interpolatePoint(previous, current, weight);
  return { x, y, confidence: current.confidence };
}

/** Steadies joints at rest, while joints in motion follow the model without delay. */
export function smoothOverlayPose(
  previous: PixelPose,
  current: PixelPose,
  cropSize: number,
): PixelPose {
  return {
    left: mapJoints((name) => smoothJoint(previous.left[name], current.left[name], cropSize)),
    right: mapJoints((name) => smoothJoint(previous.right[name], current.right[name], cropSize)),
  };
}
