import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '@/state/appContext';
import { fixedColors, gradients, radii, shadows, spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/useColors';

import { ThemedText, useTextColor, type TextColor } from './ThemedText';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'white',
  secondary: 'text',
  tonal: 'primary',
  /** For a hero card or the camera. */
  inverse: 'brandDeep',
  /** A low-emphasis button for the camera. */
  overlay: 'white',
  danger: 'white',
  text: 'primary',
} as const satisfies Record<string, TextColor>;

export type ButtonVariant = keyof typeof LABEL_COLORS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'medium' | 'small';
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon: Icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { feedback } = useServices();
  const iconColor = useTextColor(LABEL_COLORS[variant]);

  function handlePress() {
    feedback.vibrate('tap');
    onPress();
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={handlePress}
      style={[styles.base, styles[size], styles[variant], style]}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={gradients.primary}
          style={[StyleSheet.absoluteFill, styles.gradient]}
        />
      )}
      <View style={styles.content}>
        {isLoading && <ActivityIndicator aria-hidden color={iconColor} />}
        {Icon && !isLoading && <Icon color={iconColor} size={20} strokeWidth={2.4} />}
        <ThemedText
          variant={size === 'small' ? 'label' : 'button'}
          color={LABEL_COLORS[variant]}
          align="center"
          style={styles.label}
        >
          {label}
        </ThemedText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  base: {
    justifyContent: 'center',
    borderRadius: radii.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  gradient: { borderRadius: radii.lg },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
  large: { minHeight: 60 },
  medium: { minHeight: 52 },
  small: {},
  primary: { backgroundColor: fixedColors.brand, boxShadow: shadows.glow },
  secondary: { backgroundColor: colors.surface, borderWidth: 1.5, borderColor: colors.border },
  tonal: { backgroundColor: colors.primarySoft },
  inverse: { backgroundColor: fixedColors.white },
  overlay: { backgroundColor: fixedColors.highlight },
  danger: { backgroundColor: fixedColors.alert },
  text: {},
}));
