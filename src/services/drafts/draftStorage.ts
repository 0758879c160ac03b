import { z } from 'zod';

import {
  refusedAttemptSchema,
  repEventSchema,
  sessionSchema,
  type SessionRecord,
} from '@/domain/session';
import { createRecordStorage, type KeyValueStorage, type RecordStorage } from '@/lib/storage';

const INDEX_KEY = 'drafts';

const indexSchema = z.array(
  z.object({ session: sessionSchema, repEventCount: z.int(), refusalCount: z.int() }),
);

/** A list with one key an item, so that appending costs the same however long the list is. */
function createListStorage<Item>(records: RecordStorage<Item>, listName: string) {
  const getKey = (sessionId: string, index: number) => `draft/${sessionId}/${listName}/${index}`;
  const listKeys = (sessionId: string, length: number) =>
    Array.from({ length }, (_, index) => getKey(sessionId, index));
  return {
    readItems: (sessionId: string, length: number) =>
      listKeys(sessionId, length)
        .map(records.read)
        .filter((item) => item !== undefined),
    appendItems(sessionId: string, items: readonly Item[], storedLength: number) {
      items
        .slice(storedLength)
        .forEach((item, offset) => records.write(getKey(sessionId, storedLength + offset), item));
    },
    removeItems: (sessionId: string, length: number) =>
      listKeys(sessionId, length).forEach(records.remove),
  };
}

/** Stores workouts that are neither saved nor discarded. Methods that write throw when storage fails. */
export function createDraftStorage(storage: KeyValueStorage) {
  const indexRecords = createRecordStorage(storage, indexSchema);
  const reps = createListStorage(createRecordStorage(storage, repEventSchema), 'rep');
  const refusals = createListStorage(createRecordStorage(storage, refusedAttemptSchema), 'refusal');
  const readIndex = () => indexRecords.read(INDEX_KEY) ?? [];

  return {
    readDrafts(): SessionRecord[] {
      return readIndex().map(({ session, repEventCount, refusalCount }) => ({
        session,
        detail: {
          repEvents: reps.readItems(session.id, repEventCount),
          refusedAttempts: refusals.readItems(session.id, refusalCount),
        },
      }));
    },

    /** Writes the session and the attempts added since its previous write. */
    writeDraft({ session, detail: { repEvents, refusedAttempts } }: SessionRecord): void {
      const entries = readIndex();
      const storedEntry = entries.find((entry) => entry.session.id === session.id);
      reps.appendItems(session.id, repEvents, storedEntry?.repEventCount ?? 0);
      refusals.appendItems(session.id, refusedAttempts, storedEntry?.refusalCount ?? 0);
      indexRecords.write(INDEX_KEY, [
        ...entries.filter((entry) => entry !== storedEntry),
        { session, repEventCount: repEvents.length, refusalCount: refusedAttempts.length },
      ]);
    },

    removeDraft(sessionId: string): void {
      const entries = readIndex();
      const storedEntry = entries.find((entry) => entry.session.id === sessionId);
      if (!storedEntry) return;
      indexRecords.write(
        INDEX_KEY,
        entries.filter((entry) => entry !== storedEntry),
      );
      reps.removeItems(sessionId, storedEntry.repEventCount);
      refusals.removeItems(sessionId, storedEntry.refusalCount);
    },
  };
}
