import { expect, test } from './support/app';
import { playMovements, startFreeWorkout } from './support/workout';
import { performReps } from '../../dev/athlete/movements';

test.beforeEach(async ({ app, page }) => {
  await app.open();
  await startFreeWorkout(app);
  await playMovements(app, [performReps(3)]);
  await page.evaluate(() => {
    const { services, stores } = window.upcountDev.app;
    window.workingPreview = services.camera.Preview;
    services.camera.Preview = () => {
      throw new Error('Preview failed to render');
    };
    stores.settings.getState().updateSettings({ cameraFacing: 'back' });
  });
  await expect(app.getText('Something went wrong')).toBeVisible();
  app.consoleProblems.length = 0;
});

test('a crashed workout can be retried', async ({ app, page }) => {
  await page.evaluate(() => {
    window.upcountDev.app.services.camera.Preview = window.workingPreview;
  });

  await app.tapButton('Try again');

  await expect(page.getByTestId('camera-preview')).toBeVisible();
});

test('a crashed workout keeps its reps', async ({ app }) => {
  await app.tapButton('Back to Home');

  await expect(app.getText('3 reps not saved yet')).toBeVisible();
});
