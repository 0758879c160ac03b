import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RESEND_COOLDOWN_MS } from '@/domain/account/signInCode';
import { formatDuration } from '@/domain/format';
import { useAppStore, useServices } from '@/state/appContext';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import { Button } from '../ui/Button';
import { ThemedText } from '../ui/ThemedText';

const TICK_INTERVAL_MS = 1000;

interface ResendButtonProps {
  email: string;
  initialCooldownMs: number;
  onSent: () => void;
  onError: (error: unknown) => void;
}

/** Follows the wall clock, because timers stop while the athlete is in their mail app. */
function useCountdown(initialDurationMs: number) {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getWallTimeMs());
  const [endMs, setEndMs] = useState(nowMs + initialDurationMs);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.getWallTimeMs()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, endMs]);

  function restartCountdown(durationMs: number) {
    const startMs = clock.getWallTimeMs();
    setNowMs(startMs);
    setEndMs(startMs + durationMs);
  }

  return { remainingMs: endMs - nowMs, restartCountdown };
}

export function ResendButton({ email, initialCooldownMs, onSent, onError }: ResendButtonProps) {
  const requestCode = useAppStore('account', (state) => state.requestCode);
  // A longer wait is not counted down: the server's refusal states it in words.
  const { remainingMs, restartCountdown } = useCountdown(
    Math.min(initialCooldownMs, RESEND_COOLDOWN_MS),
  );
  const [isSending, setIsSending] = useState(false);

  async function resendCode() {
    setIsSending(true);
    try {
      await requestCode(email);
      restartCountdown(RESEND_COOLDOWN_MS);
      onSent();
    } catch (error) {
      onError(error);
    } finally {
      setIsSending(false);
    }
  }

  if (remainingMs > 0) {
    return (
      <View style={styles.countdown}>
        <ThemedText color="textMuted" align="center">
          Send a new code in {formatDuration(remainingMs)}
        </ThemedText>
      </View>
    );
  }
  return (
    <Button
      label="Send a new code"
      variant="text"
      size="small"
      isLoading={isSending}
      onPress={resendCode}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
