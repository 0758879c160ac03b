import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

/** A screen's background and safe area. Use it directly around a virtualised list. */
export function Page({ children }: { children: ReactNode }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      style={{
        flex: 1,
        backgroundColor: colors.page,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: isAboveTabBar ? 0 : insets.bottom,
      }}
    >
      {children}
    </View>
  );
}

interface ScrollPageProps {
  children: ReactNode;
  /** Actions pinned under the scrolling content. */
  footer?: ReactNode;
}

/** A scrolling screen that keeps the focused field above the keyboard. */
export function ScrollPage({ children, footer }: ScrollPageProps) {
  return (
    // Android's edge-to-edge window is not resized for the keyboard; iOS adjusts the insets.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={styles.fill}
    >
      <Page>
        <ScrollView
          tabIndex={0}
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, styles.stack]}
        >
          {children}
        </ScrollView>
        {footer !== undefined && <View style={[styles.content, styles.footer]}>{footer}</View>}
      </Page>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
  },
  stack: { gap: spacing.sm },
  footer: { flexGrow: 0, gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.md },
});

/** The gutters of a page, for a list's `contentContainerStyle`. */
export const pageContentStyle = styles.content;
