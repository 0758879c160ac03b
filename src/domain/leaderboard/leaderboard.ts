import { z } from 'zod';

/** Boards that rank the sum of an athlete's reps. `challenge` ranks the best result. */
export const TOTAL_BOARDS = ['day', 'week', 'all'] as const;
export const BOARDS = [...TOTAL_BOARDS, 'challenge'] as const;
export const TOP_ROW_COUNT = 100;
/** Every lower position is reported as `MAX_EXACT_RANK + 1`, which bounds the cost of counting. */
export const MAX_EXACT_RANK = 10_000;

const leaderboardRowSchema = z.object({
  rank: z.int().positive(),
  displayName: z.string(),
  value: z.int(),
  isMe: z.boolean(),
});

export const leaderboardSchema = z.object({
  rows: z.array(leaderboardRowSchema),
  /** `null` when the caller has no entry in the period. */
  ownRow: leaderboardRowSchema.nullable(),
});

export type Board = (typeof BOARDS)[number];
export type LeaderboardRow = z.infer<typeof leaderboardRowSchema>;
export type Leaderboard = z.infer<typeof leaderboardSchema>;

/** Ranks `entries`, which are sorted by descending value. Ties share a rank: 1, 2, 2, 4. */
export function rankEntries(entries: readonly Omit<LeaderboardRow, 'rank'>[]): LeaderboardRow[] {
  const values = entries.map((entry) => entry.value);
  return entries.map((entry) => ({ rank: values.indexOf(entry.value) + 1, ...entry }));
}

export function renameOwnRows({ rows, ownRow }: Leaderboard, displayName: string): Leaderboard {
  return {
    rows: rows.map((row) => (row.isMe ? { ...row, displayName } : row)),
    ownRow: ownRow && { ...ownRow, displayName },
  };
}
