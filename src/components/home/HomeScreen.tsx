import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { formatDate } from '@/domain/history/labels';
import type { WorkoutMode } from '@/domain/session';
import { useAppStore } from '@/state/appContext';
import { useStartWorkout } from '@/state/workout/useStartWorkout';
import { spacing } from '@/theme/tokens';

import { PersonalBestCard } from './PersonalBestCard';
import { RewardsCard } from './RewardsCard';
import { StreakCard } from './StreakCard';
import { TodayCard } from './TodayCard';
import { AccountStatusBanner } from '../account/AccountStatusBanner';
import { Page, pageContentStyle } from '../ui/Page';
import { PageHeader } from '../ui/PageHeader';
import { CameraPermissionBanner } from '../workout/CameraPermissionBanner';
import { SavedChallengeRank } from '../workout/SavedChallengeRank';
import { UnsavedWorkoutBanner } from '../workout/UnsavedWorkoutBanner';

export function HomeScreen() {
  const today = useAppStore('history', (state) => state.today);
  const startWorkout = useStartWorkout();
  const scrollViewRef = useRef<ScrollView>(null);

  async function handleStart(mode: WorkoutMode) {
    const isCameraAllowed = await startWorkout(mode);
    // The permission banner is at the top of the page.
    if (!isCameraAllowed) scrollViewRef.current?.scrollTo({ y: 0 });
  }

  return (
    <Page>
      <ScrollView ref={scrollViewRef} contentContainerStyle={[pageContentStyle, styles.content]}>
        <PageHeader title="Upcount" caption={formatDate(today, 'dddd, MMMM D')} />
        <CameraPermissionBanner />
        <UnsavedWorkoutBanner />
        <AccountStatusBanner />
        <TodayCard onStart={handleStart} />
        <SavedChallengeRank />
        <StreakCard />
        <PersonalBestCard />
        <RewardsCard />
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm } });
