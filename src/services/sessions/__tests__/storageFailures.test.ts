import { createRecordAt } from '../../../../test/support/historyRecords';
import { createMemoryStorage } from '../../../../test/support/memoryStorage';
import { createSessionRepository } from '../sessionRepository';

const records = ['01', '02', '03'].map((day) =>
  createRecordAt(`2025-06-${day}T12:00`, { profileId: 'account' }),
);
const sessions = records.map((record) => record.session);

let storage;
let repository;

beforeEach(() => {
  storage = createMemoryStorage();
  repository = createSessionRepository(storage);
});

function listSessionsAfterRestart() {
  return createSessionRepository(storage).listSessions('account');
}

/** Lets `successCount` writes succeed and makes the next one throw. */
function failWriteAfter(successCount) {
  const { set } = storage;
  let writeCount = 0;
  storage.set = (key, value) => {
    writeCount += 1;
    if (writeCount === successCount + 1) throw new Error('No space left on device');
    set(key, value);
  };
}

describe('failed writes', () => {
  test.each([
    [0, 0],
    [1, 0],
    [2, 1],
    [5, 2],
  ])(
    'a batch that fails after %d writes has %d sessions in memory and storage',
    (writeCount, savedCount) => {
      failWriteAfter(writeCount);

      expect(() => repository.saveRecords(records)).toThrow('No space left');

      expect(repository.listSessions('account')).toEqual(sessions.slice(0, savedCount));
      expect(listSessionsAfterRestart()).toEqual(sessions.slice(0, savedCount));
    },
  );

  test('retrying a failed batch saves each session once', () => {
    failWriteAfter(3);
    expect(() => repository.saveRecords(records)).toThrow();

    repository.saveRecords(records);

    expect(repository.listSessions('account')).toEqual(sessions);
  });

  test('a failed move leaves each session in exactly one profile', () => {
    repository.saveRecords(records);
    const sessionIds = sessions.map(({ id }) => id);
    failWriteAfter(1);

    expect(() => repository.updateSessions(sessionIds, { profileId: 'local' })).toThrow();

    expect(repository.listSessions('local')).toEqual([{ ...sessions[0], profileId: 'local' }]);
    expect(repository.listSessions('account')).toEqual(sessions.slice(1));
    expect(listSessionsAfterRestart()).toEqual(sessions.slice(1));
  });

  test('a session is kept when its pending deletion cannot be written', () => {
    repository.saveRecords(records);
    failWriteAfter(0);

    expect(() => repository.deleteSession(sessions[0].id)).toThrow();

    expect(repository.listPendingDeletions('account')).toEqual([]);
    expect(listSessionsAfterRestart()).toEqual(sessions);
  });

  test('a delete interrupted after its pending deletion is completed at the next launch', () => {
    repository.saveRecords(records);
    jest.spyOn(storage, 'remove').mockImplementationOnce(() => {
      throw new Error('Process terminated');
    });

    expect(() => repository.deleteSession(sessions[0].id)).toThrow();

    expect(listSessionsAfterRestart()).toEqual(sessions.slice(1));
  });
});

describe.each([
  ['truncated JSON', '{"version":1,"data":{"id":'],
  ['an invalid field', JSON.stringify({ version: 1, data: { ...sessions[1], reps: 'ten' } })],
  ['an unknown format version', JSON.stringify({ version: 99, data: sessions[1] })],
])('a record with %s', (_description, damagedJson) => {
  const damagedId = sessions[1].id;

  beforeEach(() => repository.saveRecords(records));

  test('does not affect the other sessions', () => {
    storage.set(`session/${damagedId}`, damagedJson);
    expect(listSessionsAfterRestart()).toEqual([sessions[0], sessions[2]]);
  });

  test('is backed up when a restore replaces it', () => {
    storage.set(`session/${damagedId}`, damagedJson);
    createSessionRepository(storage).saveRecords([records[1]]);
    expect(storage.getString(`unreadable/session/${damagedId}/1`)).toBe(damagedJson);
  });

  test('as a detail does not affect its session', () => {
    storage.set(`session-detail/${damagedId}`, damagedJson);
    expect(repository.readDetail(damagedId)).toBeUndefined();
    expect(listSessionsAfterRestart()).toEqual(sessions);
  });
});
