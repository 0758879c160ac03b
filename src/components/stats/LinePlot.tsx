import { LineChart } from 'react-native-gifted-charts';

import { useColors } from '@/theme/useColors';

import { getAxisProps, type PlotProps } from './plotLayout';

export function LinePlot(props: PlotProps) {
  const colors = useColors();
  const { values, selectedIndex, slotWidth } = props;
  return (
    <LineChart
      {...getAxisProps(props, colors)}
      data={values.map((value, index) => ({
        value,
        dataPointRadius: index === selectedIndex ? 5.5 : 3,
        dataPointColor: index === selectedIndex ? colors.warning : colors.warningVivid,
      }))}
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
