import { clearDatabase, matchReason } from './support/database';
import { createAthlete, runFunction } from '../../dev/firebase/serverAccess';
import { profiles } from '../../functions/src/collections';

const claimNickname = (uid, nickname) => runFunction('claimNickname', { nickname }, { uid });

beforeEach(clearDatabase);

test('ten simultaneous claims of a nickname have one winner', async () => {
  const uids = await Promise.all(Array.from({ length: 10 }, () => createAthlete()));

  const results = await Promise.allSettled(uids.map((uid) => claimNickname(uid, 'contested')));

  const messages = results.map((result) => result.reason?.message).filter(Boolean);
  expect(messages).toEqual(Array(9).fill('Nickname taken'));
  expect((await profiles.where('nickname', '==', 'contested').get()).size).toBe(1);
});

test('a nickname is unique whatever its case', async () => {
  await claimNickname(await createAthlete(), 'Plank_1');

  await expect(claimNickname(await createAthlete(), 'pLANK_1')).rejects.toMatchObject(
    matchReason('nickname-taken'),
  );
});

test('renaming frees the old nickname', async () => {
  const uid = await createAthlete();
  await claimNickname(uid, 'first_name');
  await claimNickname(uid, 'second_name');

  expect(await claimNickname(await createAthlete(), 'first_name')).toEqual({
    nickname: 'first_name',
  });
});

test('changing only the case keeps the nickname reserved', async () => {
  const uid = await createAthlete();
  await claimNickname(uid, 'plank');
  await claimNickname(uid, 'PLANK');

  await expect(claimNickname(await createAthlete(), 'plank')).rejects.toMatchObject(
    matchReason('nickname-taken'),
  );
});

test('the server applies the nickname rules of the form', async () => {
  await expect(claimNickname(await createAthlete(), 'a/b')).rejects.toMatchObject({
    message: 'nickname: Use only the letters A–Z, digits and _',
  });
});
