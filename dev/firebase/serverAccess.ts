/** Direct access to the emulators, for seeding, benchmarks and tests. */
import './setServerEnvironment';

import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';

import type { ApiResponse, FunctionName } from '@/domain/backendApi';
import type { Board } from '@/domain/leaderboard/leaderboard';
import { createAnonLabel } from '@/domain/profile';

import * as functions from '../../functions/src';
import { auth, firestore } from '../../functions/src/admin';
import {
  getEntries,
  profiles,
  sendHistories,
  type EntryDocument,
  type ProfileDocument,
} from '../../functions/src/collections';

const SEED_BATCH_SIZE = 500;

const callables: Record<FunctionName, { run(request: CallableRequest): unknown }> = functions;

interface Caller {
  uid?: string;
  forwardedFor?: string;
}

/** Runs a function in this process. The emulator would fork a worker for each concurrent call. */
export function runFunction<Name extends FunctionName>(
  name: Name,
  data: unknown,
  { uid, forwardedFor }: Caller = {},
) {
  const request = {
    data,
    auth: uid && { uid },
    rawRequest: { headers: { 'x-forwarded-for': forwardedFor } },
  };
  return callables[name].run(request as unknown as CallableRequest) as Promise<ApiResponse<Name>>;
}

/** Creates an account without the sign-in flow. Returns its uid. */
export async function createAthlete({
  uid = randomUUID(),
  email = `${uid}@example.com`,
  ...overrides
}: Partial<ProfileDocument & { uid: string; email: string }> = {}): Promise<string> {
  await auth.createUser({ uid, email });
  await profiles.doc(uid).set({
    nickname: null,
    isAnonymous: false,
    anonLabel: createAnonLabel(Math.random()),
    createdAt: new Date().toISOString(),
    ...overrides,
  });
  return uid;
}

/** Writes leaderboard entries that no session backs. */
export async function seedEntries(
  board: Board,
  periodKey: string,
  entries: readonly Omit<EntryDocument, 'updatedAt'>[],
): Promise<void> {
  for (let offset = 0; offset < entries.length; offset += SEED_BATCH_SIZE) {
    const batch = firestore.batch();
    for (const entry of entries.slice(offset, offset + SEED_BATCH_SIZE)) {
      batch.set(getEntries(board, periodKey).doc(entry.uid), {
        ...entry,
        updatedAt: Timestamp.now(),
      });
    }
    await batch.commit();
  }
}

/** Lets every address be sent another code at once. */
export async function clearSendLimits(): Promise<void> {
  await firestore.recursiveDelete(sendHistories);
}
