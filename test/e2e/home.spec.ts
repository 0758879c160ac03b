import { createRecordAt } from '../support/historyRecords';
import { expect, test } from './support/app';
import { getClockOffsetMs, openWithHistory } from './support/history';

test.use({ viewport: { width: 320, height: 568 } });

test('acceptance 1: a fresh install shows zeros and the first prompt', async ({ app, page }) => {
  await app.open();

  await app.expectMetric('Reps today', '0');
  await app.expectMetric('Current streak', '0 days');
  await app.expectMetric('Longest streak', '0 days');
  await app.expectMetric('Personal best', 'None yet');
  await expect(app.getText('Do your first push-up')).toBeVisible();
  for (const name of ['Free workout', '1-minute challenge']) {
    await expect(page.getByRole('button', { name })).toBeInViewport({ ratio: 1 });
  }
  await app.expectAccessible();
});

test('acceptance 10: a missed day resets the current streak and keeps the longest', async ({
  app,
}) => {
  await openWithHistory(
    app,
    '/',
    ['02', '03', '04'].map((day) => createRecordAt(`2025-06-${day}T12:00`)),
  );
  await app.expectMetric('Current streak', '3 days');

  await app.updateDevSettings({ clockOffsetMs: getClockOffsetMs('2025-06-06T18:00') });
  await app.restart();

  await app.expectMetric('Current streak', '0 days');
  await app.expectMetric('Longest streak', '3 days');
});

test('the goal ring fills with today’s reps until the goal is reached', async ({ app, page }) => {
  const ring = page.getByRole('progressbar', { name: 'Daily goal' });
  await openWithHistory(app, '/', [
    createRecordAt('2025-06-03T12:00', { reps: 50 }),
    createRecordAt('2025-06-04T12:00', { reps: 15 }),
  ]);
  await expect(ring).toHaveAttribute('aria-valuetext', '15 of 20 reps');
  await expect(ring).toContainText('75%');
  await expect(app.getText('5 reps to go')).toBeVisible();

  await app.seedSessions([createRecordAt('2025-06-04T13:00', { reps: 8 })]);

  await expect(app.getText('Goal reached')).toBeVisible();
  await expect(ring.locator('[stroke-dasharray]')).toHaveCSS('stroke-dashoffset', '0px');
});

test('Home shows each day of this week', async ({ app }) => {
  await openWithHistory(app, '/', [
    createRecordAt('2025-06-01T12:00'),
    createRecordAt('2025-06-03T12:00', { reps: 70 }),
  ]);

  await app.expectMetric('Tuesday', '70 reps');
  await app.expectMetric('Sunday', '0 reps');
});

test('Home shows the latest reward and progress to the next', async ({ app }) => {
  await openWithHistory(app, '/', [
    createRecordAt('2025-06-01T12:00', { mode: 'challenge', reps: 32 }),
    createRecordAt('2025-06-03T12:00', { reps: 70 }),
  ]);

  await app.expectMetric('Latest reward', '100 reps, 100 push-ups in total');
  await app.expectMetric('Next reward', '40 in a minute, 32 / 40');
  await app.expectAccessible();
});
