import { formatRewardProgress } from '@/domain/history/labels';
import { findLatestReward, findNextReward } from '@/domain/history/rewards';
import { useAppStore } from '@/state/appContext';

import { RewardProgressBar } from '../rewards/RewardProgressBar';
import { RewardRow } from '../rewards/RewardRow';
import { Card, Divider } from '../ui/Card';

export function RewardsCard() {
  const rewards = useAppStore('history', (state) => state.rewards);
  const latestReward = findLatestReward(rewards);
  const nextReward = findNextReward(rewards);
  return (
    <Card>
      {latestReward && <RewardRow reward={latestReward} status="Latest reward" />}
      {latestReward && nextReward && <Divider />}
      {nextReward && (
        <RewardRow
          reward={nextReward}
          status="Next reward"
          detail={formatRewardProgress(nextReward)}
          isLocked
        >
          <RewardProgressBar reward={nextReward} />
        </RewardRow>
      )}
    </Card>
  );
}
