import { expect, test } from './support/app';
import { expectRepCount, playMovements, startChallenge, startFreeWorkout } from './support/workout';
import { holdPose, performReps } from '../../dev/athlete/movements';

test('acceptance 3: 170→80→170 counts one rep and shows Down, then Up', async ({ app, page }) => {
  await app.open();
  await startFreeWorkout(app);

  await playMovements(app, [holdPose(300, { elbowAngle: 170 }), holdPose(500, { elbowAngle: 80 })]);
  await expect(page.getByTestId('position')).toHaveText('Down');
  await expectRepCount(app, 0);

  await playMovements(app, [holdPose(300, { elbowAngle: 170 })]);
  await expect(page.getByTestId('position')).toHaveText('Up');
  await expectRepCount(app, 1);
});

test('acceptance 4: 170→110→170 counts nothing', async ({ app }) => {
  await app.open();
  await startFreeWorkout(app);

  await playMovements(app, [performReps(3, { bottomAngle: 110 })]);

  await expect(app.getText('Go lower')).toBeVisible();
  await expectRepCount(app, 0);
});

test('acceptance 5: a body line 40° off straight counts nothing', async ({ app }) => {
  await app.open();
  await startFreeWorkout(app);

  await playMovements(app, [performReps(3, { bodyLineDeviation: 40 })]);

  await expect(app.getText('Lift your hips')).toBeVisible();
  await expectRepCount(app, 0);
});

test('acceptance 6: five left-facing reps count 5 and show L', async ({ app, page }) => {
  await app.open();
  await startFreeWorkout(app, { facing: 'left' });

  await playMovements(app, [performReps(5)], { facing: 'left' });

  await expectRepCount(app, 5);
  await expect(page.getByTestId('side')).toHaveText('L');
});

test('acceptance 7: a twelfth rep that finishes at 60.5 s leaves 11 on Summary', async ({
  app,
}) => {
  await app.open();
  await startChallenge(app);

  await playMovements(app, [
    performReps(11),
    holdPose(37_500),
    holdPose(1000, { elbowAngle: 80 }),
    holdPose(500),
  ]);

  await app.expectMetric('Reps', '11');
  await app.expectMetric('Duration', '1:00');
});
