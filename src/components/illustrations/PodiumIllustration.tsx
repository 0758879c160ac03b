import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { fixedColors } from '@/theme/tokens';
import { typography } from '@/theme/typography';

const { white, accent, gold, highlight, camera } = fixedColors;
const STEPS = [
  { rank: 2, x: 60, top: 134, color: white },
  { rank: 1, x: 140, top: 100, color: gold },
  { rank: 3, x: 220, top: 154, color: accent },
];

/** A podium whose winner wears a mask. */
export function PodiumIllustration() {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 280 220">
      {STEPS.map(({ rank, x, top, color }) => (
        <G key={rank} transform={`translate(${x} ${top})`}>
          <Rect x={-36} width={72} height={204 - top} rx={14} fill={highlight} />
          <Text
            y={35}
            fill={white}
            fontSize={26}
            fontFamily={typography.label.fontFamily}
            textAnchor="middle"
          >
            {rank}
          </Text>
          <Path d="M-24 -5 Q-24 -28 0 -28 Q24 -28 24 -5 Z" fill={color} />
          <Circle cy={-50} r={19} fill={color} />
        </G>
      ))}
      <Rect x={118} y={42} width={44} height={14} rx={7} fill={camera} />
      <Circle cx={132} cy={49} r={3} fill={white} />
      <Circle cx={148} cy={49} r={3} fill={white} />
    </Svg>
  );
}
