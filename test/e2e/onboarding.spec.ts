import { expect, test, type AppDriver } from './support/app';

const FIRST_LAUNCH = {
  settings: { isOnboarded: false },
  devSettings: { cameraPermission: 'undetermined' },
} as const;

async function openLastCard(app: AppDriver) {
  await app.tapButton('Next');
  await app.tapButton('Next');
}

test('onboarding shows three accessible cards', async ({ app }) => {
  await app.open(FIRST_LAUNCH);

  await expect(app.getText(/floor level, about 2 m away/)).toBeVisible();
  await app.tapButton('Next');
  await expect(app.getText(/No video is stored/)).toBeVisible();
  await app.tapButton('Next');
  await expect(app.getText(/go anonymous/)).toBeVisible();
  await app.expectAccessible();
});

test('onboarding appears on the first launch only', async ({ app, page }) => {
  await app.open(FIRST_LAUNCH);
  await openLastCard(app);
  await app.tapButton('Continue');
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();

  await app.restart('/onboarding');

  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
});

test('the anonymous choice carries over to Profile', async ({ app, page }) => {
  await app.open(FIRST_LAUNCH);
  await openLastCard(app);

  await page.getByRole('switch', { name: 'Anonymous' }).click();
  await app.tapButton('Continue');
  await app.openTab('Profile');

  await expect(page.getByRole('switch', { name: 'Anonymous' })).toBeChecked();
});
