import { expect, test } from './support/app';
import {
  completeChallenge,
  completeFreeWorkout,
  playMovements,
  startFreeWorkout,
} from './support/workout';
import { performReps } from '../../dev/athlete/movements';
import { createRecordAt } from '../support/historyRecords';

test('Summary shows the reps, the duration and the average', async ({ app }) => {
  await app.open();

  await completeFreeWorkout(app, 10);

  await app.expectMetric('Duration', '0:20');
  await app.expectMetric('Average per rep', '2.0 s');
  await app.expectAccessible();
});

test('Discard asks first', async ({ app }) => {
  await app.open();
  await completeFreeWorkout(app, 3);

  await app.tapButton('Discard');
  await app.tapDialogButton('Cancel');
  await app.expectMetric('Reps', '3');

  await app.tapButton('Discard');
  await app.tapDialogButton('Discard');
  await app.expectMetric('Reps today', '0');
  await expect(app.getText(/not saved yet/)).toHaveCount(0);
});

test('a failed write shows an error and keeps the set on screen', async ({ app, page }) => {
  await app.open();
  await completeFreeWorkout(app, 3);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
  });

  await app.tapButton('Save');

  await expect(app.getText('Couldn’t save this set')).toBeVisible();
  await app.expectMetric('Reps', '3');
});

test('a workout with no reps says why and offers another try', async ({ app, page }) => {
  await app.open();
  await startFreeWorkout(app);
  await playMovements(app, [performReps(3, { bottomAngle: 110 })]);

  await app.tapButton('End');
  await expect(app.getText(/3 attempts didn’t count: too shallow/)).toBeVisible();
  await app.tapButton('Try again');

  await expect(page.getByTestId('camera-preview')).toBeVisible();
});

test('a challenge’s form report has 15-second splits and a tip from them', async ({ app }) => {
  await app.open();

  await completeChallenge(app, 20);

  await app.expectMetric('0–15 s', '15');
  await app.expectMetric('15–30 s', '5');
  await expect(app.getText(/15 in the first 15 seconds and 0 in the last/)).toBeVisible();
});

test('a session in Stats opens its form report', async ({ app, page }) => {
  await app.open();
  await startFreeWorkout(app);
  await playMovements(app, [performReps(2), performReps(1, { bodyLineDeviation: 40 })]);
  await app.tapButton('End');
  await app.tapButton('Save');

  await app.restart('/stats');
  await page.getByTestId('session-row').click();

  await app.expectMetric('Rep 2', '1.6 s, 80°');
  await app.expectMetric('Hips low', '1');
  await app.expectAccessible();
});

test('a double tap on End does not reach Save', async ({ app, page }) => {
  await page.clock.install();
  await app.open();
  await startFreeWorkout(app);
  await playMovements(app, [performReps(2)]);
  await page.clock.pauseAt(Date.now() + 60_000);

  await app.tapButton('End');
  await page.getByRole('button', { name: 'Save', exact: true }).click({ force: true });

  expect(
    await page.evaluate(() => window.upcountDev.app.sessionRepository.listSessions('local')),
  ).toEqual([]);
});

test('a link to another profile’s session opens Stats instead', async ({ app }) => {
  const record = createRecordAt('2025-06-03T12:00:00Z', { profileId: 'another-account' });
  await app.open();
  await app.seedSessions([record]);

  await app.restart(`/session/${record.session.id}`);

  await expect(app.getText('No sessions yet')).toBeVisible();
});
