/** A child process of the counting benchmark: it answers each `ClipJob` with a `ClipReply`. */
import type { PoseFrame } from '@/domain/pose';

import { CLIP_VARIANTS, type ClipVariant } from './clipVariants';
import { estimatePoses } from './estimatePoses';
import { readVideoFrames } from './videoFrames';
import { formatError } from '../scripts/processLifecycle';

export interface ClipJob {
  videoPath: string;
  variant: ClipVariant;
}

export type ClipReply = { frames: PoseFrame[] } | { errorMessage: string };

async function runJob({ videoPath, variant }: ClipJob): Promise<ClipReply> {
  try {
    return { frames: await estimatePoses(readVideoFrames(videoPath, CLIP_VARIANTS[variant])) };
  } catch (error) {
    return { errorMessage: `${videoPath}: ${formatError(error)}` };
  }
}

process.on('message', async (job: ClipJob) => process.send?.(await runJob(job)));
