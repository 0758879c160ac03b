import Flame from 'lucide-react-native/icons/flame';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/domain/format';
import { useAppStore } from '@/state/appContext';
import { spacing } from '@/theme/tokens';

import { WeekDays } from './WeekDays';
import { AppText } from '../ui/AppText';
import { Card, Divider } from '../ui/Card';
import { IconTile } from '../ui/IconTile';

export function StreakCard() {
  const streak = useAppStore('history', (state) => state.streak);
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={Flame} tone={streak.current > 0 ? 'warning' : 'neutral'} />
        <StreakLength label="Current streak" dayCount={streak.current} />
        <StreakLength label="Longest streak" dayCount={streak.longest} align="right" />
      </View>
      <Divider />
      <WeekDays />
    </Card>
  );
}

interface StreakLengthProps {
  label: string;
  dayCount: number;
  align?: 'right';
}

function StreakLength({ label, dayCount, align }: StreakLengthProps) {
  const value = formatCount(dayCount, 'day');
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.length}>
      <AppText variant="subheading" align={align}>
        {value}
      </AppText>
      <AppText variant="caption" color="textMuted" align={align}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  length: { flex: 1 },
});
