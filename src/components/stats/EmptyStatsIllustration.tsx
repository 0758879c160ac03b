import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useColors } from '@/theme/useColors';

import { PlankFigure } from '../illustrations/PlankFigure';

const FLOOR_Y = 160;
const BAR_HEIGHTS = [44, 66, 88, 114, 142];

/** An athlete in a plank, in front of the outline of a rising bar chart. */
export function EmptyStatsIllustration() {
  const colors = useColors();
  return (
    <View accessible role="img" aria-label="An athlete in front of an empty chart">
      <Svg width={260} height={168} viewBox="0 0 260 168">
        {BAR_HEIGHTS.map((height, index) => (
          <Rect
            key={height}
            x={24 + index * 44}
            y={FLOOR_Y - 4 - height}
            width={34}
            height={height}
            rx={10}
            fill={colors.primarySoft}
            stroke={colors.primaryVivid}
            strokeOpacity={0.5}
            strokeWidth={1.5}
            strokeDasharray={[5, 5]}
          />
        ))}
        <Path d="M62 22l4 10 10 4-10 4-4 10-4-10-10-4 10-4z" fill={colors.warningVivid} />
        <Path d="M92 12l2 5 5 2-5 2-2 5-2-5-5-2 5-2z" fill={colors.primaryVivid} />
        <Path
          d={`M8 ${FLOOR_Y}h244`}
          stroke={colors.outline}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <G transform="translate(228 68) scale(-1 1)">
          <PlankFigure color={colors.primary} />
        </G>
      </Svg>
    </View>
  );
}
