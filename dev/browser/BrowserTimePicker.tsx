import moment from 'moment';

import type { TimePickerProps } from '@/services/deviceServices';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import { typography } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

export function BrowserTimePicker({ accessibilityLabel, hour, minute, onChange }: TimePickerProps) {
  const colors = useColors();
  return (
    <input
      type="time"
      aria-label={accessibilityLabel}
      value={moment({ hour, minute }).format('HH:mm')}
      onChange={({ target: { valueAsDate: time } }) => {
        if (time) onChange({ hour: time.getUTCHours(), minute: time.getUTCMinutes() });
      }}
      style={{
        height: MIN_TOUCH_SIZE,
        paddingInline: spacing.xs,
        border: 'none',
        borderRadius: radii.sm,
        background: colors.track,
        color: colors.text,
        fontFamily: typography.body.fontFamily,
      }}
    />
  );
}
