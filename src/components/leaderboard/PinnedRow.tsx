import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { formatInteger } from '@/domain/format';
import { describeRow, formatGap, formatRank } from '@/domain/leaderboard/labels';
import type { Board, Leaderboard } from '@/domain/leaderboard/leaderboard';
import { useDisplayName } from '@/state/account/useDisplayName';
import { fixedColors, gradients, radii, shadows, spacing } from '@/theme/tokens';

import { BOARD_TEXTS } from './boardTexts';
import { AVATAR_SIZES } from '../account/Avatar';
import { ThemedText } from '../ui/ThemedText';

interface PinnedRowProps {
  board: Board;
  leaderboard: Leaderboard;
}

/** The athlete's own standing, which stays in view under the list. */
export function PinnedRow({ board, leaderboard: { rows, ownRow } }: PinnedRowProps) {
  const displayName = useDisplayName();
  const caption = ownRow ? formatGap(ownRow, rows) : BOARD_TEXTS[board].joinHint;
  return (
    <LinearGradient
      accessible
      role="group"
      aria-label={`Your position: ${ownRow ? describeRow(ownRow) : 'not ranked'}. ${caption}`}
      colors={gradients.primary}
      style={styles.row}
    >
      <View style={styles.rank}>
        <ThemedText variant="label" color="brandDeep" align="center" maxFontSizeMultiplier={1.2}>
          {ownRow ? formatRank(ownRow.rank) : '–'}
        </ThemedText>
      </View>
      <View style={styles.text}>
        <ThemedText numberOfLines={1} variant="label" color="white" maxFontSizeMultiplier={1.4}>
          {displayName}
        </ThemedText>
        <ThemedText variant="caption" color="white" maxFontSizeMultiplier={1.4}>
          {caption}
        </ThemedText>
      </View>
      {ownRow && (
        <ThemedText variant="button" color="white" maxFontSizeMultiplier={1.2}>
          {formatInteger(ownRow.value)}
        </ThemedText>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.lg,
    boxShadow: shadows.glow,
  },
  rank: {
    justifyContent: 'center',
    minWidth: AVATAR_SIZES.small,
    minHeight: AVATAR_SIZES.small,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: fixedColors.white,
  },
  text: { flex: 1 },
});
