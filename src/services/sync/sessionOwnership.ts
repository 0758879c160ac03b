import { GUEST_PROFILE_ID, type Session } from '@/domain/session';

import type { SessionRepository } from '../sessions/sessionRepository';

function listIds(sessions: readonly Session[]): string[] {
  return sessions.map((session) => session.id);
}

/** Gives `sessions` to another profile. An account uploads them again, except the rejected ones. */
export function transferSessions(
  sessionRepository: SessionRepository,
  sessions: readonly Session[],
  profileId: string,
): void {
  const rejectedSessions = sessions.filter((session) => session.syncState === 'rejected');
  const otherSessions = sessions.filter((session) => session.syncState !== 'rejected');
  const syncState = profileId === GUEST_PROFILE_ID ? 'local' : 'pending';
  sessionRepository.updateSessions(listIds(rejectedSessions), { profileId });
  sessionRepository.updateSessions(listIds(otherSessions), { profileId, syncState });
}

/** Leaves no session or pending deletion under a deleted account. Kept sessions become the guest's. */
export function releaseSessions(
  sessionRepository: SessionRepository,
  accountId: string,
  { keepsLocalData }: { keepsLocalData: boolean },
): void {
  const sessions = sessionRepository.listSessions(accountId);
  if (keepsLocalData) transferSessions(sessionRepository, sessions, GUEST_PROFILE_ID);
  else sessionRepository.purgeSessions(listIds(sessions));

  for (const sessionId of sessionRepository.listPendingDeletions(accountId)) {
    sessionRepository.clearPendingDeletion(sessionId);
  }
}
