import { Timestamp, type DocumentReference, type Transaction } from 'firebase-admin/firestore';

import { MS_PER_DAY } from '@/domain/history/dates';
import { BOARDS, TOTAL_BOARDS, type Board } from '@/domain/leaderboard/leaderboard';
import { getPeriodEndMs, getPeriodKey } from '@/domain/leaderboard/periods';

import { getEntries, type EntryDocument, type SessionDocument } from '../collections';

/** How long after its period ends a day or week entry is left for the TTL policy to delete. */
const ENTRY_RETENTION_MS = 2 * MS_PER_DAY;

interface Entry {
  ref: DocumentReference<EntryDocument>;
  board: Board;
  periodEndMs: number | null;
  /** 0 when the document does not exist. */
  value: number;
}

/** Reads the entries that `session` contributes to. A knee session contributes to none. */
export async function readSessionEntries(
  transaction: Transaction,
  session: Pick<SessionDocument, 'profileId' | 'mode' | 'variant' | 'dayKey'>,
): Promise<Entry[]> {
  if (session.variant === 'knee') return [];
  const dayStartMs = Date.parse(session.dayKey);
  const entries = (session.mode === 'challenge' ? BOARDS : TOTAL_BOARDS).map((board) => ({
    ref: getEntries(board, getPeriodKey(board, dayStartMs)).doc(session.profileId),
    board,
    periodEndMs: getPeriodEndMs(board, dayStartMs),
  }));
  const snapshots = await transaction.getAll(...entries.map((entry) => entry.ref));
  return entries.map((entry, index) => ({ ...entry, value: snapshots[index]?.data()?.value ?? 0 }));
}

/** A `value` of 0 or less removes the athlete from the board. */
export function writeEntry(
  transaction: Transaction,
  { ref, periodEndMs }: Entry,
  { value, displayName }: Pick<EntryDocument, 'value' | 'displayName'>,
): void {
  if (value <= 0) {
    transaction.delete(ref);
    return;
  }
  const document: EntryDocument = { uid: ref.id, displayName, value, updatedAt: Timestamp.now() };
  if (periodEndMs !== null) {
    document.expiresAt = Timestamp.fromMillis(periodEndMs + ENTRY_RETENTION_MS);
  }
  transaction.set(ref, document);
}
