import {
  clearDatabase,
  createSession,
  fetchOwnValues,
  matchReason,
  postSession,
} from './support/database';
import { createAthlete, runFunction } from '../../dev/firebase/serverAccess';
import { getEntries } from '../../functions/src/collections';

const NOON = '2026-06-03T12:00:00Z';
const HOUR_MS = 3_600_000;
const NO_VALUES = { day: null, week: null, all: null, challenge: null };

let uid;

const createChallenge = (startTime, reps) =>
  createSession(uid, startTime, { mode: 'challenge', reps });
const deleteSession = (session, callerUid = uid) =>
  runFunction('deleteSession', { sessionId: session.id }, { uid: callerUid });

beforeEach(async () => {
  await clearDatabase();
  uid = await createAthlete();
});

describe('postSession', () => {
  test('counts a session once when it is posted twice at once, then again', async () => {
    const session = createSession(uid, NOON, { reps: 10 });

    const verdicts = await Promise.all([postSession(session), postSession(session)]);
    verdicts.push(await postSession(session));

    expect(verdicts).toEqual(['synced', 'synced', 'synced']);
    expect(await fetchOwnValues(uid, NOON)).toEqual({
      day: 10,
      week: 10,
      all: 10,
      challenge: null,
    });
  });

  test('adds reps to the UTC day and the ISO week of the start', async () => {
    await postSession(createSession(uid, '2026-05-31T23:59:30Z', { reps: 1 }));
    await postSession(createSession(uid, '2026-06-01T00:01:00Z', { reps: 10 }));
    await postSession(createSession(uid, NOON, { reps: 100 }));

    expect(await fetchOwnValues(uid, NOON)).toMatchObject({ day: 100, week: 110, all: 111 });
  });

  test('keeps the best challenge', async () => {
    await postSession(createChallenge(NOON, 90));
    await postSession(createChallenge('2026-06-03T13:00:00Z', 20));

    expect(await fetchOwnValues(uid, NOON)).toMatchObject({ all: 110, challenge: 90 });
  });

  test('credits a session from a fast clock to the day of the server', async () => {
    const now = new Date();
    const almostADayAhead = new Date(now.getTime() + 24 * HOUR_MS - 60_000);

    await postSession(createSession(uid, almostADayAhead.toISOString(), { reps: 10 }));

    expect(await fetchOwnValues(uid, now.toISOString())).toMatchObject({ day: 10 });
  });

  test('syncs a knee session and ranks it nowhere', async () => {
    expect(await postSession(createSession(uid, NOON, { variant: 'knee' }))).toBe('synced');
    expect(await fetchOwnValues(uid, NOON)).toEqual(NO_VALUES);
  });

  test('sets a TTL on day and week entries only', async () => {
    await postSession(createSession(uid, NOON));

    const readExpiry = async (board, periodKey) =>
      (await getEntries(board, periodKey).doc(uid).get()).data().expiresAt?.toMillis();
    expect(await readExpiry('day', '2026-06-03')).toBe(Date.parse('2026-06-06'));
    expect(await readExpiry('week', '2026-W23')).toBe(Date.parse('2026-06-10'));
    expect(await readExpiry('all', 'all')).toBeUndefined();
  });

  test.each([
    ['a challenge of 91 reps', NOON, { mode: 'challenge', reps: 91 }],
    ['under 0.4 s a rep', NOON, { reps: 10, durationMs: 3999 }],
    ['a challenge of 61 s', NOON, { mode: 'challenge', durationMs: 61_000 }],
    ['a duration longer than the elapsed time', NOON, { endedAt: '2026-06-03T12:00:30.000Z' }],
    ['a voided session', NOON, { voided: true }],
    ['a knee challenge', NOON, { mode: 'challenge', variant: 'knee' }],
    ['a session 26 hours ahead', new Date(Date.now() + 26 * HOUR_MS).toISOString(), {}],
    ['a session before 1970', '1900-01-01T12:00:00Z', {}],
  ])('rejects %s', async (_description, startTime, overrides) => {
    expect(await postSession(createSession(uid, startTime, overrides))).toBe('rejected');
    expect(await fetchOwnValues(uid, NOON)).toEqual(NO_VALUES);
  });

  test.each([
    ['starts inside', '2026-06-03T12:00:59Z', 60_000, 'rejected'],
    ['ends inside', '2026-06-03T11:59:01Z', 60_000, 'rejected'],
    ['encloses', '2026-06-03T11:00:00Z', 2 * HOUR_MS, 'rejected'],
    ['starts at the end of', '2026-06-03T12:01:00Z', 60_000, 'synced'],
    ['ends at the start of', '2026-06-03T11:59:00Z', 60_000, 'synced'],
  ])(
    'validates a session that %s another',
    async (_relation, startTime, durationMs, expectedVerdict) => {
      await postSession(createSession(uid, NOON));

      expect(await postSession(createSession(uid, startTime, { durationMs }))).toBe(
        expectedVerdict,
      );
    },
  );

  test('accepts 5,000 reps in a UTC day and no more', async () => {
    await postSession(createSession(uid, NOON, { reps: 4990, durationMs: HOUR_MS }));

    expect(await postSession(createSession(uid, '2026-06-03T14:00:00Z', { reps: 11 }))).toBe(
      'rejected',
    );
    expect(await postSession(createSession(uid, '2026-06-03T15:00:00Z', { reps: 10 }))).toBe(
      'synced',
    );
  });

  test('stores the largest detail that the schema allows', async () => {
    const integer = Number.MAX_SAFE_INTEGER;
    const angle = -0.0000012345678901234567;
    const repEvent = {
      index: integer,
      tStartMs: integer,
      tDownMs: integer,
      tUpMs: integer,
      minElbowAngle: angle,
      bodyLineDeviation: angle,
    };
    const detail = {
      repEvents: Array(5000).fill(repEvent),
      refusedAttempts: Array(500).fill({ tMs: integer, reason: 'arms-not-straightened' }),
    };

    expect(
      await postSession(createSession(uid, NOON, { reps: 5000, durationMs: HOUR_MS }), detail),
    ).toBe('synced');
  });

  test('names the field of a malformed session', async () => {
    await expect(postSession(createSession(uid, NOON, { reps: -5 }))).rejects.toMatchObject({
      code: 'invalid-argument',
      message: expect.stringContaining('session.reps'),
    });
  });

  test('refuses the session of another account', async () => {
    const data = { session: createSession(uid, NOON), detail: null };

    await expect(
      runFunction('postSession', data, { uid: await createAthlete() }),
    ).rejects.toMatchObject(matchReason('invalid-request'));
  });
});

describe('deleteSession', () => {
  test('corrects the totals and the best once, however often it is repeated', async () => {
    const bestChallenge = createChallenge(NOON, 40);
    await postSession(bestChallenge);
    await postSession(createChallenge('2026-06-03T13:00:00Z', 25));

    await deleteSession(bestChallenge);
    await deleteSession(bestChallenge);

    expect(await fetchOwnValues(uid, NOON)).toEqual({ day: 25, week: 25, all: 25, challenge: 25 });
  });

  test('does not promote a rejected challenge to the best', async () => {
    const challenge = createChallenge(NOON, 40);
    await postSession(challenge);
    await postSession(createChallenge('2026-06-03T13:00:00Z', 95));

    await deleteSession(challenge);

    expect(await fetchOwnValues(uid, NOON)).toEqual(NO_VALUES);
  });

  test.each([
    ['a knee session', { variant: 'knee' }],
    ['a rejected session', { durationMs: 100 }],
  ])('subtracts nothing for %s', async (_description, overrides) => {
    const unrankedSession = createSession(uid, '2026-06-03T13:00:00Z', overrides);
    await postSession(createSession(uid, NOON, { reps: 30 }));
    await postSession(unrankedSession);

    await deleteSession(unrankedSession);

    expect(await fetchOwnValues(uid, NOON)).toMatchObject({ day: 30, week: 30, all: 30 });
  });

  test('stops an upload that arrives after the deletion', async () => {
    const session = createSession(uid, NOON);

    await deleteSession(session);
    await postSession(session);

    expect(await fetchOwnValues(uid, NOON)).toEqual(NO_VALUES);
  });

  test('cannot delete the session of another account', async () => {
    const session = createSession(uid, NOON, { reps: 10 });
    await postSession(session);

    await deleteSession(session, await createAthlete());

    expect(await fetchOwnValues(uid, NOON)).toMatchObject({ all: 10 });
  });
});
