import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  formatRewardProgress,
  formatRewardRequirement,
  formatUnlockDay,
} from '@/domain/history/labels';
import type { Reward } from '@/domain/history/rewards';
import { useAppStore } from '@/state/appContext';
import { spacing } from '@/theme/tokens';

import { RewardBadge } from './RewardBadge';
import { RewardProgressBar } from './RewardProgressBar';
import { RewardRow } from './RewardRow';
import { Card, Divider } from '../ui/Card';
import { Section } from '../ui/Section';
import { ThemedText } from '../ui/ThemedText';

const BADGE_SIZE = 64;
const MAX_FONT_SCALE_FOR_THREE_COLUMNS = 1.3;

/** The "Rewards" section: the first rep, then one row each for totals, streaks and challenges. */
export function RewardsGrid() {
  const rewards = useAppStore('history', (state) => state.rewards);
  const [firstReward, ...tieredRewards] = rewards;
  const unlockedCount = rewards.filter((reward) => reward.unlockedAt !== null).length;
  return (
    <Section title="Rewards" note={`${unlockedCount} of ${rewards.length} unlocked`}>
      <Card>
        {firstReward && (
          <RewardRow
            reward={firstReward}
            status={firstReward.unlockedAt ? 'Unlocked' : 'Locked'}
            isLocked={!firstReward.unlockedAt}
          />
        )}
        <Divider />
        <View style={styles.grid}>
          {tieredRewards.map((reward) => (
            <RewardCell key={reward.code} reward={reward} />
          ))}
        </View>
      </Card>
    </Section>
  );
}

function RewardCell({ reward }: { reward: Reward }) {
  const today = useAppStore('history', (state) => state.today);
  const { fontScale } = useWindowDimensions();
  const { title, unlockedAt } = reward;
  const detail = unlockedAt ? formatUnlockDay(unlockedAt, today) : formatRewardProgress(reward);
  return (
    <View
      accessible
      role="group"
      aria-label={`${unlockedAt ? 'Unlocked' : 'Locked'}: ${title}, ${detail}`}
      accessibilityHint={formatRewardRequirement(reward)}
      style={[styles.cell, fontScale > MAX_FONT_SCALE_FOR_THREE_COLUMNS && styles.wideCell]}
    >
      <RewardBadge reward={reward} size={BADGE_SIZE} isLocked={!unlockedAt} />
      <ThemedText variant="caption" align="center">
        {title}
      </ThemedText>
      {!unlockedAt && (
        <View style={styles.progress}>
          <RewardProgressBar reward={reward} />
        </View>
      )}
      <ThemedText variant="caption" color="textMuted" align="center">
        {detail}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginTop: spacing.xxs,
    marginHorizontal: -spacing.sm,
  },
  cell: { width: '33.3%', alignItems: 'center', gap: spacing.xxs },
  wideCell: { width: '50%' },
  progress: { width: BADGE_SIZE },
});
