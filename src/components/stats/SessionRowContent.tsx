import Ban from 'lucide-react-native/icons/ban';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet, View } from 'react-native';

import { formatCount, formatInteger, WORKOUT_MODE_LABELS } from '@/domain/format';
import { formatSessionStart } from '@/domain/history/labels';
import type { Session } from '@/domain/session';
import { radii, spacing } from '@/theme/tokens';
import { TONES } from '@/theme/tones';
import { useColors } from '@/theme/useColors';

import { Chip } from '../ui/Chip';
import { ThemedText } from '../ui/ThemedText';

const SYNC_INDICATORS = {
  local: { label: 'On this phone', Icon: Smartphone, color: 'textMuted' },
  pending: { label: 'Pending', Icon: CloudUpload, color: 'warning' },
  synced: { label: 'Synced', Icon: CloudCheck, color: 'primary' },
  rejected: { label: 'Not ranked', Icon: Ban, color: 'danger' },
} as const;

const KNEE_LABEL = 'Knee';
const MODE_TONES = { free: TONES.primary, challenge: TONES.warning };

/** The row's text in the order that a screen reader speaks it. */
export function describeSession(session: Session, today: string): string {
  return [
    formatCount(session.reps, 'rep'),
    WORKOUT_MODE_LABELS[session.mode],
    ...(session.variant === 'knee' ? [KNEE_LABEL] : []),
    formatSessionStart(session, today),
    SYNC_INDICATORS[session.syncState].label,
  ].join(', ');
}

export function SessionRowContent({ session, today }: { session: Session; today: string }) {
  const colors = useColors();
  const tone = MODE_TONES[session.mode];
  const sync = SYNC_INDICATORS[session.syncState];
  return (
    <View style={styles.row}>
      <View style={[styles.reps, { backgroundColor: colors[tone.background] }]}>
        <ThemedText variant="button" color={tone.foreground}>
          {formatInteger(session.reps)}
        </ThemedText>
        <ThemedText variant="caption" color={tone.foreground} style={styles.unit}>
          {session.reps === 1 ? 'rep' : 'reps'}
        </ThemedText>
      </View>
      <View style={styles.text}>
        <View style={styles.line}>
          <ThemedText variant="label">{WORKOUT_MODE_LABELS[session.mode]}</ThemedText>
          {session.variant === 'knee' && <Chip label={KNEE_LABEL} />}
        </View>
        <View style={[styles.line, styles.details]}>
          <ThemedText variant="caption" color="textMuted">
            {formatSessionStart(session, today)}
          </ThemedText>
          <View style={styles.sync}>
            <sync.Icon color={colors[sync.color]} size={14} strokeWidth={2.2} />
            <ThemedText variant="caption" color={sync.color}>
              {sync.label}
            </ThemedText>
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  reps: {
    minWidth: 52,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxs,
    borderRadius: radii.sm,
  },
  unit: { marginTop: -spacing.xxs },
  text: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  details: { justifyContent: 'space-between' },
  sync: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
