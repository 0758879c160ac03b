import { FlatList, View } from 'react-native';

import { formatSeconds } from '@/domain/format';
import type { FormReport } from '@/domain/report/formReport';
import { computeMean } from '@/domain/statistics';
import { toDepthFraction } from '@/domain/workout/depth';
import { radii, spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/useColors';

import { Card } from '../ui/Card';
import { ThemedText, type TextColor } from '../ui/ThemedText';

const MAX_BAR_HEIGHT = 48;

/** One column a rep: its tempo rises above the rep's number and its depth hangs below. */
export function RepChartCard({ report: { depthAngles, repDurationsMs } }: { report: FormReport }) {
  const styles = useStyles();
  const maxDurationMs = Math.max(1, ...repDurationsMs);
  const maxDepthFraction = toDepthFraction(Math.min(...depthAngles));

  function renderColumn({ item: angle, index }: { item: number; index: number }) {
    const durationMs = repDurationsMs[index] ?? 0;
    const durationText = formatSeconds(durationMs);
    const angleText = `${Math.round(angle)}°`;
    return (
      <View
        accessible
        role="group"
        aria-label={`Rep ${index + 1}: ${durationText}, ${angleText}`}
        style={styles.column}
      >
        <View style={styles.tempoArea}>
          <ColumnLabel color="warning" text={durationText} />
          <View
            style={[styles.tempoBar, { height: (MAX_BAR_HEIGHT * durationMs) / maxDurationMs }]}
          />
        </View>
        <ColumnLabel color="text" text={String(index + 1)} />
        <View
          style={[
            styles.depthBar,
            { height: (MAX_BAR_HEIGHT * toDepthFraction(angle)) / maxDepthFraction },
          ]}
        />
        <ColumnLabel color="primary" text={angleText} />
      </View>
    );
  }

  return (
    <Card>
      <ThemedText role="heading" variant="label">
        Rep by rep
      </ThemedText>
      <ThemedText color="warning">
        Tempo: {formatSeconds(computeMean(repDurationsMs))} a rep, without rests
      </ThemedText>
      <FlatList
        horizontal
        tabIndex={0}
        data={depthAngles}
        renderItem={renderColumn}
        keyExtractor={(_, index) => String(index)}
        windowSize={3}
      />
      <ThemedText color="primary">
        Depth: elbows at {Math.round(computeMean(depthAngles))}° on average
      </ThemedText>
    </Card>
  );
}

function ColumnLabel({ color, text }: { color: TextColor; text: string }) {
  return (
    <ThemedText variant="caption" color={color} maxFontSizeMultiplier={1.3}>
      {text}
    </ThemedText>
  );
}

const useStyles = createStyles((colors) => ({
  column: { minWidth: 43, alignItems: 'center', gap: spacing.xxs, paddingHorizontal: spacing.xxs },
  tempoArea: {
    height: MAX_BAR_HEIGHT + spacing.xl,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xxs,
  },
  tempoBar: { width: 20, borderRadius: radii.sm / 2, backgroundColor: colors.warningVivid },
  depthBar: { width: 20, borderRadius: radii.sm / 2, backgroundColor: colors.primaryVivid },
}));
