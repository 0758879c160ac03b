import { createStore } from 'zustand/vanilla';

import { GUEST_PROFILE_ID, type Session } from '@/domain/session';
import { createSessionRepository } from '@/services/sessions/sessionRepository';
import { createHistoryStore } from '@/state/history/historyStore';

import { createRecordAt } from './historyRecords';
import { createMemoryStorage } from './memoryStorage';

/** A history store on empty storage. It needs Jest's fake timers, which it sets to `nowTime`. */
export function createHistoryHarness(nowTime: string) {
  jest.setSystemTime(Date.parse(nowTime));
  const foregroundListeners = new Set<() => void>();
  const storage = createMemoryStorage();
  const sessionRepository = createSessionRepository(storage);
  const profileStore = createStore(() => ({ profile: { id: GUEST_PROFILE_ID } }));
  const store = createHistoryStore({
    services: {
      clock: { getWallTimeMs: () => Date.now() },
      systemEvents: {
        onForeground(listener) {
          foregroundListeners.add(listener);
          return () => foregroundListeners.delete(listener);
        },
      },
    },
    sessionRepository,
    profileStore,
  });

  return {
    storage,
    store,
    sessionRepository,
    getState: store.getState,
    emitForeground: () => foregroundListeners.forEach((listener) => listener()),
    activateProfile: (id: string) => profileStore.setState({ profile: { id } }),
    saveSessionAt(startTime: string, overrides?: Partial<Session>): Session {
      const record = createRecordAt(startTime, overrides);
      sessionRepository.saveRecords([record]);
      return record.session;
    },
  };
}
