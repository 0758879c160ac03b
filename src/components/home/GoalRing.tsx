import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

const FILL_DURATION_MS = 900;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface GoalRingProps {
  /** Reps divided by the goal. The ring is full at 1 and above. */
  fraction: number;
  size: number;
  strokeWidth: number;
  color: string;
  trackColor: string;
  /** Centred inside the ring. */
  children: ReactNode;
}

export function GoalRing({
  fraction,
  size,
  strokeWidth,
  color,
  trackColor,
  children,
}: GoalRingProps) {
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const drawnFraction = useSharedValue(0);

  useEffect(() => {
    const config = { duration: FILL_DURATION_MS, easing: Easing.out(Easing.cubic) };
    drawnFraction.set(withTiming(Math.min(fraction, 1), config));
  }, [drawnFraction, fraction]);

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - drawnFraction.get()),
  }));

  return (
    <View style={{ width: size, height: size }}>
      <View style={styles.rotated}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={trackColor} />
          {fraction > 0 && (
            <AnimatedCircle
              {...circleProps}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // An SVG circle's stroke starts at 3 o'clock.
  rotated: { transform: [{ rotate: '-90deg' }] },
  center: { alignItems: 'center', justifyContent: 'center' },
});
