import {
  DEGREES_PER_RADIAN,
  getDistance,
  getInteriorAngle,
  getTurnAngle,
} from '@/domain/counting/geometry';
import { DOWN_ELBOW_ANGLE, UP_ELBOW_ANGLE } from '@/domain/counting/thresholds';
import type { Joint, SideJoints } from '@/domain/pose';

/** MoveNet narrows the elbow's range. These readings are mapped to the two thresholds. */
const MEASURED_DOWN_ANGLE = 95;
const MEASURED_UP_ANGLE = 147;
/** Degrees at zero confidence. The model puts an indistinct elbow nearer the shoulder–wrist line. */
const MAX_UNCERTAINTY_BIAS = 12;

/** A straight arm's reach varies this far below its longest, as the shoulder blade slides. */
const MIN_STRAIGHT_REACH = 0.95;

/** The root of k² + k = 2/3, which cancels a 3-frame average's loss of amplitude to second order. */
const PRE_EMPHASIS_GAIN = 0.457;
/** Degrees per frame at 90 reps a minute and 15 fps. A larger step is noise and is not amplified. */
const MAX_ANGLE_STEP = 35;

/** An elbow folds no further than this. */
const MIN_ELBOW_ANGLE = 30;

function correctModelBias(measuredAngle: number, confidence: number): number {
  const measuredUpAngle = MEASURED_UP_ANGLE + MAX_UNCERTAINTY_BIAS * (1 - confidence);
  const rangeGain = (UP_ELBOW_ANGLE - DOWN_ELBOW_ANGLE) / (measuredUpAngle - MEASURED_DOWN_ANGLE);
  const gain = measuredAngle > MEASURED_DOWN_ANGLE ? rangeGain : 1;
  return DOWN_ELBOW_ANGLE + gain * (measuredAngle - MEASURED_DOWN_ANGLE);
}

/**
 * Estimates the true elbow angle. An elbow that points at the camera looks straight however bent it
 * is, so the angle in the image is capped by the angle that the shoulder-to-wrist distance implies.
 */
export function estimateElbowAngle(
  { shoulder, elbow, wrist }: SideJoints,
  armLength: number,
): number {
  const imageAngle = correctModelBias(getInteriorAngle(shoulder, elbow, wrist), elbow.confidence);
  const reachRatio = getDistance(shoulder, wrist) / (MIN_STRAIGHT_REACH * armLength);
  const reachAngle = reachRatio < 1 ? 2 * Math.asin(reachRatio) * DEGREES_PER_RADIAN : 180;
  return Math.min(imageAngle, reachAngle);
}

/** Offsets the counter's moving average, which would flatten the top and bottom of a fast rep. */
export function preEmphasizeAngle(angle: number, previousAngle: number): number {
  const step = Math.min(MAX_ANGLE_STEP, Math.max(-MAX_ANGLE_STEP, angle - previousAngle));
  return angle + PRE_EMPHASIS_GAIN * step;
}

/** Returns the elbow, moved to be equally far from shoulder and wrist and to form `angle`. */
export function positionElbow({ shoulder, elbow, wrist }: SideJoints, angle: number): Joint {
  const halfAngle = Math.min(180, Math.max(MIN_ELBOW_ANGLE, angle)) / 2 / DEGREES_PER_RADIAN;
  const bendSign = getTurnAngle(shoulder, elbow, wrist) < 0 ? -1 : 1;
  const offset = bendSign / (2 * Math.tan(halfAngle));
  return {
    x: (shoulder.x + wrist.x) / 2 + offset * (wrist.y - shoulder.y),
    y: (shoulder.y + wrist.y) / 2 - offset * (wrist.x - shoulder.x),
    confidence: elbow.confidence,
  };
}
