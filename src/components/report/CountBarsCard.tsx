import { View } from 'react-native';

import { radii, spacing, type Colors } from '@/theme/tokens';
import { createStyles, useColors } from '@/theme/useColors';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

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
      <AppText role="heading" variant="label">
        {title}
      </AppText>
      {rows.map(({ label, count }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${count}`}
          style={styles.row}
        >
          <View style={styles.text}>
            <AppText color="textMuted" style={styles.label}>
              {label}
            </AppText>
            <AppText variant="label">{count}</AppText>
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
