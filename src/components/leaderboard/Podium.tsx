import Crown from 'lucide-react-native/icons/crown';
import { StyleSheet, View } from 'react-native';

import { formatInteger } from '@/domain/format';
import { addWordBreaks, describeRow } from '@/domain/leaderboard/labels';
import type { LeaderboardRow } from '@/domain/leaderboard/leaderboard';
import { MEDAL_COLORS } from '@/theme/medals';
import { fixedColors, radii, spacing } from '@/theme/tokens';

import { Avatar, AVATAR_SIZES } from '../account/Avatar';
import { HeroPanel } from '../ui/HeroPanel';
import { ThemedText } from '../ui/ThemedText';

/** Indexes into the board's rows, from left to right. */
const COLUMN_ORDER = [1, 0, 2];
const TOP_STEP_HEIGHT = 72;
const STEP_HEIGHT_DIFFERENCE = 16;

export const PODIUM_ROW_COUNT = COLUMN_ORDER.length;

interface PodiumProps {
  title: string;
  subtitle: string | null;
  rows: readonly LeaderboardRow[];
}

function Step({ rank }: { rank: number }) {
  return (
    <View
      style={[styles.step, { minHeight: TOP_STEP_HEIGHT - (rank - 1) * STEP_HEIGHT_DIFFERENCE }]}
    >
      <ThemedText variant="heading" color="white" align="center">
        {rank}
      </ThemedText>
    </View>
  );
}

function AthleteColumn({ row }: { row: LeaderboardRow }) {
  const medalColor = MEDAL_COLORS[row.rank - 1] ?? fixedColors.white;
  return (
    <View accessible role="group" aria-label={describeRow(row)} style={styles.column}>
      <View style={styles.portrait}>
        {row.rank === 1 && <Crown color={medalColor} fill={medalColor} size={20} />}
        <Avatar
          displayName={row.displayName}
          size="large"
          color="camera"
          backgroundColor={medalColor}
        />
      </View>
      <ThemedText variant="caption" color="white" align="center" maxFontSizeMultiplier={1.4}>
        {addWordBreaks(row.displayName)}
      </ThemedText>
      <ThemedText variant="button" color="white" align="center" maxFontSizeMultiplier={1.2}>
        {formatInteger(row.value)}
      </ThemedText>
      <Step rank={row.rank} />
    </View>
  );
}

function VacantColumn({ rank }: { rank: number }) {
  return (
    <View aria-hidden style={styles.column}>
      <View style={styles.vacantPortrait} />
      <Step rank={rank} />
    </View>
  );
}

/** The first three rows of a board. Tied athletes stand on steps of the same height. */
export function Podium({ title, subtitle, rows }: PodiumProps) {
  return (
    <HeroPanel style={styles.card}>
      <View>
        <ThemedText role="heading" variant="overline" color="white" align="center">
          {title}
        </ThemedText>
        {subtitle !== null && (
          <ThemedText variant="caption" color="white" align="center">
            {subtitle}
          </ThemedText>
        )}
      </View>
      <View style={styles.columns}>
        {COLUMN_ORDER.map((index) => {
          const row = rows[index];
          return row ? (
            <AthleteColumn key={index} row={row} />
          ) : (
            <VacantColumn key={index} rank={index + 1} />
          );
        })}
      </View>
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    marginBottom: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: 0,
    paddingHorizontal: spacing.md,
  },
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xxs },
  column: { flex: 1 },
  portrait: { alignItems: 'center', gap: 2, marginBottom: spacing.xxs },
  vacantPortrait: {
    alignSelf: 'center',
    width: AVATAR_SIZES.large,
    height: AVATAR_SIZES.large,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: fixedColors.highlight,
  },
  step: {
    justifyContent: 'center',
    marginTop: spacing.xs,
    borderTopLeftRadius: radii.sm,
    borderTopRightRadius: radii.sm,
    backgroundColor: fixedColors.highlight,
  },
});
