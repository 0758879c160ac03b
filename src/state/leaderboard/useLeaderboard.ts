import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';

import { renameOwnRows, type Board } from '@/domain/leaderboard/leaderboard';

import { useDisplayName } from '../account/useDisplayName';
import { useAppContext, useAppStore } from '../appContext';

export function useLeaderboard(board: Board) {
  const { queryClient, getBoardQuery } = useAppContext().leaderboardQueries;
  const accountId = useAppStore('profile', (state) => state.profile.id);
  const displayName = useDisplayName();
  const isFocused = useIsFocused();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const { data, isError, refetch } = useQuery(
    { ...getBoardQuery(accountId, board), subscribed: isFocused },
    queryClient,
  );
  // A cached board can predate a change of name.
  const leaderboard = useMemo(() => data && renameOwnRows(data, displayName), [data, displayName]);

  async function refreshBoard() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return {
    leaderboard,
    fetchedAtMs: data?.fetchedAtMs,
    isOffline: isError,
    isRefreshing,
    refreshBoard,
  };
}
