import { BackendError } from '@/services/backend/backend';

import { createAccountHarness } from '../../../../test/support/accountHarness';
import { createRecordAt } from '../../../../test/support/historyRecords';
import {
  createChangePage,
  createStubBackend,
  deferNextCall,
  OFFLINE_ERROR,
} from '../../../../test/support/stubBackend';

const MORNING = '2026-06-03T08:00:00Z';
const NOON = '2026-06-03T12:00:00Z';

let backend;
let accountBackend;
let phone;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function saveWhileOffline() {
  accountBackend.postSession.mockRejectedValueOnce(OFFLINE_ERROR);
  const session = phone.saveSessionAt(NOON);
  await flushPromises();
  expect(phone.listSyncStates()).toEqual(['pending']);
  return session;
}

async function restartPhone() {
  phone.account.dispose();
  phone = createAccountHarness(backend, phone.storage);
  await flushPromises();
}

async function emitEvent(eventName) {
  phone.emitEvent(eventName);
  await flushPromises();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: 0 });
  ({ backend, accountBackend } = createStubBackend());
  phone = createAccountHarness(backend);
  await phone.account.signIn('first@example.com', '123456');
  await flushPromises();
});

afterEach(() => jest.useRealTimers());

describe('uploads', () => {
  test('are retried after 5 s, 30 s and then every 5 min', async () => {
    const attemptTimesMs = [];
    accountBackend.postSession.mockImplementation(async () => {
      attemptTimesMs.push(Date.now());
      throw OFFLINE_ERROR;
    });

    phone.saveSessionAt(NOON);
    await jest.advanceTimersByTimeAsync(700_000);

    expect(attemptTimesMs).toEqual([0, 5000, 35_000, 335_000, 635_000]);
  });

  test.each(['foreground', 'reconnect'])('are retried at once on %s', async (eventName) => {
    await saveWhileOffline();

    await emitEvent(eventName);

    expect(phone.listSyncStates()).toEqual(['synced']);
  });

  test('are not retried in the background', async () => {
    await saveWhileOffline();

    phone.emitEvent('background');
    await jest.advanceTimersByTimeAsync(600_000);

    expect(accountBackend.postSession).toHaveBeenCalledTimes(1);
  });

  test('resume after a restart', async () => {
    await saveWhileOffline();

    await restartPhone();

    expect(phone.listSyncStates()).toEqual(['synced']);
  });

  test('run one at a time', async () => {
    deferNextCall(accountBackend.postSession);

    phone.saveSessionAt(MORNING);
    phone.saveSessionAt(NOON);
    await emitEvent('foreground');

    expect(accountBackend.postSession).toHaveBeenCalledTimes(1);
  });

  test('record a rejected verdict', async () => {
    accountBackend.postSession.mockResolvedValue('rejected');

    phone.saveSessionAt(NOON);
    await flushPromises();

    expect(phone.listSyncStates()).toEqual(['rejected']);
  });

  test('continue past a session that the server always refuses', async () => {
    const refusedSession = await saveWhileOffline();
    accountBackend.postSession.mockImplementation(async ({ session }) => {
      if (session.id === refusedSession.id) throw new BackendError('invalid-request');
      return 'synced';
    });
    accountBackend.postSession.mockRejectedValueOnce(OFFLINE_ERROR);

    phone.saveSessionAt(MORNING);
    await jest.advanceTimersByTimeAsync(35_000);

    expect(phone.listSyncStates()).toEqual(['synced', 'pending']);
  });

  test.each([
    ['damaged', '{"version":1,"da'],
    [
      'oversized',
      JSON.stringify({
        version: 1,
        data: { repEvents: [], refusedAttempts: Array(501).fill({ tMs: 0, reason: 'too-fast' }) },
      }),
    ],
  ])('leave out a detail that is %s', async (_description, storedDetail) => {
    const session = await saveWhileOffline();
    phone.storage.set(`session-detail/${session.id}`, storedDetail);

    await emitEvent('reconnect');

    expect(accountBackend.postSession).toHaveBeenLastCalledWith({ session, detail: null });
  });
});

describe('deletions', () => {
  test('reach the server after a restart', async () => {
    const session = phone.saveSessionAt(NOON);
    await flushPromises();
    accountBackend.deleteSession.mockRejectedValueOnce(OFFLINE_ERROR);
    phone.sessionRepository.deleteSession(session.id);

    await restartPhone();

    expect(accountBackend.deleteSession.mock.calls).toEqual([[session.id], [session.id]]);
    expect(phone.sessionRepository.listPendingDeletions('first')).toEqual([]);
  });

  test('follow an upload that was in flight', async () => {
    const finishUpload = deferNextCall(accountBackend.postSession);
    const session = phone.saveSessionAt(NOON);

    phone.sessionRepository.deleteSession(session.id);
    finishUpload('synced');
    await flushPromises();

    expect(accountBackend.deleteSession).toHaveBeenCalledWith(session.id);
    expect(phone.listSessions()).toEqual([]);
  });
});

describe('pulls', () => {
  test('remove a session that another phone deleted', async () => {
    const session = phone.saveSessionAt(NOON);
    accountBackend.fetchSessionChanges.mockResolvedValueOnce(
      createChangePage({ deletedSessionIds: [session.id] }),
    );

    await emitEvent('foreground');

    expect(phone.listSessions()).toEqual([]);
  });

  test('continue from the last change after a restart', async () => {
    accountBackend.fetchSessionChanges.mockResolvedValueOnce(
      createChangePage({ lastChangedAtMs: 77 }),
    );
    await emitEvent('foreground');

    await restartPhone();

    expect(accountBackend.fetchSessionChanges).toHaveBeenLastCalledWith(77);
  });

  test('fetch a page again if storage was full', async () => {
    const record = createRecordAt(NOON, { profileId: 'first', syncState: 'synced' });
    accountBackend.fetchSessionChanges.mockImplementation(async (changedAfterMs) =>
      createChangePage({ records: changedAfterMs === 0 ? [record] : [] }),
    );
    phone.storage.isFull = true;
    await emitEvent('foreground');

    phone.storage.isFull = false;
    await jest.advanceTimersByTimeAsync(5000);

    expect(phone.listSessions()).toEqual([record.session]);
  });
});
