import { useEffect } from 'react';

import { useAppContext } from '../appContext';
import type { WorkoutStore } from './workoutStore';

/** Ends a free workout at once. A challenge runs on until the athlete confirms. */
export function useEndWorkout(store: WorkoutStore): () => Promise<void> {
  const dialogStore = useAppContext().stores.dialog;

  // The confirmation no longer applies if the timer runs out while it is open.
  useEffect(() => () => dialogStore.getState().closeDialog(null), [dialogStore]);

  return async function endWorkout() {
    const isConfirmed =
      store.getState().view.mode === 'free' ||
      (await dialogStore.getState().showConfirmation({
        title: 'Stop the challenge?',
        message: 'A challenge counts only if it runs the whole minute.',
        confirmLabel: 'Stop challenge',
      }));
    if (isConfirmed) store.getState().endWorkout();
  };
}
