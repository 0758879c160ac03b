const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const CODE_LIFETIME_MS = CODE_LIFETIME_MINUTES * MINUTE_MS;
export const MAX_CODE_ATTEMPTS = 5;
export const RESEND_COOLDOWN_MS = MINUTE_MS;
/** The longest window of any send limit. */
export const SEND_HISTORY_MS = 24 * HOUR_MS;

interface SendLimit {
  windowMs: number;
  maxSendCount: number;
}

export const ADDRESS_SEND_LIMITS: readonly SendLimit[] = [
  { windowMs: RESEND_COOLDOWN_MS, maxSendCount: 1 },
  { windowMs: HOUR_MS, maxSendCount: 5 },
  { windowMs: SEND_HISTORY_MS, maxSendCount: 10 },
];

/** A caller is an IP address, which a gym or a mobile carrier shares among many phones. */
export const CALLER_SEND_LIMITS: readonly SendLimit[] = [
  { windowMs: HOUR_MS, maxSendCount: 30 },
  { windowMs: SEND_HISTORY_MS, maxSendCount: 100 },
];

/** Returns the time until every limit allows another send, or 0. `sendTimesMs` is ascending. */
export function getSendDelayMs(
  sendTimesMs: readonly number[],
  limits: readonly SendLimit[],
  nowMs: number,
): number {
  const delaysMs = limits.map(({ windowMs, maxSendCount }) => {
    const limitingSendTimeMs = sendTimesMs.at(-maxSendCount);
    return limitingSendTimeMs === undefined ? 0 : limitingSendTimeMs + windowMs - nowMs;
  });
  return Math.max(0, ...delaysMs);
}
