import { onDocumentUpdated } from 'firebase-functions/firestore';

import { getDisplayName } from '@/domain/profile';

import { profiles, queryAthleteEntries } from '../collections';
import { MAX_INSTANCES } from '../settings';
import { runTransaction } from '../transactions';

/** Events can repeat or arrive out of order, so the name is read from the profile, not the event. */
export const renameEntries = onDocumentUpdated(
  { document: 'profiles/{uid}', retry: true, maxInstances: MAX_INSTANCES },
  ({ params: { uid } }) =>
    runTransaction(async (transaction) => {
      const profile = (await transaction.get(profiles.doc(uid))).data();
      if (!profile || profile.isDeleting) return;

      const displayName = getDisplayName(profile);
      const entries = await transaction.get(queryAthleteEntries(uid));
      for (const entry of entries.docs) {
        if (entry.data().displayName !== displayName)
          transaction.update(entry.ref, { displayName });
      }
    }),
);
