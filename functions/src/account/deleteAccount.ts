import { auth, firestore, isUserNotFoundError } from '../admin';
import { defineCallable, requireUid } from '../callable';
import {
  getLastChangeRef,
  getNicknameRef,
  getSessions,
  profiles,
  queryAthleteEntries,
} from '../collections';
import { runTransaction } from '../transactions';

function markAccountAsDeleting(uid: string): Promise<void> {
  return runTransaction(async (transaction) => {
    const profile = (await transaction.get(profiles.doc(uid))).data();
    if (!profile) return;
    // Freed in the same transaction, so that a repeat cannot delete another athlete's later claim.
    if (profile.nickname) transaction.delete(getNicknameRef(profile.nickname));
    transaction.update(profiles.doc(uid), { isDeleting: true, nickname: null });
  });
}

async function deleteEntries(uid: string): Promise<void> {
  const entries = await queryAthleteEntries(uid).get();
  const writer = firestore.bulkWriter();
  // `close` never rejects: a failure is reported only by the promise of its own write.
  await Promise.all([...entries.docs.map((entry) => writer.delete(entry.ref)), writer.close()]);
}

async function deleteAuthUser(uid: string): Promise<void> {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (!isUserNotFoundError(error)) throw error;
  }
}

/** Every step is idempotent, so a second call finishes an interrupted deletion. */
export async function eraseAccount(uid: string): Promise<void> {
  await markAccountAsDeleting(uid);
  await deleteEntries(uid);
  await firestore.recursiveDelete(getSessions(uid));
  await getLastChangeRef(uid).delete();
  await profiles.doc(uid).delete();
  await deleteAuthUser(uid);
}

export const deleteAccount = defineCallable(
  'deleteAccount',
  async (_data, request) => {
    await eraseAccount(requireUid(request));
    return {};
  },
  { timeoutSeconds: 300 },
);
