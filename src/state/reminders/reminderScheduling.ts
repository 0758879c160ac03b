import { listReminderDates } from '@/domain/reminders';
import type { DeviceServices } from '@/services/deviceServices';

import type { HistoryStore } from '../history/historyStore';
import type { SettingsStore } from '../settingsStore';

const REMINDER_TEXT = {
  title: 'Time for push-ups',
  body: 'One set is all it takes to make today count.',
};

interface ReminderDependencies {
  services: Pick<DeviceServices, 'clock' | 'reminders' | 'systemEvents'>;
  settingsStore: SettingsStore;
  historyStore: HistoryStore;
}

/** Keeps the system's scheduled reminders in step with the settings and today's sets. */
export function startReminderScheduling({
  services,
  settingsStore,
  historyStore,
}: ReminderDependencies): void {
  function rescheduleReminders(): void {
    const dates = listReminderDates(
      settingsStore.getState().settings.reminder,
      services.clock.getWallTimeMs(),
      historyStore.getState().todayReps > 0,
    );
    services.reminders
      .replaceReminders(dates.map((date) => ({ date, ...REMINDER_TEXT })))
      .catch((error: unknown) =>
        console.warn('replaceReminders failed; it is retried on foreground', error),
      );
  }

  settingsStore.subscribe((state, previousState) => {
    if (state.settings.reminder !== previousState.settings.reminder) rescheduleReminders();
  });
  historyStore.subscribe((state, previousState) => {
    if (state.todayReps !== previousState.todayReps) rescheduleReminders();
  });
  // This extends the schedule and follows a change of time zone.
  services.systemEvents.onForeground(rescheduleReminders);
  rescheduleReminders();
}
