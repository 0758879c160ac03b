import { createStore } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/domain/settings';
import { createRecordStorage, type KeyValueStorage } from '@/lib/storage';

import type { DialogStore } from './dialogStore';

const SETTINGS_KEY = 'settings';

interface SettingsState {
  settings: Settings;
  /** If storage fails, the change lasts until the app closes and a dialog says so. */
  updateSettings(patch: Partial<Settings>): void;
}

export type SettingsStore = ReturnType<typeof createSettingsStore>;

export function createSettingsStore(storage: KeyValueStorage, dialogStore: DialogStore) {
  const records = createRecordStorage(storage, settingsSchema);
  return createStore<SettingsState>()((set, get) => ({
    settings: records.read(SETTINGS_KEY) ?? DEFAULT_SETTINGS,
    updateSettings(patch) {
      const settings = { ...get().settings, ...patch };
      set({ settings });
      try {
        records.write(SETTINGS_KEY, settings);
      } catch {
        dialogStore.getState().showAlert({
          title: 'Couldn’t save your settings',
          message: 'They will reset when you close Upcount. Free up some storage and try again.',
        });
      }
    },
  }));
}
