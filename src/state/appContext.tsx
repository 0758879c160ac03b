import { createContext, use } from 'react';
import { useStore, type ExtractState } from 'zustand';

import type { AppServices } from '@/services/appServices';

import type { AppContextValue, AppStores } from './createStores';

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const context = use(AppContext);
  if (!context) throw new Error('useAppContext was called outside an AppContext provider');
  return context;
}

export function useServices(): AppServices {
  return useAppContext().services;
}

/** Subscribes to a slice of one store. `selector` must return a stable value. */
export function useAppStore<Name extends keyof AppStores, Slice>(
  storeName: Name,
  selector: (state: ExtractState<AppStores[Name]>) => Slice,
): Slice {
  return useStore(useAppContext().stores[storeName], selector);
}
