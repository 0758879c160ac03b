import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { formatDuration, formatInteger, formatSeconds, WORKOUT_MODE_LABELS } from '@/domain/format';
import type { Session } from '@/domain/session';
import { fixedColors, spacing } from '@/theme/tokens';
import type { TextVariant } from '@/theme/typography';

import { PlankFigure } from '../illustrations/PlankFigure';
import { HeroPanel } from '../ui/HeroPanel';
import { ThemedText } from '../ui/ThemedText';

const SIDE_LABELS = { left: 'Left', right: 'Right', mixed: 'Mixed' };

export function SessionHero({ session }: { session: Session }) {
  const { mode, variant, reps, durationMs, side } = session;
  return (
    <HeroPanel>
      <ThemedText variant="overline" color="white">
        {variant === 'knee' ? 'Knee push-ups' : WORKOUT_MODE_LABELS[mode]}
      </ThemedText>
      <View style={styles.row}>
        <HeroMetric label="Reps" value={formatInteger(reps)} variant="display" />
        <Svg aria-hidden width={120} height={56} viewBox="0 0 200 92">
          <PlankFigure color={fixedColors.accent} />
        </Svg>
      </View>
      <View style={[styles.row, styles.details]}>
        <HeroMetric label="Duration" value={formatDuration(durationMs)} />
        <HeroMetric label="Average per rep" value={formatSeconds(durationMs / reps)} />
        <HeroMetric label="Side" value={SIDE_LABELS[side]} />
      </View>
    </HeroPanel>
  );
}

interface HeroMetricProps {
  label: string;
  value: string;
  variant?: TextVariant;
}

function HeroMetric({ label, value, variant = 'subheading' }: HeroMetricProps) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`}>
      <ThemedText variant={variant} color="white">
        {value}
      </ThemedText>
      <ThemedText variant="caption" color="white">
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  details: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: fixedColors.highlight },
});
