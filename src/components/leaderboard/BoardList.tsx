import type { ReactElement } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';

import { formatResetTime } from '@/domain/leaderboard/labels';
import type { Board, LeaderboardRow } from '@/domain/leaderboard/leaderboard';
import { useServices } from '@/state/appContext';
import { spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { EmptyBoard, UnavailableBoard } from './BoardMessages';
import { BoardSkeleton } from './BoardSkeleton';
import { BOARD_TEXTS } from './boardTexts';
import { Podium, PODIUM_ROW_COUNT } from './Podium';
import { RankedRow } from './RankedRow';
import { pageContentStyle } from '../ui/Page';

interface BoardListProps {
  board: Board;
  /** `undefined` until the board has been loaded or read from the cache. */
  rows: readonly LeaderboardRow[] | undefined;
  isOffline: boolean;
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function BoardList({ board, rows, isOffline, isRefreshing, onRefresh }: BoardListProps) {
  const colors = useColors();
  const { clock } = useServices();
  const listedRows = rows?.slice(PODIUM_ROW_COUNT) ?? [];

  function renderHeader(): ReactElement {
    if (!rows) return isOffline ? <UnavailableBoard onRetry={onRefresh} /> : <BoardSkeleton />;
    const resetTime = formatResetTime(board, clock.getWallTimeMs());
    if (rows.length === 0) return <EmptyBoard board={board} resetTime={resetTime} />;
    return <Podium title={BOARD_TEXTS[board].podiumTitle} subtitle={resetTime} rows={rows} />;
  }

  return (
    <FlatList
      tabIndex={0}
      data={listedRows}
      renderItem={({ item, index }) => (
        <RankedRow row={item} isFirst={index === 0} isLast={index === listedRows.length - 1} />
      )}
      ListHeaderComponent={renderHeader()}
      ListHeaderComponentStyle={!rows?.length && styles.message}
      contentContainerStyle={[pageContentStyle, styles.content]}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={onRefresh}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: spacing.xs },
  message: { flexGrow: 1 },
});
