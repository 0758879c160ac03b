import { randomUUID } from 'node:crypto';

import { BOARDS } from '@/domain/leaderboard/leaderboard';
import { getPeriodKey } from '@/domain/leaderboard/periods';
import type { Session } from '@/domain/session';

import { waitUntil } from './waitUntil';
import { EMULATOR_SETTINGS } from '../../../dev/firebase/environment';
import { runFunction } from '../../../dev/firebase/serverAccess';
import { firestore } from '../../../functions/src/admin';
import { createRecordAt } from '../../support/historyRecords';

export async function clearDatabase() {
  const databasePath = `projects/${EMULATOR_SETTINGS.projectId}/databases/(default)`;
  const url = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/${databasePath}/documents`;
  // The request fails while the previous test's rename trigger still holds a lock.
  await waitUntil(async () => expect((await fetch(url, { method: 'DELETE' })).status).toBe(200));
}

/** Every document's data by path, including those under a parent that does not exist. */
export async function dumpDatabase(parent = firestore): Promise<Record<string, unknown>> {
  const documents = {};
  for (const collection of await parent.listCollections()) {
    for (const ref of await collection.listDocuments()) {
      const data = (await ref.get()).data();
      Object.assign(documents, data && { [ref.path]: data }, await dumpDatabase(ref));
    }
  }
  return documents;
}

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** The value that `.rejects.toMatchObject` expects of a function's error. */
export function matchReason(reason: string) {
  return { details: { reason } };
}

export async function postSession(session: Session, detail = null) {
  const response = await runFunction(
    'postSession',
    { session, detail },
    { uid: session.profileId },
  );
  return response.verdict;
}

export function createSession(uid: string, startTime: string, overrides: Partial<Session> = {}) {
  return createRecordAt(startTime, { profileId: uid, ...overrides }).session;
}

export function fetchBoard(uid: string, board = 'all', periodKey = 'all') {
  return runFunction('getLeaderboard', { board, periodKey }, { uid });
}

/** The athlete's value on each board in the periods that contain `time`, or `null`. */
export async function fetchOwnValues(uid: string, time: string) {
  const values = {};
  for (const board of BOARDS) {
    const { ownRow } = await fetchBoard(uid, board, getPeriodKey(board, Date.parse(time)));
    values[board] = ownRow?.value ?? null;
  }
  return values;
}
