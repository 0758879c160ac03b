import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Globe from 'lucide-react-native/icons/globe';
import Trophy from 'lucide-react-native/icons/trophy';
import { ActivityIndicator, View } from 'react-native';

import { formatCount } from '@/domain/format';
import { formatRank } from '@/domain/leaderboard/labels';
import { useWorldRank, type WorldRankState } from '@/state/leaderboard/useWorldRank';
import { useColors } from '@/theme/useColors';

import { openSignIn } from '../account/SignInButton';
import { ListCard } from '../ui/Card';
import { ButtonListRow, ListRow } from '../ui/ListRow';

function openChallengeBoard() {
  router.navigate({ pathname: '/leaderboard', params: { board: 'challenge' } });
}

function WorldRankRow({ state }: { state: WorldRankState }) {
  const colors = useColors();
  switch (state.status) {
    case 'ranked':
      return (
        <ButtonListRow
          icon={Trophy}
          tone="warning"
          title={`World rank #${formatRank(state.ownRow.rank)}`}
          subtitle={`With your best of ${formatCount(state.ownRow.value, 'rep')}`}
          onPress={openChallengeBoard}
        />
      );
    case 'signed-out':
      return (
        <ButtonListRow
          icon={Globe}
          title="See your world rank"
          subtitle="Sign in to post this challenge"
          onPress={openSignIn}
        />
      );
    case 'waiting':
      return (
        <ListRow icon={Globe} title="Finding your rank…" subtitle="Posting your challenge">
          <ActivityIndicator aria-hidden color={colors.textMuted} />
        </ListRow>
      );
    case 'offline':
      return (
        <ListRow
          icon={CloudOff}
          tone="neutral"
          title="Saved on this phone"
          subtitle="You’ll get your world rank once you’re online"
        />
      );
    case 'unavailable':
      return (
        <ButtonListRow
          icon={Globe}
          title="Challenge posted"
          subtitle="See your rank on the leaderboard"
          onPress={openChallengeBoard}
        />
      );
    case 'rejected':
      return (
        <ListRow
          icon={Globe}
          tone="neutral"
          title="Not ranked"
          subtitle="This result is outside the leaderboard’s limits. It still counts in your stats."
        />
      );
  }
}

/** A card with the athlete's world rank, for a challenge that has just been saved. */
export function WorldRank({ sessionId }: { sessionId: string }) {
  const state = useWorldRank(sessionId);
  if (!state) return null;
  return (
    <View aria-live="polite">
      <ListCard>
        <WorldRankRow state={state} />
      </ListCard>
    </View>
  );
}
