import { FieldValue, Timestamp, type Transaction } from 'firebase-admin/firestore';

import {
  ADDRESS_SEND_LIMITS,
  CALLER_SEND_LIMITS,
  getSendDelayMs,
  SEND_HISTORY_MS,
} from '@/domain/account/signInCode';

import { createApiError } from '../callable';
import { sendHistories, signInCodes } from '../collections';
import { runTransaction } from '../transactions';
import { hashAddress, hashCaller } from './hashes';

interface Send {
  email: string;
  callerNetwork: string;
  timeMs: number;
}

async function readSendHistory(transaction: Transaction, historyId: string, nowMs: number) {
  const ref = sendHistories.doc(historyId);
  const storedTimesMs = (await transaction.get(ref)).data()?.sendTimesMs ?? [];
  return { ref, sendTimesMs: storedTimesMs.filter((timeMs) => timeMs > nowMs - SEND_HISTORY_MS) };
}

/** Counts the send against its address and its caller. Throws if either is at a limit. */
export function reserveSend({ email, callerNetwork, timeMs }: Send): Promise<void> {
  return runTransaction(async (transaction) => {
    const address = await readSendHistory(transaction, hashAddress(email), timeMs);
    const caller = await readSendHistory(transaction, hashCaller(callerNetwork), timeMs);

    const retryAfterMs = Math.max(
      getSendDelayMs(address.sendTimesMs, ADDRESS_SEND_LIMITS, timeMs),
      getSendDelayMs(caller.sendTimesMs, CALLER_SEND_LIMITS, timeMs),
    );
    if (retryAfterMs > 0) {
      const storedCode = (await transaction.get(signInCodes.doc(hashAddress(email)))).data();
      const hasRecentCode = storedCode !== undefined && storedCode.expiresAt.toMillis() > timeMs;
      throw createApiError(
        { reason: hasRecentCode ? 'code-recently-sent' : 'too-many-codes', retryAfterMs },
        `Send limit reached; retry after ${retryAfterMs} ms`,
      );
    }

    const expiresAt = Timestamp.fromMillis(timeMs + SEND_HISTORY_MS);
    for (const { ref, sendTimesMs } of [address, caller]) {
      transaction.set(ref, { sendTimesMs: [...sendTimesMs, timeMs], expiresAt });
    }
  });
}

/** Refunds a failed send to its address, so that an SMTP outage locks no athlete out. */
export async function releaseSend({ email, timeMs }: Send): Promise<void> {
  await sendHistories
    .doc(hashAddress(email))
    .update({ sendTimesMs: FieldValue.arrayRemove(timeMs) });
}
