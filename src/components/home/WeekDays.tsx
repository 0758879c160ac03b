import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/domain/format';
import type { DatedReps } from '@/domain/history/historyIndex';
import { formatDate } from '@/domain/history/labels';
import { listWeekDays } from '@/domain/history/periodTotals';
import { useAppStore } from '@/state/appContext';
import { fixedColors, radii, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { GoalRing } from './GoalRing';
import { ThemedText } from '../ui/ThemedText';

const RING_SIZE = 32;
const MAX_FONT_MULTIPLIER = 1.3;

/** Monday to Sunday, each with its progress toward the daily goal. */
export function WeekDays() {
  const today = useAppStore('history', (state) => state.today);
  const dayTotals = useAppStore('history', (state) => state.periodTotals.day);
  return (
    <View style={styles.week}>
      {listWeekDays(dayTotals, today).map(({ date, reps }) => (
        <WeekDay key={date} date={date} reps={reps} isToday={date === today} />
      ))}
    </View>
  );
}

function WeekDay({ date, reps, isToday }: DatedReps & { isToday: boolean }) {
  const colors = useColors();
  const dailyGoal = useAppStore('settings', (state) => state.settings.dailyGoal);
  return (
    <View
      accessible
      role="group"
      aria-label={`${formatDate(date, 'dddd')}: ${formatCount(reps, 'rep')}`}
      style={styles.day}
    >
      <View style={[styles.initial, isToday && { backgroundColor: colors.text }]}>
        <ThemedText
          variant="caption"
          color={isToday ? 'surface' : 'textMuted'}
          align="center"
          maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}
        >
          {formatDate(date, 'dd').charAt(0)}
        </ThemedText>
      </View>
      {reps >= dailyGoal ? (
        <View style={styles.completed}>
          <Check color={fixedColors.white} size={17} strokeWidth={3.2} />
        </View>
      ) : (
        <GoalRing
          fraction={reps / dailyGoal}
          size={RING_SIZE}
          strokeWidth={3}
          color={colors.primaryVivid}
          trackColor={colors.track}
        >
          <ThemedText
            variant="caption"
            color={reps > 0 ? 'text' : 'textMuted'}
            maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}
          >
            {formatDate(date, 'D')}
          </ThemedText>
        </GoalRing>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: spacing.xxs },
  initial: { minWidth: 24, borderRadius: radii.pill },
  completed: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: fixedColors.brand,
  },
});
