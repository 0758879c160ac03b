import { timingSafeEqual } from 'node:crypto';

import { MAX_CODE_ATTEMPTS } from '@/domain/account/signInCode';

import { getOrCreateAccount } from '../account/getOrCreateAccount';
import { auth } from '../admin';
import { createApiError, defineCallable } from '../callable';
import { signInCodes } from '../collections';
import { codeSecret } from '../settings';
import { runTransaction } from '../transactions';
import { hashAddress, hashCode } from './hashes';

/** Returns a failure instead of throwing it, which would roll back the failed attempt's count. */
function consumeCode(email: string, code: string) {
  const codeRef = signInCodes.doc(hashAddress(email));
  return runTransaction(async (transaction) => {
    const storedCode = (await transaction.get(codeRef)).data();
    if (!storedCode || storedCode.expiresAt.toMillis() <= Date.now()) return 'code-expired';
    if (storedCode.failedAttemptCount >= MAX_CODE_ATTEMPTS) return 'too-many-attempts';

    if (!timingSafeEqual(Buffer.from(storedCode.codeHash), Buffer.from(hashCode(email, code)))) {
      transaction.update(codeRef, { failedAttemptCount: storedCode.failedAttemptCount + 1 });
      return 'wrong-code';
    }
    transaction.delete(codeRef);
    return 'accepted';
  });
}

export const verifyCode = defineCallable(
  'verifyCode',
  async ({ email, code, isAnonymous }) => {
    const outcome = await consumeCode(email, code);
    if (outcome !== 'accepted') {
      throw createApiError({ reason: outcome }, `code was not accepted: ${outcome}`);
    }
    const profile = await getOrCreateAccount(email, isAnonymous);
    return { token: await auth.createCustomToken(profile.id), profile };
  },
  { secrets: [codeSecret] },
);
