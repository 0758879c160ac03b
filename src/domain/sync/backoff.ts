const INITIAL_RETRY_DELAYS_MS = [5000, 30_000];
const MAX_RETRY_DELAY_MS = 300_000;

/** Returns 5 s for a `failureCount` of 1, 30 s for 2, and 5 min from then on. */
export function getRetryDelayMs(failureCount: number): number {
  return INITIAL_RETRY_DELAYS_MS[failureCount - 1] ?? MAX_RETRY_DELAY_MS;
}
