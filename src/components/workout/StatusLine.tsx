import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { selectStatusMessage } from '@/domain/coaching/statusMessage';
import type { WorkoutStore } from '@/state/workout/workoutStore';
import { fixedColors, radii, spacing } from '@/theme/tokens';

import { useWorkoutAnnouncement } from './useWorkoutAnnouncement';
import { ThemedText } from '../ui/ThemedText';

const KIND_COLORS = {
  warning: { background: 'gold', text: 'camera' },
  positive: { background: 'accent', text: 'camera' },
  neutral: { background: 'cameraPanel', text: 'white' },
} as const;

export function StatusLine({ store }: { store: WorkoutStore }) {
  const message = useStore(
    store,
    useShallow((state) => selectStatusMessage(state.view)),
  );
  useWorkoutAnnouncement(message?.kind === 'warning' ? message.text : undefined);
  if (!message) return null;
  const colors = KIND_COLORS[message.kind];
  return (
    <View
      testID="status-line"
      style={[styles.line, { backgroundColor: fixedColors[colors.background] }]}
    >
      <ThemedText variant="title" color={colors.text} align="center">
        {message.text}
      </ThemedText>
      {message.hint !== undefined && (
        <ThemedText variant="label" color={colors.text} align="center">
          {message.hint}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ line: { padding: spacing.xs, borderRadius: radii.lg } });
