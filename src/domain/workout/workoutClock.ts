/**
 * The workout clock advances by the frames' capture timestamps, so that rep times are free of
 * processing delay. Between frames, and across a restart of the camera's clock, it advances by
 * the device's monotonic clock.
 */
export interface WorkoutClock {
  /** The latest frame's time on the workout clock. */
  frameTimeMs: number;
  /** The latest frame's timestamp on the camera's clock. */
  captureTimeMs: number;
  /** When the latest frame arrived, on the device's monotonic clock. */
  arrivalTimeMs: number;
}

/** A capture timestamp further than this from its possible range belongs to a restarted clock. */
const MAX_CAPTURE_SKEW_MS = 1000;

/** Continues from a frame whose capture clock may have stopped or restarted since the last one. */
export function resyncWorkoutClock(
  clock: WorkoutClock | null,
  captureTimeMs: number,
  arrivalTimeMs: number,
): WorkoutClock {
  return { frameTimeMs: readWorkoutClock(clock, arrivalTimeMs), captureTimeMs, arrivalTimeMs };
}

/** Advances `clock` to a new frame. The first frame is at time 0. */
export function advanceWorkoutClock(
  clock: WorkoutClock | null,
  captureTimeMs: number,
  arrivalTimeMs: number,
): WorkoutClock {
  if (!clock) return resyncWorkoutClock(clock, captureTimeMs, arrivalTimeMs);
  const captureIntervalMs = captureTimeMs - clock.captureTimeMs;
  const arrivalIntervalMs = arrivalTimeMs - clock.arrivalTimeMs;
  const isContinuous =
    captureIntervalMs >= -MAX_CAPTURE_SKEW_MS &&
    captureIntervalMs <= arrivalIntervalMs + MAX_CAPTURE_SKEW_MS;
  if (!isContinuous) return resyncWorkoutClock(clock, captureTimeMs, arrivalTimeMs);
  return { frameTimeMs: clock.frameTimeMs + captureIntervalMs, captureTimeMs, arrivalTimeMs };
}

export function readWorkoutClock(clock: WorkoutClock | null, monotonicTimeMs: number): number {
  return clock ? clock.frameTimeMs + monotonicTimeMs - clock.arrivalTimeMs : 0;
}
