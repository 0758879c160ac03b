import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/domain/format';
import { formatDay } from '@/domain/history/labels';
import { useAppStore } from '@/state/appContext';
import { spacing } from '@/theme/tokens';

import { InlineMetric } from './InlineMetric';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { IconTile } from '../ui/IconTile';
import { ThemedText } from '../ui/ThemedText';

export function PersonalBestCard() {
  const today = useAppStore('history', (state) => state.today);
  const personalBest = useAppStore('history', (state) => state.personalBest);
  return (
    <Card style={styles.card}>
      <IconTile icon={Trophy} tone={personalBest ? 'primary' : 'neutral'} />
      <InlineMetric
        label="Personal best"
        value={personalBest ? formatCount(personalBest.reps, 'rep') : 'None yet'}
      />
      <View style={styles.details}>
        <Chip label="1 minute" />
        {personalBest && (
          <ThemedText variant="caption" color="textMuted" align="right">
            {formatDay(personalBest.localDate, today)}
          </ThemedText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  details: { flexGrow: 1, alignItems: 'flex-end', gap: spacing.xxs },
});
