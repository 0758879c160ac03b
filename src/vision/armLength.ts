import { getDistance, type Point } from '@/domain/counting/geometry';
import type { SideJoints } from '@/domain/pose';

import { MIN_RELIABLE_CONFIDENCE } from './keypoints';

/** A reach must last this many frames to count, so that a stray frame cannot lengthen the arm. */
const REACH_FRAME_COUNT = 3;
/** Lets an overestimate expire, and follows shoulders that sink as the athlete tires. */
const DECAY_PER_SECOND = 0.05;
/** In shoulder-to-knee distances. A wrist or knee that moves further has changed position. */
const MAX_SUPPORT_SHIFT = 0.35;

/** Learns the straight arm's length in pixels as the longest recent shoulder-to-wrist distance. */
export interface ArmLengthState {
  armLength: number;
  recentReaches: readonly number[];
  /** Where the athlete was when `armLength` was measured. Elsewhere, the arm has another length in pixels. */
  support: { wrist: Point; knee: Point } | null;
}

export const INITIAL_ARM_LENGTH_STATE: ArmLengthState = {
  armLength: 0,
  recentReaches: [0],
  support: null,
};

export function stepArmLength(
  previous: ArmLengthState,
  { shoulder, wrist, knee }: SideJoints,
  elapsedMs: number,
): ArmLengthState {
  const { support } = previous;
  const maxShift = MAX_SUPPORT_SHIFT * getDistance(shoulder, knee);
  if (
    support === null ||
    getDistance(support.wrist, wrist) > maxShift ||
    getDistance(support.knee, knee) > maxShift
  ) {
    return { ...INITIAL_ARM_LENGTH_STATE, support: { wrist, knee } };
  }

  const isReliable = Math.min(shoulder.confidence, wrist.confidence) >= MIN_RELIABLE_CONFIDENCE;
  const reach = isReliable ? getDistance(shoulder, wrist) : 0;
  const recentReaches = [...previous.recentReaches, reach].slice(-REACH_FRAME_COUNT);
  const decayedLength = previous.armLength * Math.exp((-DECAY_PER_SECOND * elapsedMs) / 1000);
  const sustainedReach = Math.min(...recentReaches);
  return sustainedReach > decayedLength
    ? { armLength: sustainedReach, recentReaches, support: { wrist, knee } }
    : { armLength: decayedLength, recentReaches, support };
}
