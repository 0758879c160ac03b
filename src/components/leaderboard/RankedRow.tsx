import { memo } from 'react';
import { View } from 'react-native';

import { formatInteger } from '@/domain/format';
import { addWordBreaks, describeRow } from '@/domain/leaderboard/labels';
import type { LeaderboardRow } from '@/domain/leaderboard/leaderboard';
import { isAnonLabel } from '@/domain/profile';
import { fixedColors, radii, spacing } from '@/theme/tokens';
import { TONES } from '@/theme/tones';
import { createStyles, useColors } from '@/theme/useColors';

import { Avatar } from '../account/Avatar';
import { ThemedText } from '../ui/ThemedText';

interface RankedRowProps {
  row: LeaderboardRow;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualised list. The first and the last round their corners to form a card. */
export const RankedRow = memo(function RankedRow({ row, isFirst, isLast }: RankedRowProps) {
  const styles = useStyles();
  const colors = useColors();
  const tone = TONES[isAnonLabel(row.displayName) ? 'neutral' : 'primary'];
  return (
    <View
      accessible
      role="group"
      aria-label={describeRow(row)}
      style={[
        styles.row,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
        row.isMe && styles.ownRow,
      ]}
    >
      <ThemedText
        variant="label"
        color={row.isMe ? 'primary' : 'textMuted'}
        align="center"
        style={styles.rank}
      >
        {row.rank}
      </ThemedText>
      <Avatar
        displayName={row.displayName}
        color={row.isMe ? 'white' : tone.foreground}
        backgroundColor={row.isMe ? fixedColors.brand : colors[tone.background]}
      />
      <ThemedText style={styles.name}>{addWordBreaks(row.displayName)}</ThemedText>
      <ThemedText variant="label">{formatInteger(row.value)}</ThemedText>
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 58,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 0,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  ownRow: { backgroundColor: colors.primarySoft },
  rank: { minWidth: spacing.xxl },
  name: { flex: 1, minWidth: 0 },
}));
