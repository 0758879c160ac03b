import type { BodySide, PoseFrame } from '../pose';
import { MIN_REP_DURATION_MS, type PushUpVariant, type RefusalReason } from '../session';
import {
  type Attempt,
  extendAttempt,
  findFormFault,
  getBodyLineDeviation,
  isPushUpMovement,
  startAttempt,
} from './attempt';
import { type ElbowMotion, stepElbowMotion } from './elbowMotion';
import { roundMeasurement } from './geometry';
import { measurePosture, type Posture, smoothPosture } from './posture';
import { ELBOW_SMOOTHING_FRAME_COUNT, TRACKING_TIMEOUT_MS, UP_ELBOW_ANGLE } from './thresholds';

/** A dip that stays above this angle is a shift of weight, not an attempt that was too shallow. */
const MAX_ATTEMPT_ELBOW_ANGLE = 150;
/** The same outside a plank: someone resting on the knees moves more freely. */
const MAX_FAULTY_ATTEMPT_ELBOW_ANGLE = 110;

const MOTION_AT_TOP: ElbowMotion = { direction: 'bending', extremeAngle: UP_ELBOW_ANGLE };

export type CounterPosition = 'idle' | 'up' | 'down';

/** Times are on the clock of `PoseFrame.timestampMs`. */
export type CounterEvent =
  | {
      type: 'rep';
      side: BodySide;
      tStartMs: number;
      tDownMs: number;
      tUpMs: number;
      minElbowAngle: number;
      bodyLineDeviation: number;
    }
  | { type: 'refused'; tMs: number; reason: RefusalReason };

export interface CounterState {
  variant: PushUpVariant;
  position: CounterPosition;
  /** The side of the latest usable frame. Null once the athlete is lost. */
  side: BodySide | null;
  /** The smoothed angle at the latest usable frame. Null once the athlete is lost. */
  elbowAngle: number | null;
  /** Timestamp of the latest usable frame. */
  lastSeenMs: number;
  /** The smoothing window, oldest first. */
  recentPostures: readonly Posture[];
  motion: ElbowMotion;
  /** Null while the athlete is upright or lost. */
  attempt: Attempt | null;
}

export interface CounterStep {
  state: CounterState;
  event: CounterEvent | null;
}

export function createCounterState(variant: PushUpVariant): CounterState {
  return {
    variant,
    position: 'idle',
    side: null,
    elbowAngle: null,
    lastSeenMs: -Infinity,
    recentPostures: [],
    motion: MOTION_AT_TOP,
    attempt: null,
  };
}

/** Advances the counter by one frame. A frame whose timestamp does not advance is ignored. */
export function stepCounter(state: CounterState, frame: PoseFrame): CounterStep {
  const { timestampMs } = frame;
  if (!Number.isFinite(timestampMs) || timestampMs <= state.lastSeenMs) {
    return { state, event: null };
  }

  const unseenMs = roundMeasurement(timestampMs - state.lastSeenMs);
  if (state.side !== null && unseenMs > TRACKING_TIMEOUT_MS) {
    const openAttempt = state.position === 'down' ? state.attempt : null;
    const idleState = { ...createCounterState(state.variant), lastSeenMs: state.lastSeenMs };
    return {
      state: stepCounter(idleState, frame).state,
      event: openAttempt && refuseAttempt(openAttempt, 'out-of-view', timestampMs),
    };
  }

  const posture = measurePosture(frame, state.variant);
  return posture === null ? { state, event: null } : stepPosture(state, posture, timestampMs);
}

function stepPosture(previous: CounterState, measured: Posture, timestampMs: number): CounterStep {
  const recentPostures = [...previous.recentPostures, measured].slice(-ELBOW_SMOOTHING_FRAME_COUNT);
  const posture = smoothPosture(measured, recentPostures);
  const { side, elbowAngle } = posture;
  const state = { ...previous, side, elbowAngle, lastSeenMs: timestampMs, recentPostures };

  if (!posture.isLevel) {
    return { state: { ...state, position: 'idle', attempt: null }, event: null };
  }

  const newAttempt = startAttempt(posture, timestampMs);
  const attempt = state.attempt ? extendAttempt(state.attempt, posture, timestampMs) : newAttempt;
  if (elbowAngle < UP_ELBOW_ANGLE) return stepBelowTop(state, attempt, timestampMs);
  return {
    state: { ...state, position: 'up', motion: MOTION_AT_TOP, attempt: newAttempt },
    event: state.position === 'idle' ? null : evaluateAttempt(attempt, timestampMs),
  };
}

/** Refuses an ascent as soon as it turns back without having reached Up. */
function stepBelowTop(state: CounterState, attempt: Attempt, timestampMs: number): CounterStep {
  const motion = stepElbowMotion(state.motion, attempt.lastPosture.elbowAngle);
  const hasReversed = state.motion.direction === 'extending' && motion.direction === 'bending';
  const hasReachedDown = attempt.tDownMs !== null;
  const reason = hasReachedDown ? 'arms-not-straightened' : 'too-shallow';
  const event = hasReversed ? refuseAttempt(attempt, reason, timestampMs) : null;

  if (state.position === 'idle') {
    // Nothing counts before the first Up, but an athlete who never reaches it is told why.
    const nextAttempt = hasReversed ? startAttempt(attempt.lastPosture, timestampMs) : attempt;
    return {
      state: { ...state, motion, attempt: nextAttempt },
      event: hasReachedDown ? event : null,
    };
  }
  return { state: { ...state, position: hasReachedDown ? 'down' : 'up', motion, attempt }, event };
}

function refuseAttempt(attempt: Attempt, reason: RefusalReason, tMs: number): CounterEvent | null {
  return isPushUpMovement(attempt) ? { type: 'refused', tMs, reason } : null;
}

/** Evaluates an attempt that has returned to Up. */
function evaluateAttempt(attempt: Attempt, tUpMs: number): CounterEvent | null {
  const { tStartMs, tDownMs, minElbowAngle } = attempt;
  if (minElbowAngle > MAX_ATTEMPT_ELBOW_ANGLE || !isPushUpMovement(attempt)) return null;

  const formFault = findFormFault(attempt);
  if (formFault !== null) {
    const isRest =
      formFault === 'hips-high' ? tDownMs === null : minElbowAngle > MAX_FAULTY_ATTEMPT_ELBOW_ANGLE;
    return isRest ? null : { type: 'refused', tMs: tUpMs, reason: formFault };
  }
  if (tDownMs === null) return { type: 'refused', tMs: tUpMs, reason: 'too-shallow' };
  if (roundMeasurement(tUpMs - tStartMs) < MIN_REP_DURATION_MS) {
    return { type: 'refused', tMs: tUpMs, reason: 'too-fast' };
  }
  return {
    type: 'rep',
    side: attempt.lastPosture.side,
    tStartMs,
    tDownMs,
    tUpMs,
    minElbowAngle,
    bodyLineDeviation: getBodyLineDeviation(attempt),
  };
}
