import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { fixedColors, gradients, radii, spacing } from '@/theme/tokens';

/** The green hero of a screen. Text on it is `white`, and buttons are `inverse`. */
export function HeroPanel({ style, children, ...props }: ViewProps) {
  return (
    <LinearGradient
      colors={gradients.hero}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
      {...props}
    >
      <View style={styles.circle} />
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.card, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    top: -90,
    right: -70,
    width: 220,
    height: 220,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.highlight,
    opacity: 0.45,
  },
});
