import { expect, test, type AppDriver } from './support/app';
import { completeFreeWorkout } from './support/workout';

test.use({ timezoneId: 'UTC' });

function openProfileAtNoon(app: AppDriver, devSettings = {}) {
  const clockOffsetMs = Date.parse('2026-06-03T12:00:00Z') - Date.now();
  return app.open({ path: '/profile', devSettings: { clockOffsetMs, ...devSettings } });
}

async function expectNextReminder(app: AppDriver, isoTime: string) {
  await expect
    .poll(async () => (await app.readDeviceLog()).reminders[0]?.date)
    .toEqual(new Date(isoTime));
}

test('the reminder is scheduled at the chosen time', async ({ app, page }) => {
  await openProfileAtNoon(app);
  expect((await app.readDeviceLog()).reminders).toEqual([]);

  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await page.getByLabel('Reminder time').fill('19:45');

  await expectNextReminder(app, '2026-06-03T19:45:00Z');
});

test('saving a set cancels today’s reminder', async ({ app, page }) => {
  await openProfileAtNoon(app);
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await app.openTab('Home');

  await completeFreeWorkout(app, 1);
  await app.tapButton('Save');

  await expectNextReminder(app, '2026-06-04T18:00:00Z');
});

test('the reminder stays off when notifications are denied', async ({ app, page }) => {
  await openProfileAtNoon(app, { areNotificationsAllowed: false });

  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await app.tapDialogButton('Not now');

  await expect(page.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
});
