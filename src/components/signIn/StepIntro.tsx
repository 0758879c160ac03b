import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fixedColors, spacing } from '@/theme/tokens';

import { HeroPanel } from '../ui/HeroPanel';
import { ThemedText } from '../ui/ThemedText';

interface StepIntroProps {
  icon: LucideIcon;
  title: string;
  children: ReactNode;
}

/** Kept short, so that the field below it stays above the keyboard of a small phone. */
export function StepIntro({ icon: Icon, title, children }: StepIntroProps) {
  return (
    <HeroPanel style={styles.card}>
      <View style={styles.titleRow}>
        <Icon color={fixedColors.white} size={22} strokeWidth={2.4} />
        <ThemedText role="heading" variant="subheading" color="white" style={styles.title}>
          {title}
        </ThemedText>
      </View>
      <ThemedText color="white">{children}</ThemedText>
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, marginBottom: spacing.xxs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
});
