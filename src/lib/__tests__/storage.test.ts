import { z } from 'zod';

import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { createRecordStorage } from '../storage';

const schema = z.object({ goal: z.number() });

test('a record is stored with its format version', () => {
  const storage = createMemoryStorage();

  createRecordStorage(storage, schema).write('settings', { goal: 20 });

  expect(storage.getString('settings')).toBe('{"version":1,"data":{"goal":20}}');
});

test.each([
  ['truncated JSON', '{"version":1,"da'],
  ['an invalid field', '{"version":1,"data":{"goal":"many"}}'],
  ['an unknown version', '{"version":2,"data":{"goal":20}}'],
])('a record with %s reads as missing and stays in storage', (_description, json) => {
  const storage = createMemoryStorage({ settings: json });

  expect(createRecordStorage(storage, schema).read('settings')).toBeUndefined();
  expect(storage.getString('settings')).toBe(json);
});

test('every unreadable record is backed up before its key is written', () => {
  const storage = createMemoryStorage({ settings: 'first' });
  const records = createRecordStorage(storage, schema);

  records.write('settings', { goal: 20 });
  storage.set('settings', 'second');
  records.write('settings', { goal: 30 });

  expect(storage.getString('unreadable/settings/1')).toBe('first');
  expect(storage.getString('unreadable/settings/2')).toBe('second');
});

test('a readable record is replaced without a backup', () => {
  const storage = createMemoryStorage();
  const records = createRecordStorage(storage, schema);

  records.write('settings', { goal: 20 });
  records.write('settings', { goal: 30 });

  expect(storage.getAllKeys()).toEqual(['settings']);
  expect(records.read('settings')).toEqual({ goal: 30 });
});
