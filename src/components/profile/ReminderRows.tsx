import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';

import { useAppStore, useServices } from '@/state/appContext';
import { useSetReminderEnabled } from '@/state/reminders/useSetReminderEnabled';

import { ListRow, SwitchListRow } from '../ui/ListRow';

export function ReminderRows() {
  const { TimePicker } = useServices();
  const reminder = useAppStore('settings', (state) => state.settings.reminder);
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);
  const setReminderEnabled = useSetReminderEnabled();
  return (
    <>
      <SwitchListRow
        icon={Bell}
        title="Daily reminder"
        subtitle="Only on days without a set"
        value={reminder.isEnabled}
        onChange={setReminderEnabled}
      />
      {reminder.isEnabled && (
        <ListRow icon={Clock} title="Time">
          <TimePicker
            accessibilityLabel="Reminder time"
            hour={reminder.hour}
            minute={reminder.minute}
            onChange={(time) => updateSettings({ reminder: { ...reminder, ...time } })}
          />
        </ListRow>
      )}
    </>
  );
}
