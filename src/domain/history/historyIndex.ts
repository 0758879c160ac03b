import type { Session } from '../session';
import { toDayNumber, toMonthNumber } from './dates';
import {
  listNewRewards,
  type RewardCode,
  type RewardDefinition,
  type RewardMetrics,
} from './rewards';
import { markDayActive, measureStreakThrough, type StreakLengths } from './streaks';

export interface DatedReps {
  /** A local date. For a week or a month, its first day. */
  date: string;
  reps: number;
}

/** Running aggregates of one profile's sessions. Appending a session takes constant time. */
export interface HistoryIndex {
  metrics: RewardMetrics;
  personalBest: Session | null;
  bestDayReps: number;
  lastActiveDate: string | null;
  repsByDayNumber: Map<number, number>;
  repsByMonthNumber: Map<number, number>;
  streakLengths: StreakLengths;
  challengeResults: DatedReps[];
  unlockTimes: Map<RewardCode, string>;
}

export interface Achievements {
  isPersonalBest: boolean;
  newRewards: readonly RewardDefinition[];
}

function isChallengeResult(session: Session): boolean {
  return session.mode === 'challenge' && session.variant === 'standard' && !session.voided;
}

function getMetricsAfter({ metrics, streakLengths }: HistoryIndex, session: Session) {
  const streakLength = measureStreakThrough(streakLengths, toDayNumber(session.localDate));
  const challengeReps = isChallengeResult(session) ? session.reps : 0;
  return {
    totalReps: metrics.totalReps + session.reps,
    longestStreak: Math.max(metrics.longestStreak, streakLength),
    bestChallengeReps: Math.max(metrics.bestChallengeReps, challengeReps),
  };
}

/** The first challenge is a personal best; a tie is not. */
function compareMetrics(before: RewardMetrics, after: RewardMetrics): Achievements {
  return {
    isPersonalBest: after.bestChallengeReps > before.bestChallengeReps,
    newRewards: listNewRewards(before, after),
  };
}

/** Returns what appending `session` would earn, without changing `index`. */
export function previewAchievements(index: HistoryIndex, session: Session): Achievements {
  return compareMetrics(index.metrics, getMetricsAfter(index, session));
}

function incrementTotal(totals: Map<number, number>, key: number, reps: number): number {
  const total = (totals.get(key) ?? 0) + reps;
  totals.set(key, total);
  return total;
}

/** Mutates `index`. `session` must have started after every session already in it. */
export function appendSession(index: HistoryIndex, session: Session): void {
  const { localDate, reps } = session;
  const metrics = getMetricsAfter(index, session);
  const { isPersonalBest, newRewards } = compareMetrics(index.metrics, metrics);
  index.metrics = metrics;
  if (isPersonalBest) index.personalBest = session;
  for (const { code } of newRewards) index.unlockTimes.set(code, session.endedAt);
  if (isChallengeResult(session)) index.challengeResults.push({ date: localDate, reps });

  const dayNumber = toDayNumber(localDate);
  const dayReps = incrementTotal(index.repsByDayNumber, dayNumber, reps);
  incrementTotal(index.repsByMonthNumber, toMonthNumber(localDate), reps);
  index.bestDayReps = Math.max(index.bestDayReps, dayReps);
  markDayActive(index.streakLengths, dayNumber);
  if (localDate > (index.lastActiveDate ?? '')) index.lastActiveDate = localDate;
}

/** `sessions` must be sorted oldest first. */
export function buildHistoryIndex(sessions: readonly Session[]): HistoryIndex {
  const index: HistoryIndex = {
    metrics: { totalReps: 0, longestStreak: 0, bestChallengeReps: 0 },
    personalBest: null,
    bestDayReps: 0,
    lastActiveDate: null,
    repsByDayNumber: new Map(),
    repsByMonthNumber: new Map(),
    streakLengths: new Map(),
    challengeResults: [],
    unlockTimes: new Map(),
  };
  for (const session of sessions) appendSession(index, session);
  return index;
}
