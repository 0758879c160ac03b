import { getPeriodKey } from '@/domain/leaderboard/periods';

import { createApiError, defineCallable, requireUid } from '../callable';
import { getLastChangeRef, getSessions } from '../collections';
import { readSessionState } from './sessionState';
import { validateSession } from './validateSession';
import { readSessionEntries, writeEntry } from '../leaderboard/entries';
import { runTransaction } from '../transactions';

/** Idempotent: a repeat returns the first verdict and changes nothing. */
export const postSession = defineCallable('postSession', (upload, request) => {
  const uid = requireUid(request);
  if (upload.session.profileId !== uid) {
    throw createApiError({ reason: 'invalid-request' }, 'session.profileId is not the caller uid');
  }
  const creditedAtMs = Math.min(Date.parse(upload.session.startedAt), Date.now());
  const session = { ...upload.session, dayKey: getPeriodKey('day', creditedAtMs) };

  return runTransaction(async (transaction) => {
    const [{ displayName, storedSession, changedAtMs }, verdict, entries] = await Promise.all([
      readSessionState(transaction, uid, session.id),
      validateSession(transaction, session),
      readSessionEntries(transaction, session),
    ]);
    // The phone receives the tombstone when it next pulls changes.
    if (storedSession?.status === 'deleted') return { verdict: 'synced' };
    if (storedSession) return { verdict: storedSession.status };

    // Rejected sessions are not bounded by the daily limit, so their details are not stored.
    const detailJson = verdict === 'synced' && upload.detail ? JSON.stringify(upload.detail) : null;
    const document = { ...session, status: verdict, changedAtMs, detailJson };
    transaction.set(getSessions(uid).doc(session.id), document);
    transaction.set(getLastChangeRef(uid), { changedAtMs });
    if (verdict === 'rejected') return { verdict };

    for (const entry of entries) {
      const value =
        entry.board === 'challenge'
          ? Math.max(entry.value, session.reps)
          : entry.value + session.reps;
      if (value !== entry.value) writeEntry(transaction, entry, { value, displayName });
    }
    return { verdict };
  });
});
