import { createRecordAt } from '../../../../test/support/historyRecords';
import { createMemoryStorage } from '../../../../test/support/memoryStorage';
import { createSessionRepository } from '../sessionRepository';

const first = createRecordAt('2025-06-01T12:00');
const second = createRecordAt('2025-06-02T12:00');
const accountRecord = createRecordAt('2025-06-03T12:00', { profileId: 'account' });

let storage;
let repository;

beforeEach(() => {
  storage = createMemoryStorage();
  repository = createSessionRepository(storage);
});

describe('saving', () => {
  test('lists the sessions of one profile, oldest first', () => {
    repository.saveRecords([second, accountRecord, first]);
    expect(repository.listSessions('local')).toEqual([first.session, second.session]);
  });

  test('a session and its detail survive a restart', () => {
    repository.saveRecords([first]);
    const reopened = createSessionRepository(storage);
    expect(reopened.getSession(first.session.id)).toEqual(first.session);
    expect(reopened.readDetail(first.session.id)).toEqual(first.detail);
  });

  test('saving an id again replaces the session', () => {
    const synced = { ...first, session: { ...first.session, syncState: 'synced' } };
    repository.saveRecords([first]);
    repository.saveRecords([first, synced]);
    expect(repository.listSessions('local')).toEqual([synced.session]);
  });

  test('a voided session is not stored', () => {
    repository.saveRecords([createRecordAt('2025-06-01T12:00', { voided: true })]);
    expect(storage.getAllKeys()).toEqual([]);
  });

  test('an invalid session is rejected with an error that names the field', () => {
    const invalid = createRecordAt('2025-06-01T12:00', { durationMs: 1500.5 });
    expect(() => repository.saveRecords([invalid])).toThrow('durationMs');
    expect(repository.listSessions('local')).toEqual([]);
  });
});

describe('updating', () => {
  test('moves sessions to another profile', () => {
    repository.saveRecords([first, second, accountRecord]);

    repository.updateSessions([first.session.id], { profileId: 'account', syncState: 'pending' });

    expect(repository.listSessions('local')).toEqual([second.session]);
    expect(createSessionRepository(storage).listSessions('account')).toEqual([
      { ...first.session, profileId: 'account', syncState: 'pending' },
      accountRecord.session,
    ]);
  });

  test('does not recreate a session that was deleted during its upload', () => {
    repository.saveRecords([accountRecord]);
    repository.deleteSession(accountRecord.session.id);
    repository.updateSessions([accountRecord.session.id], { syncState: 'synced' });
    expect(repository.listSessions('account')).toEqual([]);
  });
});

describe('deleting', () => {
  test('deleting a guest session removes all of its keys', () => {
    repository.saveRecords([first]);
    repository.deleteSession(first.session.id);
    expect(storage.getAllKeys()).toEqual([]);
  });

  test('deleting an account session stores a pending deletion for that account only', () => {
    repository.saveRecords([accountRecord]);
    repository.deleteSession(accountRecord.session.id);
    const reopened = createSessionRepository(storage);
    expect(reopened.listPendingDeletions('account')).toEqual([accountRecord.session.id]);
    expect(reopened.listPendingDeletions('other-account')).toEqual([]);
  });

  test('a restore does not recreate a session that has a pending deletion', () => {
    repository.saveRecords([accountRecord]);
    repository.deleteSession(accountRecord.session.id);
    repository.saveRecords([accountRecord]);
    expect(repository.listSessions('account')).toEqual([]);
  });

  test('clearing a pending deletion removes it from memory and storage', () => {
    repository.saveRecords([accountRecord]);
    repository.deleteSession(accountRecord.session.id);
    repository.clearPendingDeletion(accountRecord.session.id);
    expect(repository.listPendingDeletions('account')).toEqual([]);
    expect(storage.getAllKeys()).toEqual([]);
  });

  test('purging stores no pending deletion', () => {
    repository.saveRecords([accountRecord]);
    repository.purgeSessions([accountRecord.session.id]);
    expect(storage.getAllKeys()).toEqual([]);
  });
});

describe('subscribing', () => {
  test('a batch notifies once, with every change', () => {
    const listener = jest.fn();
    repository.subscribe(listener);
    repository.saveRecords([first, second]);
    expect(listener.mock.calls).toEqual([
      [[{ current: first.session }, { current: second.session }]],
    ]);
  });

  test('a call that changes nothing does not notify', () => {
    const listener = jest.fn();
    repository.subscribe(listener);
    repository.purgeSessions([first.session.id]);
    expect(listener).not.toHaveBeenCalled();
  });
});
