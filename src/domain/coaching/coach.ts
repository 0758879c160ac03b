import { selectProgressCue, type Cue } from './cues';
import { REFUSAL_ADVICE } from './refusalAdvice';
import { SETUP_MESSAGES } from './setupMessages';
import type { WorkoutView } from '../workout/workoutView';

/** About how long an announcement takes to say. Other speech in that time is dropped. */
const ANNOUNCEMENT_DURATION_MS = 1200;
/** A setup status is spoken once it has lasted this long. */
const HINT_DELAY_MS = 1000;
const MIN_ADVICE_INTERVAL_MS = 3000;
const MIN_REPEATED_ADVICE_INTERVAL_MS = 8000;

const KNEE_MODE_OFFER = 'Lift your knees, or tap to count knee push-ups';

export interface CoachState {
  view: WorkoutView;
  announcementEndMs: number;
  /** When the current setup status may be spoken; null once it has been. */
  hintDueMs: number | null;
  lastAdvice: { text: string; timeMs: number } | null;
}

interface CoachStep {
  state: CoachState;
  cue: Cue | null;
}

export function createCoachState(view: WorkoutView): CoachState {
  return { view, announcementEndMs: -Infinity, hintDueMs: null, lastAdvice: null };
}

/** Decides what the athlete hears at `nowMs`. A cue is played at once or dropped, never queued. */
export function stepCoach(previousState: CoachState, view: WorkoutView, nowMs: number): CoachStep {
  const previousView = previousState.view;
  const hasHintChanged = getSetupHint(view) !== getSetupHint(previousView);
  const state = {
    ...previousState,
    view,
    hintDueMs: hasHintChanged ? nowMs + HINT_DELAY_MS : previousState.hintDueMs,
    lastAdvice: view.phase === previousView.phase ? previousState.lastAdvice : null,
  };

  const progressCue = selectProgressCue(previousView, view);
  if (progressCue) {
    const { speech, tone, isAnnouncement } = progressCue;
    if (isAnnouncement) {
      return {
        state: { ...state, announcementEndMs: nowMs + ANNOUNCEMENT_DURATION_MS },
        cue: { speech, tone },
      };
    }
    return { state, cue: { speech: nowMs < state.announcementEndMs ? null : speech, tone } };
  }

  const correction = getNewCorrection(previousView, view);
  if (correction !== null) {
    return canGiveAdvice(state, correction, nowMs)
      ? {
          state: recordAdvice(state, correction, nowMs),
          cue: { speech: correction, tone: 'warning' },
        }
      : { state, cue: { speech: null, tone: 'warning' } };
  }

  const hint = getSetupHint(view);
  const isHintDue = state.hintDueMs !== null && nowMs >= state.hintDueMs;
  if (hint !== null && isHintDue && canGiveAdvice(state, hint, nowMs)) {
    return { state: recordAdvice(state, hint, nowMs), cue: { speech: hint, tone: null } };
  }
  return { state, cue: null };
}

function getSetupHint({ phase, setupStatus, isKneeModeOffered }: WorkoutView): string | null {
  if (phase !== 'setup' || setupStatus === null || setupStatus === 'holding') return null;
  if (setupStatus === 'get-into-plank' && isKneeModeOffered) return KNEE_MODE_OFFER;
  return SETUP_MESSAGES[setupStatus].title;
}

function getNewCorrection(previous: WorkoutView, current: WorkoutView): string | null {
  if (current.refusedAttempts === previous.refusedAttempts || current.correction === null)
    return null;
  if (current.isKneeModeOffered && !previous.isKneeModeOffered) return KNEE_MODE_OFFER;
  return REFUSAL_ADVICE[current.correction].correction;
}

function canGiveAdvice(
  { announcementEndMs, lastAdvice }: CoachState,
  text: string,
  nowMs: number,
): boolean {
  if (nowMs < announcementEndMs) return false;
  if (lastAdvice === null) return true;
  const minIntervalMs =
    text === lastAdvice.text ? MIN_REPEATED_ADVICE_INTERVAL_MS : MIN_ADVICE_INTERVAL_MS;
  return nowMs - lastAdvice.timeMs >= minIntervalMs;
}

function recordAdvice(state: CoachState, text: string, timeMs: number): CoachState {
  return { ...state, hintDueMs: null, lastAdvice: { text, timeMs } };
}
