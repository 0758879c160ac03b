import { randomUUID } from 'node:crypto';

import { toLocalDate } from '@/domain/history/dates';
import { GUEST_PROFILE_ID, type Session, type SessionRecord } from '@/domain/session';

/** `startTime` is an ISO time. Without an offset it is in the current time zone. */
export function createRecordAt(startTime: string, overrides: Partial<Session> = {}): SessionRecord {
  const startMs = Date.parse(startTime);
  const durationMs = overrides.durationMs ?? 60_000;
  const session: Session = {
    id: randomUUID(),
    profileId: GUEST_PROFILE_ID,
    mode: 'free',
    variant: 'standard',
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(startMs + durationMs).toISOString(),
    localDate: toLocalDate(startMs),
    durationMs,
    reps: 10,
    side: 'left',
    voided: false,
    syncState: 'local',
    ...overrides,
  };
  return {
    session,
    detail: { repEvents: [], refusedAttempts: [{ tMs: 500, reason: 'hips-low' }] },
  };
}
