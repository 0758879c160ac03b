import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';
import type { ColorTone } from '@/theme/tones';

import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';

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
        <AppText variant="heading">{value}</AppText>
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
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
