import { LineChart } from 'react-native-gifted-charts';

import { useColors } from '@/theme/useColors';

import { getAxisProps, type PlotProps } from './plotLayout';

export function LinePlot({ values, selectedIndex, slotWidth }: PlotProps) {
  const colors = useColors();
  return (
    <LineChart
      {...getAxisProps(values, colors)}
      data={values.map((value, index) => ({
        value,
        dataPointRadius: index === selectedIndex ? 5.5 : 3,
        dataPointColor: index === selectedIndex ? colors.warning : colors.warningVivid,
      }))}
      width={slotWidth * values.length}
      spacing={slotWidth}
      initialSpacing={slotWidth / 2}
      color={colors.warningVivid}
      thickness={2.5}
      areaChart
      startFillColor={colors.warningVivid}
      endFillColor={colors.warningVivid}
      startOpacity={0.28}
      endOpacity={0}
    />
  );
}
