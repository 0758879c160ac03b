import { Circle, G, Path } from 'react-native-svg';

/** A pictogram of the top of a push-up, in a 200 × 92 box whose lower edge is the floor. */
export function PlankFigure({ color }: { color: string }) {
  return (
    <G stroke={color} strokeLinecap="round" strokeLinejoin="round" fill="none">
      <Circle cx={18} cy={15} r={14} fill={color} stroke="none" />
      <Path d="M48 28 L108 50" strokeWidth={24} />
      <Path d="M108 50 L190 82" strokeWidth={16} />
      <Path d="M46 28 V85 H36" strokeWidth={12} />
    </G>
  );
}
