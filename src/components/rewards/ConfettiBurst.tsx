import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { CONFETTI_PALETTE } from '@/theme/badgeArtwork';

const PARTICLE_COUNT = 30;
const DURATION_MS = 2200;
const SPREAD_RADIUS = 150;
const FALL_DISTANCE = 160;
/** Successive multiples of the golden angle spread evenly around a circle. */
const GOLDEN_ANGLE_RADIANS = Math.PI * (3 - Math.sqrt(5));

/** Plays once on mount, outward from the top centre of its parent. */
export function ConfettiBurst() {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
  }, [progress]);

  return (
    <View aria-hidden testID="confetti" style={styles.origin}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

function ConfettiPiece({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const angle = index * GOLDEN_ANGLE_RADIANS;
  const finalRadius = SPREAD_RADIUS * Math.sqrt((index + 1) / PARTICLE_COUNT);
  const backgroundColor = CONFETTI_PALETTE[index % CONFETTI_PALETTE.length];

  const animatedStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const radius = finalRadius * (1 - (1 - time) ** 5);
    return {
      opacity: interpolate(time, [0, 0.03, 0.7, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: radius * Math.cos(angle) },
        { translateY: radius * (Math.sin(angle) - 0.6) + FALL_DISTANCE * time ** 2 },
        { rotate: `${angle + 12 * time * Math.cos(angle)}rad` },
      ],
    };
  });

  return <Animated.View style={[styles.piece, { backgroundColor }, animatedStyle]} />;
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: 0, left: '50%', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 8, height: 13, borderRadius: 2 },
});
