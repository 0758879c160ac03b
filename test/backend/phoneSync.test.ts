import { clearDatabase, createEmail, dumpDatabase, fetchOwnValues } from './support/database';
import {
  dropRequest,
  interceptRequests,
  isAuthRequest,
  refuseIdToken,
  refuseRefreshToken,
  restoreNetwork,
} from './support/network';
import { restartPhone, signIn, startPhone, stopAllPhones } from './support/phone';
import { waitUntil } from './support/waitUntil';
import { readLatestCode } from '../../dev/firebase/inbox';
import { createSampleHistory } from '../../dev/history/sampleHistory';

const NOON = '2026-06-03T12:00:00Z';

let email;
let phone;

function waitForSyncedCount(targetPhone, sessionCount) {
  return waitUntil(() =>
    expect(targetPhone.listSyncStates()).toEqual(Array(sessionCount).fill('synced')),
  );
}

const waitForSyncFailure = () => waitUntil(() => expect(phone.account.hasSyncFailed).toBe(true));

beforeEach(async () => {
  await clearDatabase();
  email = createEmail();
  phone = await signIn(startPhone(), email);
});

afterEach(async () => {
  restoreNetwork();
  await stopAllPhones();
});

test('an athlete who restarts offline is still signed in', async () => {
  interceptRequests(dropRequest);
  phone = await restartPhone(phone);
  phone.saveSessionAt(NOON);
  await waitForSyncFailure();
  expect(phone.account.status).toBe('signed-in');

  restoreNetwork();
  phone.emitEvent('reconnect');

  await waitForSyncedCount(phone, 1);
});

test('a revoked token and a new sign-in leave three sessions, each posted once', async () => {
  phone.saveSessionAt('2026-06-03T10:00:00Z', { reps: 1 });
  phone.saveSessionAt('2026-06-03T11:00:00Z', { reps: 10 });
  await waitForSyncedCount(phone, 2);
  interceptRequests((url) => (isAuthRequest(url) ? refuseRefreshToken() : refuseIdToken()));
  phone.saveSessionAt(NOON, { reps: 100 });
  await waitUntil(() => expect(phone.account.status).toBe('expired'));
  expect(phone.listSyncStates()).toEqual(['synced', 'synced', 'pending']);

  restoreNetwork();
  await signIn(phone, email);

  await waitForSyncedCount(phone, 3);
  expect(await fetchOwnValues(phone.getProfile().id, NOON)).toMatchObject({
    day: 111,
    week: 111,
    all: 111,
  });
});

test('a captive portal leaves a session pending', async () => {
  interceptRequests(async () => new Response('<html>Accept the terms to continue</html>'));
  phone = await restartPhone(phone);

  phone.saveSessionAt(NOON);

  await waitForSyncFailure();
  expect(phone.listSyncStates()).toEqual(['pending']);
  expect(phone.account.status).toBe('signed-in');
});

test('a code still works after the token exchange failed', async () => {
  const newPhone = startPhone();
  const newEmail = createEmail();
  await newPhone.account.requestCode(newEmail);
  const code = await readLatestCode(newEmail);
  interceptRequests((url, sendRequest) => (isAuthRequest(url) ? dropRequest() : sendRequest()));
  await expect(newPhone.account.signIn(newEmail, code)).rejects.toMatchObject({
    reason: 'unreachable',
  });

  restoreNetwork();
  await newPhone.account.signIn(newEmail, code);

  expect(newPhone.account.status).toBe('signed-in');
});

test('a second phone restores more than one page of sessions, with their details', async () => {
  const profileId = phone.getProfile().id;
  const records = createSampleHistory({ sessionCount: 105, profileId, nowMs: Date.now(), seed: 1 });
  phone.sessionRepository.saveRecords(records);
  await waitForSyncedCount(phone, 105);

  const secondPhone = await signIn(startPhone(), email);

  await waitForSyncedCount(secondPhone, 105);
  expect(secondPhone.listSessions()).toEqual(phone.listSessions());
  const restoredDetails = records.map(({ session }) =>
    secondPhone.sessionRepository.readDetail(session.id),
  );
  expect(restoredDetails).toEqual(records.map((record) => record.detail));
});

test('a phone that outlives its account keeps its session and re-creates nothing', async () => {
  const accountId = phone.getProfile().id;
  const secondPhone = await signIn(startPhone(), email);
  await secondPhone.account.deleteAccount({ keepsLocalData: false });

  phone.saveSessionAt(NOON);

  await waitUntil(() => expect(phone.account.status).toBe('deleted'));
  await expect(phone.account.setAnonymous(true)).rejects.toThrow();
  expect(phone.listSyncStates()).toEqual(['pending']);
  expect(JSON.stringify(await dumpDatabase())).not.toMatch(new RegExp(`${accountId}|${email}`));
});
