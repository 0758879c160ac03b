import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { ThemedText } from './ThemedText';

interface MessagePanelProps {
  /** A drawing, or an `IconTile` of size 72. */
  illustration: ReactNode;
  title: string;
  message: string;
  /** Actions. */
  children?: ReactNode;
}

/** A centred empty, error or invitation state that fills the remaining height. */
export function MessagePanel({ illustration, title, message, children }: MessagePanelProps) {
  return (
    <View style={styles.panel}>
      {illustration}
      <View style={styles.text}>
        <ThemedText role="heading" variant="heading" align="center">
          {title}
        </ThemedText>
        <ThemedText color="textMuted" align="center">
          {message}
        </ThemedText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { gap: spacing.xs, maxWidth: 320 },
});
