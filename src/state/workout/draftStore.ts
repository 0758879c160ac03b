import { createStore } from 'zustand/vanilla';

import {
  GUEST_PROFILE_ID,
  type Session,
  type SessionRecord,
  type SyncState,
} from '@/domain/session';
import { isPlausibleSession } from '@/domain/sync/plausibility';
import type { KeyValueStorage } from '@/lib/storage';
import { createDraftStorage } from '@/services/drafts/draftStorage';
import type { SessionRepository } from '@/services/sessions/sessionRepository';

import type { ProfileStore } from '../profileStore';

interface DraftState {
  /** Workouts that have ended and are neither saved nor discarded, oldest first. */
  drafts: readonly SessionRecord[];
  /** The session that was saved last since the app started. */
  lastSavedSessionId: string | null;
  /** Stores a workout in progress, so that it is a draft at the next launch if the app is killed. */
  writeCheckpoint(record: SessionRecord): void;
  addDraft(record: SessionRecord): void;
  /** Moves a draft into the active profile's history. Throws, and keeps the draft, when storage fails. */
  saveDraft(record: SessionRecord): void;
  removeDraft(sessionId: string): void;
  /** A deleted account's drafts become the guest's, or are removed. */
  releaseDrafts(accountId: string, options: { keepsLocalData: boolean }): void;
}

export type DraftStore = ReturnType<typeof createDraftStore>;

interface DraftStoreDependencies {
  storage: KeyValueStorage;
  sessionRepository: SessionRepository;
  profileStore: ProfileStore;
}

export function createDraftStore({
  storage,
  sessionRepository,
  profileStore,
}: DraftStoreDependencies) {
  const draftStorage = createDraftStorage(storage);

  const store = createStore<DraftState>()((set, get) => ({
    drafts: draftStorage.readDrafts(),
    lastSavedSessionId: null,
    writeCheckpoint(record) {
      try {
        draftStorage.writeDraft(record);
      } catch {
        // A full disk must not stop the set: the reps stay in memory, and Save reports the failure.
      }
    },
    addDraft(record) {
      get().writeCheckpoint(record);
      set({ drafts: [...get().drafts, record] });
    },
    saveDraft({ session, detail }) {
      const profileId = profileStore.getState().profile.id;
      const syncState = getInitialSyncState(session, profileId);
      sessionRepository.saveRecords([{ session: { ...session, profileId, syncState }, detail }]);
      set({ lastSavedSessionId: session.id });
      get().removeDraft(session.id);
    },
    removeDraft(sessionId) {
      set({ drafts: get().drafts.filter((draft) => draft.session.id !== sessionId) });
      try {
        draftStorage.removeDraft(sessionId);
      } catch {
        // The next launch removes the draft if it was saved, and offers it again if it was not.
      }
    },
    releaseDrafts(accountId, { keepsLocalData }) {
      for (const { session, detail } of get().drafts) {
        if (session.profileId !== accountId) continue;
        get().removeDraft(session.id);
        if (keepsLocalData) {
          get().addDraft({ session: { ...session, profileId: GUEST_PROFILE_ID }, detail });
        }
      }
    },
  }));

  for (const { session } of store.getState().drafts) {
    if (sessionRepository.getSession(session.id)) store.getState().removeDraft(session.id);
  }
  return store;
}

function getInitialSyncState(session: Session, profileId: string): SyncState {
  if (!isPlausibleSession(session)) return 'rejected';
  return profileId === GUEST_PROFILE_ID ? 'local' : 'pending';
}
