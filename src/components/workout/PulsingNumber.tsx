import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { spacing } from '@/theme/tokens';

import { useWorkoutAnnouncement } from './useWorkoutAnnouncement';
import { ThemedText } from '../ui/ThemedText';

/** Font size times digit count must stay under this for the number to fit the landscape panel. */
const MAX_DIGITS_SIZE = 360;

/** A giant number that pops when it changes. Reanimated skips the pop under reduced motion. */
export function PulsingNumber({ value, testID }: { value: number; testID: string }) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useWorkoutAnnouncement(String(value));

  useEffect(() => {
    scale.set(withSequence(withTiming(1.15, { duration: 80 }), withTiming(1, { duration: 200 })));
  }, [value, scale]);

  return (
    <Animated.View style={[styles.number, scaleStyle]}>
      <ThemedText
        testID={testID}
        variant="giant"
        color="white"
        align="center"
        style={[styles.text, value >= 100 && { fontSize: MAX_DIGITS_SIZE / String(value).length }]}
      >
        {value}
      </ThemedText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  number: { alignSelf: 'center', maxWidth: '100%' },
  // Negative letter spacing would otherwise clip the last digit.
  text: { paddingHorizontal: spacing.xxs },
});
