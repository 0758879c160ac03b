import type { CounterPosition } from '../counting/counter';
import type { SetupStatus } from '../counting/setup';
import type { BodySide } from '../pose';
import {
  CHALLENGE_DURATION_MS,
  type PushUpVariant,
  type RefusalReason,
  type RefusedAttempt,
  type WorkoutMode,
} from '../session';
import { getFinishCountdownMs } from './autoFinish';
import { toSessionTime, type WorkoutPhase, type WorkoutState } from './workoutState';

const START_NOTICE_MS = 1500;
const CORRECTION_NOTICE_MS = 3000;

/** What the athlete sees and hears. It is shallow-equal between frames that change neither. */
export interface WorkoutView {
  mode: WorkoutMode;
  variant: PushUpVariant;
  phase: WorkoutPhase;
  /** Null until the camera delivers a frame. */
  setupStatus: SetupStatus | null;
  isPaused: boolean;
  hasJustStarted: boolean;
  repCount: number;
  position: CounterPosition;
  side: BodySide | null;
  countdownSeconds: number | null;
  /** Null in a free workout. */
  challengeSeconds: number | null;
  finishSeconds: number | null;
  refusedAttempts: readonly RefusedAttempt[];
  /** The reason for the latest attempt's refusal, until the next rep or for three seconds. */
  correction: RefusalReason | null;
  /** Reps ahead of the personal best at the last whole second; negative when behind. */
  leadOverBest: number | null;
  isKneeModeOffered: boolean;
}

/** `bestRepTimesMs` holds the `tUpMs` of each rep of the personal best, if there is one. */
export function createWorkoutView(
  state: WorkoutState,
  bestRepTimesMs: readonly number[] | null,
): WorkoutView {
  const { mode, phase, nowMs, activeSinceMs } = state;
  const isActive = phase === 'active';
  const sessionTimeMs = phase === 'setup' ? 0 : toSessionTime(state, nowMs);
  const finishCountdownMs = getFinishCountdownMs(state);
  const refusal = phase === 'setup' ? null : getRefusalSinceLastRep(state);
  const isOnKnees = phase === 'setup' ? state.hasSeenKneePlank : refusal?.reason === 'knees-down';
  return {
    mode,
    variant: state.variant,
    phase,
    setupStatus: state.lastFrameMs === null ? null : state.setup.status,
    isPaused: phase === 'setup' && state.priorActiveMs > 0,
    hasJustStarted: isActive && nowMs - activeSinceMs < START_NOTICE_MS,
    repCount: state.reps.length,
    position: isActive ? state.counter.position : 'idle',
    side: isActive ? state.counter.side : null,
    countdownSeconds: phase === 'countdown' ? toSecondsLeft(activeSinceMs - nowMs) : null,
    challengeSeconds:
      mode === 'challenge' ? toSecondsLeft(CHALLENGE_DURATION_MS - sessionTimeMs) : null,
    finishSeconds: finishCountdownMs === null ? null : toSecondsLeft(finishCountdownMs),
    refusedAttempts: state.refusedAttempts,
    correction:
      refusal && sessionTimeMs - refusal.tMs < CORRECTION_NOTICE_MS ? refusal.reason : null,
    leadOverBest:
      mode === 'challenge' && bestRepTimesMs
        ? getLeadOverBest(state, bestRepTimesMs, sessionTimeMs)
        : null,
    isKneeModeOffered: mode === 'free' && isOnKnees,
  };
}

function toSecondsLeft(remainingMs: number): number {
  return Math.max(0, Math.ceil(Math.round(remainingMs) / 1000));
}

function getRefusalSinceLastRep({ reps, refusedAttempts }: WorkoutState): RefusedAttempt | null {
  const refusal = refusedAttempts.at(-1);
  return refusal && refusal.tMs > (reps.at(-1)?.tUpMs ?? -1) ? refusal : null;
}

function getLeadOverBest(
  { reps }: WorkoutState,
  bestRepTimesMs: readonly number[],
  sessionTimeMs: number,
): number {
  const secondStartMs = Math.floor(sessionTimeMs / 1000) * 1000;
  return (
    reps.findLastIndex((rep) => rep.tUpMs <= secondStartMs) -
    bestRepTimesMs.findLastIndex((timeMs) => timeMs <= secondStartMs)
  );
}
