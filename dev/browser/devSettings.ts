import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { CameraPermission } from '@/services/poseCamera';

import type { AthleteForm } from '../athlete/movements';

/** `auto` is the webcam if there is one, else the athlete. `poses` waits for a test's PoseFrames. */
export type CameraSource = 'auto' | 'athlete' | 'webcam' | 'file' | 'poses';

export interface DevSettings {
  source: CameraSource;
  videoFile: File | null;
  activity: 'push-ups' | 'standing' | 'away';
  form: AthleteForm;
  repsPerMinute: number;
  /** After this many reps, the athlete holds a plank. */
  repLimit: number | null;
  clockOffsetMs: number;
  cameraPermission: CameraPermission;
  areNotificationsAllowed: boolean;
}

/** What the dev panel and the browser tests control. It survives a reload. */
export const devSettings = createStore<DevSettings>()(
  persist(
    (): DevSettings => ({
      source: 'auto',
      videoFile: null,
      activity: 'push-ups',
      form: 'good',
      repsPerMinute: 30,
      repLimit: null,
      clockOffsetMs: 0,
      cameraPermission: 'undetermined',
      areNotificationsAllowed: true,
    }),
    { name: 'upcount-dev', partialize: (settings) => ({ ...settings, videoFile: null }) },
  ),
);
