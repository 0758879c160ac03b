import type { Transaction } from 'firebase-admin/firestore';

import { firestore } from './admin';

const MAX_ATTEMPTS = 4;

/**
 * When contention aborts a transaction during a read, the SDK repeats that read in the closed
 * transaction. It does not retry the resulting error, although nothing was committed.
 */
function isClosedTransactionError(error: unknown): boolean {
  return String(error).includes('Transaction is invalid or closed');
}

export async function runTransaction<Result>(
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await firestore.runTransaction(update);
    } catch (error) {
      if (attempt === MAX_ATTEMPTS || !isClosedTransactionError(error)) throw error;
    }
  }
}
