import { useStore } from 'zustand';

import { useAppStore } from '@/state/appContext';
import type { WorkoutStore } from '@/state/workout/workoutStore';

import { Button, type ButtonVariant } from '../ui/Button';

/** Switching starts a new set. Reps already counted become a draft, which Home offers for saving. */
export function KneeModeOffer({ store, variant }: { store: WorkoutStore; variant: ButtonVariant }) {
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
      variant={variant}
      size="small"
      onPress={() => updateSettings({ isKneeMode: canSwitchOn })}
    />
  );
}
