import { randomUUID } from 'node:crypto';

import { expect, type AppDriver } from './app';
import { readLatestCode } from '../../../dev/firebase/inbox';
import { clearSendLimits } from '../../../dev/firebase/serverAccess';

/** Tests share one back end, so each uses addresses and nicknames of its own. */
export function createUniqueName(): string {
  return `test_${randomUUID().slice(0, 8)}`;
}

export function createEmail(): string {
  return `${createUniqueName()}@example.com`;
}

export async function openSignIn(app: AppDriver) {
  // Every test has the same IP address, so together they would reach its send limit.
  await clearSendLimits();
  await app.openTab('Leaderboard');
  await app.tapButton('Sign in');
}

export async function submitEmail(app: AppDriver, email: string) {
  await app.page.getByLabel('E-mail address').fill(email);
  await app.tapButton('Send code');
}

export async function enterDeliveredCode(app: AppDriver, email: string) {
  await expect(app.getText('Check your e-mail')).toBeVisible();
  await app.page.getByLabel('6-digit code').fill(await readLatestCode(email));
}

/** Signs a guest in with the code from the delivered e-mail. Ends on the Leaderboard tab. */
export async function signIn(app: AppDriver, email = createEmail()) {
  await openSignIn(app);
  await submitEmail(app, email);
  await enterDeliveredCode(app, email);
  await expect(getBoardTab(app, 'Today')).toBeVisible();
}

export async function saveNickname(app: AppDriver, nickname: string) {
  await app.openTab('Profile');
  await app.page.getByRole('textbox', { name: 'Nickname' }).fill(nickname);
  await app.tapButton('Save nickname');
}

export function getBoardTab(app: AppDriver, name: string) {
  return app.page.getByRole('tablist', { name: 'Board' }).getByRole('tab', { name });
}

export function getPinnedRow(app: AppDriver) {
  return app.page.getByRole('group', { name: /^Your position/ });
}
