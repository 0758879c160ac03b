import { Platform } from 'react-native';
import { loadTensorflowModel } from 'react-native-fast-tflite';

import { createDraftStorage } from '@/services/drafts/draftStorage';
import { createCameraPermission } from '@/services/phone/camera/cameraPermission';
import { loadPoseModel } from '@/services/phone/camera/poseModel';
import { createSessionRepository } from '@/services/sessions/sessionRepository';
import { createAccountIdStorage } from '@/services/sync/accountIds';
import { createSyncCursor } from '@/services/sync/syncCursor';

// What released versions stored. When one of these tests fails, fix the reader, not the fixture.
import fixture from '../../../test/fixtures/storageVersion1.json';
import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { createDialogStore } from '../dialogStore';
import { createLeaderboardQueries } from '../leaderboard/leaderboardQueries';
import { createProfileStore } from '../profileStore';
import { createSettingsStore } from '../settingsStore';

jest.mock('../../../assets/models/movenet-lightning.tflite', () => 1);
jest.mock('expo-asset', () => jest.requireActual('../../../test/support/phone/expoAsset'));
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({
  Camera: { getCameraPermissionStatus: () => 'denied' },
}));

const ACCOUNT_ID = 'account-1';
const clock = { getWallTimeMs: () => Date.parse('2025-06-05T12:00Z') };

let storage;

function listStoredValues(keyPrefix) {
  return Object.entries(fixture)
    .filter(([key]) => key.startsWith(keyPrefix))
    .map(([, record]) => record.data);
}

beforeEach(() => {
  storage = createMemoryStorage();
  for (const [key, record] of Object.entries(fixture)) storage.set(key, JSON.stringify(record));
});

test('reads the sessions of the guest and of the account', () => {
  const { listSessions } = createSessionRepository(storage);
  expect([...listSessions('local'), ...listSessions(ACCOUNT_ID)]).toMatchObject(
    listStoredValues('session/'),
  );
});

test('reads the detail of each session', () => {
  const { readDetail } = createSessionRepository(storage);
  const details = listStoredValues('session/').map(({ id }) => readDetail(id));
  expect(details).toMatchObject(listStoredValues('session-detail/'));
});

test('reads a pending deletion', () => {
  expect(createSessionRepository(storage).listPendingDeletions(ACCOUNT_ID)).toEqual([
    '4fad5a5c-9e87-4b4e-9e99-5b6d7a8f9e05',
  ]);
});

test('reads an unsaved workout', () => {
  const [repEvent, refusedAttempt] = listStoredValues('draft/');
  expect(createDraftStorage(storage).readDrafts()).toMatchObject([
    {
      session: fixture.drafts.data[0].session,
      detail: { repEvents: [repEvent], refusedAttempts: [refusedAttempt] },
    },
  ]);
});

test('reads the settings', () => {
  const { settings } = createSettingsStore(storage, createDialogStore()).getState();
  expect(settings).toMatchObject(fixture.settings.data);
});

test('reads the account, and the guest profile after sign-out', () => {
  const store = createProfileStore({ storage, clock });
  expect(store.getState()).toMatchObject(fixture['profile/account'].data);

  store.getState().clearAccount();

  expect(store.getState().profile).toMatchObject(fixture['profile/guest'].data);
});

test('reads the account id of an address', () => {
  expect(createAccountIdStorage(storage).read('athlete@example.com')).toBe(ACCOUNT_ID);
});

test('reads the sync cursor', () => {
  expect(createSyncCursor(storage, ACCOUNT_ID).read()).toBe(1748934060000);
});

test('reads a cached leaderboard', () => {
  const query = createLeaderboardQueries({ storage, clock }).getBoardQuery(ACCOUNT_ID, 'challenge');
  expect(query.initialData()).toMatchObject(fixture['leaderboard/account-1/challenge'].data);
});

test('reads a permanent denial of the camera permission on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(createCameraPermission(storage).getPermission()).toBe('denied');
});

test('reads the delegate failure count and loads the model without a delegate', async () => {
  await loadPoseModel(storage);
  expect(loadTensorflowModel.mock.calls).toEqual([[expect.anything(), []]]);
});
