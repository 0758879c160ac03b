import { router } from 'expo-router';

import type { WorkoutMode } from '@/domain/session';

import { useAppStore } from '../appContext';

/** Opens the camera. Resolves to false when the permission is denied; Home then shows a banner. */
export function useStartWorkout(): (mode: WorkoutMode) => Promise<boolean> {
  const requestPermission = useAppStore('cameraPermission', (state) => state.requestPermission);

  return async function startWorkout(mode) {
    const isGranted = (await requestPermission()) === 'granted';
    if (isGranted) router.navigate({ pathname: '/workout', params: { mode } });
    return isGranted;
  };
}
