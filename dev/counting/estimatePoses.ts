import type { PoseFrame } from '@/domain/pose';
import { createPoseEstimator } from '@/vision/poseEstimator';

import { createModelInput } from './modelInput';
import { loadNodeModel } from './nodeModel';
import type { VideoFrame } from './videoFrames';

/** Runs the bundled model and the app's estimator over one stream of frames. */
export async function estimatePoses(
  videoFrames: AsyncIterable<VideoFrame> | Iterable<VideoFrame>,
): Promise<PoseFrame[]> {
  const model = await loadNodeModel();
  const estimator = createPoseEstimator();
  const poseFrames: PoseFrame[] = [];
  for await (const { image, timestampMs } of videoFrames) {
    const imageSize = { width: image.width, height: image.height };
    const cropRegion = estimator.getCropRegion(imageSize);
    const keypoints = await model.run(createModelInput(image, cropRegion));
    poseFrames.push(
      estimator.estimatePose({ keypoints, cropRegion, imageSize, timestampMs }).frame,
    );
  }
  return poseFrames;
}
