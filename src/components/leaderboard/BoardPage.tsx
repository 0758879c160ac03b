import { router, useLocalSearchParams } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet, View } from 'react-native';

import { formatOfflineNote } from '@/domain/leaderboard/labels';
import { BOARDS } from '@/domain/leaderboard/leaderboard';
import { useServices } from '@/state/appContext';
import { useLeaderboard } from '@/state/leaderboard/useLeaderboard';
import { spacing } from '@/theme/tokens';

import { BoardList } from './BoardList';
import { BOARD_TEXTS } from './boardTexts';
import { PinnedRow } from './PinnedRow';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Page, pageContentStyle } from '../ui/Page';
import { PageHeader } from '../ui/PageHeader';
import { SegmentedTabs } from '../ui/SegmentedTabs';

const BOARD_OPTIONS = BOARDS.map((board) => ({ value: board, label: BOARD_TEXTS[board].tabLabel }));

export function BoardPage() {
  const { clock } = useServices();
  const params = useLocalSearchParams<{ board?: string }>();
  const board = BOARDS.find((candidate) => candidate === params.board) ?? 'day';
  const { leaderboard, fetchedAtMs, isOffline, isRefreshing, refreshBoard } = useLeaderboard(board);

  return (
    <Page>
      <View style={[pageContentStyle, styles.header]}>
        <PageHeader title="Leaderboard">
          <IconButton
            icon={RefreshCw}
            accessibilityLabel="Refresh"
            isDisabled={isRefreshing}
            onPress={refreshBoard}
          />
        </PageHeader>
        <SegmentedTabs
          accessibilityLabel="Board"
          options={BOARD_OPTIONS}
          value={board}
          onChange={(selectedBoard) => router.setParams({ board: selectedBoard })}
        />
        {isOffline && fetchedAtMs !== undefined && (
          <View role="alert" style={styles.offlineNote}>
            <Chip
              icon={CloudOff}
              tone="warning"
              label={formatOfflineNote(fetchedAtMs, clock.getWallTimeMs())}
            />
          </View>
        )}
      </View>
      <BoardList
        key={board}
        board={board}
        rows={leaderboard?.rows}
        isOffline={isOffline}
        isRefreshing={isRefreshing}
        onRefresh={refreshBoard}
      />
      {leaderboard && leaderboard.rows.length > 0 && (
        <View style={[pageContentStyle, styles.footer]}>
          <PinnedRow board={board} leaderboard={leaderboard} />
        </View>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 0, gap: spacing.sm, paddingBottom: spacing.sm },
  offlineNote: { alignItems: 'center' },
  footer: { flexGrow: 0, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
