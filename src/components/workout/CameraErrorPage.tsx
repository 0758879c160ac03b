import CameraOff from 'lucide-react-native/icons/camera-off';
import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';

import { formatCount } from '@/domain/format';
import type { WorkoutMode } from '@/domain/session';
import type { CameraFailure } from '@/services/poseCamera';
import { useAppStore } from '@/state/appContext';

import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { IconTile } from '../ui/IconTile';
import { MessagePanel } from '../ui/MessagePanel';
import { navigateHome } from '../ui/navigation';
import { ScrollPage } from '../ui/Page';

const FAILURE_MESSAGES: Record<CameraFailure, { title: string; message: string }> = {
  busy: {
    title: 'The camera is busy',
    message: 'Another app is using it. Close that app, then start again.',
  },
  'permission-revoked': {
    title: 'Camera access was turned off',
    message: 'Allow the camera for Upcount in your phone’s settings, then start again.',
  },
  unavailable: {
    title: 'The camera stopped',
    message: 'Start again. If it keeps happening, restart your phone.',
  },
  'model-failed': {
    title: 'Counting couldn’t start',
    message: 'Close other apps to free up memory, then start again.',
  },
};

interface CameraErrorPageProps {
  failure: CameraFailure;
  mode: WorkoutMode;
  repCount: number;
}

export function CameraErrorPage({ failure, mode, repCount }: CameraErrorPageProps) {
  const refreshPermission = useAppStore('cameraPermission', (state) => state.refreshPermission);
  useEffect(() => {
    refreshPermission();
  }, [refreshPermission]);

  return (
    <ScrollPage footer={<Button label="Back to Home" size="large" onPress={navigateHome} />}>
      <MessagePanel
        illustration={<IconTile icon={CameraOff} tone="danger" size={72} />}
        {...FAILURE_MESSAGES[failure]}
      >
        {repCount > 0 && mode === 'challenge' && (
          <Chip tone="warning" label="The challenge wasn’t saved." />
        )}
        {repCount > 0 && mode === 'free' && (
          <Chip
            icon={Check}
            tone="primary"
            label={`${formatCount(repCount, 'rep')} kept. Save from Home.`}
          />
        )}
      </MessagePanel>
    </ScrollPage>
  );
}
