import { TRACKING_TIMEOUT_MS } from '@/domain/counting/thresholds';
import type { Joint } from '@/domain/pose';
import { computeMedian } from '@/domain/statistics';

import { MIN_RELIABLE_CONFIDENCE } from './keypoints';

/** A median of five rejects two outliers in a row, and delays a real movement by two frames. */
const SAMPLE_COUNT = 5;

/** The latest confident readings of a joint that is expected to stay still, oldest first. */
export type JointSamples = readonly { joint: Joint; timestampMs: number }[];

/** Returns the median of the samples, or the latest one while there are too few. */
export function filterJoint(
  previous: JointSamples,
  joint: Joint,
  timestampMs: number,
): { samples: JointSamples; joint: Joint } {
  const samples = previous.filter(
    (sample) => timestampMs - sample.timestampMs <= TRACKING_TIMEOUT_MS,
  );
  if (joint.confidence >= MIN_RELIABLE_CONFIDENCE) samples.push({ joint, timestampMs });
  if (samples.length > SAMPLE_COUNT) samples.shift();

  const latest = samples.at(-1)?.joint ?? joint;
  if (samples.length < SAMPLE_COUNT) return { samples, joint: latest };
  const x = computeMedian(samples.map((sample) => sample.joint.x));
  const y = computeMedian(samples.map((sample) => sample.joint.y));
  return { samples, joint: { x, y, confidence: latest.confidence } };
}
