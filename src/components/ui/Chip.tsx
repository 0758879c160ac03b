import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/theme/tokens';
import { TONES, type ColorTone } from '@/theme/tones';
import { useColors } from '@/theme/useColors';

import { ThemedText } from './ThemedText';

interface ChipProps {
  label: string;
  tone?: ColorTone;
  icon?: LucideIcon;
}

export function Chip({ label, tone = 'neutral', icon: Icon }: ChipProps) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      {Icon && <Icon color={colors[foreground]} size={14} strokeWidth={2.4} />}
      <ThemedText variant="caption" color={foreground} style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
