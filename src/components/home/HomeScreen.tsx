import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Trophy from 'lucide-react-native/icons/trophy';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { formatCount } from '@/domain/format';
import { formatDate } from '@/domain/history/labels';
import type { WorkoutMode } from '@/domain/session';
import { useAppStore } from '@/state/appContext';
import { useStartWorkout } from '@/state/workout/useStartWorkout';
import { spacing } from '@/theme/tokens';

import { RewardsCard } from './RewardsCard';
import { StreakCard } from './StreakCard';
import { TodayCard } from './TodayCard';
import { MetricGrid, MetricTile } from '../ui/MetricTile';
import { Page, pageContentStyle } from '../ui/Page';
import { PageHeader } from '../ui/PageHeader';
import { CameraPermissionBanner } from '../workout/CameraPermissionBanner';

export function HomeScreen() {
  const today = useAppStore('history', (state) => state.today);
  const weekReps = useAppStore('history', (state) => state.weekReps);
  const personalBest = useAppStore('history', (state) => state.personalBest);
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
        <TodayCard onStart={handleStart} />
        <StreakCard />
        <MetricGrid>
          <MetricTile
            icon={Trophy}
            tone={personalBest ? 'warning' : 'neutral'}
            label="Personal best"
            value={personalBest ? formatCount(personalBest.reps, 'rep') : 'None yet'}
          />
          <MetricTile icon={CalendarDays} label="This week" value={formatCount(weekReps, 'rep')} />
        </MetricGrid>
        <RewardsCard />
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm } });
