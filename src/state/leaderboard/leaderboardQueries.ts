import { QueryClient, queryOptions } from '@tanstack/react-query';
import { z } from 'zod';

import { BOARDS, leaderboardSchema, type Board } from '@/domain/leaderboard/leaderboard';
import { getPeriodKey } from '@/domain/leaderboard/periods';
import { createRecordStorage } from '@/lib/storage';
import type { Backend } from '@/services/backend/backend';
import type { DeviceServices } from '@/services/deviceServices';

/** Returning to a board within this time reuses the last response, which cost about 100 reads. */
const STALE_TIME_MS = 30_000;

const snapshotSchema = leaderboardSchema.extend({ periodKey: z.string(), fetchedAtMs: z.number() });

export type LeaderboardSnapshot = z.infer<typeof snapshotSchema>;
export type LeaderboardQueries = ReturnType<typeof createLeaderboardQueries>;

type Services = Pick<DeviceServices, 'storage' | 'clock'> & { backend: Backend };

function getCacheKey(accountId: string, board: Board): string {
  return `leaderboard/${accountId}/${board}`;
}

export function createLeaderboardQueries({ backend, storage, clock }: Services) {
  const cache = createRecordStorage(storage, snapshotSchema);
  // A request must fail, not pause or retry, for the screen to say that it is offline.
  const queryClient = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false } },
  });

  async function fetchSnapshot(accountId: string, board: Board): Promise<LeaderboardSnapshot> {
    const fetchedAtMs = clock.getWallTimeMs();
    const periodKey = getPeriodKey(board, fetchedAtMs);
    const leaderboard = await backend.getAccountBackend(accountId).getLeaderboard(board, periodKey);
    return { ...leaderboard, periodKey, fetchedAtMs };
  }

  function cacheSnapshot(accountId: string, board: Board, snapshot: LeaderboardSnapshot): void {
    try {
      cache.write(getCacheKey(accountId, board), snapshot);
    } catch {
      // Full storage costs only the offline copy. The fetched board is still shown.
    }
  }

  return {
    queryClient,
    /** The data can be from an earlier period: compare its `periodKey` before showing it. */
    getBoardQuery: (accountId: string, board: Board) =>
      queryOptions({
        queryKey: ['board', accountId, board],
        async queryFn({ signal }) {
          const snapshot = await fetchSnapshot(accountId, board);
          if (!signal.aborted) cacheSnapshot(accountId, board, snapshot);
          return snapshot;
        },
        initialData: () => cache.read(getCacheKey(accountId, board)),
        initialDataUpdatedAt: 0,
        staleTime: STALE_TIME_MS,
      }),
    /** Keyed by `sessionId`, so that a rank from before that session synced is never shown. */
    getWorldRankQuery: (accountId: string, sessionId: string) =>
      queryOptions({
        queryKey: ['worldRank', accountId, sessionId],
        queryFn: async () => (await fetchSnapshot(accountId, 'challenge')).ownRow,
      }),
    /** Reloads the board on screen now, and each other board when it is next shown. */
    async invalidateBoards(): Promise<void> {
      // A first fetch that is still in flight would otherwise be reused, though it predates the change.
      await queryClient.cancelQueries({ queryKey: ['board'] });
      await queryClient.invalidateQueries();
    },
    clearBoards(accountId: string): void {
      queryClient.clear();
      for (const board of BOARDS) cache.remove(getCacheKey(accountId, board));
    },
  };
}
