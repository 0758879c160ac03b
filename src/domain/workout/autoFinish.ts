import { isJointVisible } from '../counting/posture';
import type { BodySide, PoseFrame } from '../pose';
import type { WorkoutState } from './workoutState';

/** The athlete must be away for this long before the countdown to Summary starts. */
const AWAY_DELAY_MS = 1500;
const FINISH_COUNTDOWN_MS = 5000;

const BODY_SEGMENTS = [
  ['shoulder', 'hip'],
  ['hip', 'knee'],
  ['knee', 'ankle'],
] as const;

/** Milliseconds until a free workout finishes by itself, or null when no countdown is running. */
export function getFinishCountdownMs({ awaySinceMs, nowMs }: WorkoutState): number | null {
  if (awaySinceMs === null || nowMs - awaySinceMs < AWAY_DELAY_MS) return null;
  return Math.max(0, awaySinceMs + AWAY_DELAY_MS + FINISH_COUNTDOWN_MS - nowMs);
}

/**
 * Updates `awaySinceMs`. Standing up or being lost starts it, and resting on the floor does not.
 * Once the countdown runs, only a plank cancels it. `frame` is null when frames have stopped.
 */
export function trackAwayTime(state: WorkoutState, frame: PoseFrame | null): WorkoutState {
  if (state.mode !== 'free' || state.phase !== 'active') return state;
  const { position, side } = state.counter;
  if (position !== 'idle') return { ...state, awaySinceMs: null };
  if (getFinishCountdownMs(state) !== null) return state;

  const isResting = frame !== null && side !== null && isOnFloor(frame, side);
  return { ...state, awaySinceMs: isResting ? null : (state.awaySinceMs ?? state.nowMs) };
}

/** Someone who kneels, sits or lies has a torso, thigh or shin that is nearer level than upright. */
function isOnFloor(frame: PoseFrame, side: BodySide): boolean {
  return BODY_SEGMENTS.some(([startName, endName]) => {
    const start = frame[side][startName];
    const end = frame[side][endName];
    const isVisible = isJointVisible(start) && isJointVisible(end);
    return isVisible && Math.abs(end.x - start.x) * frame.aspectRatio > Math.abs(end.y - start.y);
  });
}
