import type { CounterEvent } from '@/domain/counting/counter';
import type { RefusalReason } from '@/domain/session';

import type { AttemptLabel } from './clipLabels';

const MAX_EVENT_DELAY_MS = 5000;

const EXPECTED_REASONS: Partial<Record<AttemptLabel['verdict'], readonly RefusalReason[]>> = {
  shallow: ['too-shallow'],
  'no-lockout': ['arms-not-straightened'],
  'body-line': ['hips-low', 'hips-high'],
  knee: ['knees-down'],
};

export interface Outcome {
  /** `missed` and `false-rep` are errors. A `false-refusal` corrects an athlete who made no fault. */
  kind: 'found' | 'missed' | 'false-rep' | 'right-reason' | 'wrong-reason' | 'false-refusal';
  tMs: number;
  detail: string;
}

export function getEventTime(event: CounterEvent): number {
  return event.type === 'rep' ? event.tUpMs : event.tMs;
}

export function getEventName(event: CounterEvent): RefusalReason | 'rep' {
  return event.type === 'rep' ? 'rep' : event.reason;
}

/** An event belongs to the last attempt whose lowest point is at most 5 s before it. */
function findAttempt(
  attempts: readonly AttemptLabel[],
  event: CounterEvent,
): AttemptLabel | undefined {
  return attempts.findLast((attempt) => {
    const delayMs = getEventTime(event) - attempt.t * 1000;
    return delayMs >= 0 && delayMs <= MAX_EVENT_DELAY_MS;
  });
}

/** `attempt` is undefined for the events that belong to no attempt. */
function scoreAttempt(
  attempt: AttemptLabel | undefined,
  events: readonly CounterEvent[],
): Outcome[] {
  const reps = events.filter((event) => event.type === 'rep');
  const refusals = events.filter((event) => event.type === 'refused');
  const eventNames = events.map(getEventName);
  const detail = `labelled ${attempt?.verdict ?? 'no attempt'}, got ${eventNames.join(', ') || 'nothing'}`;
  const outcomes: Outcome[] = [];
  const addOutcome = (kind: Outcome['kind'], tMs: number) => outcomes.push({ kind, tMs, detail });

  const isGood = attempt?.verdict === 'good';
  if (isGood) addOutcome(reps.length > 0 ? 'found' : 'missed', attempt.t * 1000);

  const allowedRepCount = isGood || attempt?.verdict === 'unclear' ? 1 : 0;
  for (const rep of reps.slice(allowedRepCount)) addOutcome('false-rep', rep.tUpMs);

  const expectedReasons = attempt && EXPECTED_REASONS[attempt.verdict];
  if (expectedReasons) {
    const hasRightReason =
      reps.length === 0 && refusals.some(({ reason }) => expectedReasons.includes(reason));
    addOutcome(hasRightReason ? 'right-reason' : 'wrong-reason', attempt.t * 1000);
  }

  if (attempt === undefined || (isGood && reps.length > 0)) {
    for (const refusal of refusals) addOutcome('false-refusal', refusal.tMs);
  }
  return outcomes;
}

/** Compares a clip's counter events with its labels. `attempts` are in time order. */
export function scoreClip(
  attempts: readonly AttemptLabel[],
  events: readonly CounterEvent[],
): Outcome[] {
  return [...attempts, undefined]
    .flatMap((attempt) =>
      scoreAttempt(
        attempt,
        events.filter((event) => findAttempt(attempts, event) === attempt),
      ),
    )
    .sort((a, b) => a.tMs - b.tMs);
}
