import { z } from 'zod';

/** The subset of MMKV that the app uses. `set` throws when the write fails. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
}

const FORMAT_VERSION = 1;

export interface RecordStorage<Value> {
  /** Returns `undefined` when the record is missing, damaged or of an unknown format version. */
  read(key: string): Value | undefined;
  /** An unreadable record under `key` is copied to `unreadable/<key>/<n>` before it is replaced. */
  write(key: string, value: Value): void;
  remove(key: string): void;
}

/** Stores values of one schema as JSON: `{"version": 1, "data": value}`. */
export function createRecordStorage<Value>(
  storage: KeyValueStorage,
  schema: z.ZodType<Value>,
): RecordStorage<Value> {
  const recordSchema = z.object({ version: z.literal(FORMAT_VERSION), data: schema });

  function parseRecord(json: string): Value | undefined {
    try {
      return recordSchema.parse(JSON.parse(json)).data;
    } catch {
      return undefined;
    }
  }

  function backUpUnreadableRecord(key: string): void {
    const json = storage.getString(key);
    if (json === undefined || parseRecord(json) !== undefined) return;
    let copyNumber = 1;
    while (storage.getString(`unreadable/${key}/${copyNumber}`) !== undefined) copyNumber += 1;
    storage.set(`unreadable/${key}/${copyNumber}`, json);
  }

  return {
    read(key) {
      const json = storage.getString(key);
      return json === undefined ? undefined : parseRecord(json);
    },
    write(key, value) {
      backUpUnreadableRecord(key);
      storage.set(key, JSON.stringify({ version: FORMAT_VERSION, data: value }));
    },
    remove(key) {
      storage.remove(key);
    },
  };
}
