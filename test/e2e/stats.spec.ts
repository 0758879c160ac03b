import type { Locator } from '@playwright/test';

import { createSampleHistory } from '../../dev/history/sampleHistory';
import { createRecordAt } from '../support/historyRecords';
import { expect, test } from './support/app';
import { NOW, openWithHistory } from './support/history';

const RECORDS = [
  createRecordAt('2025-06-01T09:00', { reps: 7, syncState: 'rejected' }),
  createRecordAt('2025-06-02T09:00', { reps: 10, variant: 'knee', syncState: 'synced' }),
  createRecordAt('2025-06-03T09:00', { reps: 25, mode: 'challenge', syncState: 'pending' }),
  createRecordAt('2025-06-04T09:00', { reps: 12 }),
];

async function swipeLeft(row: Locator) {
  const { mouse } = row.page();
  await row.hover();
  const { x, y, height } = await row.boundingBox();
  await mouse.down();
  await mouse.move(x + 90, y + height / 2, { steps: 10 });
  await mouse.up();
}

test('Stats with no sessions shows an illustration and leads to Home', async ({ app, page }) => {
  await app.open({ path: '/stats' });
  await expect(page.getByRole('img', { name: /empty chart/ })).toBeVisible();
  await app.expectAccessible();

  await app.tapButton('Choose a workout');

  await expect(page.getByRole('button', { name: 'Free workout' })).toBeVisible();
});

test('sessions are listed newest first, each with its sync state', async ({ app, page }) => {
  await openWithHistory(app, '/stats', RECORDS);

  await expect(page.getByTestId('session-row')).toHaveText([
    /12.*Free workout.*Today, 9:00 AM.*On this phone/,
    /25.*1-minute challenge.*Yesterday.*Pending/,
    /10.*Free workout.*Knee.*Mon, Jun 2.*Synced/,
    /7.*Free workout.*Sun, Jun 1.*Not ranked/,
  ]);
  await app.expectAccessible();
});

test('the segmented control switches between days, weeks and months', async ({ app, page }) => {
  await openWithHistory(app, '/stats', RECORDS);
  const chart = page.getByRole('slider', { name: 'Reps by' });
  await expect(chart).toHaveAttribute('aria-valuetext', 'Today: 12 reps');

  await page.getByRole('tab', { name: 'Week' }).click();
  await expect(chart).toHaveAttribute('aria-valuetext', 'This week: 47 reps');

  await page.getByRole('tab', { name: 'All-time' }).click();
  await expect(chart).toHaveAttribute('aria-valuetext', 'June 2025: 54 reps');
});

test('tapping the first bar shows the value of 13 days ago', async ({ app, page }) => {
  await openWithHistory(app, '/stats', [createRecordAt('2025-05-22T09:00', { reps: 33 })]);

  await page.getByRole('slider', { name: 'Reps by day' }).click({ position: { x: 40, y: 20 } });

  await expect(app.getText('Thu, May 22')).toBeVisible();
  await expect(app.getText('33 reps')).toBeVisible();
});

test('a chart of several years pages back to the first month and forward again', async ({
  app,
  page,
}) => {
  await openWithHistory(app, '/stats', [createRecordAt('2023-06-15T09:00', { reps: 33 })]);
  await page.getByRole('tab', { name: 'All-time' }).click();
  const chart = page.getByRole('slider', { name: 'Reps by month' });

  await app.tapButton('Reps by month: earlier');
  await expect(chart).toHaveAttribute('aria-valuetext', 'June 2023: 33 reps');

  await app.tapButton('Reps by month: later');
  await expect(chart).toHaveAttribute('aria-valuetext', 'June 2025: 0 reps');
});

test('swiping a session deletes it after confirmation and recomputes the totals', async ({
  app,
  page,
}) => {
  await openWithHistory(app, '/stats', RECORDS);
  await app.expectMetric('Longest streak', '4 days');

  await swipeLeft(page.getByTestId('session-row').nth(1));
  await app.tapDialogButton('Delete');

  await expect(page.getByTestId('session-row')).toHaveCount(3);
  await app.expectMetric('All-time reps', '29');
  await app.expectMetric('Longest streak', '2 days');
  await expect(app.getText('No results yet')).toBeVisible();
});

test('after a cancelled delete the session is kept and opens on a tap', async ({ app, page }) => {
  await openWithHistory(app, '/stats', RECORDS);
  const row = page.getByTestId('session-row').first();

  await swipeLeft(row);
  await app.tapDialogButton('Cancel');
  await app.expectMetric('All-time reps', '54');
  await row.click();

  await expect(page).toHaveURL(`/session/${RECORDS[3].session.id}`);
});

test('a long list scrolls to its oldest session without keeping every row', async ({
  app,
  page,
}) => {
  const sample = createSampleHistory({
    sessionCount: 120,
    profileId: 'local',
    nowMs: Date.parse(NOW),
    seed: 1,
  });
  await openWithHistory(app, '/stats', [createRecordAt('2020-01-15T09:00'), ...sample]);
  const rows = page.getByTestId('session-row');

  await rows.first().hover();
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 2000);
        return rows.last().textContent();
      },
      { intervals: [100], timeout: 60_000 },
    )
    .toContain('Jan 15, 2020');

  expect(await rows.count()).toBeLessThan(80);
});
