import { createCounterState, stepCounter, type CounterEvent } from '../counting/counter';
import { createSetupState, stepSetup } from '../counting/setup';
import { TRACKING_TIMEOUT_MS } from '../counting/thresholds';
import type { PoseFrame } from '../pose';
import { CHALLENGE_DURATION_MS } from '../session';
import { getFinishCountdownMs, trackAwayTime } from './autoFinish';
import { isLivePhase, toSessionTime, type WorkoutState } from './workoutState';

const COUNTDOWN_MS = 3000;
/** How long the timer waits for frames that were captured before 0 and are still in the model. */
const FRAME_LATENCY_ALLOWANCE_MS = 250;

export type WorkoutAction =
  | { type: 'frame'; frame: PoseFrame }
  | { type: 'tick'; timeMs: number }
  | { type: 'background' }
  | { type: 'camera-lost' }
  | { type: 'end' };

export function reduceWorkout(state: WorkoutState, action: WorkoutAction): WorkoutState {
  if (!isLivePhase(state.phase)) return state;
  if (action.type === 'frame') return handleFrame(state, action.frame);
  if (action.type === 'tick') return handleTick(state, action.timeMs);
  if (getChallengeOvertimeMs(state, state.nowMs) >= 0) return { ...state, phase: 'finished' };

  switch (action.type) {
    case 'background':
      return handleBackground(state);
    case 'camera-lost':
      return { ...state, phase: 'camera-lost' };
    case 'end':
      return { ...state, phase: state.mode === 'free' ? 'finished' : 'stopped' };
  }
}

/** Milliseconds past the end of a running challenge; negative while there is time left. */
function getChallengeOvertimeMs(state: WorkoutState, timeMs: number): number {
  if (state.mode !== 'challenge' || state.phase !== 'active') return -Infinity;
  return toSessionTime(state, timeMs) - CHALLENGE_DURATION_MS;
}

function handleFrame(previousState: WorkoutState, frame: PoseFrame): WorkoutState {
  const { timestampMs } = frame;
  const state = advanceTime(previousState, timestampMs);
  if (getChallengeOvertimeMs(state, timestampMs) > 0) return { ...state, phase: 'finished' };

  // The counter also runs before the start, so that it is already Up when the first rep begins.
  const { state: counter, event } = stepCounter(state.counter, frame);
  const trackedState = { ...state, counter, lastFrameMs: timestampMs };
  const nextState = state.phase === 'setup' ? handleSetupFrame(trackedState, frame) : trackedState;
  if (nextState.phase !== 'active') return nextState;
  return trackAwayTime(event ? recordEvent(nextState, event) : nextState, frame);
}

function handleSetupFrame(state: WorkoutState, frame: PoseFrame): WorkoutState {
  const setup = stepSetup(state.setup, frame);
  if (setup.status !== 'ready') {
    return { ...state, setup, hasSeenKneePlank: state.hasSeenKneePlank || setup.isKneePlank };
  }
  return state.mode === 'challenge'
    ? { ...state, setup, phase: 'countdown', activeSinceMs: frame.timestampMs + COUNTDOWN_MS }
    : { ...state, setup, phase: 'active', activeSinceMs: frame.timestampMs };
}

function recordEvent(state: WorkoutState, event: CounterEvent): WorkoutState {
  if (event.type === 'refused') {
    const attempt = { tMs: toSessionTime(state, event.tMs), reason: event.reason };
    return { ...state, refusedAttempts: [...state.refusedAttempts, attempt] };
  }
  if (state.mode === 'challenge') {
    return event.tDownMs < state.activeSinceMs ? state : recordRep(state, event);
  }
  // A rep that was open at "Ready" counts, and its whole duration is active time.
  return recordRep(
    { ...state, activeSinceMs: Math.min(state.activeSinceMs, event.tStartMs) },
    event,
  );
}

function recordRep(
  state: WorkoutState,
  event: Extract<CounterEvent, { type: 'rep' }>,
): WorkoutState {
  const rep = {
    side: event.side,
    tStartMs: toSessionTime(state, event.tStartMs),
    tDownMs: toSessionTime(state, event.tDownMs),
    tUpMs: toSessionTime(state, event.tUpMs),
    minElbowAngle: event.minElbowAngle,
    bodyLineDeviation: event.bodyLineDeviation,
  };
  return { ...state, reps: [...state.reps, rep], lastRepMs: event.tUpMs };
}

function handleTick(previousState: WorkoutState, timeMs: number): WorkoutState {
  const state = advanceTime(previousState, timeMs);
  if (getChallengeOvertimeMs(state, timeMs) >= FRAME_LATENCY_ALLOWANCE_MS) {
    return { ...state, phase: 'finished' };
  }
  const haveFramesStopped =
    state.lastFrameMs !== null && timeMs - state.lastFrameMs > TRACKING_TIMEOUT_MS;
  return haveFramesStopped ? trackAwayTime(resetTracking(state), null) : state;
}

function advanceTime(previousState: WorkoutState, timeMs: number): WorkoutState {
  const state = { ...previousState, nowMs: Math.max(previousState.nowMs, timeMs) };
  if (state.phase === 'countdown' && state.nowMs >= state.activeSinceMs) {
    return { ...state, phase: 'active' };
  }
  return getFinishCountdownMs(state) === 0 ? { ...state, phase: 'finished' } : state;
}

function handleBackground(state: WorkoutState): WorkoutState {
  if (state.phase === 'setup') return resetTracking(state);
  if (state.mode === 'challenge') return { ...state, phase: 'voided' };
  return {
    ...resetTracking(state),
    phase: 'setup',
    priorActiveMs: toSessionTime(state, state.nowMs),
    awaySinceMs: null,
  };
}

function resetTracking(state: WorkoutState): WorkoutState {
  return {
    ...state,
    setup: createSetupState(state.variant),
    counter: createCounterState(state.variant),
  };
}
