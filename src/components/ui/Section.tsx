import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { ThemedText } from './ThemedText';

interface SectionProps {
  title: string;
  /** Muted text at the end of the title's line. */
  note?: string;
  children?: ReactNode;
}

export function Section({ title, note, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <ThemedText role="heading" variant="subheading">
          {title}
        </ThemedText>
        {note !== undefined && <ThemedText color="textMuted">{note}</ThemedText>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
