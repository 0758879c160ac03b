import { useEffect, useMemo, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraFormat,
  type CameraRuntimeError,
  type Orientation,
} from 'react-native-vision-camera';

import { CAPTURE_SIZE, createPosePipeline, type PipelineResources } from './posePipeline';
import { usePoseStream } from './usePoseStream';
import type { CameraFailure, PoseCameraPreviewProps } from '../../poseCamera';

interface CameraPreviewProps extends PoseCameraPreviewProps {
  resources: PipelineResources;
}

const CAPTURE_FPS = 30;

/** The session may recover from any other error. If it does not, the frame watchdog reports it. */
const FAILURES_BY_ERROR_CODE: Partial<Record<string, CameraFailure>> = {
  'permission/camera-permission-denied': 'permission-revoked',
  'device/camera-already-in-use': 'busy',
  'system/max-cameras-in-use': 'busy',
  'device/fatal-error': 'unavailable',
  'session/invalid-output-configuration': 'unavailable',
  'system/camera-is-restricted': 'unavailable',
};

export function CameraPreview({
  resources,
  facing,
  isActive,
  onPose,
  onFailure,
}: CameraPreviewProps) {
  const device = useCameraDevice(facing);
  const format = useCameraFormat(device, [{ videoResolution: CAPTURE_SIZE }, { fps: CAPTURE_FPS }]);
  const [previewOrientation, setPreviewOrientation] = useState<Orientation>();
  const pipeline = useMemo(
    () => device && createPosePipeline(resources, device),
    [resources, device],
  );
  usePoseStream(pipeline, { isActive, onPose, onFailure });

  // The orientation is kept as state because a change of camera does not report it again.
  useEffect(() => {
    if (previewOrientation) pipeline?.setPreviewOrientation(previewOrientation);
  }, [pipeline, previewOrientation]);

  function handleError(error: CameraRuntimeError): void {
    // Android reports an error when it takes the camera from an app in the background.
    if (!isActive || AppState.currentState !== 'active') return;
    console.warn(`Camera error ${error.code}: ${error.message}`);
    const failure = FAILURES_BY_ERROR_CODE[error.code];
    if (failure) onFailure(failure);
  }

  if (!device || !format || !pipeline) return null;
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      resizeMode="contain"
      device={device}
      format={format}
      fps={Math.min(CAPTURE_FPS, format.maxFps)}
      isActive={isActive}
      frameProcessor={pipeline.frameProcessor}
      // The resize plugin reads only uncompressed buffers.
      pixelFormat="yuv"
      enableBufferCompression={false}
      // This applies to frames only. The front preview stays mirrored.
      isMirrored={false}
      // With "device", Android reports a portrait preview before it has read the display.
      outputOrientation="preview"
      onPreviewOrientationChanged={setPreviewOrientation}
      onError={handleError}
    />
  );
}
