import type { PoseCamera } from '@/services/poseCamera';

import { devSettings } from '../devSettings';
import { ScriptedPreview } from './ScriptedPreview';

export const browserCamera: PoseCamera = {
  getPermission: () => devSettings.getState().cameraPermission,
  async requestPermission() {
    if (devSettings.getState().cameraPermission === 'undetermined') {
      devSettings.setState({ cameraPermission: 'granted' });
    }
    return devSettings.getState().cameraPermission;
  },
  preloadModel() {},
  Preview: ScriptedPreview,
};
