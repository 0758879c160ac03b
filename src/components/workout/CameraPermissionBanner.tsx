import CameraOff from 'lucide-react-native/icons/camera-off';

import { useAppStore, useServices } from '@/state/appContext';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

export function CameraPermissionBanner() {
  const { openSystemSettings } = useServices();
  const permission = useAppStore('cameraPermission', (state) => state.permission);
  if (permission !== 'denied') return null;
  return (
    <Banner
      icon={CameraOff}
      title="Camera access is off"
      message="Upcount needs the camera to count your push-ups."
    >
      <Button label="Open settings" variant="secondary" size="small" onPress={openSystemSettings} />
    </Banner>
  );
}
