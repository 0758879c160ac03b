import type { SetupStatus } from '@/domain/counting/setup';
import type { PoseFrame } from '@/domain/pose';

import { CLIP_GROUPS, type ClipLabel } from './clipLabels';
import { type Outcome, scoreClip } from './clipScore';
import { collectCounterEvents, replaySetup } from './replayFrames';

const PLANK_STATUSES = ['ready', 'holding'] as const;
const HINT_STATUSES = ['get-into-plank', 'turn-sideways', 'step-back'] as const;

export interface ClipResult {
  label: ClipLabel;
  outcomes: Outcome[];
  /** The best plank status that the clip reaches, or else the hint that it shows longest. */
  setupStatus: SetupStatus;
  /** Reps that end before the first `ready`, which a workout would not count. */
  earlyRepCount: number;
}

function summarizeSetup(statuses: readonly SetupStatus[]): SetupStatus {
  const countFrames = (expected: SetupStatus) =>
    statuses.filter((status) => status === expected).length;
  return (
    PLANK_STATUSES.find((status) => statuses.includes(status)) ??
    HINT_STATUSES.reduce((longest, hint) =>
      countFrames(hint) > countFrames(longest) ? hint : longest,
    )
  );
}

export function evaluateClip(label: ClipLabel, frames: readonly PoseFrame[]): ClipResult {
  const events = collectCounterEvents(frames);
  const statuses = replaySetup(frames).map((state) => state.status);
  const readyMs = frames[statuses.indexOf('ready')]?.timestampMs ?? Infinity;
  return {
    label,
    outcomes: scoreClip(label.attempts, events),
    setupStatus: summarizeSetup(statuses),
    earlyRepCount: events.filter((event) => event.type === 'rep' && event.tUpMs <= readyMs).length,
  };
}

export function countOutcomes(results: readonly ClipResult[], kind: Outcome['kind']): number {
  return results.flatMap((result) => result.outcomes).filter((outcome) => outcome.kind === kind)
    .length;
}

function formatShare(
  results: readonly ClipResult[],
  success: Outcome['kind'],
  failure: Outcome['kind'],
): string {
  const successCount = countOutcomes(results, success);
  return `${successCount}/${successCount + countOutcomes(results, failure)}`;
}

function selectGroup(results: readonly ClipResult[], group: ClipLabel['group']): ClipResult[] {
  return results.filter((result) => result.label.group === group);
}

/** Prints each outcome that differs from its label, and the setup statuses by group. */
export function printDetails(results: readonly ClipResult[]): void {
  const sortedResults = results.toSorted((a, b) => a.label.file.localeCompare(b.label.file));
  for (const { label, outcomes, setupStatus, earlyRepCount } of sortedResults) {
    if (earlyRepCount > 0) {
      console.log(`${label.file}: ${earlyRepCount} counted before "Ready" (setup ${setupStatus})`);
    }
    for (const { kind, tMs, detail } of outcomes) {
      if (kind === 'found' || kind === 'right-reason') continue;
      console.log(
        `${label.file} at ${(tMs / 1000).toFixed(1)} s: ${kind} (${detail}; setup ${setupStatus})`,
      );
    }
  }

  const rows = CLIP_GROUPS.map((group) => {
    const clipCounts = [...PLANK_STATUSES, ...HINT_STATUSES].map((status) => [
      status,
      selectGroup(results, group).filter((result) => result.setupStatus === status).length,
    ]);
    return [`${group} clips`, Object.fromEntries(clipCounts)];
  });
  console.table(Object.fromEntries(rows));
}

export function summarizeResults(results: readonly ClipResult[]): Record<string, string | number> {
  return {
    'Side found': formatShare(selectGroup(results, 'side'), 'found', 'missed'),
    'Diagonal found': formatShare(selectGroup(results, 'diagonal'), 'found', 'missed'),
    'False reps': countOutcomes(results, 'false-rep'),
    'Right reason': formatShare(results, 'right-reason', 'wrong-reason'),
    'False refusals': countOutcomes(results, 'false-refusal'),
    'Reps before Ready': results.reduce((sum, result) => sum + result.earlyRepCount, 0),
  };
}
