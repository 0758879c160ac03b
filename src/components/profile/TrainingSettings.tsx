import Sprout from 'lucide-react-native/icons/sprout';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '@/state/appContext';
import { spacing } from '@/theme/tokens';

import { DailyGoalRow } from './DailyGoalRow';
import { ReminderRows } from './ReminderRows';
import { ListCard } from '../ui/Card';
import { ListRow, SwitchListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { SegmentedTabs } from '../ui/SegmentedTabs';

const SOUND_OPTIONS = [
  { value: 'voice', label: 'Voice' },
  { value: 'beeps', label: 'Beeps' },
  { value: 'silent', label: 'Silent' },
] as const;

export function TrainingSettings() {
  const settings = useAppStore('settings', (state) => state.settings);
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);
  return (
    <Section title="Training">
      <ListCard>
        <View style={styles.sound}>
          <ListRow icon={Volume2} title="Sound" subtitle="Counts and corrections during a set" />
          <SegmentedTabs
            accessibilityLabel="Sound"
            options={SOUND_OPTIONS}
            value={settings.soundMode}
            onChange={(soundMode) => updateSettings({ soundMode })}
          />
        </View>
        <DailyGoalRow />
        <ReminderRows />
        <SwitchListRow
          icon={Sprout}
          title="Knee push-ups"
          subtitle="In free workouts. Not on leaderboards."
          value={settings.isKneeMode}
          onChange={(isKneeMode) => updateSettings({ isKneeMode })}
        />
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ sound: { paddingBottom: spacing.sm } });
