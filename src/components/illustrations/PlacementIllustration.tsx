import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { fixedColors } from '@/theme/tokens';
import { typography } from '@/theme/typography';

import { PlankFigure } from './PlankFigure';

const { white, accent, gold, highlight, camera } = fixedColors;

/** A phone on the floor, 2 m in front of an athlete who is side-on to it. */
export function PlacementIllustration() {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 280 220">
      <Path d="M140 168 L14 100 H266 Z" fill={highlight} />
      <Path d="M14 100 H266" stroke={accent} strokeWidth={3} strokeLinecap="round" />
      <G transform="translate(48 12) scale(0.92)">
        <PlankFigure color={white} />
      </G>
      <Path
        d="M140 110 V150"
        stroke={gold}
        strokeWidth={3}
        strokeLinecap="round"
        strokeDasharray="1 7"
      />
      <Text x={150} y={132} fill={white} fontSize={17} fontFamily={typography.label.fontFamily}>
        2 m
      </Text>
      <Rect
        x={96}
        y={158}
        width={88}
        height={50}
        rx={10}
        fill={camera}
        stroke={white}
        strokeWidth={3}
      />
      <Circle cx={104} cy={183} r={2} fill={white} />
      <G transform="translate(112 168) scale(0.3)">
        <PlankFigure color={accent} />
      </G>
    </Svg>
  );
}
