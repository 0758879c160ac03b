import { expect, test } from './support/app';

test('pixels go through the real model to a saved set, with no touch until Summary', async ({
  app,
  page,
}) => {
  await app.open({ devSettings: { source: 'athlete', repsPerMinute: 15, repLimit: 3 } });
  await app.tapButton('Free workout');

  await expect(page.getByTestId('rep-count')).toHaveText('3', { timeout: 60_000 });
  await app.updateDevSettings({ activity: 'standing' });
  await app.expectMetric('Reps', '3');
  await app.tapButton('Save');

  await app.restart();
  await app.expectMetric('Reps today', '3');
});
