/** The figures that unlock rewards. None decreases when a session is added. */
export interface RewardMetrics {
  totalReps: number;
  longestStreak: number;
  bestChallengeReps: number;
}

export const REWARD_DEFINITIONS = [
  { code: 'first-rep', title: 'First rep', metric: 'totalReps', target: 1 },
  { code: 'total-100', title: '100 reps', metric: 'totalReps', target: 100 },
  { code: 'total-1000', title: '1,000 reps', metric: 'totalReps', target: 1_000 },
  { code: 'total-10000', title: '10,000 reps', metric: 'totalReps', target: 10_000 },
  { code: 'streak-3', title: '3-day streak', metric: 'longestStreak', target: 3 },
  { code: 'streak-7', title: '7-day streak', metric: 'longestStreak', target: 7 },
  { code: 'streak-30', title: '30-day streak', metric: 'longestStreak', target: 30 },
  { code: 'challenge-20', title: '20 in a minute', metric: 'bestChallengeReps', target: 20 },
  { code: 'challenge-40', title: '40 in a minute', metric: 'bestChallengeReps', target: 40 },
  { code: 'challenge-60', title: '60 in a minute', metric: 'bestChallengeReps', target: 60 },
] as const;

export type RewardDefinition = (typeof REWARD_DEFINITIONS)[number];
export type RewardCode = RewardDefinition['code'];

export type Reward = RewardDefinition & {
  /** `endedAt` of the session that reached `target`, or `null` while the reward is locked. */
  unlockedAt: string | null;
  /** From 0 to `target`. */
  progress: number;
};

export function listNewRewards(before: RewardMetrics, after: RewardMetrics): RewardDefinition[] {
  return REWARD_DEFINITIONS.filter(
    ({ metric, target }) => before[metric] < target && after[metric] >= target,
  );
}

/** Of several rewards unlocked by one session, returns the last in `REWARD_DEFINITIONS`. */
export function findLatestReward(rewards: readonly Reward[]): Reward | null {
  let latest: Reward | null = null;
  for (const reward of rewards) {
    if (reward.unlockedAt && reward.unlockedAt >= (latest?.unlockedAt ?? '')) latest = reward;
  }
  return latest;
}

/** Returns the locked reward that is nearest to completion. */
export function findNextReward(rewards: readonly Reward[]): Reward | null {
  let next: Reward | null = null;
  for (const reward of rewards) {
    if (reward.unlockedAt) continue;
    if (!next || reward.progress / reward.target > next.progress / next.target) next = reward;
  }
  return next;
}
