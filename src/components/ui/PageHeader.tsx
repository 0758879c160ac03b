import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { navigateBack } from './navigation';
import { ThemedText } from './ThemedText';

interface PageHeaderProps {
  title: string;
  /** A muted line above the title. */
  caption?: string;
  hasBackButton?: boolean;
  /** Content at the end of the header, such as a chip. */
  children?: ReactNode;
}

export function PageHeader({ title, caption, hasBackButton = false, children }: PageHeaderProps) {
  return (
    <View style={styles.header}>
      {hasBackButton && (
        <IconButton icon={ChevronLeft} accessibilityLabel="Back" onPress={navigateBack} />
      )}
      <View style={styles.text}>
        {caption !== undefined && <ThemedText color="textMuted">{caption}</ThemedText>}
        <ThemedText role="heading" variant={hasBackButton ? 'heading' : 'title'}>
          {title}
        </ThemedText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: spacing.xxs,
  },
  text: { flex: 1 },
});
