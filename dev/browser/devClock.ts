import type { Clock } from '@/services/deviceServices';

import { devSettings } from './devSettings';

let scriptedTimeMs = 0;

/** With the `poses` source, monotonic time moves only through `advanceScriptedTime`. */
export const devClock: Clock = {
  getWallTimeMs: () => Date.now() + devSettings.getState().clockOffsetMs,
  getMonotonicTimeMs: () =>
    devSettings.getState().source === 'poses' ? scriptedTimeMs : performance.now(),
};

/** Moves the wall clock too, so that consecutive scripted sessions don't overlap. */
export function advanceScriptedTime(durationMs: number): void {
  scriptedTimeMs += durationMs;
  devSettings.setState(({ clockOffsetMs }) => ({
    clockOffsetMs: clockOffsetMs + Math.ceil(durationMs),
  }));
}
