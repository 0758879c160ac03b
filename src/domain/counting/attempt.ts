import type { RefusalReason } from '../session';
import { roundMeasurement } from './geometry';
import { isArmSupporting, type Posture } from './posture';
import {
  DOWN_ELBOW_ANGLE,
  MAX_BODY_LINE_DEVIATION,
  MAX_WRIST_SHIFT,
  MIN_SHOULDER_DESCENT,
} from './thresholds';

/** Hips bent further than this belong to someone crouching or on all fours, not in a poor plank. */
const MAX_ATTEMPT_HIP_BEND = 70;
/** In arm lengths. Shoulders that move less than this are not attempting even a shallow rep. */
const MIN_ATTEMPT_SHOULDER_DESCENT = 0.04;

interface Range {
  min: number;
  max: number;
}

const EMPTY_RANGE: Range = { min: Infinity, max: -Infinity };

/** Summary of the frames since the last Up frame. Its size does not depend on their number. */
export interface Attempt {
  tStartMs: number;
  /** Null until the elbow angle reaches Down. */
  tDownMs: number | null;
  minElbowAngle: number;
  startPosture: Posture;
  lastPosture: Posture;
  lowestShoulderY: number;
  hipSag: Range;
  wristX: Range;
  wristY: Range;
}

export function startAttempt(posture: Posture, timestampMs: number): Attempt {
  return {
    tStartMs: timestampMs,
    tDownMs: null,
    minElbowAngle: posture.elbowAngle,
    startPosture: posture,
    lastPosture: posture,
    lowestShoulderY: posture.shoulder.y,
    hipSag: EMPTY_RANGE,
    wristX: EMPTY_RANGE,
    wristY: EMPTY_RANGE,
  };
}

/** Extends `range` only as far as two consecutive frames agree, which ignores a single outlier. */
function extendRange(range: Range, previous: number | null, current: number | null): Range {
  if (previous === null || current === null) return range;
  return {
    min: Math.min(range.min, Math.max(previous, current)),
    max: Math.max(range.max, Math.min(previous, current)),
  };
}

export function extendAttempt(attempt: Attempt, posture: Posture, timestampMs: number): Attempt {
  const previous = attempt.lastPosture;
  return {
    ...attempt,
    tDownMs: attempt.tDownMs ?? (posture.elbowAngle <= DOWN_ELBOW_ANGLE ? timestampMs : null),
    minElbowAngle: Math.min(attempt.minElbowAngle, posture.elbowAngle),
    lastPosture: posture,
    lowestShoulderY: Math.max(attempt.lowestShoulderY, posture.shoulder.y),
    hipSag: extendRange(attempt.hipSag, previous.hipSag, posture.hipSag),
    wristX: extendRange(attempt.wristX, previous.wrist.x, posture.wrist.x),
    wristY: extendRange(attempt.wristY, previous.wrist.y, posture.wrist.y),
  };
}

function getExtent(range: Range): number {
  return Math.max(0, range.max - range.min);
}

export function getBodyLineDeviation({ hipSag }: Attempt): number {
  return roundMeasurement(Math.max(0, hipSag.max, -hipSag.min));
}

/** False for other movements that bend the elbow, which are neither counted nor refused. */
export function isPushUpMovement(attempt: Attempt): boolean {
  const shoulderDescent =
    (attempt.lowestShoulderY - attempt.startPosture.shoulder.y) / attempt.startPosture.armLength;
  const minDescent = attempt.tDownMs === null ? MIN_ATTEMPT_SHOULDER_DESCENT : MIN_SHOULDER_DESCENT;
  return (
    isArmSupporting(attempt.startPosture) &&
    shoulderDescent >= minDescent &&
    getBodyLineDeviation(attempt) <= MAX_ATTEMPT_HIP_BEND
  );
}

export function findFormFault(attempt: Attempt): RefusalReason | null {
  const { startPosture, lastPosture, hipSag, wristX, wristY } = attempt;
  if (hipSag === EMPTY_RANGE) return 'out-of-view';
  // Kneeling also bends the shoulder–hip–ankle line, so it is checked first.
  if (startPosture.hasKneeFault || lastPosture.hasKneeFault) return 'knees-down';
  if (getBodyLineDeviation(attempt) > MAX_BODY_LINE_DEVIATION) {
    return hipSag.max >= -hipSag.min ? 'hips-low' : 'hips-high';
  }
  const wristShift = Math.hypot(getExtent(wristX), getExtent(wristY));
  if (roundMeasurement(wristShift) > MAX_WRIST_SHIFT) return 'hands-moved';
  return null;
}
