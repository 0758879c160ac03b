import moment from 'moment';

import { formatCount, formatInteger } from '../format';
import { MAX_EXACT_RANK, type Board, type LeaderboardRow } from './leaderboard';
import { getPeriodEndMs } from './periods';

export function formatRank(rank: number): string {
  return rank > MAX_EXACT_RANK ? `${formatInteger(MAX_EXACT_RANK)}+` : formatInteger(rank);
}

/** Adds a zero-width space after each underscore, so that a long nickname wraps between words. */
export function addWordBreaks(displayName: string): string {
  return displayName.replace(/_/g, '_\u200B');
}

/** Periods are UTC, so the reset is given in the phone's own time zone. */
export function formatResetTime(board: Board, nowMs: number): string | null {
  const periodEndMs = getPeriodEndMs(board, nowMs);
  if (periodEndMs === null) return null;
  return moment(periodEndMs).format(board === 'day' ? '[Resets at] LT' : '[Resets] ddd LT');
}

export function formatOfflineNote(fetchedAtMs: number, nowMs: number): string {
  const fetchedAt = moment(fetchedAtMs);
  return `Offline, updated ${fetchedAt.format(fetchedAt.isSame(nowMs, 'day') ? 'LT' : 'MMM D, LT')}`;
}

/** The distance from `ownRow` to the nearest listed row above it. */
export function formatGap(ownRow: LeaderboardRow, rows: readonly LeaderboardRow[]): string {
  const rowAbove = rows.filter((row) => row.value > ownRow.value).at(-1);
  if (rowAbove) return `${formatInteger(rowAbove.value - ownRow.value)} behind #${rowAbove.rank}`;
  return rows.some((row) => row.rank === 1 && !row.isMe) ? 'Tied for the lead' : 'In the lead';
}

/** What a screen reader says for a row. */
export function describeRow({ rank, displayName, value, isMe }: LeaderboardRow): string {
  const name = isMe ? `${displayName} (you)` : displayName;
  return `Rank ${formatRank(rank)}, ${name}, ${formatCount(value, 'rep')}`;
}
