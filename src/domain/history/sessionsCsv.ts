import { unparse } from 'papaparse';

import type { Session } from '../session';

const COLUMNS: Record<string, (session: Session) => string | number> = {
  id: (session) => session.id,
  started_at_utc: (session) => session.startedAt,
  ended_at_utc: (session) => session.endedAt,
  local_date: (session) => session.localDate,
  mode: (session) => session.mode,
  variant: (session) => session.variant,
  reps: (session) => session.reps,
  duration_seconds: (session) => session.durationMs / 1000,
  seconds_per_rep: (session) => Math.round(session.durationMs / session.reps) / 1000,
  side: (session) => session.side,
  sync_state: (session) => session.syncState,
};

/** Returns a header and one row for each session. The output is the same in every locale. */
export function formatSessionsCsv(sessions: readonly Session[]): string {
  const cellGetters = Object.values(COLUMNS);
  const rows = sessions.map((session) => cellGetters.map((getCell) => getCell(session)));
  return unparse({ fields: Object.keys(COLUMNS), data: rows }, { escapeFormulae: true });
}
