import { performReps } from '../../dev/athlete/movements';
import { createRecordAt } from '../support/historyRecords';
import { expect, test } from './support/app';
import { openWithHistory } from './support/history';
import {
  completeChallenge,
  expectRepCount,
  playMovements,
  startChallenge,
} from './support/workout';

const PREVIOUS_BEST = createRecordAt('2025-06-01T12:00', { mode: 'challenge', reps: 20 });

test('acceptance 8: an interrupted challenge does not appear in Stats', async ({ app, page }) => {
  await openWithHistory(app, '/', [PREVIOUS_BEST]);
  await startChallenge(app);
  await playMovements(app, [performReps(3)]);
  await expectRepCount(app, 3);

  await app.setAppState('background');
  await app.setAppState('foreground');
  await app.restart();

  await app.expectMetric('Reps today', '0');
  await expect(app.getText(/not saved yet/)).toBeHidden();
  await app.openTab('Stats');
  await app.expectMetric('All-time reps', '20');
  await expect(page.getByTestId('session-row')).toHaveCount(1);
});

test('acceptance 9: a challenge of 25 over a best of 20 shows the badge, then 25 on Home', async ({
  app,
}) => {
  await openWithHistory(app, '/', [PREVIOUS_BEST]);
  await app.expectMetric('Personal best', '20 reps');

  await completeChallenge(app, 25);
  await expect(app.getText('New personal best')).toBeVisible();
  await app.tapButton('Save');

  await app.expectMetric('Personal best', '25 reps');
});
