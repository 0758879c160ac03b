import { EventEmitter } from 'node:events';

import { GUEST_PROFILE_ID, type Session } from '@/domain/session';
import type { Backend } from '@/services/backend/backend';
import { createSessionRepository } from '@/services/sessions/sessionRepository';
import { createAccountStores } from '@/state/account/createAccountStores';
import { createProfileStore } from '@/state/profileStore';

import { createRecordAt } from './historyRecords';
import { createMemoryStorage } from './memoryStorage';

/** One launch of the app without its screens. Passing the same `storage` again is a restart. */
export function createAccountHarness(backend: Backend, storage = createMemoryStorage()) {
  const events = new EventEmitter();
  const subscribeTo = (eventName: string) => (listener: () => void) => {
    events.on(eventName, listener);
    return () => void events.off(eventName, listener);
  };
  const services = {
    backend,
    storage,
    clock: { getWallTimeMs: () => Date.now() },
    systemEvents: {
      onForeground: subscribeTo('foreground'),
      onBackground: subscribeTo('background'),
      onReconnect: subscribeTo('reconnect'),
    },
  };
  const answers = { keepsLocalData: true };
  const sessionRepository = createSessionRepository(storage);
  const profileStore = createProfileStore(services);
  const { accountStore, leaderboardQueries } = createAccountStores({
    services,
    sessionRepository,
    profileStore,
    onAccountDeleted: () => {},
    confirmKeepingLocalData: async () => answers.keepsLocalData,
  });
  const getProfile = () => profileStore.getState().profile;
  const listSessions = () => sessionRepository.listSessions(getProfile().id);

  return {
    answers,
    storage,
    sessionRepository,
    leaderboardQueries,
    getProfile,
    listSessions,
    get account() {
      return accountStore.getState();
    },
    emitEvent: (eventName: 'foreground' | 'background' | 'reconnect') => events.emit(eventName),
    listSyncStates: () => listSessions().map((session) => session.syncState),
    saveSessionAt(startTime: string, overrides?: Partial<Session>): Session {
      const profileId = getProfile().id;
      const syncState = profileId === GUEST_PROFILE_ID ? 'local' : 'pending';
      const record = createRecordAt(startTime, { profileId, syncState, ...overrides });
      sessionRepository.saveRecords([record]);
      return record.session;
    },
  };
}
