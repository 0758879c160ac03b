import { expect, test, type AppDriver } from './support/app';
import {
  expectRepCount,
  holdUntilReady,
  openSetup,
  playMovements,
  startChallenge,
  startFreeWorkout,
} from './support/workout';
import { createPoseFrames, holdPose, performReps } from '../../dev/athlete/movements';

function failCamera(app: AppDriver, failure: string) {
  return app.page.evaluate((value) => window.upcountDev.failCamera(value), failure);
}

async function expectWakeLockCount(app: AppDriver, expectedCount: number) {
  await expect.poll(async () => (await app.readDeviceLog()).wakeLockCount).toBe(expectedCount);
}

test('acceptance 2: a denied permission shows a settings banner and no preview', async ({
  app,
  page,
}) => {
  await app.open({ devSettings: { cameraPermission: 'denied' } });

  await app.tapButton('Free workout');
  await app.tapButton('Open settings');

  expect((await app.readDeviceLog()).settingsOpenCount).toBe(1);
  await expect(page.getByTestId('camera-preview')).toHaveCount(0);
});

test('setup names what is wrong with the view', async ({ app }) => {
  await app.open();
  await openSetup(app, 'Free workout');

  await playMovements(app, [holdPose(500, { confidence: 0 })]);
  await expect(app.getText('Step back')).toBeVisible();

  const faceOnFrames = createPoseFrames([holdPose(500, { stance: 'standing' })], { startMs: 40 });
  faceOnFrames.forEach((frame) => (frame.right.shoulder.x += 0.3));
  await app.feedPoses(faceOnFrames);
  await expect(app.getText('Turn sideways')).toBeVisible();

  await playMovements(app, [holdPose(500, { stance: 'standing' })]);
  await expect(app.getText('Get into a plank')).toBeVisible();
  await app.expectAccessible();
});

test('a paused free workout resumes through "Ready"', async ({ app }) => {
  await app.open();
  await startFreeWorkout(app);
  await playMovements(app, [performReps(2)]);

  await app.setAppState('background');
  await app.setAppState('foreground');
  await expect(app.getText('Paused at 2 reps')).toBeVisible();
  await holdUntilReady(app);
  await playMovements(app, [performReps(1)]);

  await expectRepCount(app, 3);
  await app.expectAccessible();
});

test('a busy camera shows an error, then Home offers the reps', async ({ app }) => {
  await app.open();
  await startFreeWorkout(app);
  await playMovements(app, [performReps(4)]);

  await failCamera(app, 'busy');
  await expect(app.getText('The camera is busy')).toBeVisible();
  await app.expectAccessible();
  await app.tapButton('Back to Home');

  await expect(app.getText('4 reps not saved yet')).toBeVisible();
});

test('the reps of a killed app can be saved at the next launch', async ({ app }) => {
  await app.open();
  await startFreeWorkout(app);
  await playMovements(app, [performReps(4)]);

  await app.restart();
  await app.tapButton('Review and save');
  await app.tapButton('Save');

  await app.expectMetric('Reps today', '4');
});

test('going back during a free workout keeps its reps', async ({ app, page }) => {
  await app.open();
  await startFreeWorkout(app);
  await playMovements(app, [performReps(4)]);

  await page.goBack();

  await expect(app.getText('4 reps not saved yet')).toBeVisible();
});

test('the screen stays awake for 64 s without a touch', async ({ app }) => {
  await app.open();
  await startFreeWorkout(app);

  await playMovements(app, [performReps(32)]);

  await expectRepCount(app, 32);
  await expectWakeLockCount(app, 1);
});

const CHALLENGE_EXITS = {
  'the timer runs out': (app: AppDriver) => app.advanceTime(61_000),
  'the app goes to the background': (app: AppDriver) => app.setAppState('background'),
  'the camera fails': (app: AppDriver) => failCamera(app, 'permission-revoked'),
  'the athlete stops': async (app: AppDriver) => {
    await app.tapButton('Stop');
    await app.tapDialogButton('Stop challenge');
  },
};

for (const [description, exitChallenge] of Object.entries(CHALLENGE_EXITS)) {
  test(`the wake lock is released when ${description}`, async ({ app }) => {
    await app.open();
    await startChallenge(app);

    await exitChallenge(app);

    await expectWakeLockCount(app, 0);
  });
}

test('Cancel returns to Home and releases the wake lock', async ({ app }) => {
  await app.open();
  await openSetup(app, 'Free workout');

  await app.tapButton('Cancel');

  await app.expectMetric('Reps today', '0');
  await expectWakeLockCount(app, 0);
});

test('a frame that changes no count or label causes no React render', async ({ app, page }) => {
  await page.addInitScript(() => {
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => (window.commitCount += 1),
    };
  });
  const readCommitCount = () =>
    page.evaluate(
      () => new Promise((resolve) => requestIdleCallback(() => resolve(window.commitCount))),
    );
  await app.open();
  await startFreeWorkout(app);
  await playMovements(app, [performReps(1)]);
  await expectRepCount(app, 1);
  const initialCommitCount = await readCommitCount();

  await playMovements(app, [performReps(5, { bottomAngle: 150 })]);
  expect(await readCommitCount()).toBe(initialCommitCount);

  await playMovements(app, [performReps(1)]);
  expect(await readCommitCount()).toBeGreaterThan(initialCommitCount);
});
