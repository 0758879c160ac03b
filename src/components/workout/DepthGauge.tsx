import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { fixedColors, radii, spacing } from '@/theme/tokens';

const TRACK_HEIGHT = 120;
const { accent, white } = fixedColors;

/** Fills downward with the athlete, and turns green at full depth. */
export function DepthGauge({ depthFraction }: { depthFraction: SharedValue<number> }) {
  const fillStyle = useAnimatedStyle(() => ({
    backgroundColor: depthFraction.get() >= 1 ? accent : white,
    transform: [{ translateY: Math.min(0, depthFraction.get() - 1) * TRACK_HEIGHT }],
  }));
  return (
    <View accessible role="img" aria-label="Depth gauge" style={styles.gauge}>
      <View style={styles.track}>
        <Animated.View testID="depth-fill" style={[styles.fill, fillStyle]} />
      </View>
      <ArrowDownToLine color={accent} size={18} strokeWidth={3} />
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: {
    position: 'absolute',
    top: '34%',
    right: spacing.xxs,
    gap: spacing.xxs,
    padding: spacing.xxs,
    paddingBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.cameraPanel,
  },
  track: {
    height: TRACK_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.highlight,
    overflow: 'hidden',
  },
  fill: { flex: 1, borderRadius: radii.pill },
});
