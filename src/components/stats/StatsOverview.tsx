import Award from 'lucide-react-native/icons/award';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flame from 'lucide-react-native/icons/flame';
import Sigma from 'lucide-react-native/icons/sigma';
import Sun from 'lucide-react-native/icons/sun';
import Timer from 'lucide-react-native/icons/timer';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount, formatInteger } from '@/domain/format';
import type { Period } from '@/domain/history/periodTotals';
import { useAppStore } from '@/state/appContext';
import { spacing } from '@/theme/tokens';

import { BarPlot } from './BarPlot';
import { ChartCard } from './ChartCard';
import { LinePlot } from './LinePlot';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { MetricGrid, MetricTile } from '../ui/MetricTile';
import { PageHeader } from '../ui/PageHeader';
import { Section } from '../ui/Section';
import { SegmentedTabs } from '../ui/SegmentedTabs';

const PERIOD_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'All-time' },
] as const;
const BARS_PER_PAGE = 24;
const CHALLENGES_PER_PAGE = 20;

/** Everything on Stats above the first session row. */
export function StatsOverview() {
  const sessionCount = useAppStore('history', (state) => state.sessions.length);
  return (
    <View style={styles.overview}>
      <PageHeader title="Stats" />
      <RepsChart />
      <Totals />
      <ChallengeResults />
      <Section title="Sessions" note={`${formatInteger(sessionCount)} saved`} />
    </View>
  );
}

function RepsChart() {
  const [period, setPeriod] = useState<Period>('day');
  const totals = useAppStore('history', (state) => state.periodTotals[period]);
  return (
    <>
      <SegmentedTabs
        accessibilityLabel="Period"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={setPeriod}
      />
      <ChartCard
        key={period}
        accessibilityLabel={`Reps by ${period}`}
        Plot={BarPlot}
        points={totals}
        period={period}
        pageSize={BARS_PER_PAGE}
      />
    </>
  );
}

function Totals() {
  const { todayReps, weekReps, totalReps, bestDayReps, streak } = useAppStore(
    'history',
    (state) => state,
  );
  return (
    <MetricGrid>
      <MetricTile icon={Sun} label="Reps today" value={formatInteger(todayReps)} />
      <MetricTile icon={CalendarDays} label="Reps this week" value={formatInteger(weekReps)} />
      <MetricTile icon={Sigma} label="All-time reps" value={formatInteger(totalReps)} />
      <MetricTile icon={TrendingUp} label="Most in a day" value={formatInteger(bestDayReps)} />
      <MetricTile
        icon={Flame}
        tone="warning"
        label="Current streak"
        value={formatCount(streak.current, 'day')}
      />
      <MetricTile
        icon={Award}
        tone="warning"
        label="Longest streak"
        value={formatCount(streak.longest, 'day')}
      />
    </MetricGrid>
  );
}

function ChallengeResults() {
  const results = useAppStore('history', (state) => state.challengeResults);
  const bestReps = useAppStore('history', (state) => state.personalBest?.reps);
  if (bestReps === undefined) {
    return (
      <Section title="Challenges">
        <ListCard>
          <ListRow
            icon={Timer}
            tone="warning"
            title="No results yet"
            subtitle="Start a challenge from Home to set your first personal best."
          />
        </ListCard>
      </Section>
    );
  }
  return (
    <Section title="Challenges" note={`Best: ${formatCount(bestReps, 'rep')}`}>
      <ChartCard
        accessibilityLabel="Challenge results"
        Plot={LinePlot}
        points={results}
        period="day"
        pageSize={CHALLENGES_PER_PAGE}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ overview: { gap: spacing.sm, marginBottom: spacing.sm } });
