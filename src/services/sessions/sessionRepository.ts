import type { Session, SessionDetail, SessionRecord } from '@/domain/session';

import type { Unsubscribe } from '../deviceServices';

/** `previous` is absent for an insert, and `current` for a removal. */
export interface SessionChange {
  previous?: Session;
  current?: Session;
}

export type SessionPatch = Partial<Pick<Session, 'profileId' | 'syncState'>>;

/** The sessions of every profile on this phone. Methods that write throw when storage fails. */
export interface SessionRepository {
  /** Oldest first. */
  listSessions(profileId: string): readonly Session[];
  getSession(sessionId: string): Session | undefined;
  /** Reads storage. Returns `undefined` when the detail is missing or damaged. */
  readDetail(sessionId: string): SessionDetail | undefined;
  /** Inserts each record, or replaces the one with the same id. */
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
