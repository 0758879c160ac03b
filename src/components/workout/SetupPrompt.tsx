import { StyleSheet, View } from 'react-native';

import { SETUP_MESSAGES } from '@/domain/coaching/setupMessages';
import { formatCount, WORKOUT_MODE_LABELS } from '@/domain/format';
import type { WorkoutView } from '@/domain/workout/workoutView';
import { spacing } from '@/theme/tokens';

import { useWorkoutAnnouncement } from './useWorkoutAnnouncement';
import { ThemedText } from '../ui/ThemedText';

const STARTING_MESSAGE = {
  title: 'Starting…',
  hint: 'Put the phone on the floor, about 2 m away.',
};

export function SetupPrompt({
  view: { mode, setupStatus, isPaused, repCount },
}: {
  view: WorkoutView;
}) {
  const { title, hint } = setupStatus ? SETUP_MESSAGES[setupStatus] : STARTING_MESSAGE;
  useWorkoutAnnouncement(title);
  return (
    <View style={styles.prompt}>
      <ThemedText variant="overline" color={isPaused ? 'gold' : 'accent'} align="center">
        {isPaused ? `Paused at ${formatCount(repCount, 'rep')}` : WORKOUT_MODE_LABELS[mode]}
      </ThemedText>
      <ThemedText
        role="heading"
        variant="display"
        color={setupStatus === 'holding' ? 'accent' : 'white'}
        align="center"
      >
        {title}
      </ThemedText>
      <ThemedText color="white" align="center" maxFontSizeMultiplier={1.3}>
        {hint}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { minHeight: 212, justifyContent: 'center', gap: spacing.xs },
});
