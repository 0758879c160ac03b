import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';

import type { KeyValueStorage } from '@/lib/storage';

// The package's React Native build exports this function, but its typings describe the web build.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/** Keeps Firebase's signed-in user in the app's own storage. */
export function createAuthPersistence(storage: KeyValueStorage): Persistence {
  return getReactNativePersistence({
    getItem: async (key) => storage.getString(key) ?? null,
    setItem: async (key, value) => storage.set(key, value),
    removeItem: async (key) => storage.remove(key),
  });
}
