import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet, View } from 'react-native';

import { WORKOUT_MODE_LABELS } from '@/domain/format';
import type { WorkoutMode } from '@/domain/session';
import { useServices } from '@/state/appContext';
import { fixedColors, radii, spacing } from '@/theme/tokens';

import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';

const APPEARANCES = {
  free: { Icon: Play, background: 'white', label: 'brandDeep', disc: 'brandDeep', icon: 'white' },
  challenge: { Icon: Timer, background: 'scrim', label: 'white', disc: 'gold', icon: 'camera' },
} as const;

interface StartButtonProps {
  mode: WorkoutMode;
  onStart: (mode: WorkoutMode) => void;
}

export function StartButton({ mode, onStart }: StartButtonProps) {
  const { feedback } = useServices();
  const { Icon, background, label, disc, icon } = APPEARANCES[mode];

  function handlePress() {
    feedback.vibrate('tap');
    onStart(mode);
  }

  return (
    <Touchable
      aria-label={WORKOUT_MODE_LABELS[mode]}
      onPress={handlePress}
      style={[styles.button, { backgroundColor: fixedColors[background] }]}
    >
      <ThemedText variant="button" color={label} style={styles.label}>
        {WORKOUT_MODE_LABELS[mode]}
      </ThemedText>
      <View style={[styles.disc, { backgroundColor: fixedColors[disc] }]}>
        <Icon color={fixedColors[icon]} size={20} strokeWidth={2.6} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: radii.dialog,
  },
  label: { flex: 1 },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
