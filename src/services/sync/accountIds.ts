import { z } from 'zod';

import { createRecordStorage, type KeyValueStorage } from '@/lib/storage';

/** The account that each address last signed in to on this phone. It outlasts sign-out. */
export function createAccountIdStorage(storage: KeyValueStorage) {
  const records = createRecordStorage(storage, z.string());
  const getKey = (email: string) => `account-id/${email}`;
  return {
    read: (email: string) => records.read(getKey(email)),
    write: (email: string, accountId: string) => records.write(getKey(email), accountId),
    remove: (email: string) => records.remove(getKey(email)),
  };
}
