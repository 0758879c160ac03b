import {
  createEmail,
  createUniqueName,
  getBoardTab,
  getPinnedRow,
  saveNickname,
  signIn,
} from './support/account';
import { expect, test } from './support/app';
import { completeChallenge } from './support/workout';
import { createAthlete, runFunction } from '../../dev/firebase/serverAccess';
import { createRecordAt } from '../support/historyRecords';

let anonLabel;

test.beforeEach(async ({ app }) => {
  const email = createEmail();
  anonLabel = `Athlete-${createUniqueName()}`;
  await createAthlete({ email, anonLabel });
  await app.open();
  await app.seedSessions([createRecordAt('2025-06-03T12:00:00Z', { mode: 'challenge', reps: 20 })]);
  await signIn(app, email);
  await getBoardTab(app, '1-minute record').click();
  await expect(getPinnedRow(app)).toHaveAccessibleName(/, 20 reps/);
});

test('acceptance 9: a new personal best shows its badge and reaches the leaderboard once online', async ({
  app,
  context,
}) => {
  await context.setOffline(true);
  await app.openTab('Home');
  await completeChallenge(app, 25);
  await expect(app.getText('New personal best')).toBeVisible();
  await app.tapButton('Save');
  await app.expectMetric('Personal best', '25 reps');
  await expect(app.getText('You’ll get your world rank once you’re online')).toBeVisible();

  await context.setOffline(false);
  await app.tapButton(/^World rank #\d+$/);

  await expect(getBoardTab(app, '1-minute record')).toHaveAttribute('aria-selected', 'true');
  await expect(getPinnedRow(app)).toHaveAccessibleName(/, 25 reps/);
});

test('acceptance 11: Anonymous shows the label instead of the nickname', async ({ app, page }) => {
  const nickname = createUniqueName();
  const viewer = { uid: await createAthlete() };
  const fetchViewerBoard = async () =>
    JSON.stringify(
      await runFunction('getLeaderboard', { board: 'challenge', periodKey: 'all' }, viewer),
    );
  await saveNickname(app, nickname);
  await expect.poll(fetchViewerBoard).toContain(nickname);

  await page.getByRole('switch', { name: 'Anonymous' }).click();
  await app.openTab('Leaderboard');
  await app.tapButton('Refresh');

  await expect(getPinnedRow(app)).toContainText(anonLabel);
  await expect(page.getByRole('group', { name: nickname })).toHaveCount(0);
  await expect.poll(fetchViewerBoard).not.toContain(nickname);
});

test.describe('after a restart with the server unreachable', () => {
  test.beforeEach(async ({ page, baseURL }) => {
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => route.abort(),
    );
  });

  test('a cached board shows with its time', async ({ app }) => {
    await app.restart('/leaderboard?board=challenge');

    await expect(app.getText(/^Offline, updated .*\d:\d\d [AP]M$/)).toBeVisible();
    await expect(getPinnedRow(app)).toHaveAccessibleName(/, 20 reps/);
    await app.expectAccessible();
  });

  test('an uncached board shows an error', async ({ app }) => {
    await app.restart('/leaderboard?board=all');

    await expect(app.getText('Can’t load this board')).toBeVisible();
  });
});
