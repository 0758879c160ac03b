import { AppState } from 'react-native';

const CHECK_INTERVAL_MS = 1000;
/** Long enough for a slow camera to open. */
const FRAME_TIMEOUT_MS = 6000;

/**
 * Calls `onTimeout` once if the app stays active for FRAME_TIMEOUT_MS with no `reset`.
 * VisionCamera reports no error when iOS interrupts capture; the frames just stop.
 */
export function startFrameWatchdog(onTimeout: () => void): { reset(): void; stop(): void } {
  let idleMs = 0;
  const interval = setInterval(() => {
    idleMs = AppState.currentState === 'active' ? idleMs + CHECK_INTERVAL_MS : 0;
    if (idleMs < FRAME_TIMEOUT_MS) return;
    clearInterval(interval);
    onTimeout();
  }, CHECK_INTERVAL_MS);

  return {
    reset() {
      idleMs = 0;
    },
    stop: () => clearInterval(interval),
  };
}
