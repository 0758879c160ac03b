import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPhoneReminders } from '../reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const HOUR_MS = 3_600_000;

let channelIds: string[];
let scheduledRequests;

function createReminder(title: string, delayMs = HOUR_MS) {
  return { date: new Date(Date.now() + delayMs), title, body: 'Keep your streak.' };
}

function getScheduledTitles(): string[] {
  return scheduledRequests.map((request) => request.content.title);
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  channelIds = [];
  scheduledRequests = [];
  Notifications.setNotificationChannelAsync.mockImplementation(async (id) => channelIds.push(id));
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    scheduledRequests.push(request),
  );
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () =>
    scheduledRequests.splice(0),
  );
});

it('creates the channel that Android 13 needs before it prompts', async () => {
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    granted: channelIds.length > 0,
  }));

  expect(await createPhoneReminders().requestPermission()).toBe(true);
});

it('schedules a reminder for its date on an existing channel', async () => {
  const reminder = createReminder('Today');

  await createPhoneReminders().replaceReminders([reminder]);

  expect(scheduledRequests).toMatchObject([
    {
      content: { title: 'Today', body: 'Keep your streak.' },
      trigger: { type: 'date', date: reminder.date, channelId: channelIds[0] },
    },
  ]);
});

it('skips a reminder whose time has passed', async () => {
  const reminders = [createReminder('Past', -1), createReminder('Future')];

  await createPhoneReminders().replaceReminders(reminders);

  expect(getScheduledTitles()).toEqual(['Future']);
});

it('keeps only the last of two overlapping replacements', async () => {
  const scheduler = createPhoneReminders();

  await Promise.all([
    scheduler.replaceReminders([createReminder('First'), createReminder('Second')]),
    scheduler.replaceReminders([createReminder('Last')]),
  ]);

  expect(getScheduledTitles()).toEqual(['Last']);
});

it('still replaces reminders after a replacement fails', async () => {
  const scheduler = createPhoneReminders();
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule'));
  await expect(scheduler.replaceReminders([createReminder('First')])).rejects.toThrow('Failed');

  await scheduler.replaceReminders([createReminder('Second')]);

  expect(getScheduledTitles()).toEqual(['Second']);
});
