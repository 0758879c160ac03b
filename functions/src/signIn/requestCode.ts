import { randomInt } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { CODE_LENGTH, CODE_LIFETIME_MS } from '@/domain/account/signInCode';

import { createApiError, defineCallable } from '../callable';
import { signInCodes } from '../collections';
import { codeSecret, smtpUrl } from '../settings';
import { getCallerNetwork } from './callerNetwork';
import { sendCodeEmail } from './codeEmail';
import { hashAddress, hashCode } from './hashes';
import { releaseSend, reserveSend } from './sendLimits';

/** Never reads the address's account, so the reply cannot reveal whether one exists. */
export const requestCode = defineCallable(
  'requestCode',
  async ({ email }, { rawRequest }) => {
    const send = { email, callerNetwork: getCallerNetwork(rawRequest), timeMs: Date.now() };
    await reserveSend(send);

    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    try {
      await sendCodeEmail(email, code);
    } catch (error) {
      // An SMTP reply can quote the recipient, whose address must stay out of the logs.
      logger.error(
        `Failed to send the sign-in code: ${String(error).replaceAll(email, '[email]')}`,
      );
      await releaseSend(send);
      throw createApiError({ reason: 'mail-failed' }, 'The SMTP server did not accept the e-mail');
    }

    // Stored after sending, so that a failed send neither replaces a valid code nor grants attempts.
    await signInCodes.doc(hashAddress(email)).set({
      codeHash: hashCode(email, code),
      failedAttemptCount: 0,
      expiresAt: Timestamp.fromMillis(send.timeMs + CODE_LIFETIME_MS),
    });
    return {};
  },
  { secrets: [codeSecret, smtpUrl] },
);
