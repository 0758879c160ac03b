import {
  clearDatabase,
  createSession,
  fetchBoard,
  matchReason,
  postSession,
} from './support/database';
import { waitUntil } from './support/waitUntil';
import { createAthlete, runFunction, seedEntries } from '../../dev/firebase/serverAccess';
import { profiles } from '../../functions/src/collections';

const NOON = '2026-06-03T12:00:00Z';
const PERIOD_KEYS = { day: '2026-06-03', week: '2026-W23', all: 'all', challenge: 'all' };

let uid;

function seedAllTimeBoard(otherValues, ownValue) {
  const entries = otherValues.map((value, index) => ({
    uid: `other-${index}`,
    displayName: `other_${index}`,
    value,
  }));
  if (ownValue) entries.push({ uid, displayName: 'stale_name', value: ownValue });
  return seedEntries('all', 'all', entries);
}

function fetchAllBoards(viewerUid) {
  return Promise.all(
    Object.entries(PERIOD_KEYS).map(([board, periodKey]) =>
      fetchBoard(viewerUid, board, periodKey),
    ),
  );
}

/** The complete responses of all four boards, as another athlete gets them. */
function createExpectedBoards(displayName) {
  return Array(4).fill({ rows: [{ rank: 1, displayName, value: 10, isMe: false }], ownRow: null });
}

const postChallenge = () => postSession(createSession(uid, NOON, { mode: 'challenge', reps: 10 }));

beforeEach(async () => {
  await clearDatabase();
  uid = await createAthlete({ nickname: 'own_name', anonLabel: 'Athlete-4821' });
});

test('ties share a rank', async () => {
  await seedAllTimeBoard([30, 20, 10], 20);

  expect((await fetchBoard(uid)).rows.map((row) => row.rank)).toEqual([1, 2, 2, 4]);
});

test('an athlete without an entry has no own row', async () => {
  await seedAllTimeBoard([30]);

  expect((await fetchBoard(uid)).ownRow).toBeNull();
});

test('an athlete outside the top 100 gets an own row with its rank', async () => {
  await seedAllTimeBoard([...Array(120).fill(50), 7, 3], 7);

  const { rows, ownRow } = await fetchBoard(uid);

  expect(rows).toHaveLength(100);
  expect(ownRow).toEqual({ rank: 121, displayName: 'own_name', value: 7, isMe: true });
});

test('counting stops after 10,000 higher entries', async () => {
  await seedAllTimeBoard(Array(10_005).fill(50), 7);

  expect((await fetchBoard(uid)).ownRow.rank).toBe(10_001);
});

test('the caller sees their current name before their entries are renamed', async () => {
  await seedAllTimeBoard([], 7);

  expect((await fetchBoard(uid)).rows[0].displayName).toBe('own_name');
});

test('another athlete gets neither the nickname nor the uid of an anonymous athlete', async () => {
  uid = await createAthlete({
    nickname: 'hidden_name',
    anonLabel: 'Athlete-1234',
    isAnonymous: true,
  });
  await postChallenge();

  expect(await fetchAllBoards(await createAthlete())).toEqual(createExpectedBoards('Athlete-1234'));
});

test.each([
  ['going anonymous', () => profiles.doc(uid).update({ isAnonymous: true }), 'Athlete-4821'],
  [
    'a new nickname',
    () => runFunction('claimNickname', { nickname: 'new_name' }, { uid }),
    'new_name',
  ],
])('%s renames existing entries', async (_description, changeProfile, expectedName) => {
  const viewerUid = await createAthlete();
  await postChallenge();

  await changeProfile();

  await waitUntil(async () =>
    expect(await fetchAllBoards(viewerUid)).toEqual(createExpectedBoards(expectedName)),
  );
});

test('a period key of another board is refused', async () => {
  await expect(fetchBoard(uid, 'day', '2026-W23')).rejects.toMatchObject(
    matchReason('invalid-request'),
  );
});
