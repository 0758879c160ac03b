import { BarChart } from 'react-native-gifted-charts';

import { useColors } from '@/theme/useColors';

import { getAxisProps, Y_AXIS_WIDTH, type PlotProps } from './plotLayout';

const MAX_BAR_WIDTH = 28;
/** An empty period is drawn as a grey bar of this height. */
const MIN_BAR_HEIGHT = 4;

export function BarPlot({ values, selectedIndex, slotWidth }: PlotProps) {
  const colors = useColors();
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.68);
  const gapWidth = slotWidth - barWidth;

  function getBarColor(value: number, index: number): string {
    if (index === selectedIndex) return colors.primary;
    return value > 0 ? colors.primaryVivid : colors.border;
  }

  return (
    <BarChart
      {...getAxisProps(values, colors)}
      data={values.map((value, index) => ({ value, frontColor: getBarColor(value, index) }))}
      barWidth={barWidth}
      spacing={gapWidth}
      // Half a gap before the first bar and after the last centres each bar in its slot.
      initialSpacing={0}
      yAxisLabelWidth={Y_AXIS_WIDTH + gapWidth / 2}
      width={slotWidth * values.length - gapWidth}
      minHeight={MIN_BAR_HEIGHT}
      barBorderTopLeftRadius={barWidth / 3}
      barBorderTopRightRadius={barWidth / 3}
      disablePress
    />
  );
}
