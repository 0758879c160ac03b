import type { PoseFrame } from '@/domain/pose';

import { type AthletePose, createPoseFrame } from './athletePose';

export interface Movement {
  durationMs: number;
  getPose(elapsedMs: number): Partial<AthletePose>;
}

export interface RepOptions extends Partial<Omit<AthletePose, 'elbowAngle'>> {
  topAngle?: number;
  bottomAngle?: number;
  repDurationMs?: number;
}

export interface SamplingOptions extends Partial<AthletePose> {
  fps?: number;
  startMs?: number;
}

/** Of these forms, only `good` counts in the standard variant. */
export const ATHLETE_FORMS = {
  good: { topAngle: 175, bottomAngle: 70 },
  shallow: { topAngle: 175, bottomAngle: 118 },
  'no-lockout': { topAngle: 130, bottomAngle: 70 },
  sagging: { topAngle: 175, bottomAngle: 70, bodyLineDeviation: 40 },
  piked: { topAngle: 175, bottomAngle: 70, bodyLineDeviation: -45 },
  'on-knees': { topAngle: 175, bottomAngle: 70, stance: 'knees', shinAngle: 25 },
} as const satisfies Record<string, RepOptions>;

export type AthleteForm = keyof typeof ATHLETE_FORMS;

export function holdPose(durationMs: number, pose: Partial<AthletePose> = {}): Movement {
  return { durationMs, getPose: () => pose };
}

/** Each rep follows a cosine from the top to the bottom and back: by default 170→80→170 in 2 s. */
export function performReps(repCount: number, options: RepOptions = {}): Movement {
  const { topAngle = 170, bottomAngle = 80, repDurationMs = 2000, ...pose } = options;
  return {
    durationMs: repCount * repDurationMs,
    getPose(elapsedMs) {
      const depth = (1 - Math.cos((2 * Math.PI * elapsedMs) / repDurationMs)) / 2;
      return { ...pose, elbowAngle: topAngle + depth * (bottomAngle - topAngle) };
    },
  };
}

/** Samples consecutive movements at `fps`. Pose fields in `options` are defaults for every sample. */
export function samplePoses(
  movements: readonly Movement[],
  options: SamplingOptions = {},
): { pose: Partial<AthletePose>; timestampMs: number }[] {
  const { fps = 30, startMs = 0, ...basePose } = options;
  const samples = [];
  let movementStartMs = 0;
  let elapsedMs = 0;
  for (const movement of movements) {
    while (elapsedMs < movementStartMs + movement.durationMs) {
      const pose = { ...basePose, ...movement.getPose(elapsedMs - movementStartMs) };
      samples.push({ pose, timestampMs: startMs + elapsedMs });
      elapsedMs = (samples.length * 1000) / fps;
    }
    movementStartMs += movement.durationMs;
  }
  return samples;
}

export function createPoseFrames(
  movements: readonly Movement[],
  options: SamplingOptions = {},
): PoseFrame[] {
  return samplePoses(movements, options).map(({ pose, timestampMs }) =>
    createPoseFrame(pose, timestampMs),
  );
}
