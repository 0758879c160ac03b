import { expect, test } from './support/app';
import {
  completeChallenge,
  completeFreeWorkout,
  expectRepCount,
  holdUntilReady,
  openSetup,
  playMovements,
  startChallenge,
  startFreeWorkout,
} from './support/workout';
import { holdPose, performReps } from '../../dev/athlete/movements';

test('a whole challenge is spoken and needs no touch', async ({ app }) => {
  await app.open();
  await openSetup(app, '1-minute challenge');

  await playMovements(app, [
    holdPose(2000, { stance: 'standing' }),
    holdPose(4500),
    performReps(3),
    holdPose(55_000),
  ]);

  await app.expectMetric('Reps', '3');
  expect((await app.readDeviceLog()).spokenTexts.join(' | ')).toBe(
    'Get into a plank | Ready 3 | 2 | 1 | Go | 1 | 2 | 3 | 30 seconds left | 10 seconds left | Time. 3 reps',
  );
});

test('choosing Beeps in Profile replaces the voice', async ({ app, page }) => {
  await app.open({ path: '/profile' });
  await page.getByRole('tab', { name: 'Beeps' }).click();
  await app.openTab('Home');

  await completeFreeWorkout(app, 2);

  expect(await app.readDeviceLog()).toMatchObject({
    spokenTexts: [],
    tones: ['start', 'rep', 'rep', 'finish'],
  });
});

test('a refused attempt is corrected on screen and aloud', async ({ app }) => {
  await app.open();
  await startFreeWorkout(app);

  await playMovements(app, [performReps(3, { topAngle: 130 })]);

  await expect(app.getText('Straighten your arms')).toBeVisible();
  expect((await app.readDeviceLog()).spokenTexts).toEqual(['Ready', 'Straighten your arms']);
});

test('the depth gauge is half full halfway down', async ({ app, page }) => {
  await app.open();
  await startFreeWorkout(app);

  await playMovements(app, [holdPose(500, { elbowAngle: 125 })]);

  const fill = page.getByTestId('depth-fill');
  const { height } = await fill.boundingBox();
  await expect(fill).toHaveCSS('transform', `matrix(1, 0, 0, 1, 0, ${-height / 2})`);
});

test('a plank cancels the visible finish countdown', async ({ app }) => {
  await app.open();
  await startFreeWorkout(app);

  await playMovements(app, [performReps(1), holdPose(4000, { stance: 'standing' })]);
  await expect(app.getText('Finishing in 3')).toBeVisible();
  await playMovements(app, [holdPose(6000), performReps(1)]);

  await expectRepCount(app, 2);
});

test('a challenge shows the lead over the personal best', async ({ app }) => {
  await app.open();
  await completeChallenge(app, 10);
  await app.tapButton('Save');
  await startChallenge(app);

  await playMovements(app, [performReps(3)]);
  await expect(app.getText('3 behind best')).toBeVisible();

  await playMovements(app, [performReps(9)]);
  await expect(app.getText('2 ahead of best')).toBeVisible();
});

test('knee push-ups are offered, counted and labelled', async ({ app, page }) => {
  await app.open();
  await startFreeWorkout(app);
  await playMovements(app, [performReps(2)], { stance: 'knees' });

  await app.tapButton('Count knee push-ups');
  await holdUntilReady(app, { stance: 'knees' });
  await playMovements(app, [performReps(3)], { stance: 'knees' });
  await expect(app.getText('Knee push-ups')).toBeVisible();
  await app.tapButton('End');
  await app.tapButton('Save');

  await app.expectMetric('Reps today', '3');
  await app.openTab('Stats');
  await expect(page.getByTestId('session-row')).toContainText('Knee');
});

test('knee push-ups stay on offer after a hands-free finish with no reps', async ({ app }) => {
  await app.open();
  await startFreeWorkout(app);
  await playMovements(app, [
    performReps(2, { stance: 'knees' }),
    holdPose(7000, { stance: 'standing' }),
  ]);
  await expect(app.getText('No reps counted')).toBeVisible();

  await app.tapButton('Count knee push-ups');

  await expect(app.getText('Knee push-ups')).toBeVisible();
});
