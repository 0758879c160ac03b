import type { BodySide, Joint, PoseFrame, SideJoints } from '../pose';
import type { PushUpVariant } from '../session';
import {
  getDistance,
  getHeightAboveLine,
  getIncline,
  getInteriorAngle,
  getTurnAngle,
  type Point,
  roundMeasurement,
} from './geometry';
import {
  MAX_BODY_INCLINE,
  MIN_JOINT_CONFIDENCE,
  MIN_KNEE_CLEARANCE,
  MIN_KNEELING_BEND,
  MIN_SIDE_CONFIDENCE,
} from './thresholds';

/** Measurements of one frame. Angles are in degrees; positions and lengths in frame widths. */
export interface Posture {
  side: BodySide;
  elbowAngle: number;
  /** Positive when the hips sag and negative when they pike. Null when the leg is not visible. */
  hipSag: number | null;
  /** Meaningful only while the arms are straight. Always false in the `knee` variant. */
  hasKneeFault: boolean;
  /** Whether the body is nearer level than upright. */
  isLevel: boolean;
  shoulder: Point;
  wrist: Point;
  armLength: number;
}

/** The mean over four joints, or 0 if one is missing, since its position is then meaningless. */
export function getSideConfidence({ shoulder, elbow, wrist, hip }: SideJoints): number {
  const isComplete = shoulder.confidence * elbow.confidence * wrist.confidence * hip.confidence > 0;
  const sum = shoulder.confidence + elbow.confidence + wrist.confidence + hip.confidence;
  return isComplete ? roundMeasurement(sum / 4) : 0;
}

export function isJointVisible(joint: Joint): boolean {
  return joint.confidence >= MIN_JOINT_CONFIDENCE && Number.isFinite(joint.x + joint.y);
}

/** Expresses both coordinates in frame widths, so that angles do not depend on the frame's shape. */
export function toSquareUnits(joint: Joint, aspectRatio: number): Point {
  return { x: joint.x, y: joint.y / aspectRatio };
}

function chooseSide(frame: PoseFrame): BodySide | null {
  const leftConfidence = getSideConfidence(frame.left);
  const rightConfidence = getSideConfidence(frame.right);
  if (Math.max(leftConfidence, rightConfidence) < MIN_SIDE_CONFIDENCE) return null;
  return leftConfidence >= rightConfidence ? 'left' : 'right';
}

/** Returns null when neither side of `frame` is usable. */
export function measurePosture(frame: PoseFrame, variant: PushUpVariant): Posture | null {
  const side = chooseSide(frame);
  if (side === null) return null;

  const joints = frame[side];
  const shoulder = toSquareUnits(joints.shoulder, frame.aspectRatio);
  const elbow = toSquareUnits(joints.elbow, frame.aspectRatio);
  const wrist = toSquareUnits(joints.wrist, frame.aspectRatio);
  const hip = toSquareUnits(joints.hip, frame.aspectRatio);
  const knee = isJointVisible(joints.knee) ? toSquareUnits(joints.knee, frame.aspectRatio) : null;
  const ankle = isJointVisible(joints.ankle)
    ? toSquareUnits(joints.ankle, frame.aspectRatio)
    : null;

  const upperArmLength = getDistance(shoulder, elbow);
  const forearmLength = getDistance(elbow, wrist);
  if (![upperArmLength, forearmLength, getDistance(shoulder, hip)].every(isValidLength)) {
    return null;
  }

  // With the head at the right, a joint that drops turns the head-to-foot path clockwise.
  const floorwardSign = shoulder.x > hip.x ? 1 : -1;
  const armLength = upperArmLength + forearmLength;
  const pivot = variant === 'knee' ? knee : ankle;
  return {
    side,
    elbowAngle: getInteriorAngle(shoulder, elbow, wrist),
    hipSag: pivot && floorwardSign * getTurnAngle(shoulder, hip, pivot),
    hasKneeFault:
      variant === 'standard' &&
      knee !== null &&
      ankle !== null &&
      floorwardSign * getTurnAngle(hip, knee, ankle) >= MIN_KNEELING_BEND &&
      getHeightAboveLine(knee, wrist, ankle) < MIN_KNEE_CLEARANCE * armLength,
    isLevel: getIncline(shoulder, ankle ?? knee ?? hip) <= MAX_BODY_INCLINE,
    shoulder,
    wrist,
    armLength,
  };
}

function isValidLength(length: number): boolean {
  return length > 0 && length < Infinity;
}

/** Whether the arm points more down than sideways, as it does when it bears the body's weight. */
export function isArmSupporting({ shoulder, wrist }: Posture): boolean {
  return wrist.y - shoulder.y > Math.abs(wrist.x - shoulder.x);
}

/** Returns `latest` with the mean elbow angle and shoulder height, and majority flags, of `window`. */
export function smoothPosture(latest: Posture, window: readonly Posture[]): Posture {
  const getMean = (select: (posture: Posture) => number | boolean) =>
    window.reduce((sum, posture) => sum + Number(select(posture)), 0) / window.length;
  return {
    ...latest,
    elbowAngle: roundMeasurement(getMean((posture) => posture.elbowAngle)),
    hasKneeFault: getMean((posture) => posture.hasKneeFault) > 0.5,
    isLevel: getMean((posture) => posture.isLevel) >= 0.5,
    shoulder: { x: latest.shoulder.x, y: getMean((posture) => posture.shoulder.y) },
  };
}
