import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '../ui/AppText';

/** A giant number that pops when it changes. Reanimated skips the pop under reduced motion. */
export function PulsingNumber({ value, testID }: { value: number; testID: string }) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSequence(withTiming(1.15, { duration: 80 }), withTiming(1, { duration: 200 })));
  }, [value, scale]);

  return (
    <Animated.View style={[styles.number, scaleStyle]}>
      <AppText
        testID={testID}
        variant="giant"
        color="white"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ number: { alignSelf: 'center', maxWidth: '100%' } });
