import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { createApiError } from '../callable';
import type { ProfileDocument } from '../collections';

/** An ID token outlives its account by up to an hour, so each function checks the profile too. */
export function requireActiveProfile(snapshot: DocumentSnapshot<ProfileDocument>): ProfileDocument {
  const profile = snapshot.data();
  if (!profile || profile.isDeleting) {
    throw createApiError({ reason: 'account-deleted' }, 'The account has been deleted');
  }
  return profile;
}
