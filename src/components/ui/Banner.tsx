import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/theme/tokens';
import { TONES, type ColorTone } from '@/theme/tones';
import { useColors } from '@/theme/useColors';

import { ThemedText } from './ThemedText';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: ColorTone;
  /** Actions, as small buttons. */
  children?: ReactNode;
}

export function Banner({ icon: Icon, title, message, tone = 'warning', children }: BannerProps) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  useAnnouncement(title);
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <View style={styles.row}>
        <Icon color={colors[foreground]} size={20} strokeWidth={2.4} />
        <View style={styles.text}>
          <ThemedText variant="label" color={foreground}>
            {title}
          </ThemedText>
          {message !== undefined && <ThemedText>{message}</ThemedText>}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.lg },
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1, gap: spacing.xxs },
});
