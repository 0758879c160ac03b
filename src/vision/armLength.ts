import { getDistance, type Point } from '@/domain/counting/geometry';
import type { SideJoints } from '@/domain/pose';

import { MIN_RELIABLE_CONFIDENCE } from './keypoints';

/** A reach must last this many frames to count, so that an outlier cannot lengthen the arm. */
const REACH_FRAME_COUNT = 3;
/** The estimate decays, to follow shoulders that sink between the shoulder blades during a set. */
const DECAY_PER_SECOND = 0.05;
/** Shoulders sink no further than this fraction of the longest reach. A lower top is a half rep. */
const MIN_FRACTION_OF_LONGEST = 0.95;
/** Lets a misread longest reach expire. */
const LONGEST_DECAY_PER_SECOND = 0.002;
/** In shoulder-to-knee distances. A wrist or knee that moves further has changed position. */
const MAX_SUPPORT_SHIFT = 0.35;

/** Learns the straight arm's length from its reach, the shoulder-to-wrist distance, in pixels. */
export interface ArmLengthState {
  armLength: number;
  recentReaches: readonly number[];
  /** The longest reach, with the wrist-to-ankle distance at that time as a measure of scale. */
  longest: { reach: number; stanceLength: number };
  /** Where the athlete was when `armLength` was measured. Elsewhere, it is learned anew. */
  support: { wrist: Point; knee: Point } | null;
}

export const INITIAL_ARM_LENGTH_STATE: ArmLengthState = {
  armLength: 0,
  recentReaches: [0],
  longest: { reach: 0, stanceLength: Infinity },
  support: null,
};

function hasChangedPosition(
  { support }: ArmLengthState,
  { shoulder, wrist, knee }: SideJoints,
): boolean {
  if (support === null) return true;
  const shift = Math.max(getDistance(support.wrist, wrist), getDistance(support.knee, knee));
  return shift > MAX_SUPPORT_SHIFT * getDistance(shoulder, knee);
}

function applyDecay(value: number, ratePerSecond: number, elapsedMs: number): number {
  return value * Math.exp((-ratePerSecond * elapsedMs) / 1000);
}

export function stepArmLength(
  previous: ArmLengthState,
  joints: SideJoints,
  elapsedMs: number,
): ArmLengthState {
  const { shoulder, wrist, knee, ankle } = joints;
  if (hasChangedPosition(previous, joints)) {
    return { ...INITIAL_ARM_LENGTH_STATE, support: { wrist, knee } };
  }

  const isReliable = Math.min(shoulder.confidence, wrist.confidence) >= MIN_RELIABLE_CONFIDENCE;
  const latestReach = isReliable ? getDistance(shoulder, wrist) : 0;
  const recentReaches = [...previous.recentReaches, latestReach].slice(-REACH_FRAME_COUNT);
  const reach = Math.min(...recentReaches);

  const stanceLength = getDistance(wrist, ankle);
  const longestReach = applyDecay(previous.longest.reach, LONGEST_DECAY_PER_SECOND, elapsedMs);
  const longest =
    reach > longestReach ? { reach, stanceLength } : { ...previous.longest, reach: longestReach };
  // A hand-held camera that backs away shrinks the arm and the stance alike.
  const scale = Math.min(1, stanceLength / longest.stanceLength);

  const armLength = Math.max(
    reach,
    applyDecay(previous.armLength, DECAY_PER_SECOND, elapsedMs),
    MIN_FRACTION_OF_LONGEST * scale * longest.reach,
  );
  const support = armLength === reach ? { wrist, knee } : previous.support;
  return { armLength, recentReaches, longest, support };
}
