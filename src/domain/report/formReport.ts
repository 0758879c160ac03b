import {
  CHALLENGE_DURATION_MS,
  REFUSAL_REASONS,
  type RefusalReason,
  type RefusedAttempt,
  type RepEvent,
  type SessionRecord,
} from '../session';

export const SPLIT_DURATION_MS = 15_000;

export interface RefusalCount {
  reason: RefusalReason;
  count: number;
}

export interface FormReport {
  /** Each rep's smallest elbow angle, in degrees. */
  depthAngles: number[];
  /** Each rep's time from leaving the top to regaining it. */
  repDurationsMs: number[];
  /** Reps completed in each 15 s of a challenge. Null for a free workout. */
  splits: number[] | null;
  refusalCounts: RefusalCount[];
}

export function createFormReport({ session, detail }: SessionRecord): FormReport {
  const { repEvents, refusedAttempts } = detail;
  return {
    depthAngles: repEvents.map((rep) => rep.minElbowAngle),
    repDurationsMs: repEvents.map((rep) => rep.tUpMs - rep.tStartMs),
    splits: session.mode === 'challenge' ? countSplits(repEvents) : null,
    refusalCounts: countRefusals(refusedAttempts),
  };
}

/** The reasons that occurred, most frequent first. */
export function countRefusals(attempts: readonly RefusedAttempt[]): RefusalCount[] {
  return REFUSAL_REASONS.map((reason) => ({
    reason,
    count: attempts.filter((attempt) => attempt.reason === reason).length,
  }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
}

function countSplits(repEvents: readonly RepEvent[]): number[] {
  return Array.from(
    { length: CHALLENGE_DURATION_MS / SPLIT_DURATION_MS },
    (_, index) =>
      repEvents.filter((rep) => Math.ceil(rep.tUpMs / SPLIT_DURATION_MS) === index + 1).length,
  );
}
