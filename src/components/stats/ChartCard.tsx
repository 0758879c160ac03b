import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/domain/format';
import { getPageBounds } from '@/domain/history/chartScale';
import type { DatedReps } from '@/domain/history/historyIndex';
import { formatPeriod } from '@/domain/history/labels';
import type { Period } from '@/domain/history/periodTotals';
import { useAppStore } from '@/state/appContext';
import { spacing } from '@/theme/tokens';

import { ChartScrubber } from './ChartScrubber';
import type { PlotProps } from './plotLayout';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ThemedText } from '../ui/ThemedText';

interface ChartCardProps {
  accessibilityLabel: string;
  Plot: ComponentType<PlotProps>;
  /** Oldest first. */
  points: readonly DatedReps[];
  /** The length of time that a point's date stands for. */
  period: Period;
  /** With more points than this, the card shows one page at a time. */
  pageSize: number;
}

/** A chart under the value of its selected point, which is the newest until another is tapped. */
export function ChartCard({ accessibilityLabel, Plot, points, period, pageSize }: ChartCardProps) {
  const today = useAppStore('history', (state) => state.today);
  const [offsetFromNewest, setOffsetFromNewest] = useState(0);
  const selectedIndex = Math.max(0, points.length - 1 - offsetFromNewest);
  const selectedPoint = points[selectedIndex];
  if (!selectedPoint) return null;

  const selectIndex = (index: number) => setOffsetFromNewest(points.length - 1 - index);
  const { startIndex, endIndex } = getPageBounds(selectedIndex, {
    itemCount: points.length,
    pageSize,
  });
  const dateText = formatPeriod(period, selectedPoint.date, today);
  const repsText = formatCount(selectedPoint.reps, 'rep');

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.value}>
          <ThemedText color="textMuted">{dateText}</ThemedText>
          <ThemedText variant="heading">{repsText}</ThemedText>
        </View>
        {points.length > pageSize && (
          <>
            <IconButton
              icon={ChevronLeft}
              accessibilityLabel={`${accessibilityLabel}: earlier`}
              isDisabled={startIndex === 0}
              onPress={() => selectIndex(startIndex - 1)}
            />
            <IconButton
              icon={ChevronRight}
              accessibilityLabel={`${accessibilityLabel}: later`}
              isDisabled={endIndex === points.length}
              onPress={() => selectIndex(endIndex + pageSize - 1)}
            />
          </>
        )}
      </View>
      <ChartScrubber
        Plot={Plot}
        points={points.slice(startIndex, endIndex)}
        axisDatePattern={period === 'month' ? 'MMM ’YY' : 'MMM D'}
        selectedIndex={selectedIndex - startIndex}
        onSelect={(indexInPage) => selectIndex(startIndex + indexInPage)}
        accessibilityLabel={accessibilityLabel}
        accessibilityValueText={`${dateText}: ${repsText}`}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { flex: 1 },
});
