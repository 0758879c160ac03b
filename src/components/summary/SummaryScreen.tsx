import { Redirect, useLocalSearchParams } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SessionRecord } from '@/domain/session';
import { useAppStore, useServices } from '@/state/appContext';
import { useDiscardDraft, useDrafts } from '@/state/workout/useDrafts';
import { spacing } from '@/theme/tokens';

import { FormReportSection } from '../report/FormReportSection';
import { SessionHero } from '../report/SessionHero';
import { SessionAchievements } from '../rewards/SessionAchievements';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { navigateHome } from '../ui/navigation';
import { ScrollPage } from '../ui/Page';
import { PageHeader } from '../ui/PageHeader';

/** Save lies where End was, so the second half of a double tap must not reach it. */
const DOUBLE_TAP_INTERVAL_MS = 400;

export function SummaryScreen() {
  const { id } = useLocalSearchParams();
  const drafts = useDrafts();
  // Read once, so that the figures stay on screen while it closes after Save or Discard.
  const [draft] = useState(() => drafts.find(({ session }) => session.id === id));
  return draft ? <Summary draft={draft} /> : <Redirect href="/" />;
}

function Summary({ draft }: { draft: SessionRecord }) {
  const { feedback } = useServices();
  const saveDraft = useAppStore('drafts', (state) => state.saveDraft);
  const discardDraft = useDiscardDraft();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const [acceptsTaps, setAcceptsTaps] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setAcceptsTaps(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  function handleSave() {
    try {
      saveDraft(draft);
    } catch {
      setHasSaveFailed(true);
      return;
    }
    feedback.vibrate('success');
    navigateHome();
  }

  async function handleDiscard() {
    if (await discardDraft(draft)) navigateHome();
  }

  const footer = (
    <>
      {hasSaveFailed && (
        <Banner
          icon={TriangleAlert}
          tone="danger"
          title="Couldn’t save this set"
          message="Free up some storage on your phone, then tap Save again."
        />
      )}
      <View style={[styles.actions, !acceptsTaps && styles.inert]}>
        <Button label="Discard" variant="secondary" size="large" onPress={handleDiscard} />
        <Button label="Save" size="large" style={styles.saveButton} onPress={handleSave} />
      </View>
    </>
  );

  return (
    <ScrollPage footer={footer}>
      <PageHeader title="Summary" />
      <SessionHero session={draft.session} />
      <SessionAchievements session={draft.session} />
      <FormReportSection record={draft} />
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  inert: { pointerEvents: 'none' },
  saveButton: { flex: 1 },
});
