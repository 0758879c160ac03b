import { z } from 'zod';

import { createRecordStorage, type KeyValueStorage } from '@/lib/storage';

const cursorSchema = z.object({ changedAtMs: z.int() });

/** The server time of the last change to the account's sessions that this phone has applied. */
export function createSyncCursor(storage: KeyValueStorage, accountId: string) {
  const records = createRecordStorage(storage, cursorSchema);
  const key = `sync-cursor/${accountId}`;
  return {
    read: () => records.read(key)?.changedAtMs ?? 0,
    write: (changedAtMs: number) => records.write(key, { changedAtMs }),
    remove: () => records.remove(key),
  };
}
