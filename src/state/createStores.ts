import type { AppServices } from '@/services/appServices';
import { createSessionRepository } from '@/services/sessions/sessionRepository';

import { createCameraPermissionStore } from './cameraPermissionStore';
import { createDialogStore } from './dialogStore';
import { createHistoryStore } from './history/historyStore';
import { createProfileStore } from './profileStore';
import { createSettingsStore } from './settingsStore';

export type AppContextValue = ReturnType<typeof createStores>;
export type AppStores = AppContextValue['stores'];

export function createStores(services: AppServices) {
  const sessionRepository = createSessionRepository(services.storage);
  const dialogStore = createDialogStore();
  const settingsStore = createSettingsStore(services.storage, dialogStore);
  const profileStore = createProfileStore(services);
  const historyStore = createHistoryStore({ services, sessionRepository, profileStore });

  return {
    services,
    sessionRepository,
    stores: {
      cameraPermission: createCameraPermissionStore(services),
      dialog: dialogStore,
      history: historyStore,
      profile: profileStore,
      settings: settingsStore,
    },
  };
}
