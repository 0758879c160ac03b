import { createCanvas } from '@napi-rs/canvas';

import type { ImageSize } from '@/vision/cropRegion';

import type { VideoFrame } from './videoFrames';
import { drawAthlete } from '../athlete/drawAthlete';
import { type Movement, samplePoses, type SamplingOptions } from '../athlete/movements';

export function* renderAthleteVideo(
  movements: readonly Movement[],
  imageSize: ImageSize,
  options?: SamplingOptions,
): Generator<VideoFrame> {
  const { width, height } = imageSize;
  const context = createCanvas(width, height).getContext('2d');
  for (const { pose, timestampMs } of samplePoses(movements, options)) {
    drawAthlete(context, imageSize, pose);
    yield { image: context.getImageData(0, 0, width, height), timestampMs };
  }
}
