import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import type { LeaderboardRow } from '@/domain/leaderboard/leaderboard';

import { useAppContext, useAppStore } from '../appContext';

export type WorldRankState =
  | { status: 'ranked'; ownRow: LeaderboardRow }
  | { status: 'rejected' | 'signed-out' | 'waiting' | 'offline' | 'unavailable' };

/** The athlete's rank on the 1-minute board once `sessionId` has synced. `null` once deleted. */
export function useWorldRank(sessionId: string): WorldRankState | null {
  const { leaderboardQueries, sessionRepository } = useAppContext();
  const accountId = useAppStore('profile', (state) => state.profile.id);
  const isSignedIn = useAppStore('account', (state) => state.status === 'signed-in');
  const hasSyncFailed = useAppStore('account', (state) => state.hasSyncFailed);
  const isFocused = useIsFocused();
  const session = useSyncExternalStore(sessionRepository.subscribe, () =>
    sessionRepository.getSession(sessionId),
  );

  const { data, isPending } = useQuery(
    {
      ...leaderboardQueries.getWorldRankQuery(accountId, sessionId),
      enabled: isSignedIn && session?.profileId === accountId && session.syncState === 'synced',
      subscribed: isFocused,
    },
    leaderboardQueries.queryClient,
  );

  if (session?.profileId !== accountId) return null;
  if (session.syncState === 'rejected') return { status: 'rejected' };
  if (!isSignedIn) return { status: 'signed-out' };
  if (session.syncState !== 'synced') return { status: hasSyncFailed ? 'offline' : 'waiting' };
  if (data?.ownRow) return { status: 'ranked', ownRow: data.ownRow };
  return { status: isPending ? 'waiting' : 'unavailable' };
}
