import { AggregateField, type Transaction } from 'firebase-admin/firestore';

import {
  hasConsistentTiming,
  isPlausibleSession,
  MAX_REPS_PER_UTC_DAY,
} from '@/domain/sync/plausibility';
import type { UploadedSession, Verdict } from '@/domain/sync/sessionUpload';

import { querySyncedSessions, type SessionDocument } from '../collections';

type DatedSession = UploadedSession & Pick<SessionDocument, 'dayKey'>;

/** Synced sessions are disjoint, so only the last one to start before `endedAt` can overlap. */
async function hasOverlap(transaction: Transaction, session: DatedSession): Promise<boolean> {
  const candidates = await transaction.get(
    querySyncedSessions(session.profileId)
      .where('startedAt', '<', session.endedAt)
      .orderBy('startedAt', 'desc')
      .limit(1),
  );
  return candidates.docs.some((candidate) => candidate.data().endedAt > session.startedAt);
}

async function sumDayReps(transaction: Transaction, session: DatedSession): Promise<number> {
  const total = await transaction.get(
    querySyncedSessions(session.profileId)
      .where('dayKey', '==', session.dayKey)
      .aggregate({ reps: AggregateField.sum('reps') }),
  );
  return total.data().reps;
}

export async function validateSession(
  transaction: Transaction,
  session: DatedSession,
): Promise<Verdict> {
  if (session.voided || (session.mode === 'challenge' && session.variant === 'knee')) {
    return 'rejected';
  }
  if (!isPlausibleSession(session) || !hasConsistentTiming(session, Date.now())) return 'rejected';

  const [isOverlapping, dayReps] = await Promise.all([
    hasOverlap(transaction, session),
    sumDayReps(transaction, session),
  ]);
  return isOverlapping || dayReps + session.reps > MAX_REPS_PER_UTC_DAY ? 'rejected' : 'synced';
}
