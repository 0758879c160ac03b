import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useRef } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { Session } from '@/domain/session';
import { useAppStore } from '@/state/appContext';
import { useDeleteSession } from '@/state/history/useDeleteSession';
import { fixedColors, radii, spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/useColors';

import { describeSession, SessionRowContent } from './SessionRowContent';
import { ThemedText } from '../ui/ThemedText';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** A tap opens the session. A swipe or the screen reader's action deletes it after confirmation. */
export const SessionRow = memo(function SessionRow({ session }: { session: Session }) {
  const styles = useStyles();
  const today = useAppStore('history', (state) => state.today);
  const deleteSession = useDeleteSession();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The row moves with the finger, so the release that ends a swipe is still inside it.
  const isSwipingRef = useRef(false);

  async function confirmDelete() {
    const isDeleted = await deleteSession(session);
    isSwipingRef.current = false;
    if (!isDeleted) swipeableRef.current?.close();
  }

  function openSession() {
    if (!isSwipingRef.current) router.navigate(`/session/${session.id}`);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={() => <DeleteIndicator />}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableClose={() => (isSwipingRef.current = false)}
      onSwipeableWillOpen={confirmDelete}
      containerStyle={styles.container}
    >
      <Pressable
        role="button"
        aria-label={describeSession(session, today)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={confirmDelete}
        onPress={openSession}
        testID="session-row"
        style={({ pressed }) => (pressed ? styles.pressedRow : styles.row)}
      >
        <SessionRowContent session={session} today={today} />
      </Pressable>
    </Swipeable>
  );
});

function DeleteIndicator() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.deleteIndicator}>
      <Trash color={fixedColors.white} size={20} />
      <ThemedText variant="caption" color="white">
        Delete
      </ThemedText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { marginBottom: spacing.xs, borderRadius: radii.lg },
  row: { backgroundColor: colors.surface },
  pressedRow: { backgroundColor: colors.track },
  deleteIndicator: {
    width: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    backgroundColor: fixedColors.alert,
  },
}));
