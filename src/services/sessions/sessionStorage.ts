import { z } from 'zod';

import {
  sessionDetailSchema,
  sessionSchema,
  type Session,
  type SessionRecord,
} from '@/domain/session';
import { createRecordStorage, type KeyValueStorage, type RecordStorage } from '@/lib/storage';

const SESSION_PREFIX = 'session/';
const DETAIL_PREFIX = 'session-detail/';
const PENDING_DELETION_PREFIX = 'pending-deletion/';

const pendingDeletionSchema = z.object({ profileId: z.string() });

type PendingDeletion = z.infer<typeof pendingDeletionSchema>;

/**
 * Each session has its own keys, so a write or a damaged record affects no other session.
 * The `session/` key is written last and removed first: a session never lacks its detail.
 */
export function createSessionStorage(storage: KeyValueStorage) {
  const sessions = createRecordStorage(storage, sessionSchema);
  const details = createRecordStorage(storage, sessionDetailSchema);
  const pendingDeletions = createRecordStorage(storage, pendingDeletionSchema);

  /** Returns the readable records under `prefix`, by session id. */
  function readAll<Value>(records: RecordStorage<Value>, prefix: string): Map<string, Value> {
    const valuesById = new Map<string, Value>();
    for (const key of storage.getAllKeys()) {
      const value = key.startsWith(prefix) ? records.read(key) : undefined;
      if (value !== undefined) valuesById.set(key.slice(prefix.length), value);
    }
    return valuesById;
  }

  /** Throws on an invalid `session`, which would be unreadable at the next launch. */
  function writeSession(session: Session): void {
    sessions.write(SESSION_PREFIX + session.id, sessionSchema.parse(session));
  }

  return {
    readSessions: () => readAll(sessions, SESSION_PREFIX),
    readPendingDeletions: () => readAll(pendingDeletions, PENDING_DELETION_PREFIX),
    readDetail: (sessionId: string) => details.read(DETAIL_PREFIX + sessionId),
    writeSession,
    writeRecord({ session, detail }: SessionRecord): void {
      details.write(DETAIL_PREFIX + session.id, detail);
      writeSession(session);
    },
    removeRecord(sessionId: string): void {
      sessions.remove(SESSION_PREFIX + sessionId);
      details.remove(DETAIL_PREFIX + sessionId);
    },
    writePendingDeletion(sessionId: string, deletion: PendingDeletion): void {
      pendingDeletions.write(PENDING_DELETION_PREFIX + sessionId, deletion);
    },
    removePendingDeletion(sessionId: string): void {
      pendingDeletions.remove(PENDING_DELETION_PREFIX + sessionId);
    },
  };
}
