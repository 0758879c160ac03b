import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import type { PushUpVariant, WorkoutMode } from '@/domain/session';
import { isLivePhase } from '@/domain/workout/workoutState';
import { useAppStore, useServices } from '@/state/appContext';
import { useWorkout } from '@/state/workout/useWorkout';

import { LiveWorkout } from './LiveWorkout';
import { WorkoutOutcome } from './WorkoutOutcome';

export function WorkoutScreen() {
  const { camera } = useServices();
  const mode = useLocalSearchParams().mode === 'challenge' ? 'challenge' : 'free';
  const isKneeMode = useAppStore('settings', (state) => state.settings.isKneeMode);
  const variant = mode === 'free' && isKneeMode ? 'knee' : 'standard';
  const [retryCount, setRetryCount] = useState(0);
  // Read once: a permission revoked later is a camera failure, which has its own screen.
  const [hasPermission] = useState(() => camera.getPermission() === 'granted');

  if (!hasPermission) return <Redirect href="/" />;
  return (
    <Workout
      key={`${mode}-${variant}-${retryCount}`}
      mode={mode}
      variant={variant}
      onRetry={() => setRetryCount(retryCount + 1)}
    />
  );
}

interface WorkoutProps {
  mode: WorkoutMode;
  variant: PushUpVariant;
  onRetry: () => void;
}

function Workout({ mode, variant, onRetry }: WorkoutProps) {
  const store = useWorkout(mode, variant);
  const isLive = useStore(store, (state) => isLivePhase(state.view.phase));
  return isLive ? (
    <LiveWorkout store={store} />
  ) : (
    <WorkoutOutcome store={store} onRetry={onRetry} />
  );
}
