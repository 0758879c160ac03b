import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { formatRewardRequirement } from '@/domain/history/labels';
import type { RewardDefinition } from '@/domain/history/rewards';
import { spacing } from '@/theme/tokens';

import { RewardBadge } from './RewardBadge';
import { ThemedText } from '../ui/ThemedText';

interface RewardRowProps {
  reward: RewardDefinition;
  /** The line above the title, such as "Latest reward". */
  status: string;
  /** The line below the title. Defaults to the reward's requirement. */
  detail?: string;
  isLocked?: boolean;
  badgeAnimation?: ComponentProps<typeof Animated.View>['entering'];
  children?: ReactNode;
}

export function RewardRow({
  reward,
  status,
  detail = formatRewardRequirement(reward),
  isLocked = false,
  badgeAnimation,
  children,
}: RewardRowProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${status}: ${reward.title}, ${detail}`}
      style={styles.row}
    >
      <Animated.View entering={badgeAnimation}>
        <RewardBadge reward={reward} size={64} isLocked={isLocked} />
      </Animated.View>
      <View style={styles.content}>
        <View>
          <ThemedText variant="overline" color={isLocked ? 'textMuted' : 'primary'}>
            {status}
          </ThemedText>
          <ThemedText variant="subheading">{reward.title}</ThemedText>
          <ThemedText variant="caption" color="textMuted">
            {detail}
          </ThemedText>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: { flex: 1, gap: spacing.xs },
});
