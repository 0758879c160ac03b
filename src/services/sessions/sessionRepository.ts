import { mergeSessions } from '@/domain/history/sessionOrder';
import {
  GUEST_PROFILE_ID,
  type Session,
  type SessionDetail,
  type SessionRecord,
} from '@/domain/session';
import type { KeyValueStorage } from '@/lib/storage';

import type { Unsubscribe } from '../deviceServices';
import { createSessionStorage } from './sessionStorage';

const NO_SESSIONS: readonly Session[] = [];

/** `previous` is absent for an insert, and `current` for a removal. */
export interface SessionChange {
  previous?: Session;
  current?: Session;
}

export type SessionPatch = Partial<Pick<Session, 'profileId' | 'syncState'>>;

/**
 * The sessions of every profile on this phone. Methods that write throw when storage fails; the
 * part of a batch that was written before the failure stays applied.
 */
export interface SessionRepository {
  /** Oldest first. The array is replaced, never mutated, when the profile's sessions change. */
  listSessions(profileId: string): readonly Session[];
  getSession(sessionId: string): Session | undefined;
  /** Reads storage. Returns `undefined` when the detail is missing or damaged. */
  readDetail(sessionId: string): SessionDetail | undefined;
  /**
   * Inserts each record, or replaces the one with the same id. Skips a session that is voided or
   * has a pending deletion.
   */
  saveRecords(records: readonly SessionRecord[]): void;
  updateSessions(sessionIds: readonly string[], patch: SessionPatch): void;
  /** The athlete's delete. For an account's session it first stores a pending deletion. */
  deleteSession(sessionId: string): void;
  /** Removes sessions from this phone only, with no pending deletion. */
  purgeSessions(sessionIds: readonly string[]): void;
  /** Ids of deleted sessions that the server has not confirmed. */
  listPendingDeletions(profileId: string): readonly string[];
  clearPendingDeletion(sessionId: string): void;
  /** The listener is called once for each method call that changes sessions. */
  subscribe(listener: (changes: readonly SessionChange[]) => void): Unsubscribe;
}

export function createSessionRepository(storage: KeyValueStorage): SessionRepository {
  const sessionStorage = createSessionStorage(storage);
  const pendingDeletions = sessionStorage.readPendingDeletions();
  // Completes any delete that was interrupted after its pending deletion was written.
  for (const sessionId of pendingDeletions.keys()) sessionStorage.removeRecord(sessionId);

  const sessionsById = sessionStorage.readSessions();
  const sortedSessionsByProfile = new Map<string, readonly Session[]>();
  const listeners = new Set<(changes: readonly SessionChange[]) => void>();
  updateSortedSessions([], [...sessionsById.values()]);

  function listSessions(profileId: string): readonly Session[] {
    return sortedSessionsByProfile.get(profileId) ?? NO_SESSIONS;
  }

  function updateSortedSessions(removed: readonly Session[], added: readonly Session[]): void {
    const profileIds = new Set([...removed, ...added].map((session) => session.profileId));
    profileIds.forEach((profileId) => {
      const isInProfile = (session: Session) => session.profileId === profileId;
      const changes = { removed: removed.filter(isInProfile), added: added.filter(isInProfile) };
      sortedSessionsByProfile.set(profileId, mergeSessions(listSessions(profileId), changes));
    });
  }

  /**
   * Calls `write` once for each id. It updates storage and returns the session's new value.
   * Memory follows each successful write, so it matches storage even when a later write throws.
   */
  function applyWrites(
    sessionIds: Iterable<string>,
    write: (sessionId: string, previous: Session | undefined) => Session | undefined,
  ): void {
    const changes: SessionChange[] = [];
    try {
      for (const sessionId of new Set(sessionIds)) {
        const previous = sessionsById.get(sessionId);
        const current = write(sessionId, previous);
        if (current) sessionsById.set(sessionId, current);
        else sessionsById.delete(sessionId);
        if (current !== previous) changes.push({ previous, current });
      }
    } finally {
      if (changes.length > 0) publishChanges(changes);
    }
  }

  function publishChanges(changes: readonly SessionChange[]): void {
    updateSortedSessions(
      changes.flatMap(({ previous }) => previous ?? []),
      changes.flatMap(({ current }) => current ?? []),
    );
    listeners.forEach((listener) => listener(changes));
  }

  function purgeSessions(sessionIds: readonly string[]): void {
    applyWrites(sessionIds, (sessionId) => {
      sessionStorage.removeRecord(sessionId);
      return undefined;
    });
  }

  return {
    listSessions,
    getSession: (sessionId) => sessionsById.get(sessionId),
    readDetail: sessionStorage.readDetail,
    saveRecords(records) {
      const recordsById = new Map(records.map((record) => [record.session.id, record]));
      applyWrites(recordsById.keys(), (sessionId, previous) => {
        const record = recordsById.get(sessionId)!;
        if (record.session.voided || pendingDeletions.has(sessionId)) return previous;
        sessionStorage.writeRecord(record);
        return record.session;
      });
    },
    updateSessions(sessionIds, patch) {
      applyWrites(sessionIds, (_sessionId, previous) => {
        if (!previous) return undefined;
        const session = { ...previous, ...patch };
        sessionStorage.writeSession(session);
        return session;
      });
    },
    deleteSession(sessionId) {
      const profileId = sessionsById.get(sessionId)?.profileId;
      if (profileId === undefined) return;
      if (profileId !== GUEST_PROFILE_ID) {
        sessionStorage.writePendingDeletion(sessionId, { profileId });
        pendingDeletions.set(sessionId, { profileId });
      }
      purgeSessions([sessionId]);
    },
    purgeSessions,
    listPendingDeletions: (profileId) =>
      [...pendingDeletions]
        .filter(([, deletion]) => deletion.profileId === profileId)
        .map(([sessionId]) => sessionId),
    clearPendingDeletion(sessionId) {
      sessionStorage.removePendingDeletion(sessionId);
      pendingDeletions.delete(sessionId);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
