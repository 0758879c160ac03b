import { Redirect, useLocalSearchParams } from 'expo-router';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { formatSessionStart } from '@/domain/history/labels';
import type { Session } from '@/domain/session';
import { useAppContext, useAppStore } from '@/state/appContext';
import { useDeleteSession } from '@/state/history/useDeleteSession';

import { FormReportSection } from './FormReportSection';
import { SessionHero } from './SessionHero';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { navigateBack } from '../ui/navigation';
import { ScrollPage } from '../ui/Page';
import { PageHeader } from '../ui/PageHeader';

export function SessionScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { sessionRepository } = useAppContext();
  const profileId = useAppStore('profile', (state) => state.profile.id);
  // Read once, so that the figures stay on screen while it closes after a delete.
  const [session] = useState(() => sessionRepository.getSession(id));
  return session?.profileId === profileId ? (
    <SavedSession session={session} />
  ) : (
    <Redirect href="/stats" />
  );
}

function SavedSession({ session }: { session: Session }) {
  const { sessionRepository } = useAppContext();
  const today = useAppStore('history', (state) => state.today);
  const deleteSession = useDeleteSession();
  const [detail] = useState(() => sessionRepository.readDetail(session.id));

  async function handleDelete() {
    if (await deleteSession(session)) navigateBack();
  }

  return (
    <ScrollPage>
      <PageHeader title="Session" caption={formatSessionStart(session, today)} hasBackButton>
        <IconButton icon={Trash} accessibilityLabel="Delete session" onPress={handleDelete} />
      </PageHeader>
      <SessionHero session={session} />
      {detail && detail.repEvents.length > 0 ? (
        <FormReportSection record={{ session, detail }} />
      ) : (
        <Banner
          icon={FileQuestionMark}
          tone="neutral"
          title="No form report"
          message="This session’s rep-by-rep record couldn’t be read. Its reps still count."
        />
      )}
    </ScrollPage>
  );
}
