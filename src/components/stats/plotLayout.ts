import { AXIS_SECTION_COUNT, formatAxisValue, getAxisMaximum } from '@/domain/history/chartScale';
import type { Colors } from '@/theme/tokens';
import { typography } from '@/theme/typography';

export const PLOT_HEIGHT = 140;
export const PLOT_TOP_PADDING = 8;
export const Y_AXIS_WIDTH = 32;

/** A plot centres each value in a slot of `slotWidth`, to the right of the y axis. */
export interface PlotProps {
  values: readonly number[];
  selectedIndex: number;
  slotWidth: number;
}

export function getSlotCenter(index: number, slotWidth: number): number {
  return Y_AXIS_WIDTH + (index + 0.5) * slotWidth;
}

/** The gifted-charts props that the bar plot and the line plot share. */
export function getAxisProps(values: readonly number[], colors: Colors) {
  return {
    height: PLOT_HEIGHT,
    endSpacing: 0,
    disableScroll: true,
    maxValue: getAxisMaximum(Math.max(...values)),
    noOfSections: AXIS_SECTION_COUNT,
    formatYLabel: (label: string) => formatAxisValue(Number(label)),
    // Axis labels have a fixed width. The selected value above the chart follows the text size.
    allowFontScaling: false,
    yAxisTextStyle: [typography.caption, { color: colors.textMuted }],
    yAxisExtraHeight: PLOT_TOP_PADDING,
    yAxisLabelWidth: Y_AXIS_WIDTH,
    yAxisThickness: 0,
    xAxisColor: colors.border,
    xAxisLabelsHeight: 0,
    rulesType: 'solid',
    rulesColor: colors.border,
  };
}
