import { LinearGradient } from 'expo-linear-gradient';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, ZoomIn } from 'react-native-reanimated';

import type { Session } from '@/domain/session';
import { useAppStore } from '@/state/appContext';
import { fixedColors, gradients, radii, spacing } from '@/theme/tokens';

import { ConfettiBurst } from './ConfettiBurst';
import { RewardRow } from './RewardRow';
import { Card } from '../ui/Card';
import { ThemedText } from '../ui/ThemedText';

const UNLOCK_INTERVAL_MS = 250;

/** Previews what saving `session` will earn. Renders nothing when it earns nothing. */
export function SessionAchievements({ session }: { session: Session }) {
  const previewAchievements = useAppStore('history', (state) => state.previewAchievements);
  // Computed once on mount: saving changes the history, which must not change or replay this.
  const [{ isPersonalBest, newRewards }] = useState(() => previewAchievements(session));
  // Reanimated skips the `entering` animations by itself when this is true.
  const isMotionReduced = useReducedMotion();
  if (!isPersonalBest && newRewards.length === 0) return null;

  return (
    <View style={styles.container}>
      {isPersonalBest && <PersonalBestBadge />}
      {newRewards.length > 0 && (
        <Card>
          {newRewards.map((reward, index) => (
            <RewardRow
              key={reward.code}
              reward={reward}
              status="Reward unlocked"
              badgeAnimation={ZoomIn.springify()
                .dampingRatio(0.5)
                .delay((index + 1) * UNLOCK_INTERVAL_MS)}
            />
          ))}
        </Card>
      )}
      {!isMotionReduced && <ConfettiBurst />}
    </View>
  );
}

function PersonalBestBadge() {
  return (
    <Animated.View entering={ZoomIn}>
      <LinearGradient colors={gradients.gold} style={styles.personalBest}>
        <Trophy color={fixedColors.camera} size={20} strokeWidth={2.4} />
        <ThemedText variant="button" color="camera" style={styles.label}>
          New personal best
        </ThemedText>
      </LinearGradient>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // The confetti falls over the content that follows.
  container: { gap: spacing.sm, zIndex: 1 },
  personalBest: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
});
