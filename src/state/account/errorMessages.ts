import moment from 'moment';

import { BackendError, type BackendErrorReason } from '@/services/backend/backend';

/** Tells the athlete why an account action failed, and what to do next. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof BackendError)) {
    return 'Couldn’t save on this phone. Free up some storage and try again.';
  }
  const waitTime = moment.duration(error.retryAfterMs).humanize();
  const messages: Record<BackendErrorReason, string> = {
    unreachable: 'Couldn’t reach Upcount. Check your connection and try again.',
    'not-configured': `This build has no server settings. ${error.message}.`,
    'invalid-request': 'The server didn’t accept that. Update Upcount and try again.',
    'code-recently-sent': `Use the last code we sent, or ask for another in ${waitTime}.`,
    'too-many-codes': `Too many codes were requested. Try again in ${waitTime}.`,
    'mail-failed': 'We couldn’t send the e-mail. Check the address and try again.',
    'wrong-code': 'That code isn’t right. Try again.',
    'code-expired': 'That code has expired. Send a new one.',
    'too-many-attempts': 'Too many wrong tries. Send a new code.',
    'nickname-taken': 'Nickname taken',
    'signed-out': 'Your sign-in has expired. Sign in again first.',
    'account-deleted': 'This account has been deleted.',
  };
  return messages[error.reason];
}
