import { ActivityIndicator, View } from 'react-native';

import { radii, spacing } from '@/theme/tokens';
import { createStyles, useColors } from '@/theme/useColors';

import { AVATAR_SIZES } from '../account/Avatar';
import { Card } from '../ui/Card';

const NAME_WIDTHS = ['45%', '30%', '50%', '35%'] as const;

export function BoardSkeleton() {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View accessible role="progressbar" aria-label="Loading the leaderboard" style={styles.page}>
      <ActivityIndicator aria-hidden color={colors.textMuted} style={styles.podium} />
      <Card style={styles.rows}>
        {NAME_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <View style={styles.avatar} />
            <View style={[styles.line, { width }]} />
            <View style={[styles.line, styles.value]} />
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  page: { gap: spacing.sm },
  podium: { height: 256, borderRadius: radii.card, backgroundColor: colors.track },
  rows: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  avatar: {
    width: AVATAR_SIZES.small,
    height: AVATAR_SIZES.small,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  line: { height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.track },
  value: { width: spacing.xxl, marginLeft: 'auto' },
}));
