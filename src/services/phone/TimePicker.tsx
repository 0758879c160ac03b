import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import { Platform, Pressable, Text } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import { typography } from '@/theme/typography';
import { createStyles, useColors } from '@/theme/useColors';

import type { TimePickerProps } from '../deviceServices';

export function TimePicker({ accessibilityLabel, hour, minute, onChange }: TimePickerProps) {
  const colors = useColors();
  const styles = useStyles();
  // A fixed day, because today could be one on which daylight saving skips `hour`.
  const value = new Date(2024, 0, 15, hour, minute);

  function handleValueChange(_event: DateTimePickerChangeEvent, date: Date): void {
    onChange({ hour: date.getHours(), minute: date.getMinutes() });
  }

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        accessibilityLabel={accessibilityLabel}
        mode="time"
        display="compact"
        accentColor={colors.primary}
        value={value}
        onValueChange={handleValueChange}
      />
    );
  }

  // Android's picker is a dialog with no inline control.
  const timeLabel = value.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
  return (
    <Pressable
      role="button"
      aria-label={`${accessibilityLabel}, ${timeLabel}`}
      onPress={() =>
        DateTimePickerAndroid.open({ mode: 'time', value, onValueChange: handleValueChange })
      }
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text style={styles.label}>{timeLabel}</Text>
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm,
    backgroundColor: colors.track,
  },
  pressed: { opacity: 0.6 },
  label: { ...typography.label, color: colors.text },
}));
