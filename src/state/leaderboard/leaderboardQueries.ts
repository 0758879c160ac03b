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

type Snapshot = z.infer<typeof snapshotSchema>;
type Services = Pick<DeviceServices, 'storage' | 'clock'> & { backend: Backend };

export type LeaderboardQueries = ReturnType<typeof createLeaderboardQueries>;

function getCacheKey(accountId: string, board: Board): string {
  return `leaderboard/${accountId}/${board}`;
}

export function createLeaderboardQueries({ backend, storage, clock }: Services) {
  const cache = createRecordStorage(storage, snapshotSchema);
  // A request must fail, not pause or retry, for the screen to say that it is offline.
  const queryClient = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS } },
  });

  function getBoardQuery(accountId: string, board: Board) {
    const periodKey = getPeriodKey(board, clock.getWallTimeMs());
    const cacheKey = getCacheKey(accountId, board);

    function readCachedSnapshot(): Snapshot | undefined {
      const snapshot = cache.read(cacheKey);
      return snapshot?.periodKey === periodKey ? snapshot : undefined;
    }

    async function fetchSnapshot({ signal }: { signal: AbortSignal }): Promise<Snapshot> {
      const leaderboard = await backend
        .getAccountBackend(accountId)
        .getLeaderboard(board, periodKey);
      const snapshot = { ...leaderboard, periodKey, fetchedAtMs: clock.getWallTimeMs() };
      try {
        // Sign-out aborts the request, and its late response must not refill the cleared cache.
        if (!signal.aborted) cache.write(cacheKey, snapshot);
      } catch {
        // Full storage costs only the offline copy. The fetched board is still shown.
      }
      return snapshot;
    }

    return queryOptions({
      queryKey: ['board', accountId, board, periodKey],
      queryFn: fetchSnapshot,
      initialData: readCachedSnapshot,
      initialDataUpdatedAt: 0,
    });
  }

  /** Keyed by `sessionId`, so that a rank from before that session synced is never shown. */
  function getWorldRankQuery(accountId: string, sessionId: string) {
    const periodKey = getPeriodKey('challenge', clock.getWallTimeMs());
    return queryOptions({
      queryKey: ['worldRank', accountId, sessionId],
      queryFn: () => backend.getAccountBackend(accountId).getLeaderboard('challenge', periodKey),
    });
  }

  return {
    queryClient,
    getBoardQuery,
    getWorldRankQuery,
    /** Reloads the board on screen now, and each other board when it is next shown. */
    async invalidateBoards(): Promise<void> {
      // A first fetch that is in flight would otherwise be reused, though it predates the change.
      await queryClient.cancelQueries({ queryKey: ['board'] });
      await queryClient.invalidateQueries();
    },
    clearBoards(accountId: string): void {
      queryClient.clear();
      for (const board of BOARDS) cache.remove(getCacheKey(accountId, board));
    },
  };
}
