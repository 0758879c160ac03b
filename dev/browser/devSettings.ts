import type { CameraPermission } from '@/services/poseCamera';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

/** `auto` is the webcam if there is one, else the athlete. `poses` waits for a test's PoseFrames. */
export type CameraSource = 'auto' | 'athlete' | 'webcam' | 'file' | 'poses';

export interface DevSettings {
  source: CameraSource;
  clockOffsetMs: number;
  cameraPermission: CameraPermission;
  areNotificationsAllowed: boolean;
}

/** What the dev panel and the browser tests control. It survives a reload. */
export const devSettings = createStore<DevSettings>()(
  persist(
    (): DevSettings => ({
      source: 'auto',
      clockOffsetMs: 0,
      cameraPermission: 'undetermined',
      areNotificationsAllowed: true,
    }),
    { name: 'upcount-dev' },
  ),
);
