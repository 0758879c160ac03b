import { useEffect, useState } from 'react';

import { CHALLENGE_DURATION_MS, type PushUpVariant, type WorkoutMode } from '@/domain/session';

import { useAppContext } from '../appContext';
import type { AppContextValue } from '../createStores';
import { createWorkoutStore, type WorkoutStore } from './workoutStore';

const TIMER_INTERVAL_MS = 100;

/** Creates a workout that lasts as long as the calling component. */
export function useWorkout(mode: WorkoutMode, variant: PushUpVariant): WorkoutStore {
  const app = useAppContext();
  const { services, stores } = app;
  const [store] = useState(() =>
    createWorkoutStore({
      services,
      draftStore: stores.drafts,
      mode,
      variant,
      soundMode: stores.settings.getState().settings.soundMode,
      profileId: stores.profile.getState().profile.id,
      bestRepTimesMs: readBestRepTimes(app),
    }),
  );

  useEffect(() => {
    const { advanceTimer, handleBackground, endWorkout } = store.getState();
    const intervalId = setInterval(advanceTimer, TIMER_INTERVAL_MS);
    const unsubscribe = services.systemEvents.onBackground(handleBackground);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
      // However the screen closes, a free workout's reps become a draft.
      if (store.getState().view.repCount > 0) endWorkout();
    };
  }, [store, services]);

  return store;
}

/** A personal best whose per-rep record is unreadable is raced at an even pace. */
function readBestRepTimes({ stores, sessionRepository }: AppContextValue): number[] | null {
  const { personalBest } = stores.history.getState();
  if (!personalBest) return null;
  const { id, reps } = personalBest;
  const repEvents = sessionRepository.readDetail(id)?.repEvents;
  return repEvents?.length === reps
    ? repEvents.map((rep) => rep.tUpMs)
    : Array.from({ length: reps }, (_, index) => ((index + 1) * CHALLENGE_DURATION_MS) / reps);
}
