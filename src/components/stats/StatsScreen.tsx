import { router } from 'expo-router';
import { VirtualizedList, type ListRenderItemInfo } from 'react-native';

import type { Session } from '@/domain/session';
import { useAppStore } from '@/state/appContext';

import { EmptyStatsIllustration } from './EmptyStatsIllustration';
import { SessionRow } from './SessionRow';
import { StatsOverview } from './StatsOverview';
import { Button } from '../ui/Button';
import { MessagePanel } from '../ui/MessagePanel';
import { Page, pageContentStyle, ScrollPage } from '../ui/Page';
import { PageHeader } from '../ui/PageHeader';

const getSessionCount = (sessions: readonly Session[]) => sessions.length;
/** Reads the oldest-first array from its end, which avoids a reversed copy. */
const getSessionNewestFirst = (sessions: readonly Session[], index: number) =>
  sessions.at(-1 - index)!;
const getSessionKey = (session: Session) => session.id;
const renderSession = ({ item }: ListRenderItemInfo<Session>) => <SessionRow session={item} />;

export function StatsScreen() {
  const sessions = useAppStore('history', (state) => state.sessions);
  if (sessions.length === 0) return <EmptyStats />;
  return (
    <Page>
      <VirtualizedList
        data={sessions}
        getItemCount={getSessionCount}
        getItem={getSessionNewestFirst}
        keyExtractor={getSessionKey}
        renderItem={renderSession}
        ListHeaderComponent={StatsOverview}
        initialNumToRender={5}
        windowSize={5}
        contentContainerStyle={pageContentStyle}
      />
    </Page>
  );
}

function EmptyStats() {
  return (
    <ScrollPage>
      <PageHeader title="Stats" />
      <MessagePanel
        illustration={<EmptyStatsIllustration />}
        title="No sessions yet"
        message="Save your first set to see your totals, streaks and challenge results."
      >
        <Button label="Choose a workout" onPress={() => router.navigate('/')} />
      </MessagePanel>
    </ScrollPage>
  );
}
