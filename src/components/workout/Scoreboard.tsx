import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatCount } from '@/domain/format';
import type { WorkoutView } from '@/domain/workout/workoutView';
import type { WorkoutStore } from '@/state/workout/workoutStore';
import { fixedColors, radii, spacing } from '@/theme/tokens';

import { PulsingNumber } from './PulsingNumber';
import { SetupPrompt } from './SetupPrompt';
import { ThemedText } from '../ui/ThemedText';

const POSITION_LABELS = { idle: '–', up: 'Up', down: 'Down' };
const SIDE_LABELS = { left: 'L', right: 'R' };
const TIMER_WARNING_SECONDS = 10;

/** The figures that are read from 2 m: setup status, then countdown, then count and timer. */
export function Scoreboard({ store }: { store: WorkoutStore }) {
  const view = useStore(store, (state) => state.view);
  if (view.phase === 'setup') return <SetupPrompt view={view} />;
  if (view.countdownSeconds !== null) {
    return (
      <View>
        <ThemedText variant="display" color="accent" align="center">
          Ready
        </ThemedText>
        <PulsingNumber testID="countdown" value={view.countdownSeconds} />
      </View>
    );
  }
  return (
    <View>
      <Indicators view={view} />
      <PulsingNumber testID="rep-count" value={view.repCount} />
    </View>
  );
}

function Indicators({ view: { challengeSeconds, position, side } }: { view: WorkoutView }) {
  return (
    <View style={styles.indicators}>
      {challengeSeconds !== null && (
        <View
          accessible
          role="timer"
          aria-label={`${formatCount(challengeSeconds, 'second')} left`}
          style={[styles.indicator, styles.timer]}
        >
          <ThemedText
            variant="display"
            color={challengeSeconds <= TIMER_WARNING_SECONDS ? 'gold' : 'white'}
          >
            {challengeSeconds}
          </ThemedText>
        </View>
      )}
      <View style={[styles.indicator, styles.position, position === 'down' && styles.down]}>
        <ThemedText
          testID="position"
          variant="indicator"
          color={position === 'down' ? 'camera' : 'white'}
        >
          {POSITION_LABELS[position]}
        </ThemedText>
      </View>
      <View
        accessible
        role="group"
        aria-label={`Detected side: ${side ?? 'none'}`}
        style={styles.indicator}
      >
        <ThemedText testID="side" variant="indicator" color="white">
          {side ? SIDE_LABELS[side] : '–'}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  indicators: { flexDirection: 'row', gap: spacing.xs },
  indicator: {
    minWidth: 48,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    backgroundColor: fixedColors.highlight,
  },
  timer: { flex: 2 },
  position: { flex: 3 },
  down: { backgroundColor: fixedColors.accent },
});
