import { createAnonLabel, type Profile } from '@/domain/profile';

import { auth, isUserNotFoundError } from '../admin';
import { profiles, type ProfileDocument } from '../collections';
import { runTransaction } from '../transactions';
import { eraseAccount } from './deleteAccount';

async function getOrCreateUid(email: string): Promise<string> {
  try {
    return (await auth.getUserByEmail(email)).uid;
  } catch (error) {
    if (!isUserNotFoundError(error)) throw error;
    return (await auth.createUser({ email, emailVerified: true })).uid;
  }
}

function getOrCreateProfile(uid: string, isAnonymous: boolean): Promise<ProfileDocument> {
  return runTransaction(async (transaction) => {
    const storedProfile = (await transaction.get(profiles.doc(uid))).data();
    if (storedProfile) return storedProfile;
    const profile = {
      nickname: null,
      isAnonymous,
      anonLabel: createAnonLabel(Math.random()),
      createdAt: new Date().toISOString(),
    };
    transaction.create(profiles.doc(uid), profile);
    return profile;
  });
}

/** `isAnonymous` applies to a new account only. An interrupted deletion is finished first. */
export async function getOrCreateAccount(email: string, isAnonymous: boolean): Promise<Profile> {
  const uid = await getOrCreateUid(email);
  const { isDeleting, ...profile } = await getOrCreateProfile(uid, isAnonymous);
  if (!isDeleting) return { id: uid, ...profile };
  await eraseAccount(uid);
  return getOrCreateAccount(email, isAnonymous);
}
