import { getIncline } from '@/domain/counting/geometry';
import { getSideConfidence } from '@/domain/counting/posture';
import { MIN_SIDE_CONFIDENCE, TRACKING_TIMEOUT_MS } from '@/domain/counting/thresholds';
import type { BodySide, SideJoints } from '@/domain/pose';

import { type ArmLengthState, INITIAL_ARM_LENGTH_STATE, stepArmLength } from './armLength';
import { type BodyLineState, INITIAL_BODY_LINE_STATE, repairBodyLine } from './bodyLineRepair';
import { estimateElbowAngle, positionElbow, preEmphasizeAngle } from './elbowRepair';
import { filterJoint, type JointSamples } from './jointFilter';
import { getMidlineJoint, type PixelPose } from './keypoints';

/** A torso steeper than this does not show which way the athlete faces. */
const MAX_FACING_INCLINE = 70;

export interface RepairState {
  /** The side of the body that faces the camera. */
  nearSide: BodySide;
  /** Timestamp of the latest repaired frame. */
  timestampMs: number;
  wrists: JointSamples;
  bodyLine: BodyLineState;
  arm: ArmLengthState;
  elbowAngle: number | null;
}

export const INITIAL_REPAIR_STATE: RepairState = {
  nearSide: 'left',
  timestampMs: -Infinity,
  wrists: [],
  bodyLine: INITIAL_BODY_LINE_STATE,
  arm: INITIAL_ARM_LENGTH_STATE,
  elbowAngle: null,
};

/** Someone face down with the head at the image's left shows the camera their left side. */
function findNearSide(pose: PixelPose): BodySide | null {
  const confidence = Math.max(getSideConfidence(pose.left), getSideConfidence(pose.right));
  if (confidence < MIN_SIDE_CONFIDENCE) return null;
  const shoulder = getMidlineJoint(pose, 'shoulder');
  const hip = getMidlineJoint(pose, 'hip');
  if (getIncline(shoulder, hip) > MAX_FACING_INCLINE) return null;
  return shoulder.x < hip.x ? 'left' : 'right';
}

/** Returns the near side's joints, corrected for measurement if that side is usable. */
export function repairPose(
  state: RepairState,
  pose: PixelPose,
  timestampMs: number,
): { state: RepairState; nearJoints: SideJoints } {
  const nearSide = findNearSide(pose) ?? state.nearSide;
  const detected = pose[nearSide];
  if (getSideConfidence(detected) < MIN_SIDE_CONFIDENCE) {
    return { state: { ...state, nearSide }, nearJoints: detected };
  }

  const gapMs = timestampMs - state.timestampMs;
  const previous = gapMs >= 0 && gapMs <= TRACKING_TIMEOUT_MS ? state : INITIAL_REPAIR_STATE;

  // Hands stay planted, so filtering the wrist adds no delay.
  const wrist = filterJoint(previous.wrists, detected.wrist, timestampMs);
  const bodyLine = repairBodyLine(previous.bodyLine, pose, detected.shoulder, timestampMs);
  const joints = { ...detected, ...bodyLine.joints, wrist: wrist.joint };

  const arm = stepArmLength(previous.arm, joints, gapMs);
  const elbowAngle = estimateElbowAngle(joints, arm.armLength);
  const elbow = positionElbow(
    joints,
    preEmphasizeAngle(elbowAngle, previous.elbowAngle ?? elbowAngle),
  );
  return {
    state: {
      nearSide,
      timestampMs,
      wrists: wrist.samples,
      bodyLine: bodyLine.state,
      arm,
      elbowAngle,
    },
    nearJoints: { ...joints, elbow },
  };
}
