import { Canvas, Group, Points } from '@shopify/react-native-skia';
import { StyleSheet } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import type { Skeleton } from '@/domain/workout/skeleton';
import { fixedColors } from '@/theme/tokens';

const { accent, alert, white } = fixedColors;

export function SkeletonCanvas({ skeleton }: { skeleton: SharedValue<Skeleton> }) {
  const boneEnds = useDerivedValue(() => skeleton.get().boneEnds);
  const joints = useDerivedValue(() => skeleton.get().joints);
  const faultyJoints = useDerivedValue(() => skeleton.get().faultyJoints);
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Group style="stroke" strokeCap="round">
        <Points points={boneEnds} mode="lines" color={accent} opacity={0.4} strokeWidth={11} />
        <Points points={boneEnds} mode="lines" color={white} strokeWidth={4} />
        <Points points={joints} mode="points" color={white} strokeWidth={15} />
        <Points points={joints} mode="points" color={accent} strokeWidth={9} />
        <Points points={faultyJoints} mode="points" color={white} strokeWidth={42} />
        <Points points={faultyJoints} mode="points" color={alert} strokeWidth={34} />
      </Group>
    </Canvas>
  );
}
