import type { AppServices } from '@/services/appServices';
import { createSessionRepository } from '@/services/sessions/sessionRepository';

import { confirmKeepingLocalData } from './account/confirmKeepingLocalData';
import { createAccountStores } from './account/createAccountStores';
import { createCameraPermissionStore } from './cameraPermissionStore';
import { createDialogStore } from './dialogStore';
import { createHistoryStore } from './history/historyStore';
import { createProfileStore } from './profileStore';
import { startReminderScheduling } from './reminders/reminderScheduling';
import { createSettingsStore } from './settingsStore';
import { createDraftStore } from './workout/draftStore';

export type AppContextValue = ReturnType<typeof createStores>;
export type AppStores = AppContextValue['stores'];

export function createStores(services: AppServices) {
  const sessionRepository = createSessionRepository(services.storage);
  const dialogStore = createDialogStore();
  const settingsStore = createSettingsStore(services.storage, dialogStore);
  const profileStore = createProfileStore(services);
  const historyStore = createHistoryStore({ services, sessionRepository, profileStore });
  const draftStore = createDraftStore({
    storage: services.storage,
    sessionRepository,
    profileStore,
  });
  const { accountStore, leaderboardQueries } = createAccountStores({
    services,
    sessionRepository,
    profileStore,
    onAccountDeleted: draftStore.getState().releaseDrafts,
    confirmKeepingLocalData: () => confirmKeepingLocalData(dialogStore),
  });
  startReminderScheduling({ services, settingsStore, historyStore });

  return {
    services,
    sessionRepository,
    leaderboardQueries,
    stores: {
      account: accountStore,
      cameraPermission: createCameraPermissionStore(services),
      dialog: dialogStore,
      drafts: draftStore,
      history: historyStore,
      profile: profileStore,
      settings: settingsStore,
    },
  };
}
