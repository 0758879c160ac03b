import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { deleteField, setLogLevel } from 'firebase/firestore';

import { LOOPBACK_HOST, PORTS } from '../dev/firebase/environment';

const PROFILE_PATH = 'profiles/owner';
const PROFILE = {
  nickname: 'owner_1',
  isAnonymous: false,
  anonLabel: 'Athlete-1000',
  createdAt: '2026-01-01T00:00:00.000Z',
};

/** Every operation that is not listed here must be denied, as must all of another user's and a guest's. */
const OWNER_PERMISSIONS = {
  [PROFILE_PATH]: ['get', 'update'],
  'profiles/owner/sessions/session': ['get', 'list'],
  'profiles/owner/sync/lastChange': [],
  'nicknames/owner_1': [],
  'leaderboard/all_all/entries/owner': [],
  'signInCodes/hash': [],
  'sendHistories/hash': [],
  'unknown/owner': [],
};

const OPERATIONS = {
  get: (ref) => ref.get(),
  list: (ref) => ref.parent.get(),
  create: (ref) => ref.set(PROFILE),
  update: (ref) => ref.update({ isAnonymous: true }),
  delete: (ref) => ref.delete(),
};

let environment;
let databases;

function seedDocument(documentPath: string, data = PROFILE) {
  return environment.withSecurityRulesDisabled((context) =>
    context.firestore().doc(documentPath).set(data),
  );
}

beforeAll(async () => {
  // The SDK logs every denied write.
  setLogLevel('silent');
  const rules = readFileSync(path.join(__dirname, '../firestore.rules'), 'utf8');
  environment = await initializeTestEnvironment({
    projectId: 'demo-upcount-rules',
    firestore: { rules, host: LOOPBACK_HOST, port: PORTS.firestore },
  });
  databases = {
    'the owner': environment.authenticatedContext('owner').firestore(),
    'another user': environment.authenticatedContext('other').firestore(),
    'a guest': environment.unauthenticatedContext().firestore(),
  };
});
beforeEach(() => environment.clearFirestore());
afterAll(() => environment.cleanup());

describe.each(Object.entries(OWNER_PERMISSIONS))('%s', (documentPath, ownerOperations) => {
  const cases = ['the owner', 'another user', 'a guest'].flatMap((user) =>
    Object.keys(OPERATIONS).map((operation) => {
      const isAllowed = user === 'the owner' && ownerOperations.includes(operation);
      return [user, isAllowed ? 'can' : 'cannot', operation];
    }),
  );

  test.each(cases)('%s %s %s', async (user, permission, operation) => {
    if (operation !== 'create') await seedDocument(documentPath);
    const assertOutcome = permission === 'can' ? assertSucceeds : assertFails;

    await assertOutcome(OPERATIONS[operation](databases[user].doc(documentPath)));
  });
});

test.each([
  ['add a role', { role: 'admin' }],
  ['add a paid flag beside isAnonymous', { isAnonymous: true, isPremium: true }],
  ['change the nickname', { nickname: 'another' }],
  ['change the anonymous label', { anonLabel: 'Athlete-1' }],
  ['change the creation time', { createdAt: '2020-01-01T00:00:00.000Z' }],
  ['store a string in isAnonymous', { isAnonymous: 'yes' }],
  ['remove isAnonymous', { isAnonymous: deleteField() }],
  ['remove the nickname', { nickname: deleteField() }],
])('the owner cannot %s', async (_description, changes) => {
  await seedDocument(PROFILE_PATH);

  await assertFails(databases['the owner'].doc(PROFILE_PATH).update(changes));
});

test('the owner cannot update a profile that is being deleted', async () => {
  await seedDocument(PROFILE_PATH, { ...PROFILE, isDeleting: true });

  await assertFails(databases['the owner'].doc(PROFILE_PATH).update({ isAnonymous: true }));
});

test.each(['sessions', 'entries'])('the %s collection group cannot be queried', async (group) => {
  await assertFails(databases['the owner'].collectionGroup(group).get());
});
