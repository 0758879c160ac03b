import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Repeats `assertion` until it stops throwing. After `timeoutMs`, its last error is thrown. */
export async function waitUntil(assertion: () => unknown, timeoutMs = 90_000): Promise<void> {
  const deadlineMs = performance.now() + timeoutMs;
  for (;;) {
    try {
      await assertion();
      return;
    } catch (error) {
      if (performance.now() > deadlineMs) throw error;
      await delay(POLL_INTERVAL_MS);
    }
  }
}
