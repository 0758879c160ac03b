import { Redirect } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { countRefusals } from '@/domain/report/formReport';
import { describeTopRefusal } from '@/domain/report/formTip';
import type { WorkoutStore } from '@/state/workout/workoutStore';

import { CameraErrorPage } from './CameraErrorPage';
import { KneeModeOffer } from './KneeModeOffer';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { MessagePanel } from '../ui/MessagePanel';
import { navigateHome } from '../ui/navigation';
import { ScrollPage } from '../ui/Page';

const NO_ATTEMPT_MESSAGE =
  'Upcount didn’t see a push-up. Put the phone on the floor about 2 m away, side-on, and wait for “Ready”.';

const UNFINISHED_CHALLENGE_TEXTS = {
  voided: {
    title: 'Challenge voided',
    message: 'It was interrupted, so it wasn’t saved. Keep Upcount open for the whole minute.',
  },
  stopped: {
    title: 'Challenge stopped',
    message: 'It didn’t run the whole minute, so it wasn’t saved.',
  },
};

/** What follows a workout: its Summary, or the reason that there is none. */
export function WorkoutOutcome({ store, onRetry }: { store: WorkoutStore; onRetry: () => void }) {
  const { view, cameraFailure, draftId } = useStore(store);

  if (view.phase === 'camera-lost' && cameraFailure) {
    return <CameraErrorPage failure={cameraFailure} mode={view.mode} repCount={view.repCount} />;
  }
  if (draftId) return <Redirect href={{ pathname: '/summary/[id]', params: { id: draftId } }} />;
  if (view.phase === 'voided' || view.phase === 'stopped') {
    return (
      <RetryPage icon={TimerOff} {...UNFINISHED_CHALLENGE_TEXTS[view.phase]} onRetry={onRetry} />
    );
  }
  return (
    <RetryPage
      icon={ScanSearch}
      title="No reps counted"
      message={describeTopRefusal(countRefusals(view.refusedAttempts)) ?? NO_ATTEMPT_MESSAGE}
      onRetry={onRetry}
    >
      <KneeModeOffer store={store} variant="tonal" />
    </RetryPage>
  );
}

interface RetryPageProps {
  icon: LucideIcon;
  title: string;
  message: string;
  onRetry: () => void;
  children?: ReactNode;
}

function RetryPage({ icon, title, message, onRetry, children }: RetryPageProps) {
  return (
    <ScrollPage
      footer={
        <>
          <Button label="Try again" size="large" onPress={onRetry} />
          <Button label="Back to Home" variant="secondary" onPress={navigateHome} />
        </>
      }
    >
      <MessagePanel
        illustration={<IconTile icon={icon} tone="warning" size={72} />}
        title={title}
        message={message}
      >
        {children}
      </MessagePanel>
    </ScrollPage>
  );
}
