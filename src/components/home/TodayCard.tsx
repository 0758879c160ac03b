import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { formatCount, formatInteger } from '@/domain/format';
import type { WorkoutMode } from '@/domain/session';
import { useAppStore } from '@/state/appContext';
import { fixedColors, spacing } from '@/theme/tokens';

import { GoalRing } from './GoalRing';
import { StartButton } from './StartButton';
import { HeroPanel } from '../ui/HeroPanel';
import { ThemedText } from '../ui/ThemedText';

interface GoalProgress {
  todayReps: number;
  dailyGoal: number;
}

/** Home's hero: today's reps against the daily goal, and the two ways to start. */
export function TodayCard({ onStart }: { onStart: (mode: WorkoutMode) => void }) {
  const todayReps = useAppStore('history', (state) => state.todayReps);
  const hasSessions = useAppStore('history', (state) => state.sessions.length > 0);
  const dailyGoal = useAppStore('settings', (state) => state.settings.dailyGoal);

  return (
    <HeroPanel>
      <View style={styles.summary}>
        <View style={styles.text}>
          <View accessible role="group" aria-label={`Reps today: ${formatInteger(todayReps)}`}>
            <ThemedText variant="overline" color="white">
              Reps today
            </ThemedText>
            <ThemedText variant={todayReps < 1000 ? 'display' : 'title'} color="white">
              {formatInteger(todayReps)}
            </ThemedText>
          </View>
          <ThemedText variant="label" color="white">
            {hasSessions ? formatGoalStatus({ todayReps, dailyGoal }) : 'Do your first push-up'}
          </ThemedText>
        </View>
        <DailyGoal todayReps={todayReps} dailyGoal={dailyGoal} />
      </View>
      <View style={styles.actions}>
        <StartButton mode="free" onStart={onStart} />
        <StartButton mode="challenge" onStart={onStart} />
      </View>
    </HeroPanel>
  );
}

function formatGoalStatus({ todayReps, dailyGoal }: GoalProgress): string {
  const remainingReps = dailyGoal - todayReps;
  return remainingReps > 0 ? `${formatCount(remainingReps, 'rep')} to go` : 'Goal reached';
}

function DailyGoal({ todayReps, dailyGoal }: GoalProgress) {
  const isReached = todayReps >= dailyGoal;
  const percent = Math.min(100, Math.floor((100 * todayReps) / dailyGoal));
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Daily goal"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={`${formatInteger(todayReps)} of ${formatCount(dailyGoal, 'rep')}`}
    >
      <GoalRing
        fraction={todayReps / dailyGoal}
        size={104}
        strokeWidth={10}
        color={isReached ? fixedColors.gold : fixedColors.accent}
        trackColor={fixedColors.highlight}
      >
        {isReached ? (
          <Check color={fixedColors.gold} size={30} strokeWidth={3.2} />
        ) : (
          <ThemedText variant="heading" color="white" maxFontSizeMultiplier={1.1}>
            {percent}%
          </ThemedText>
        )}
        <ThemedText variant="caption" color="white" maxFontSizeMultiplier={1.1}>
          Goal {formatInteger(dailyGoal)}
        </ThemedText>
      </GoalRing>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  text: { flex: 1 },
  actions: { gap: spacing.xs, marginTop: spacing.xs },
});
