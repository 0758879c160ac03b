import { AXIS_SECTION_COUNT, formatAxisValue, getAxisMaximum } from '@/domain/history/chartScale';
import type { Colors } from '@/theme/tokens';
import { typography } from '@/theme/typography';

export const PLOT_HEIGHT = 140;
export const Y_AXIS_WIDTH = 34;

/** A plot centres each value in a slot of `slotWidth`, to the right of the y axis. */
export interface PlotProps {
  values: readonly number[];
  selectedIndex: number;
  slotWidth: number;
}

/** The gifted-charts props that the bar plot and the line plot share. */
export function getAxisProps({ values, slotWidth }: PlotProps, colors: Colors) {
  return {
    width: slotWidth * values.length,
    height: PLOT_HEIGHT,
    endSpacing: 0,
    disableScroll: true,
    maxValue: getAxisMaximum(Math.max(...values)),
    noOfSections: AXIS_SECTION_COUNT,
    formatYLabel: (label: string) => formatAxisValue(Number(label)),
    yAxisLabelWidth: Y_AXIS_WIDTH,
    yAxisThickness: 0,
    yAxisTextStyle: [typography.caption, { color: colors.textMuted }],
    xAxisColor: colors.border,
    xAxisLabelsHeight: 0,
    rulesType: 'solid',
    rulesColor: colors.border,
  };
}
