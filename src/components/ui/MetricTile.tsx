import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';
import type { ColorTone } from '@/theme/tones';

import { Card } from './Card';
import { IconTile } from './IconTile';
import { ThemedText } from './ThemedText';

interface MetricTileProps {
  label: string;
  value: string;
  icon: LucideIcon;
  tone?: ColorTone;
}

/** A screen reader hears one item: "Current streak: 3 days". */
export function MetricTile({ label, value, icon, tone }: MetricTileProps) {
  return (
    <Card accessible role="group" aria-label={`${label}: ${value}`} style={styles.tile}>
      <IconTile icon={icon} tone={tone} />
      <View>
        <ThemedText variant="heading">{value}</ThemedText>
        <ThemedText variant="caption" color="textMuted">
          {label}
        </ThemedText>
      </View>
    </Card>
  );
}

/** Lays `MetricTile`s out in two columns. */
export function MetricGrid({ children }: { children: ReactNode }) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, flexBasis: '40%' },
});
