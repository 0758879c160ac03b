import { createMapStorage } from '../../dev/mapStorage';

/** An in-memory MMKV. While `isFull` is true, `set` throws as it does on a full disk. */
export function createMemoryStorage(initialEntries: Record<string, string> = {}) {
  const mapStorage = createMapStorage(new Map(Object.entries(initialEntries)));
  const storage = {
    ...mapStorage,
    isFull: false,
    set(key: string, value: string) {
      if (storage.isFull) throw new Error(`Failed to set value for key "${key}"`);
      mapStorage.set(key, value);
    },
  };
  return storage;
}
