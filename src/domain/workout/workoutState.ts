import { createCounterState, type CounterState } from '../counting/counter';
import { createSetupState, type SetupState } from '../counting/setup';
import type { BodySide } from '../pose';
import type { PushUpVariant, RefusedAttempt, RepEvent, WorkoutMode } from '../session';

/** A challenge is `stopped` by the athlete and `voided` by going to the background. */
export type WorkoutPhase =
  'setup' | 'countdown' | 'active' | 'finished' | 'stopped' | 'voided' | 'camera-lost';

export interface CountedRep extends Omit<RepEvent, 'sessionId' | 'index'> {
  side: BodySide;
}

/** Times are on the workout clock (`workoutClock.ts`), except those of reps and refused attempts. */
export interface WorkoutState {
  mode: WorkoutMode;
  variant: PushUpVariant;
  phase: WorkoutPhase;
  nowMs: number;
  /** Null until the camera delivers a frame. */
  lastFrameMs: number | null;
  /** When counting started or resumed. During the countdown, when it will start. */
  activeSinceMs: number;
  lastRepMs: number;
  /** Active time before the latest pause. */
  priorActiveMs: number;
  /** When the athlete of a free workout stood up or was lost. */
  awaySinceMs: number | null;
  /** Whether setup has seen a plank on the knees. It stays true while the athlete walks to the phone. */
  hasSeenKneePlank: boolean;
  setup: SetupState;
  counter: CounterState;
  reps: readonly CountedRep[];
  refusedAttempts: readonly RefusedAttempt[];
}

export function createWorkoutState(mode: WorkoutMode, variant: PushUpVariant): WorkoutState {
  return {
    mode,
    variant,
    phase: 'setup',
    nowMs: 0,
    lastFrameMs: null,
    activeSinceMs: 0,
    lastRepMs: 0,
    priorActiveMs: 0,
    awaySinceMs: null,
    hasSeenKneePlank: false,
    setup: createSetupState(variant),
    counter: createCounterState(variant),
    reps: [],
    refusedAttempts: [],
  };
}

export function isLivePhase(phase: WorkoutPhase): boolean {
  return phase === 'setup' || phase === 'countdown' || phase === 'active';
}

/** Converts a time on the workout clock to milliseconds from the session's start, less pauses. */
export function toSessionTime(state: WorkoutState, timeMs: number): number {
  return state.priorActiveMs + Math.max(0, Math.round(timeMs - state.activeSinceMs));
}
