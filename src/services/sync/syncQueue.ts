import { GUEST_PROFILE_ID, type Session } from '@/domain/session';
import { createSessionUpload } from '@/domain/sync/sessionUpload';
import type { KeyValueStorage } from '@/lib/storage';

import { transferSessions } from './sessionOwnership';
import { createSyncCursor } from './syncCursor';
import type { AccountBackend, SessionChangePage } from '../backend/backend';
import type { SessionRepository } from '../sessions/sessionRepository';

export interface SyncTask {
  id: string;
  /** Makes an idempotent request. Resolves to a function that records its result on the phone. */
  send(): Promise<() => void>;
}

export interface SyncQueueOptions {
  accountId: string;
  backend: AccountBackend;
  sessionRepository: SessionRepository;
  storage: KeyValueStorage;
}

/** Tasks are derived from pending sessions and deletions, so the queue survives a restart. */
export function createSyncQueue({
  accountId,
  backend,
  sessionRepository,
  storage,
}: SyncQueueOptions) {
  const cursor = createSyncCursor(storage, accountId);
  let isPullNeeded = false;

  function isAccountSession(sessionId: string): boolean {
    return sessionRepository.getSession(sessionId)?.profileId === accountId;
  }

  /** A session never changes after it is saved, so one that is already here is left as it is. */
  function applyChanges(page: SessionChangePage): void {
    sessionRepository.saveRecords(
      page.records.filter(({ session }) => !isAccountSession(session.id)),
    );
    sessionRepository.purgeSessions(page.deletedSessionIds.filter(isAccountSession));
    cursor.write(page.lastChangedAtMs);
    isPullNeeded = page.hasMore;
  }

  function listGuestSessions(): readonly Session[] {
    return sessionRepository.listSessions(GUEST_PROFILE_ID);
  }

  /** Needs no request. As a task, it is retried after full storage or a killed app. */
  function createAttachTask(): SyncTask {
    const attachGuestSessions = () =>
      transferSessions(sessionRepository, listGuestSessions(), accountId);
    return { id: 'attach', send: async () => attachGuestSessions };
  }

  function createPullTask(): SyncTask {
    return {
      id: 'pull',
      async send() {
        const page = await backend.fetchSessionChanges(cursor.read());
        return () => applyChanges(page);
      },
    };
  }

  function createUploadTask(session: Session): SyncTask {
    return {
      id: `upload/${session.id}`,
      async send() {
        const upload = createSessionUpload(session, sessionRepository.readDetail(session.id));
        const syncState = await backend.postSession(upload);
        return () => sessionRepository.updateSessions([session.id], { syncState });
      },
    };
  }

  function createDeletionTask(sessionId: string): SyncTask {
    return {
      id: `delete/${sessionId}`,
      async send() {
        await backend.deleteSession(sessionId);
        return () => sessionRepository.clearPendingDeletion(sessionId);
      },
    };
  }

  return {
    requestPull(): void {
      isPullNeeded = true;
    },
    /**
     * Deletions come first, because they free time spans and daily reps for uploads. Uploads are
     * newest first, so that a backlog does not delay today's boards.
     */
    *iterateTasks(): Generator<SyncTask> {
      if (listGuestSessions().length > 0) yield createAttachTask();
      for (const sessionId of sessionRepository.listPendingDeletions(accountId)) {
        yield createDeletionTask(sessionId);
      }
      const sessions = sessionRepository.listSessions(accountId);
      for (let index = sessions.length - 1; index >= 0; index -= 1) {
        const session = sessions[index];
        if (session?.syncState === 'pending') yield createUploadTask(session);
      }
      if (isPullNeeded) yield createPullTask();
    },
  };
}
