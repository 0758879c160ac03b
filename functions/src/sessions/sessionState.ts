import type { Transaction } from 'firebase-admin/firestore';

import { getDisplayName } from '@/domain/profile';

import { requireActiveProfile } from '../account/activeProfile';
import { getLastChangeRef, getSessions, profiles } from '../collections';

/**
 * Reads what a change to a session depends on. A caller that writes the session must also store
 * `changedAtMs` in `getLastChangeRef(uid)`. That makes an athlete's change times unique and
 * ascending in commit order, so a phone that pages by them misses no change.
 */
export async function readSessionState(transaction: Transaction, uid: string, sessionId: string) {
  const [profile, session, lastChange] = await Promise.all([
    transaction.get(profiles.doc(uid)),
    transaction.get(getSessions(uid).doc(sessionId)),
    transaction.get(getLastChangeRef(uid)),
  ]);
  return {
    displayName: getDisplayName(requireActiveProfile(profile)),
    storedSession: session.data(),
    changedAtMs: Math.max(Date.now(), (lastChange.data()?.changedAtMs ?? 0) + 1),
  };
}
