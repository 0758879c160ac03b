import { Platform } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import { z } from 'zod';

import { createRecordStorage, type KeyValueStorage } from '@/lib/storage';

import type { PoseCamera } from '../../poseCamera';

const WAS_DENIED_KEY = 'camera/wasPermissionDenied';

export function createCameraPermission(
  storage: KeyValueStorage,
): Pick<PoseCamera, 'getPermission' | 'requestPermission'> {
  const records = createRecordStorage(storage, z.boolean());

  return {
    getPermission() {
      const status = Camera.getCameraPermissionStatus();
      if (status === 'granted') return 'granted';
      // Android reports `not-determined` after a first refusal. It reports `denied` after a
      // permanent one, but also before the first request and after a one-time grant expires.
      const isUndetermined =
        Platform.OS === 'android'
          ? status === 'denied' && !records.read(WAS_DENIED_KEY)
          : status === 'not-determined';
      return isUndetermined ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      // A request pauses the Android activity even when it shows no prompt.
      const isGranted = Camera.getCameraPermissionStatus() === 'granted';
      const result = isGranted ? 'granted' : await Camera.requestCameraPermission();
      try {
        records.write(WAS_DENIED_KEY, result === 'denied');
      } catch (error) {
        console.warn(`Failed to write ${WAS_DENIED_KEY}`, error);
      }
      return result;
    },
  };
}
