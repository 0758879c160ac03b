import type { SessionRecord } from '@/domain/session';

import type { AppDriver } from './app';

/** A Wednesday, in the local time zone. */
export const NOW = '2025-06-04T18:00';

export function getClockOffsetMs(time: string): number {
  return Date.parse(time) - Date.now();
}

/** Opens the app at `path`, with its clock at `NOW` and `records` saved. */
export async function openWithHistory(app: AppDriver, path: string, records: SessionRecord[]) {
  await app.open({ path, devSettings: { clockOffsetMs: getClockOffsetMs(NOW) } });
  await app.seedSessions(records);
}
