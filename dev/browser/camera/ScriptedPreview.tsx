import { useEffect } from 'react';

import type { PoseFrame } from '@/domain/pose';
import type { CameraFailure, PoseCameraPreviewProps } from '@/services/poseCamera';

import { advanceScriptedTime, devClock } from '../devClock';

let activePreview: PoseCameraPreviewProps | undefined;

/** A camera with no pixels: it delivers the PoseFrames that a test passes to `feedPoses`. */
export function ScriptedPreview(props: PoseCameraPreviewProps) {
  useEffect(() => {
    activePreview = props.isActive ? props : undefined;
    return () => {
      activePreview = undefined;
    };
  }, [props]);
  return null;
}

/** Plays `frames`, whose timestamps count from now, and moves the clock along with them. */
export function feedPoses(frames: readonly PoseFrame[]): void {
  const startMs = devClock.getMonotonicTimeMs();
  for (const relativeFrame of frames) {
    const frame = { ...relativeFrame, timestampMs: startMs + relativeFrame.timestampMs };
    advanceScriptedTime(frame.timestampMs - devClock.getMonotonicTimeMs());
    activePreview?.onPose({ frame, overlayFrame: frame });
  }
}

export function failCamera(failure: CameraFailure): void {
  activePreview?.onFailure(failure);
}
