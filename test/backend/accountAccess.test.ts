import { randomUUID } from 'node:crypto';

import {
  clearDatabase,
  createEmail,
  createSession,
  dumpDatabase,
  fetchBoard,
  matchReason,
  postSession,
} from './support/database';
import { readLatestCode } from '../../dev/firebase/inbox';
import { createAthlete, runFunction } from '../../dev/firebase/serverAccess';
import { auth, firestore } from '../../functions/src/admin';

const NOON = '2026-06-03T12:00:00Z';

let email;
let uid;

const REQUEST_FACTORIES = {
  claimNickname: () => ({ nickname: 'late_claim' }),
  postSession: () => ({ session: createSession(uid, '2026-06-04T12:00:00Z'), detail: null }),
  deleteSession: () => ({ sessionId: randomUUID() }),
  getLeaderboard: () => ({ board: 'all', periodKey: 'all' }),
};

const deleteAccount = () => runFunction('deleteAccount', {}, { uid });

async function interruptDeletion() {
  jest.spyOn(firestore, 'recursiveDelete').mockRejectedValueOnce(new Error('Deadline exceeded'));
  await expect(deleteAccount()).rejects.toThrow('Deadline exceeded');
}

beforeEach(async () => {
  await clearDatabase();
  email = createEmail();
  uid = await createAthlete({ email });
  await postSession(createSession(uid, NOON, { mode: 'challenge' }));
  await runFunction('deleteSession', { sessionId: randomUUID() }, { uid });
  await runFunction('claimNickname', { nickname: 'leaving' }, { uid });
});

afterEach(() => jest.restoreAllMocks());

test.each([...Object.keys(REQUEST_FACTORIES), 'deleteAccount'])(
  '%s refuses a guest',
  async (name) => {
    await expect(runFunction(name, REQUEST_FACTORIES[name]?.() ?? {})).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  },
);

test('deletion leaves no document and no user', async () => {
  await deleteAccount();

  expect(await dumpDatabase()).toEqual({});
  await expect(auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test('deletion keeps the entries of other athletes', async () => {
  const otherUid = await createAthlete();
  await postSession(createSession(otherUid, NOON, { reps: 7 }));

  await deleteAccount();

  expect((await fetchBoard(otherUid)).rows).toMatchObject([{ value: 7, isMe: true }]);
});

test.each(Object.entries(REQUEST_FACTORIES))(
  '%s with the token of a deleted account creates nothing',
  async (name, createRequest) => {
    await deleteAccount();

    await expect(runFunction(name, createRequest(), { uid })).rejects.toMatchObject(
      matchReason('account-deleted'),
    );
    expect(await dumpDatabase()).toEqual({});
  },
);

test('a partly deleted account accepts no session', async () => {
  await interruptDeletion();

  await expect(
    runFunction('postSession', REQUEST_FACTORIES.postSession(), { uid }),
  ).rejects.toMatchObject(matchReason('account-deleted'));
});

test('a second call finishes an interrupted deletion', async () => {
  await interruptDeletion();

  await deleteAccount();

  expect(await dumpDatabase()).toEqual({});
});

test('signing in finishes an interrupted deletion and creates a new account', async () => {
  await interruptDeletion();
  await runFunction('requestCode', { email });

  const code = await readLatestCode(email);
  const { profile } = await runFunction('verifyCode', { email, code, isAnonymous: false });

  expect(profile.id).not.toBe(uid);
  expect(JSON.stringify(await dumpDatabase())).not.toContain(uid);
});
