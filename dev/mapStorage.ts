import type { KeyValueStorage } from '@/lib/storage';

export function createMapStorage(entries = new Map<string, string>()): KeyValueStorage {
  return {
    getString: (key) => entries.get(key),
    set: (key, value) => void entries.set(key, value),
    remove: (key) => void entries.delete(key),
    getAllKeys: () => [...entries.keys()],
  };
}
