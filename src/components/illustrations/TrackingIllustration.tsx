import Svg, { Circle, G, Path } from 'react-native-svg';

import { fixedColors } from '@/theme/tokens';

import { PlankFigure } from './PlankFigure';

const { white, accent, gold, brandDeep, camera } = fixedColors;
const JOINTS = [
  [46, 85],
  [46, 57],
  [46, 28],
  [108, 50],
  [149, 66],
  [190, 82],
] as const;

/** A skeleton tracked inside a viewfinder, under a shield. */
export function TrackingIllustration() {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 280 220">
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d="M16 56 V38 Q16 24 30 24 H48 M232 24 H250 Q264 24 264 38 V56 M264 164 V182 Q264 196 250 196 H232 M48 196 H30 Q16 196 16 182 V164"
          stroke={white}
          strokeWidth={4}
        />
        <G transform="translate(38 78)">
          <PlankFigure color={camera} />
          <Path d="M46 85 V28 L108 50 L190 82" stroke={white} strokeWidth={3} />
          {JOINTS.map(([x, y]) => (
            <Circle key={`${x},${y}`} cx={x} cy={y} r={5} fill={accent} />
          ))}
        </G>
        <Path d="M204 44 L228 53 V72 Q228 92 204 102 Q180 92 180 72 V53 Z" fill={gold} />
        <Path d="M193 72 L201 80 L215 64" stroke={brandDeep} strokeWidth={5} />
      </G>
    </Svg>
  );
}
