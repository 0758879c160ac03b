import {
  collection,
  getDocs,
  limit,
  orderBy,
  query,
  where,
  type Firestore,
} from 'firebase/firestore/lite';
import { z } from 'zod';

import {
  restoreSessionRecord,
  uploadedDetailSchema,
  uploadedSessionSchema,
  verdictSchema,
} from '@/domain/sync/sessionUpload';

import type { SessionChangePage } from './backend';

const PAGE_SIZE = 100;

const changeSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('deleted'), changedAtMs: z.int() }),
  uploadedSessionSchema.extend({
    status: verdictSchema,
    changedAtMs: z.int(),
    detailJson: z.string().nullable(),
  }),
]);

export async function fetchSessionChanges(
  firestore: Firestore,
  accountId: string,
  changedAfterMs: number,
): Promise<SessionChangePage> {
  const snapshot = await getDocs(
    query(
      collection(firestore, 'profiles', accountId, 'sessions'),
      where('changedAtMs', '>', changedAfterMs),
      orderBy('changedAtMs'),
      limit(PAGE_SIZE),
    ),
  );

  const page: SessionChangePage = {
    records: [],
    deletedSessionIds: [],
    lastChangedAtMs: changedAfterMs,
    hasMore: snapshot.size === PAGE_SIZE,
  };
  for (const document of snapshot.docs) {
    const change = changeSchema.parse(document.data());
    page.lastChangedAtMs = change.changedAtMs;
    if (change.status === 'deleted') {
      page.deletedSessionIds.push(document.id);
    } else {
      const session = uploadedSessionSchema.parse(change);
      const detail = change.detailJson
        ? uploadedDetailSchema.parse(JSON.parse(change.detailJson))
        : null;
      page.records.push(restoreSessionRecord({ session, detail }, change.status));
    }
  }
  return page;
}
