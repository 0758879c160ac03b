import { z } from 'zod';

/** `profileId` of sessions that belong to no account. */
export const GUEST_PROFILE_ID = 'local';
export const CHALLENGE_DURATION_MS = 60_000;
export const MIN_REP_DURATION_MS = 400;

export const REFUSAL_REASONS = [
  'too-shallow',
  'arms-not-straightened',
  'hips-low',
  'hips-high',
  'knees-down',
  'too-fast',
  'hands-moved',
  'out-of-view',
] as const;

export const sessionSchema = z.object({
  id: z.uuid(),
  profileId: z.string().min(1),
  mode: z.enum(['free', 'challenge']),
  /** Knee push-ups count toward the athlete's own figures and never reach a leaderboard. */
  variant: z.enum(['standard', 'knee']),
  /** UTC, as `Date.toISOString()` writes it, so that string order is time order. */
  startedAt: z.iso.datetime({ precision: 3 }),
  endedAt: z.iso.datetime({ precision: 3 }),
  /** The local calendar date at `startedAt`, stored so that travel never moves the session. */
  localDate: z.iso.date(),
  durationMs: z.int().nonnegative(),
  reps: z.int().positive(),
  side: z.enum(['left', 'right', 'mixed']),
  voided: z.boolean(),
  syncState: z.enum(['local', 'pending', 'synced', 'rejected']),
});

/** Times are milliseconds from the start of the session, less pauses. */
export const repEventSchema = z.object({
  sessionId: z.uuid(),
  /** Zero-based position of the rep in its session. */
  index: z.int().nonnegative(),
  /** The last Up frame before the rep. */
  tStartMs: z.int().nonnegative(),
  tDownMs: z.int().nonnegative(),
  tUpMs: z.int().nonnegative(),
  minElbowAngle: z.number(),
  bodyLineDeviation: z.number(),
});

export const refusedAttemptSchema = z.object({
  tMs: z.int().nonnegative(),
  reason: z.enum(REFUSAL_REASONS),
});

/** The per-rep record of a session. It is stored apart from the session and read on demand. */
export const sessionDetailSchema = z.object({
  repEvents: z.array(repEventSchema),
  refusedAttempts: z.array(refusedAttemptSchema),
});

export type Session = z.infer<typeof sessionSchema>;
export type WorkoutMode = Session['mode'];
export type PushUpVariant = Session['variant'];
export type SyncState = Session['syncState'];
export type RepEvent = z.infer<typeof repEventSchema>;
export type RefusedAttempt = z.infer<typeof refusedAttemptSchema>;
export type RefusalReason = RefusedAttempt['reason'];
export type SessionDetail = z.infer<typeof sessionDetailSchema>;

export interface SessionRecord {
  session: Session;
  detail: SessionDetail;
}
