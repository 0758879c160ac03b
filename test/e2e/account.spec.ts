import {
  createEmail,
  createUniqueName,
  enterDeliveredCode,
  getBoardTab,
  openSignIn,
  saveNickname,
  signIn,
  submitEmail,
} from './support/account';
import { expect, test } from './support/app';
import { completeFreeWorkout } from './support/workout';
import { readLatestCode } from '../../dev/firebase/inbox';
import { clearSendLimits, createAthlete, runFunction } from '../../dev/firebase/serverAccess';
import { createRecordAt } from '../support/historyRecords';

const EARLIER_TIME = '2025-06-03T12:00:00Z';

test('a guest is invited to sign in', async ({ app }) => {
  await app.open({ path: '/leaderboard' });

  await expect(app.getText('See where you rank')).toBeVisible();
  await app.expectAccessible();
});

test('a guest makes no request', async ({ app, page, baseURL }) => {
  const requestOrigins = new Set<string>();
  page.on('request', (request) => requestOrigins.add(new URL(request.url()).origin));

  await app.open({ path: '/leaderboard' });

  await expect(app.getText('See where you rank')).toBeVisible();
  expect([...requestOrigins]).toEqual([baseURL]);
});

test('a network failure keeps the typed address for a retry', async ({ app, page, context }) => {
  const email = createEmail();
  await app.open();
  await openSignIn(app);

  await context.setOffline(true);
  await submitEmail(app, email.toUpperCase());
  await expect(page.getByRole('alert')).toContainText('Check your connection and try again');
  await app.expectAccessible();

  await context.setOffline(false);
  await app.tapButton('Send code');
  await expect(app.getText(`We sent a code to ${email}`)).toBeVisible();
});

test('a wrong code shows an error under the field', async ({ app, page }) => {
  const email = createEmail();
  await app.open();
  await openSignIn(app);
  await submitEmail(app, email);
  await expect(app.getText(/^Send a new code in/)).toBeVisible();

  const wrongCode = (await readLatestCode(email)) === '000000' ? '000 001' : '000 000';
  await page.getByLabel('6-digit code').fill(wrongCode);
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
  await app.expectAccessible();
});

test('a new code can be sent once the cooldown ends', async ({ app }) => {
  const email = createEmail();
  await app.open();
  await openSignIn(app);
  await submitEmail(app, email);
  await expect(app.getText(/^Send a new code in/)).toBeVisible();

  await clearSendLimits();
  await app.updateDevSettings({ clockOffsetMs: 60_000 });
  await app.tapButton('Send a new code');
  await expect(app.getText(`We sent a new code to ${email}`)).toBeVisible();
  await enterDeliveredCode(app, email);
  await expect(getBoardTab(app, 'Today')).toBeVisible();
});

test('acceptance 12: a session saved offline is pending, then synced', async ({
  app,
  page,
  context,
}) => {
  await app.open();
  await signIn(app);
  await app.openTab('Home');

  await context.setOffline(true);
  await completeFreeWorkout(app, 3);
  await app.tapButton('Save');
  await app.openTab('Stats');
  await expect(page.getByTestId('session-row')).toContainText('Pending');

  await app.setAppState('background');
  await context.setOffline(false);
  await app.setAppState('foreground');
  await expect(page.getByTestId('session-row')).toContainText('Synced');
});

test('a nickname that another athlete has shows "Nickname taken"', async ({ app, page }) => {
  const nickname = createUniqueName();
  await runFunction('claimNickname', { nickname }, { uid: await createAthlete() });
  await app.open();
  await signIn(app);

  await saveNickname(app, nickname.toUpperCase());

  await expect(page.getByRole('alert')).toHaveText('Nickname taken');
  await app.expectAccessible();
});

test.describe('an account with a session from its time as a guest', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open();
    await app.seedSessions([createRecordAt(EARLIER_TIME)]);
    await signIn(app);
    await app.openTab('Stats');
    await expect(page.getByTestId('session-row')).toContainText('Synced');
    await app.openTab('Profile');
  });

  test('hides it at sign-out', async ({ app, page }) => {
    await app.tapButton('Sign out');
    await app.tapDialogButton('Sign out');

    await expect(app.getText('Guest')).toBeVisible();
    await app.openTab('Stats');
    await expect(page.getByTestId('session-row')).toHaveCount(0);
  });

  test('can keep it on the phone at deletion', async ({ app, page }) => {
    await app.tapButton('Delete account');
    await app.tapDialogButton('Delete, keep sessions');

    await expect(app.getText('Guest')).toBeVisible();
    await app.openTab('Stats');
    await expect(page.getByTestId('session-row')).toContainText('On this phone');
  });
});
