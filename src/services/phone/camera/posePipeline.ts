import { Platform } from 'react-native';
import type { TfliteModel } from 'react-native-fast-tflite';
import { NitroModules } from 'react-native-nitro-modules';
import {
  createFrameProcessor,
  type CameraDevice,
  type Orientation,
  type ReadonlyFrameProcessor,
} from 'react-native-vision-camera';
import { Worklets } from 'react-native-worklets-core';
import type { ResizePlugin } from 'vision-camera-resize-plugin';

import type { PoseEstimate } from '@/domain/pose';
import { createPoseEstimator, type ModelResult } from '@/vision/poseEstimator';

import { getPreviewRotation, getReportedRotation } from './frameRotation';
import { getResizePlan, padModelInput } from './modelInput';
import type { Unsubscribe } from '../../deviceServices';

export const CAPTURE_SIZE = { width: 640, height: 480 };

export interface PipelineResources {
  model: TfliteModel;
  resize: ResizePlugin['resize'];
}

interface PipelineListener {
  onPose(estimate: PoseEstimate): void;
  onError(message: string): void;
}

export interface PosePipeline {
  frameProcessor: ReadonlyFrameProcessor;
  setPreviewOrientation(orientation: Orientation): void;
  /** Sets the pipeline's only listener, which is called on the JavaScript thread. */
  subscribe(listener: PipelineListener): Unsubscribe;
}

/**
 * Resizes each frame and runs the model on the camera thread, then estimates the pose and the next
 * crop on the JavaScript thread.
 */
export function createPosePipeline(
  { model, resize }: PipelineResources,
  device: CameraDevice,
): PosePipeline {
  const isAndroid = Platform.OS === 'android';
  const timestampUnitsPerMs = isAndroid ? 1e6 : 1;
  // Null selects the frame's own rotation: Android reports no preview orientation until it changes.
  const previewRotation = Worklets.createSharedValue(
    isAndroid ? null : getPreviewRotation(isAndroid, device, 'portrait'),
  );

  const boxedModel = NitroModules.box(model);
  const estimator = createPoseEstimator();
  const nextCropRegion = Worklets.createSharedValue(estimator.getCropRegion(CAPTURE_SIZE));
  let listener: PipelineListener | undefined;

  const postResult = Worklets.createRunOnJS((result: ModelResult) => {
    // Objects arrive as native proxies, on which every property read is a JSI call.
    const { x, y, size } = result.cropRegion;
    const { width, height } = result.imageSize;
    const estimate = estimator.estimatePose({
      keypoints: result.keypoints,
      cropRegion: { x, y, size },
      imageSize: { width, height },
      timestampMs: result.timestampMs,
    });
    nextCropRegion.value = estimator.getCropRegion({ width, height });
    listener?.onPose(estimate);
  });
  const postError = Worklets.createRunOnJS((message: string) => listener?.onError(message));

  const frameProcessor = createFrameProcessor((frame) => {
    'worklet';
    try {
      const rotation = previewRotation.value ?? getReportedRotation(frame.orientation);
      const plan = getResizePlan(nextCropRegion.value, frame, rotation);
      const pixels = resize(frame, {
        crop: plan.bufferCrop,
        scale: plan.bufferScale,
        rotation: `${rotation}deg`,
        pixelFormat: 'rgb',
        dataType: 'uint8',
      });
      const input = padModelInput(pixels, plan.destination);
      const [output] = boxedModel.unbox().runSync([input.buffer]);
      if (!output) throw new Error('The pose model returned no output tensor');
      void postResult({
        // A typed array cannot cross to another runtime.
        keypoints: Array.from(new Float32Array(output)),
        cropRegion: plan.cropRegion,
        imageSize: plan.imageSize,
        timestampMs: frame.timestamp / timestampUnitsPerMs,
      });
    } catch (error) {
      // VisionCamera reports an uncaught error as fatal, which closes a release build.
      void postError(String(error));
    }
  });

  return {
    frameProcessor,
    setPreviewOrientation(orientation) {
      previewRotation.value = getPreviewRotation(isAndroid, device, orientation);
    },
    subscribe(nextListener) {
      listener = nextListener;
      return () => {
        listener = undefined;
      };
    },
  };
}
