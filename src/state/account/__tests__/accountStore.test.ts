import { GUEST_PROFILE_ID } from '@/domain/session';
import { BackendError } from '@/services/backend/backend';

import { createAccountHarness } from '../../../../test/support/accountHarness';
import {
  createStubBackend,
  deferNextCall,
  OFFLINE_ERROR,
} from '../../../../test/support/stubBackend';

const MORNING = '2026-06-03T08:00:00Z';
const NOON = '2026-06-03T12:00:00Z';

let backend;
let accountBackend;
let phone;

const flushPromises = () => new Promise(setImmediate);

async function signIn(accountId = 'first') {
  await phone.account.signIn(`${accountId}@example.com`, '123456');
  await flushPromises();
}

async function saveWithFailedUpload(error) {
  accountBackend.postSession.mockRejectedValueOnce(error);
  const session = phone.saveSessionAt(NOON);
  await flushPromises();
  return session;
}

beforeEach(() => {
  ({ backend, accountBackend } = createStubBackend());
  phone = createAccountHarness(backend);
});

afterEach(() => phone.account.dispose());

test('a guest never uses the back end', async () => {
  phone.saveSessionAt(NOON);
  phone.emitEvent('foreground');
  await phone.account.setAnonymous(true);

  expect(backend.getAccountBackend).not.toHaveBeenCalled();
});

describe('sign-in', () => {
  test('attaches the sessions of the guest and posts all but the rejected ones', async () => {
    phone.saveSessionAt(MORNING, { syncState: 'rejected' });
    phone.saveSessionAt(NOON);

    await signIn();

    expect(phone.listSyncStates()).toEqual(['rejected', 'synced']);
    expect(phone.sessionRepository.listSessions(GUEST_PROFILE_ID)).toEqual([]);
  });

  test('passes on the anonymous choice of the guest', async () => {
    await phone.account.setAnonymous(true);

    await signIn();

    expect(phone.getProfile()).toMatchObject({ id: 'first', isAnonymous: true });
  });
});

describe('sign-out with a pending session', () => {
  beforeEach(async () => {
    await signIn();
    await saveWithFailedUpload(OFFLINE_ERROR);
    await phone.account.signOut();
    accountBackend.postSession.mockClear();
  });

  test('hides it from the guest, also after a restart', () => {
    phone = createAccountHarness(backend, phone.storage);

    expect(phone.account.status).toBe('guest');
    expect(phone.listSessions()).toEqual([]);
  });

  test('keeps it from another account', async () => {
    await signIn('second');

    expect(phone.listSessions()).toEqual([]);
    expect(accountBackend.postSession).not.toHaveBeenCalled();
  });

  test('uploads it at the next sign-in', async () => {
    await signIn();

    expect(phone.listSyncStates()).toEqual(['synced']);
  });
});

describe('the profile', () => {
  beforeEach(() => signIn());

  test('takes a change from another phone on foreground', async () => {
    accountBackend.fetchProfile.mockResolvedValueOnce({
      ...phone.getProfile(),
      nickname: 'renamed',
    });

    phone.emitEvent('foreground');
    await flushPromises();

    expect(phone.getProfile().nickname).toBe('renamed');
  });

  test('keeps an edit that completes during a refresh', async () => {
    const staleProfile = phone.getProfile();
    const finishRefresh = deferNextCall(accountBackend.fetchProfile);
    phone.emitEvent('foreground');

    await phone.account.setAnonymous(true);
    finishRefresh(staleProfile);
    await flushPromises();

    expect(phone.getProfile().isAnonymous).toBe(true);
  });

  test('is not shown as anonymous until the server has stored it', async () => {
    accountBackend.setAnonymous.mockRejectedValueOnce(OFFLINE_ERROR);

    await expect(phone.account.setAnonymous(true)).rejects.toBe(OFFLINE_ERROR);

    expect(phone.getProfile().isAnonymous).toBe(false);
  });
});

describe('account deletion', () => {
  beforeEach(async () => {
    phone.saveSessionAt(MORNING);
    await signIn();
  });

  test('gives kept sessions to the guest, even one whose upload is in flight', async () => {
    const finishUpload = deferNextCall(accountBackend.postSession);
    phone.saveSessionAt(NOON);

    await phone.account.deleteAccount({ keepsLocalData: true });
    finishUpload('synced');
    await flushPromises();

    expect(phone.getProfile().id).toBe(GUEST_PROFILE_ID);
    expect(phone.listSyncStates()).toEqual(['local', 'local']);
  });

  test('leaves nothing in storage when local data is not kept', async () => {
    const { queryClient, getBoardQuery } = phone.leaderboardQueries;
    await queryClient.fetchQuery(getBoardQuery('first', 'all'));

    await phone.account.deleteAccount({ keepsLocalData: false });

    expect(phone.storage.getAllKeys()).toEqual([]);
  });

  test('changes nothing on the phone when the request fails', async () => {
    accountBackend.deleteAccount.mockRejectedValueOnce(OFFLINE_ERROR);

    await expect(phone.account.deleteAccount({ keepsLocalData: false })).rejects.toBe(
      OFFLINE_ERROR,
    );

    expect(phone.account.status).toBe('signed-in');
    expect(phone.listSyncStates()).toEqual(['synced']);
  });

  test('on another phone lets this phone keep its sessions after its token expires', async () => {
    await saveWithFailedUpload(new BackendError('account-deleted'));
    accountBackend.deleteAccount.mockRejectedValueOnce(new BackendError('signed-out'));

    await phone.account.deleteAccount({ keepsLocalData: true });

    expect(phone.listSyncStates()).toEqual(['local', 'local']);
  });

  test.each([
    { keepsLocalData: true, expectedSyncStates: ['synced'] },
    { keepsLocalData: false, expectedSyncStates: [] },
  ])(
    'that this phone missed is completed at sign-in, with keepsLocalData $keepsLocalData',
    async ({ keepsLocalData, expectedSyncStates }) => {
      const newProfile = { ...phone.getProfile(), id: 'recreated' };
      await phone.account.signOut();
      phone.account.dispose();
      phone = createAccountHarness(backend, phone.storage);
      phone.answers.keepsLocalData = keepsLocalData;
      backend.signIn.mockResolvedValueOnce(newProfile);

      await signIn();

      expect(phone.listSyncStates()).toEqual(expectedSyncStates);
      expect(phone.sessionRepository.listSessions('first')).toEqual([]);
    },
  );
});
