import { formatCount } from '../format';
import type { WorkoutView } from '../workout/workoutView';

export type Tone = 'tick' | 'start' | 'rep' | 'warning' | 'finish';

export interface Cue {
  /** Null when the cue is only a tone. */
  speech: string | null;
  /** Played when the cue is not spoken. */
  tone: Tone | null;
}

export interface ProgressCue extends Cue {
  /** An announcement interrupts other speech, and a rep's number does not interrupt it. */
  isAnnouncement: boolean;
}

const ANNOUNCED_SECONDS = [10, 30];

/** The cue for a change of phase, time or count between two consecutive views, if there is one. */
export function selectProgressCue(previous: WorkoutView, current: WorkoutView): ProgressCue | null {
  if (current.phase !== previous.phase) return selectPhaseCue(current);
  if (current.countdownSeconds !== previous.countdownSeconds) {
    return createCue(String(current.countdownSeconds), 'tick');
  }
  if (current.finishSeconds !== previous.finishSeconds) return selectFinishCue(previous, current);

  const announcedSeconds = ANNOUNCED_SECONDS.find(
    (seconds) => hasMoreSecondsLeft(previous, seconds) && !hasMoreSecondsLeft(current, seconds),
  );
  if (announcedSeconds !== undefined)
    return createAnnouncement(`${announcedSeconds} seconds left`, 'tick');
  return current.repCount > previous.repCount ? createCue(String(current.repCount), 'rep') : null;
}

function selectPhaseCue({
  phase,
  mode,
  countdownSeconds,
  repCount,
}: WorkoutView): ProgressCue | null {
  switch (phase) {
    case 'countdown':
      return createCue(`Ready ${countdownSeconds}`, 'tick');
    case 'active':
      return createCue(mode === 'challenge' ? 'Go' : 'Ready', 'start');
    case 'finished':
      return createAnnouncement(
        `${mode === 'challenge' ? 'Time' : 'Done'}. ${formatCount(repCount, 'rep')}`,
        'finish',
      );
    case 'camera-lost':
      return createAnnouncement('The camera stopped', 'warning');
    case 'setup':
    case 'stopped':
    case 'voided':
      return null;
  }
}

function selectFinishCue(previous: WorkoutView, { finishSeconds }: WorkoutView): ProgressCue {
  if (finishSeconds === null) return createCue('Keep going', 'start');
  return previous.finishSeconds === null
    ? createAnnouncement(`Finishing in ${finishSeconds}`, 'tick')
    : createCue(String(finishSeconds), 'tick');
}

function hasMoreSecondsLeft({ challengeSeconds }: WorkoutView, seconds: number): boolean {
  return challengeSeconds !== null && challengeSeconds > seconds;
}

function createCue(speech: string, tone: Tone): ProgressCue {
  return { speech, tone, isAnnouncement: false };
}

function createAnnouncement(speech: string, tone: Tone): ProgressCue {
  return { speech, tone, isAnnouncement: true };
}
