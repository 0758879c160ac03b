import type { BodySide, Joint, JointName, PoseFrame } from '../pose';
import type { PushUpVariant } from '../session';
import { getDistance, roundMeasurement } from './geometry';
import {
  isArmSupporting,
  isJointVisible,
  measurePosture,
  type Posture,
  toSquareUnits,
} from './posture';
import { MAX_BODY_LINE_DEVIATION, TRACKING_TIMEOUT_MS } from './thresholds';

const READY_HOLD_MS = 1000;
/** A new observation must last this long to replace the current one, so the status never flickers. */
const DEBOUNCE_MS = 250;
/** Lower than the Up threshold, because single frames are not smoothed here. */
const MIN_PLANK_ELBOW_ANGLE = 150;
/** Shoulder width over torso length: 0 side-on, about 0.75 standing face-on or 45° off in a plank. */
const MAX_SHOULDER_SPREAD = 0.6;

const REQUIRED_JOINTS: Record<PushUpVariant, readonly JointName[]> = {
  standard: ['shoulder', 'elbow', 'wrist', 'hip', 'ankle'],
  knee: ['shoulder', 'elbow', 'wrist', 'hip', 'knee'],
};

type SetupHint = 'step-back' | 'turn-sideways' | 'get-into-plank';
type Observation = SetupHint | 'plank' | 'knee-plank';

/** `holding` is a plank that has lasted less than a second. */
export type SetupStatus = SetupHint | 'holding' | 'ready';

export interface SetupState {
  variant: PushUpVariant;
  status: SetupStatus;
  /** Whether a `standard` athlete holds a plank on the knees. `status` is then `get-into-plank`. */
  isKneePlank: boolean;
  /** The debounced observation, and the timestamps of its first and latest frames. */
  observation: Observation;
  firstObservedMs: number;
  lastObservedMs: number;
}

export function createSetupState(variant: PushUpVariant): SetupState {
  return {
    variant,
    status: 'step-back',
    isKneePlank: false,
    observation: 'step-back',
    firstObservedMs: -Infinity,
    lastObservedMs: -Infinity,
  };
}

function isInsideFrame(joint: Joint): boolean {
  return isJointVisible(joint) && joint.x >= 0 && joint.x <= 1 && joint.y >= 0 && joint.y <= 1;
}

function isSideOn(frame: PoseFrame, side: BodySide): boolean {
  const { left, right, aspectRatio } = frame;
  if (!isJointVisible(left.shoulder) || !isJointVisible(right.shoulder)) return true;
  const measureLength = (from: Joint, to: Joint) =>
    getDistance(toSquareUnits(from, aspectRatio), toSquareUnits(to, aspectRatio));
  const torsoLength = measureLength(frame[side].shoulder, frame[side].hip);
  return measureLength(left.shoulder, right.shoulder) <= MAX_SHOULDER_SPREAD * torsoLength;
}

function isPlank(posture: Posture | null): boolean {
  return (
    posture !== null &&
    posture.isLevel &&
    isArmSupporting(posture) &&
    posture.elbowAngle >= MIN_PLANK_ELBOW_ANGLE &&
    posture.hipSag !== null &&
    roundMeasurement(Math.abs(posture.hipSag)) <= MAX_BODY_LINE_DEVIATION
  );
}

function observeFrame(frame: PoseFrame, variant: PushUpVariant): Observation {
  const posture = measurePosture(frame, variant);
  if (posture === null) return 'step-back';
  const joints = frame[posture.side];
  if (!REQUIRED_JOINTS[variant].every((name) => isInsideFrame(joints[name]))) return 'step-back';
  if (!isSideOn(frame, posture.side)) return 'turn-sideways';
  if (posture.hasKneeFault) {
    return isPlank(measurePosture(frame, 'knee')) ? 'knee-plank' : 'get-into-plank';
  }
  return isPlank(posture) ? 'plank' : 'get-into-plank';
}

function getStatus(observation: Observation, durationMs: number): SetupStatus {
  if (observation === 'plank') return durationMs >= READY_HOLD_MS ? 'ready' : 'holding';
  return observation === 'knee-plank' ? 'get-into-plank' : observation;
}

/** Advances camera setup by one frame. A frame whose timestamp does not advance is ignored. */
export function stepSetup(state: SetupState, frame: PoseFrame): SetupState {
  const { timestampMs } = frame;
  if (!Number.isFinite(timestampMs) || timestampMs <= state.lastObservedMs) return state;

  const observation = observeFrame(frame, state.variant);
  const gapMs = timestampMs - state.lastObservedMs;
  const hasChanged = observation !== state.observation;
  // A plank is accepted at once, so that its hold is timed from its first frame.
  if (hasChanged && observation !== 'plank' && gapMs < DEBOUNCE_MS) return state;

  const firstObservedMs =
    hasChanged || gapMs > TRACKING_TIMEOUT_MS ? timestampMs : state.firstObservedMs;
  const durationMs = roundMeasurement(timestampMs - firstObservedMs);
  return {
    variant: state.variant,
    status: getStatus(observation, durationMs),
    isKneePlank: observation === 'knee-plank' && durationMs >= READY_HOLD_MS,
    observation,
    firstObservedMs,
    lastObservedMs: timestampMs,
  };
}
