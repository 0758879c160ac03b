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

/** `holding` is a plank whose one-second hold is not complete. */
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

function hasStraightArms(posture: Posture | null): boolean {
  return (
    posture !== null && isArmSupporting(posture) && posture.elbowAngle >= MIN_PLANK_ELBOW_ANGLE
  );
}

function hasStraightLevelBody(posture: Posture | null): boolean {
  return (
    posture !== null &&
    posture.isLevel &&
    posture.hipSag !== null &&
    roundMeasurement(Math.abs(posture.hipSag)) <= MAX_BODY_LINE_DEVIATION
  );
}

function observeFrame(state: SetupState, frame: PoseFrame, posture: Posture | null): Observation {
  if (posture === null) return 'step-back';
  const isInView = REQUIRED_JOINTS[state.variant].every((name) =>
    isInsideFrame(frame[posture.side][name]),
  );
  if (!isInView) return 'step-back';
  if (!isSideOn(frame, posture.side)) return 'turn-sideways';

  // A push-up is a moving plank: straight arms start a plank, and bent arms continue the current one.
  const startedPlank = posture.hasKneeFault ? 'knee-plank' : 'plank';
  const plank = hasStraightArms(posture) ? startedPlank : state.observation;
  if (plank === 'plank' && hasStraightLevelBody(posture)) return plank;
  if (plank === 'knee-plank' && hasStraightLevelBody(measurePosture(frame, 'knee'))) return plank;
  return 'get-into-plank';
}

function getStatus(observation: Observation, isHoldComplete: boolean): SetupStatus {
  if (observation === 'plank') return isHoldComplete ? 'ready' : 'holding';
  return observation === 'knee-plank' ? 'get-into-plank' : observation;
}

/** Advances camera setup by one frame. A frame whose timestamp does not advance is ignored. */
export function stepSetup(state: SetupState, frame: PoseFrame): SetupState {
  const { timestampMs } = frame;
  if (!Number.isFinite(timestampMs) || timestampMs <= state.lastObservedMs) return state;

  const posture = measurePosture(frame, state.variant);
  const observation = observeFrame(state, frame, posture);
  const gapMs = timestampMs - state.lastObservedMs;
  const hasChanged = observation !== state.observation;
  // A plank is accepted at once, so that its hold is timed from its first frame.
  if (hasChanged && observation !== 'plank' && gapMs < DEBOUNCE_MS) return state;

  const firstObservedMs =
    hasChanged || gapMs > TRACKING_TIMEOUT_MS ? timestampMs : state.firstObservedMs;
  const durationMs = roundMeasurement(timestampMs - firstObservedMs);
  // Someone lying on the floor is level and straight too, so a hold completes on straight arms.
  const wasHoldComplete = state.status === 'ready' || state.isKneePlank;
  const isHoldComplete =
    durationMs >= READY_HOLD_MS && (wasHoldComplete || hasStraightArms(posture));
  return {
    variant: state.variant,
    status: getStatus(observation, isHoldComplete),
    isKneePlank: observation === 'knee-plank' && isHoldComplete,
    observation,
    firstObservedMs,
    lastObservedMs: timestampMs,
  };
}
