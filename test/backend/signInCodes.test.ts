import crypto from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { Timestamp } from 'firebase-admin/firestore';

import { clearDatabase, createEmail, dumpDatabase, matchReason } from './support/database';
import { FUNCTION_SECRETS } from '../../dev/firebase/environment';
import { listEmails, readLatestCode } from '../../dev/firebase/inbox';
import { createAthlete, runFunction } from '../../dev/firebase/serverAccess';
import { auth } from '../../functions/src/admin';
import { sendHistories, signInCodes } from '../../functions/src/collections';

jest.mock('firebase-functions/logger');

const MINUTE_MS = 60_000;

let email;

const requestCode = (address = email, caller) =>
  runFunction('requestCode', { email: address }, caller);
const verifyCode = (code, overrides) =>
  runFunction('verifyCode', { email, code, isAnonymous: false, ...overrides });
const createWrongCode = (code) => (code === '000000' ? '000001' : '000000');

/** Lets time pass by moving stored times back. Mocking the clock would break gRPC's deadlines. */
async function ageStoredTimes(durationMs) {
  for (const history of (await sendHistories.get()).docs) {
    await history.ref.update({
      sendTimesMs: history.data().sendTimesMs.map((timeMs) => timeMs - durationMs),
    });
  }
  for (const code of (await signInCodes.get()).docs) {
    await code.ref.update({
      expiresAt: Timestamp.fromMillis(code.data().expiresAt.toMillis() - durationMs),
    });
  }
}

async function receiveCode() {
  await requestCode();
  return readLatestCode(email);
}

async function submitWrongCodes(code, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await expect(verifyCode(createWrongCode(code))).rejects.toMatchObject(
      matchReason('wrong-code'),
    );
  }
}

beforeEach(async () => {
  await clearDatabase();
  email = createEmail();
});

afterEach(() => {
  jest.restoreAllMocks();
  Object.assign(process.env, FUNCTION_SECRETS);
});

describe('requestCode', () => {
  test('sends the code in the subject, the text and the HTML', async () => {
    const code = await receiveCode();

    expect(await listEmails(email)).toMatchObject([
      {
        from: [{ name: 'Upcount' }],
        subject: `${code} is your Upcount sign-in code`,
        text: expect.stringContaining('expires in 10 minutes'),
        html: expect.stringContaining(code),
      },
    ]);
  });

  test('stores neither the code, the address nor the IP address', async () => {
    await requestCode(email, { forwardedFor: '203.0.113.7' });

    const code = await readLatestCode(email);
    expect(JSON.stringify(await dumpDatabase())).not.toMatch(
      new RegExp(`\\b${code}\\b|${email}|203\\.0`),
    );
  });

  test('creates no user', async () => {
    await requestCode();

    await expect(auth.getUserByEmail(email)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test('replies the same whether or not the address has an account', async () => {
    await createAthlete({ email });

    expect(await requestCode(email)).toEqual(await requestCode(createEmail()));
  });

  test.each([
    ['one a minute', 1, 0, 1],
    ['five an hour', 5, 1, 55],
    ['ten a day', 10, 60, 14 * 60],
  ])('limits an address to %s', async (_limit, sendCount, intervalMinutes, expectedWaitMinutes) => {
    for (let index = 0; index < sendCount; index += 1) {
      await requestCode();
      await ageStoredTimes(intervalMinutes * MINUTE_MS);
    }

    const { details } = await requestCode().catch((error) => error);
    expect(Math.ceil(details.retryAfterMs / MINUTE_MS)).toBe(expectedWaitMinutes);
    expect(await listEmails(email)).toHaveLength(sendCount);
  });

  test('keeps the send limit after the code is used', async () => {
    await verifyCode(await receiveCode());

    await expect(requestCode()).rejects.toMatchObject(matchReason('too-many-codes'));
  });

  test('says when a refused address still has a usable code', async () => {
    await requestCode();

    await expect(requestCode()).rejects.toMatchObject(matchReason('code-recently-sent'));
  });

  test('limits one IPv6 network to 30 sends an hour, whatever it puts in X-Forwarded-For', async () => {
    const createCaller = (index) => ({
      forwardedFor: `198.51.100.${index}, 2001:db8:0:1::${index}`,
    });
    for (let index = 1; index <= 30; index += 1)
      await requestCode(createEmail(), createCaller(index));

    await expect(requestCode(email, createCaller(31))).rejects.toMatchObject(
      matchReason('too-many-codes'),
    );
    await expect(requestCode(email, { forwardedFor: '2001:db8:0:2::1' })).resolves.toEqual({});
  });

  test('does not count a send that the SMTP server refused', async () => {
    const server = createServer((socket) => socket.end('421 Busy\r\n'))
      .listen(0, '127.0.0.1')
      .unref();
    await once(server, 'listening');
    process.env.SMTP_URL = `smtp://127.0.0.1:${server.address().port}`;
    await expect(requestCode()).rejects.toMatchObject(matchReason('mail-failed'));
    server.close();
    process.env.SMTP_URL = FUNCTION_SECRETS.SMTP_URL;

    await expect(requestCode()).resolves.toEqual({});
  });

  test('refuses to send SMTP credentials without TLS', async () => {
    process.env.SMTP_URL = FUNCTION_SECRETS.SMTP_URL.replace('//', '//user:password@');

    await expect(requestCode()).rejects.toMatchObject(matchReason('mail-failed'));
  });

  test('refuses an address that carries a mail header', async () => {
    await expect(requestCode(`${email}\r\nBcc: other@example.com`)).rejects.toMatchObject(
      matchReason('invalid-request'),
    );
  });
});

describe('verifyCode', () => {
  test('treats " Name@Example.COM " as name@example.com', async () => {
    email = 'name@example.com';
    const firstSignIn = await verifyCode(await receiveCode());
    await ageStoredTimes(MINUTE_MS);
    await requestCode(' Name@Example.COM ');

    const secondSignIn = await verifyCode(await readLatestCode(email), {
      email: ' Name@Example.COM ',
    });

    expect(secondSignIn.profile.id).toBe(firstSignIn.profile.id);
  });

  test('accepts a code with a leading zero, pasted with a space in it', async () => {
    jest.spyOn(crypto, 'randomInt').mockReturnValue(12_345);
    expect(await receiveCode()).toBe('012345');

    await expect(verifyCode('012 345')).resolves.toMatchObject({ token: expect.any(String) });
  });

  test('applies the anonymous choice to a new account', async () => {
    const { profile } = await verifyCode(await receiveCode(), { isAnonymous: true });

    expect(profile).toMatchObject({
      nickname: null,
      isAnonymous: true,
      anonLabel: expect.stringMatching(/^Athlete-\d{4}$/),
    });
  });

  test('keeps the anonymous setting of an existing account', async () => {
    await createAthlete({ email, isAnonymous: true });

    const { profile } = await verifyCode(await receiveCode(), { isAnonymous: false });

    expect(profile.isAnonymous).toBe(true);
  });

  test('refuses a used code', async () => {
    const code = await receiveCode();
    await verifyCode(code);

    await expect(verifyCode(code)).rejects.toMatchObject(matchReason('code-expired'));
  });

  test('refuses a code after 10 minutes', async () => {
    const code = await receiveCode();
    await ageStoredTimes(10 * MINUTE_MS);

    await expect(verifyCode(code)).rejects.toMatchObject(matchReason('code-expired'));
  });

  test('refuses the code of another address', async () => {
    const code = await receiveCode();

    await expect(verifyCode(code, { email: createEmail() })).rejects.toMatchObject(
      matchReason('code-expired'),
    );
  });

  test('accepts the right code as the fifth attempt', async () => {
    const code = await receiveCode();
    await submitWrongCodes(code, 4);

    await expect(verifyCode(code)).resolves.toMatchObject({ token: expect.any(String) });
  });

  test('refuses the right code as the sixth attempt', async () => {
    const code = await receiveCode();
    await submitWrongCodes(code, 5);

    await expect(verifyCode(code)).rejects.toMatchObject(matchReason('too-many-attempts'));
  });

  test('checks only five of eight parallel wrong guesses', async () => {
    const wrongCode = createWrongCode(await receiveCode());

    const results = await Promise.allSettled(
      Array.from({ length: 8 }, () => verifyCode(wrongCode)),
    );

    const reasons = results.map((result) => result.reason.details?.reason);
    expect(reasons.filter((reason) => reason === 'wrong-code')).toHaveLength(5);
  });
});
