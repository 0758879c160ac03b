import moment from 'moment';

import { toLocalDate } from '@/domain/history/dates';
import {
  CHALLENGE_DURATION_MS,
  GUEST_PROFILE_ID,
  type RefusalReason,
  type RepEvent,
  type SessionRecord,
} from '@/domain/session';

const TRAINING_HOURS_LATEST_FIRST = [20, 18, 12, 7];
const SESSION_PROBABILITY = 0.55;
const REST_DAY_PROBABILITY = 0.12;
const MAX_SESSION_DURATION_MS = 5 * 60_000;
const COMMON_REFUSALS: readonly RefusalReason[] = [
  'too-shallow',
  'hips-low',
  'arms-not-straightened',
];

/** Returns a number in [0, 1). */
type Random = () => number;

interface SampleHistoryOptions {
  sessionCount: number;
  profileId: string;
  /** Every session ends before this time. */
  nowMs: number;
  /** The same options give the same sessions. */
  seed: number;
}

/** A 32-bit linear congruential generator. */
function createRandom(seed: number): Random {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

function pickInteger(random: Random, min: number, max: number): number {
  return min + Math.floor(random() * (max - min + 1));
}

function createUuid(random: Random): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    pickInteger(random, 0, 15).toString(16),
  );
}

/** Oldest first. Start times are at least an hour apart, so sessions never overlap. */
function listStartTimes(random: Random, sessionCount: number, nowMs: number): number[] {
  const startTimesMs: number[] = [];
  const day = moment(nowMs).startOf('day');
  while (startTimesMs.length < sessionCount) {
    const hours = random() < REST_DAY_PROBABILITY ? [] : TRAINING_HOURS_LATEST_FIRST;
    for (const hour of hours) {
      const startMs = day
        .clone()
        .hour(hour)
        .minute(pickInteger(random, 0, 50))
        .valueOf();
      const hasEnded = startMs + MAX_SESSION_DURATION_MS < nowMs;
      if (hasEnded && random() < SESSION_PROBABILITY) startTimesMs.push(startMs);
    }
    day.subtract(1, 'day');
  }
  return startTimesMs.slice(0, sessionCount).reverse();
}

/** Reps get slower and shallower through the set. */
function createRepEvents(
  random: Random,
  { id, reps, durationMs }: { id: string; reps: number; durationMs: number },
): RepEvent[] {
  const getElapsedMs = (repCount: number) => {
    const fraction = repCount / reps;
    return Math.round(durationMs * (0.8 * fraction + 0.2 * fraction ** 2));
  };
  return Array.from({ length: reps }, (_, index) => ({
    sessionId: id,
    index,
    tStartMs: getElapsedMs(index + 0.1 + random() * 0.1),
    tDownMs: getElapsedMs(index + 0.55),
    tUpMs: getElapsedMs(index + 1),
    minElbowAngle: pickInteger(random, 66, 78) + Math.round((index / reps) * 11),
    bodyLineDeviation: pickInteger(random, 2, 16),
  }));
}

/** `fitness` runs from 0 at the oldest session to 1 at the newest. */
function createRecord(
  random: Random,
  { profileId, startMs, fitness }: { profileId: string; startMs: number; fitness: number },
): SessionRecord {
  const id = createUuid(random);
  const isChallenge = random() < 0.25;
  const reps = isChallenge
    ? Math.round(16 + fitness * 18) + pickInteger(random, -3, 3)
    : Math.round(10 + fitness * 12) + pickInteger(random, -4, 6);
  const durationMs = isChallenge ? CHALLENGE_DURATION_MS : reps * pickInteger(random, 1600, 2600);
  return {
    session: {
      id,
      profileId,
      mode: isChallenge ? 'challenge' : 'free',
      variant: !isChallenge && random() < 0.12 ? 'knee' : 'standard',
      startedAt: new Date(startMs).toISOString(),
      endedAt: new Date(startMs + durationMs).toISOString(),
      localDate: toLocalDate(startMs),
      durationMs,
      reps,
      side: random() < 0.7 ? 'left' : 'right',
      voided: false,
      syncState: profileId === GUEST_PROFILE_ID ? 'local' : 'pending',
    },
    detail: {
      repEvents: createRepEvents(random, { id, reps, durationMs }),
      refusedAttempts: COMMON_REFUSALS.filter(() => random() < 0.3).map((reason, index) => ({
        tMs: Math.round(durationMs * (0.7 + index * 0.1)),
        reason,
      })),
    },
  };
}

/** Returns the sessions of an athlete who trains on most days and improves, oldest first. */
export function createSampleHistory({
  sessionCount,
  profileId,
  nowMs,
  seed,
}: SampleHistoryOptions): SessionRecord[] {
  const random = createRandom(seed);
  return listStartTimes(random, sessionCount, nowMs).map((startMs, index) =>
    createRecord(random, { profileId, startMs, fitness: (index + 1) / sessionCount }),
  );
}
