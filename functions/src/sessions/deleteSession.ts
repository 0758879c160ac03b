import type { Transaction } from 'firebase-admin/firestore';

import { defineCallable, requireUid } from '../callable';
import {
  getLastChangeRef,
  getSessions,
  querySyncedSessions,
  type SessionDocument,
} from '../collections';
import { readSessionState } from './sessionState';
import { readSessionEntries, writeEntry } from '../leaderboard/entries';
import { runTransaction } from '../transactions';

/** Returns the athlete's best challenge result apart from `session`, or 0. */
async function readRemainingBest(transaction: Transaction, session: SessionDocument) {
  const bestChallenges = await transaction.get(
    querySyncedSessions(session.profileId)
      .where('mode', '==', 'challenge')
      .orderBy('reps', 'desc')
      .limit(2),
  );
  return bestChallenges.docs.find((challenge) => challenge.id !== session.id)?.data().reps ?? 0;
}

async function removeFromBoards(
  transaction: Transaction,
  session: SessionDocument,
  displayName: string,
): Promise<void> {
  const [entries, remainingBest] = await Promise.all([
    readSessionEntries(transaction, session),
    session.mode === 'challenge' ? readRemainingBest(transaction, session) : 0,
  ]);
  for (const entry of entries) {
    const value = entry.board === 'challenge' ? remainingBest : entry.value - session.reps;
    if (value !== entry.value) writeEntry(transaction, entry, { value, displayName });
  }
}

/** Leaves a tombstone even for an unknown `sessionId`, whose upload may still be in flight. */
export const deleteSession = defineCallable('deleteSession', async ({ sessionId }, request) => {
  const uid = requireUid(request);

  await runTransaction(async (transaction) => {
    const { displayName, storedSession, changedAtMs } = await readSessionState(
      transaction,
      uid,
      sessionId,
    );
    if (storedSession?.status === 'deleted') return;
    if (storedSession?.status === 'synced') {
      await removeFromBoards(transaction, storedSession, displayName);
    }
    transaction.set(getSessions(uid).doc(sessionId), { status: 'deleted', changedAtMs });
    transaction.set(getLastChangeRef(uid), { changedAtMs });
  });
  return {};
});
