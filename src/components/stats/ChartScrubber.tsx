import { useState, type ComponentType } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

import type { DatedReps } from '@/domain/history/historyIndex';
import { formatDate } from '@/domain/history/labels';
import { spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/useColors';

import {
  getSlotCenter,
  PLOT_HEIGHT,
  PLOT_TOP_PADDING,
  Y_AXIS_WIDTH,
  type PlotProps,
} from './plotLayout';
import { XAxisLabels } from './XAxisLabels';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ChartScrubberProps {
  Plot: ComponentType<PlotProps>;
  points: readonly DatedReps[];
  /** The moment pattern of the x-axis labels. */
  axisDatePattern: string;
  selectedIndex: number;
  onSelect: (index: number) => void;
  accessibilityLabel: string;
  accessibilityValueText: string;
}

/** A plot that works as one slider, because a single bar is narrower than a finger. */
export function ChartScrubber({
  Plot,
  points,
  axisDatePattern,
  selectedIndex,
  onSelect,
  accessibilityLabel,
  accessibilityValueText,
}: ChartScrubberProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const slotWidth = (width - Y_AXIS_WIDTH) / points.length;
  const lastIndex = points.length - 1;
  const values = points.map((point) => point.reps);

  const selectIndex = (index: number) => onSelect(clamp(index, 0, lastIndex));
  const selectTouchedPoint = ({ x }: { x: number }) =>
    selectIndex(Math.floor((x - Y_AXIS_WIDTH) / slotWidth));
  const selectAdjacentPoint = ({ nativeEvent }: AccessibilityActionEvent) =>
    selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-10, 10]).onUpdate(selectTouchedPoint),
    Gesture.Tap().runOnJS(true).maxDistance(10).onStart(selectTouchedPoint),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={accessibilityLabel}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={selectedIndex}
        aria-valuetext={accessibilityValueText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={selectAdjacentPoint}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.scrubber}
      >
        {slotWidth > 0 && (
          <View aria-hidden style={styles.drawing}>
            <View style={[styles.cursor, { left: getSlotCenter(selectedIndex, slotWidth) }]} />
            <Plot values={values} selectedIndex={selectedIndex} slotWidth={slotWidth} />
            <XAxisLabels
              labels={points.map(({ date }) => formatDate(date, axisDatePattern))}
              slotWidth={slotWidth}
            />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles((colors) => ({
  scrubber: { height: PLOT_TOP_PADDING + PLOT_HEIGHT + spacing.xl, marginRight: spacing.xs },
  drawing: { flex: 1, pointerEvents: 'none' },
  cursor: {
    position: 'absolute',
    height: PLOT_TOP_PADDING + PLOT_HEIGHT,
    width: 1,
    marginLeft: -0.5,
    backgroundColor: colors.outline,
  },
}));
