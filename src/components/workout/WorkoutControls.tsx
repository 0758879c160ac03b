import { usePreventRemove } from 'expo-router/react-navigation';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useAppStore } from '@/state/appContext';
import { useEndWorkout } from '@/state/workout/useEndWorkout';
import type { WorkoutStore } from '@/state/workout/workoutStore';
import { spacing } from '@/theme/tokens';

import { Button } from '../ui/Button';
import { navigateHome } from '../ui/navigation';

export function WorkoutControls({ store }: { store: WorkoutStore }) {
  const mode = useStore(store, ({ view }) => view.mode);
  const isSetup = useStore(store, ({ view }) => view.phase === 'setup');
  const hasStarted = useStore(store, ({ view }) => view.phase === 'active' || view.isPaused);
  const facing = useAppStore('settings', (state) => state.settings.cameraFacing);
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);
  const endWorkout = useEndWorkout(store);
  // Android's back button acts like the End button.
  usePreventRemove(hasStarted, endWorkout);

  return (
    <View style={styles.row}>
      {hasStarted ? (
        <Button
          label={mode === 'free' ? 'End' : 'Stop'}
          variant={mode === 'free' ? 'danger' : 'overlay'}
          style={styles.button}
          onPress={endWorkout}
        />
      ) : (
        <Button label="Cancel" variant="overlay" style={styles.button} onPress={navigateHome} />
      )}
      {isSetup && (
        <Button
          label="Flip"
          icon={SwitchCamera}
          variant="overlay"
          style={styles.button}
          onPress={() => updateSettings({ cameraFacing: facing === 'front' ? 'back' : 'front' })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  button: { flex: 1 },
});
