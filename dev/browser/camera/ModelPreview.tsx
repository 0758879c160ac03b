import { useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'zustand';

import type { PoseEstimate } from '@/domain/pose';
import type { CameraFailure, PoseCameraPreviewProps } from '@/services/poseCamera';
import { createPoseEstimator } from '@/vision/poseEstimator';

import { createModelInput } from '../../counting/modelInput';
import { devSettings, type CameraSource } from '../devSettings';
import { createAthleteSource } from './athleteSource';
import { loadBrowserModel } from './browserModel';
import type { FrameSource } from './frameSource';
import { openVideoFile, openWebcam } from './videoSource';

const FAILURES_BY_ERROR_NAME: Record<string, CameraFailure> = {
  NotAllowedError: 'permission-revoked',
  NotReadableError: 'busy',
};

/** Runs the app's model and estimator on the webcam, a video file or the drawn athlete. */
export function ModelPreview({ facing, isActive, onPose, onFailure }: PoseCameraPreviewProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const source = useStore(devSettings, (settings) => settings.source);
  const videoFile = useStore(devSettings, (settings) => settings.videoFile);
  const emitPose = useEffectEvent(onPose);
  const emitFailure = useEffectEvent(onFailure);

  useEffect(() => {
    const context = canvasRef.current?.getContext('2d', { willReadFrequently: true });
    if (!isActive || !context) return;
    const controller = new AbortController();
    const { signal } = controller;
    estimatePoses({
      source,
      videoFile,
      context,
      signal,
      onPose: (estimate) => emitPose(estimate),
    }).catch((error: Error) => {
      if (signal.aborted) return;
      console.warn(`Camera source "${source}" failed: ${error.message}`);
      emitFailure(FAILURES_BY_ERROR_NAME[error.name] ?? 'unavailable');
    });
    return () => controller.abort();
  }, [isActive, source, videoFile]);

  return (
    <canvas
      ref={canvasRef}
      style={{
        width: '100%',
        height: '100%',
        objectFit: 'contain',
        transform: facing === 'front' ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}

interface CaptureOptions {
  source: CameraSource;
  videoFile: File | null;
  context: CanvasRenderingContext2D;
  signal: AbortSignal;
  onPose: (estimate: PoseEstimate) => void;
}

async function estimatePoses(options: CaptureOptions): Promise<void> {
  const { context, signal, onPose } = options;
  const model = await loadBrowserModel();
  signal.throwIfAborted();
  const frameSource = await openFrameSource(options);
  const estimator = createPoseEstimator();

  while (!signal.aborted) {
    await frameSource.drawNextFrame(context);
    if (devSettings.getState().cameraPermission !== 'granted') {
      throw new DOMException('cameraPermission is not granted', 'NotAllowedError');
    }
    const timestampMs = performance.now();
    const imageSize = { width: context.canvas.width, height: context.canvas.height };
    const image = context.getImageData(0, 0, imageSize.width, imageSize.height);
    const cropRegion = estimator.getCropRegion(imageSize);
    const keypoints = await model.run(createModelInput(image, cropRegion));
    signal.throwIfAborted();
    onPose(estimator.estimatePose({ keypoints, cropRegion, imageSize, timestampMs }));
  }
}

async function openFrameSource({
  source,
  videoFile,
  signal,
}: CaptureOptions): Promise<FrameSource> {
  if (source === 'file' && videoFile) return openVideoFile(videoFile, signal);
  if (source === 'webcam' || (source === 'auto' && (await hasWebcam()))) return openWebcam(signal);
  return createAthleteSource();
}

async function hasWebcam(): Promise<boolean> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.some((device) => device.kind === 'videoinput');
}
