import Flame from 'lucide-react-native/icons/flame';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/domain/format';
import { useAppStore } from '@/state/appContext';
import { spacing } from '@/theme/tokens';

import { InlineMetric } from './InlineMetric';
import { WeekDays } from './WeekDays';
import { Card, Divider } from '../ui/Card';
import { IconTile } from '../ui/IconTile';

export function StreakCard() {
  const streak = useAppStore('history', (state) => state.streak);
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={Flame} tone={streak.current > 0 ? 'warning' : 'neutral'} />
        <InlineMetric label="Current streak" value={formatCount(streak.current, 'day')} />
        <InlineMetric
          label="Longest streak"
          value={formatCount(streak.longest, 'day')}
          align="right"
        />
      </View>
      <Divider />
      <WeekDays />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
