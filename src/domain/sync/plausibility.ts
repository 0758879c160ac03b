import { MS_PER_DAY } from '../history/dates';
import { CHALLENGE_DURATION_MS, MIN_REP_DURATION_MS, type Session } from '../session';

/** The server rejects a session that would take an athlete's UTC day past this total. */
export const MAX_REPS_PER_UTC_DAY = 5000;
const MAX_CHALLENGE_REPS = 90;
const MAX_CLOCK_SKEW_MS = MS_PER_DAY;

type SessionResult = Pick<Session, 'mode' | 'reps' | 'durationMs'>;
type SessionTiming = Pick<Session, 'mode' | 'durationMs' | 'startedAt' | 'endedAt'>;

/** Checked on the phone at save, and again on the server. Exactly 90 reps and 400 ms a rep pass. */
export function isPlausibleSession({ mode, reps, durationMs }: SessionResult): boolean {
  if (mode === 'challenge' && reps > MAX_CHALLENGE_REPS) return false;
  return durationMs >= reps * MIN_REP_DURATION_MS;
}

/** Checked on the server: the session's times agree with each other and with `serverTimeMs`. */
export function hasConsistentTiming(session: SessionTiming, serverTimeMs: number): boolean {
  if (session.mode === 'challenge' && session.durationMs !== CHALLENGE_DURATION_MS) return false;
  const startedAtMs = Date.parse(session.startedAt);
  const endedAtMs = Date.parse(session.endedAt);
  if (startedAtMs < 0 || endedAtMs > serverTimeMs + MAX_CLOCK_SKEW_MS) return false;
  return session.durationMs <= endedAtMs - startedAtMs;
}
