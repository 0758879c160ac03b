import { useStore } from 'zustand';

import type { PoseCamera, PoseCameraPreviewProps } from '@/services/poseCamera';

import { devSettings } from '../devSettings';
import { loadBrowserModel } from './browserModel';
import { ModelPreview } from './ModelPreview';
import { ScriptedPreview } from './ScriptedPreview';

export const browserCamera: PoseCamera = {
  getPermission: () => devSettings.getState().cameraPermission,
  async requestPermission() {
    if (devSettings.getState().cameraPermission === 'undetermined') {
      devSettings.setState({ cameraPermission: 'granted' });
    }
    return devSettings.getState().cameraPermission;
  },
  preloadModel() {
    if (devSettings.getState().source !== 'poses') void loadBrowserModel();
  },
  Preview: BrowserPreview,
};

function BrowserPreview(props: PoseCameraPreviewProps) {
  const isScripted = useStore(devSettings, (settings) => settings.source === 'poses');
  return isScripted ? <ScriptedPreview {...props} /> : <ModelPreview {...props} />;
}
