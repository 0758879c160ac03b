import { BarChart } from 'react-native-gifted-charts';

import { useColors } from '@/theme/useColors';

import { getAxisProps, type PlotProps } from './plotLayout';

const MAX_BAR_WIDTH = 28;
/** An empty period is drawn as a grey bar of this height. */
const MIN_BAR_HEIGHT = 4;

export function BarPlot(props: PlotProps) {
  const colors = useColors();
  const { values, selectedIndex, slotWidth } = props;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.68);
  const gapWidth = slotWidth - barWidth;

  function getBarColor(value: number, index: number): string {
    if (index === selectedIndex) return colors.primary;
    return value > 0 ? colors.primaryVivid : colors.border;
  }

  return (
    <BarChart
      {...getAxisProps(props, colors)}
      data={values.map((value, index) => ({ value, frontColor: getBarColor(value, index) }))}
      barWidth={barWidth}
      spacing={gapWidth}
      initialSpacing={gapWidth / 2}
      minHeight={MIN_BAR_HEIGHT}
      barBorderTopLeftRadius={barWidth / 3}
      barBorderTopRightRadius={barWidth / 3}
      disablePress
    />
  );
}
