import { z } from 'zod';

import {
  refusedAttemptSchema,
  repEventSchema,
  sessionSchema,
  type Session,
  type SessionDetail,
  type SessionRecord,
} from '../session';

/** At these sizes the largest possible detail fits in Firestore's 1 MiB document. */
const MAX_REP_EVENTS = 5000;
const MAX_REFUSED_ATTEMPTS = 500;

export const uploadedSessionSchema = sessionSchema.omit({ syncState: true });

export const uploadedDetailSchema = z.object({
  repEvents: z.array(repEventSchema.omit({ sessionId: true })).max(MAX_REP_EVENTS),
  refusedAttempts: z.array(refusedAttemptSchema).max(MAX_REFUSED_ATTEMPTS),
});

export const sessionUploadSchema = z
  .object({ session: uploadedSessionSchema, detail: uploadedDetailSchema.nullable() })
  .refine(({ session, detail }) => !detail || detail.repEvents.length <= session.reps, {
    path: ['detail', 'repEvents'],
    error: 'detail.repEvents is longer than session.reps',
  });

export const verdictSchema = z.enum(['synced', 'rejected']);

export type SessionUpload = z.infer<typeof sessionUploadSchema>;
export type UploadedSession = SessionUpload['session'];
export type Verdict = z.infer<typeof verdictSchema>;

/** A detail that is missing, or that the server would refuse, is left out of the upload. */
export function createSessionUpload(session: Session, detail?: SessionDetail): SessionUpload {
  return sessionUploadSchema.safeParse({ session, detail }).data ?? { session, detail: null };
}

export function restoreSessionRecord(
  { session, detail }: SessionUpload,
  verdict: Verdict,
): SessionRecord {
  return {
    session: { ...session, syncState: verdict },
    detail: {
      repEvents: detail?.repEvents.map((event) => ({ ...event, sessionId: session.id })) ?? [],
      refusedAttempts: detail?.refusedAttempts ?? [],
    },
  };
}
