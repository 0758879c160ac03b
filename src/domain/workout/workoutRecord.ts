import { toLocalDate } from '../history/dates';
import { CHALLENGE_DURATION_MS, type Session, type SessionRecord } from '../session';
import type { CountedRep, WorkoutState } from './workoutState';

export interface SessionStart {
  sessionId: string;
  profileId: string;
  /** The wall clock, read once, so that a later change of the time cannot distort the session. */
  wallTimeMs: number;
  workoutTimeMs: number;
}

/** The workout so far as a session, or null if it has no reps or is an unfinished challenge. */
export function createSessionRecord(
  state: WorkoutState,
  start: SessionStart,
): SessionRecord | null {
  const { mode, variant, reps } = state;
  const lastRep = reps.at(-1);
  if (!lastRep || (mode === 'challenge' && state.phase !== 'finished')) return null;

  const durationMs = mode === 'challenge' ? CHALLENGE_DURATION_MS : lastRep.tUpMs;
  const elapsedMs =
    mode === 'challenge' ? durationMs : Math.max(durationMs, state.lastRepMs - start.workoutTimeMs);
  return {
    session: {
      id: start.sessionId,
      profileId: start.profileId,
      mode,
      variant,
      startedAt: new Date(start.wallTimeMs).toISOString(),
      endedAt: new Date(start.wallTimeMs + elapsedMs).toISOString(),
      localDate: toLocalDate(start.wallTimeMs),
      durationMs,
      reps: reps.length,
      side: getSessionSide(reps),
      voided: false,
      syncState: 'local',
    },
    detail: {
      repEvents: reps.map((rep, index) => ({
        sessionId: start.sessionId,
        index,
        tStartMs: rep.tStartMs,
        tDownMs: rep.tDownMs,
        tUpMs: rep.tUpMs,
        minElbowAngle: roundAngle(rep.minElbowAngle),
        bodyLineDeviation: roundAngle(rep.bodyLineDeviation),
      })),
      refusedAttempts: [...state.refusedAttempts],
    },
  };
}

function getSessionSide(reps: readonly CountedRep[]): Session['side'] {
  if (reps.every((rep) => rep.side === 'left')) return 'left';
  return reps.every((rep) => rep.side === 'right') ? 'right' : 'mixed';
}

function roundAngle(degrees: number): number {
  return Math.round(degrees * 10) / 10;
}
