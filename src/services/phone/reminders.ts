import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminder, ReminderScheduler } from '../deviceServices';

const CHANNEL_ID = 'daily-reminder';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function replaceNotifications(reminders: readonly Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await createAndroidChannel();
  for (const { date, title, body } of reminders) {
    // iOS rejects a trigger date in the past.
    if (date.getTime() <= Date.now()) continue;
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      },
    });
  }
}

/** Schedules local notifications. The app never registers for push. */
export function createPhoneReminders(): ReminderScheduler {
  let previousReplacement: Promise<void> = Promise.resolve();

  return {
    async requestPermission() {
      // Android 13 shows the permission prompt only once a channel exists.
      await createAndroidChannel();
      const { granted } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return granted;
    },
    replaceReminders(reminders) {
      const replacement = previousReplacement.then(() => replaceNotifications(reminders));
      // The caller receives the rejection; later replacements still run.
      previousReplacement = replacement.catch(() => undefined);
      return replacement;
    },
  };
}
