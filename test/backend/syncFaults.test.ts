import * as fc from 'fast-check';
import moment from 'moment';

import { clearDatabase, createEmail, fetchOwnValues } from './support/database';
import {
  dropRequest,
  interceptRequests,
  isAuthRequest,
  refuseIdToken,
  restoreNetwork,
} from './support/network';
import { restartPhone, signIn, startPhone, stopAllPhones } from './support/phone';
import { waitUntil } from './support/waitUntil';

const SEED = Number(process.env.FAULT_SEED ?? 20260603);
const OPERATION_COUNT = 200;
const FIRST_START_MS = Date.parse('2025-12-24T00:00:00Z');
const SESSION_INTERVAL_MS = 90 * 60_000;

function createWeightedChoice(weights: Record<string, number>) {
  return fc.oneof(
    ...Object.entries(weights).map(([value, weight]) => ({
      weight,
      arbitrary: fc.constant(value),
    })),
  );
}

function generateValues(arbitrary, count: number) {
  return fc.sample(arbitrary, { seed: SEED, numRuns: count, unbiased: true });
}

const operationArbitrary = fc.record({
  kind: createWeightedChoice({ free: 7, challenge: 5, knee: 2, delete: 6 }),
  precedingEvent: createWeightedChoice({ none: 6, foreground: 3, restart: 1 }),
  phoneIndex: fc.nat(1),
  reps: fc.integer({ min: 1, max: 90 }),
  deletionIndex: fc.nat(1000),
});

function injectFaults() {
  const faults = generateValues(
    createWeightedChoice({ none: 7, droppedRequest: 1, lostReply: 1, expiredToken: 1 }),
    5000,
  );
  const network = { activeRequestCount: 0, injectedFaults: new Set() };
  interceptRequests(async (url, sendRequest) => {
    const fault = faults.pop();
    network.injectedFaults.add(fault);
    if (fault === 'droppedRequest') return dropRequest();
    if (fault === 'expiredToken' && !isAuthRequest(url)) return refuseIdToken();
    network.activeRequestCount += 1;
    const response = await sendRequest().finally(() => (network.activeRequestCount -= 1));
    return fault === 'lostReply' ? dropRequest() : response;
  });
  return network;
}

function applyOperation(phone, { kind, reps, deletionIndex }, startTime, expectedSessions) {
  const sessions = phone.listSessions();
  if (kind === 'delete' && sessions.length > 0) {
    const { id } = sessions[deletionIndex % sessions.length];
    phone.sessionRepository.deleteSession(id);
    expectedSessions.delete(id);
    return;
  }
  const session = phone.saveSessionAt(startTime, {
    reps,
    mode: kind === 'challenge' ? 'challenge' : 'free',
    variant: kind === 'knee' ? 'knee' : 'standard',
  });
  expectedSessions.set(session.id, { ...session, syncState: 'synced' });
}

async function drainQueue(phone) {
  phone.emitEvent('reconnect');
  await waitUntil(() => {
    expect(phone.listSyncStates()).not.toContain('pending');
    expect(phone.sessionRepository.listPendingDeletions(phone.getProfile().id)).toEqual([]);
  });
}

function computeExpectedValues(sessions, date) {
  const rankedSessions = sessions.filter((session) => session.variant === 'standard');
  const listReps = (predicate) => rankedSessions.filter(predicate).map((session) => session.reps);
  const sumReps = (predicate) => listReps(predicate).reduce((sum, reps) => sum + reps, 0) || null;
  return {
    day: sumReps((session) => session.startedAt.startsWith(date)),
    week: sumReps((session) => moment.utc(session.startedAt).isSame(moment.utc(date), 'isoWeek')),
    all: sumReps(() => true),
    challenge: Math.max(...listReps((session) => session.mode === 'challenge')),
  };
}

beforeAll(clearDatabase);

afterAll(async () => {
  restoreNetwork();
  await stopAllPhones();
});

test(`two phones and all boards converge after ${OPERATION_COUNT} operations with faults (seed ${SEED})`, async () => {
  const email = createEmail();
  const phones = [await signIn(startPhone(), email), await signIn(startPhone(), email)];
  const expectedSessions = new Map();
  const dates = new Set();
  const network = injectFaults();

  for (const [index, operation] of generateValues(operationArbitrary, OPERATION_COUNT).entries()) {
    const { phoneIndex, precedingEvent } = operation;
    // The emulator takes seconds to resolve each collision between two transactions.
    await waitUntil(() => expect(network.activeRequestCount).toBe(0));
    if (precedingEvent === 'restart') phones[phoneIndex] = await restartPhone(phones[phoneIndex]);
    if (precedingEvent === 'foreground') phones[phoneIndex].emitEvent('foreground');
    const startTime = new Date(FIRST_START_MS + index * SESSION_INTERVAL_MS).toISOString();
    dates.add(startTime.slice(0, 10));
    applyOperation(phones[phoneIndex], operation, startTime, expectedSessions);
    await new Promise(setImmediate);
  }
  restoreNetwork();
  for (const phone of phones) await drainQueue(phone);

  const sessions = [...expectedSessions.values()];
  expect(network.injectedFaults).toEqual(
    new Set(['none', 'droppedRequest', 'lostReply', 'expiredToken']),
  );
  for (const phone of phones) {
    phone.emitEvent('foreground');
    await waitUntil(() => expect(phone.listSessions()).toEqual(sessions));
  }
  for (const date of dates) {
    expect(await fetchOwnValues(phones[0].getProfile().id, date)).toEqual(
      computeExpectedValues(sessions, date),
    );
  }
});
