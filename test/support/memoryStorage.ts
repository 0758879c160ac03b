import type { KeyValueStorage } from '@/lib/storage';

/** An in-memory MMKV. While `isFull` is true, `set` throws as it does on a full disk. */
export function createMemoryStorage(initialEntries: Record<string, string> = {}) {
  const entries = new Map(Object.entries(initialEntries));
  const storage: KeyValueStorage & { isFull: boolean } = {
    isFull: false,
    getString: (key) => entries.get(key),
    set(key, value) {
      if (storage.isFull) throw new Error(`Failed to set value for key "${key}"`);
      entries.set(key, value);
    },
    remove: (key) => void entries.delete(key),
    getAllKeys: () => [...entries.keys()],
  };
  return storage;
}
