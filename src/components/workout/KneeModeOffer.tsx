import { useStore } from 'zustand';

import { useAppStore } from '@/state/appContext';
import type { WorkoutStore } from '@/state/workout/workoutStore';

import { Button } from '../ui/Button';

/** Switching starts a new set. Reps already counted become a draft, which Home offers for saving. */
export function KneeModeOffer({ store }: { store: WorkoutStore }) {
  const canSwitchOn = useStore(store, ({ view }) => view.isKneeModeOffered);
  const canSwitchOff = useStore(
    store,
    ({ view }) => view.variant === 'knee' && view.phase === 'setup',
  );
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);
  if (!canSwitchOn && !canSwitchOff) return null;
  return (
    <Button
      label={canSwitchOn ? 'Count knee push-ups' : 'Count full push-ups'}
      variant="inverse"
      size="small"
      onPress={() => updateSettings({ isKneeMode: canSwitchOn })}
    />
  );
}
