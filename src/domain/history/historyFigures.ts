import type { Session } from '../session';
import type { DatedReps, HistoryIndex } from './historyIndex';
import { getPeriodTotals, type Period } from './periodTotals';
import { REWARD_DEFINITIONS, type Reward } from './rewards';
import { getCurrentStreak, type Streak } from './streaks';

/** An immutable snapshot of every figure that is derived from sessions, as of `today`. */
export interface HistoryFigures {
  today: string;
  todayReps: number;
  weekReps: number;
  totalReps: number;
  bestDayReps: number;
  streak: Streak;
  personalBest: Session | null;
  rewards: readonly Reward[];
  periodTotals: Record<Period, readonly DatedReps[]>;
  /** Oldest first. */
  challengeResults: readonly DatedReps[];
}

function listRewards(index: HistoryIndex, currentStreak: number): Reward[] {
  // Only the current streak can still grow, so it is the progress toward a streak reward.
  const progressByMetric = { ...index.metrics, longestStreak: currentStreak };
  return REWARD_DEFINITIONS.map((definition) => {
    const unlockedAt = index.unlockTimes.get(definition.code) ?? null;
    const progress = unlockedAt ? definition.target : progressByMetric[definition.metric];
    return { ...definition, unlockedAt, progress };
  });
}

export function summarizeHistory(index: HistoryIndex, today: string): HistoryFigures {
  const { metrics, lastActiveDate } = index;
  const currentStreak = getCurrentStreak(index.streakLengths, { lastActiveDate, today });
  const periodTotals = getPeriodTotals(index, today);
  return {
    today,
    todayReps: periodTotals.day.at(-1)?.reps ?? 0,
    weekReps: periodTotals.week.at(-1)?.reps ?? 0,
    totalReps: metrics.totalReps,
    bestDayReps: index.bestDayReps,
    streak: { current: currentStreak, longest: metrics.longestStreak, lastActiveDate },
    personalBest: index.personalBest,
    rewards: listRewards(index, currentStreak),
    periodTotals,
    challengeResults: index.challengeResults.slice(),
  };
}
