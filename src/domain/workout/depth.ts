import { DOWN_ELBOW_ANGLE, UP_ELBOW_ANGLE } from '../counting/thresholds';

/** 0 at the Up threshold or above, 1 at the Down threshold, and more than 1 below it. */
export function toDepthFraction(elbowAngle: number): number {
  return Math.max(0, (UP_ELBOW_ANGLE - elbowAngle) / (UP_ELBOW_ANGLE - DOWN_ELBOW_ANGLE));
}
