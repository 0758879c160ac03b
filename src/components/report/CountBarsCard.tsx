import { View } from 'react-native';

import { radii, spacing, type Colors } from '@/theme/tokens';
import { createStyles, useColors } from '@/theme/useColors';

import { Card } from '../ui/Card';
import { ThemedText } from '../ui/ThemedText';

interface CountBarsCardProps {
  title: string;
  color: keyof Colors;
  rows: readonly { label: string; count: number }[];
}

export function CountBarsCard({ title, color, rows }: CountBarsCardProps) {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  const maxCount = Math.max(1, ...rows.map((row) => row.count));
  return (
    <Card>
      <ThemedText role="heading" variant="label">
        {title}
      </ThemedText>
      {rows.map(({ label, count }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${count}`}
          style={styles.row}
        >
          <View style={styles.text}>
            <ThemedText color="textMuted" style={styles.label}>
              {label}
            </ThemedText>
            <ThemedText variant="label">{count}</ThemedText>
          </View>
          <View style={styles.track}>
            <View
              style={[styles.track, { backgroundColor, width: `${(100 * count) / maxCount}%` }]}
            />
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  row: { gap: spacing.xxs },
  text: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  label: { flex: 1 },
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.track },
}));
