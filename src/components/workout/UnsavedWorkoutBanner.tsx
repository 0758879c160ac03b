import { router } from 'expo-router';
import Save from 'lucide-react-native/icons/save';

import { formatCount } from '@/domain/format';
import { formatSessionStart } from '@/domain/history/labels';
import { useAppStore } from '@/state/appContext';
import { useDrafts } from '@/state/workout/useDrafts';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

export function UnsavedWorkoutBanner() {
  const today = useAppStore('history', (state) => state.today);
  const session = useDrafts()[0]?.session;
  if (!session) return null;
  return (
    <Banner
      icon={Save}
      title={`${formatCount(session.reps, 'rep')} not saved yet`}
      message={formatSessionStart(session, today)}
    >
      <Button
        label="Review and save"
        variant="secondary"
        size="small"
        onPress={() => router.navigate({ pathname: '/summary/[id]', params: { id: session.id } })}
      />
    </Banner>
  );
}
