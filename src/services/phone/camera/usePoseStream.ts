import { useEffect, useEffectEvent } from 'react';
import { Camera } from 'react-native-vision-camera';

import { startFrameWatchdog } from './frameWatchdog';
import type { PosePipeline } from './posePipeline';
import type { CameraFailure, PoseCameraPreviewProps } from '../../poseCamera';

/**
 * Delivers the pipeline's poses while `isActive`, and reports a failure when they stop.
 * `pipeline` is undefined while the phone lists no camera.
 */
export function usePoseStream(
  pipeline: PosePipeline | undefined,
  { isActive, onPose, onFailure }: Omit<PoseCameraPreviewProps, 'facing'>,
): void {
  const emitPose = useEffectEvent(onPose);
  const emitFailure = useEffectEvent(onFailure);

  useEffect(() => {
    if (!isActive) return;
    let didLastFrameFail = false;

    function getTimeoutFailure(): CameraFailure {
      if (Camera.getCameraPermissionStatus() !== 'granted') return 'permission-revoked';
      if (!pipeline) return 'unavailable';
      return didLastFrameFail ? 'model-failed' : 'busy';
    }

    const watchdog = startFrameWatchdog(() => emitFailure(getTimeoutFailure()));
    const unsubscribe = pipeline?.subscribe({
      onPose(estimate) {
        didLastFrameFail = false;
        watchdog.reset();
        emitPose(estimate);
      },
      onError(message) {
        if (!didLastFrameFail) console.warn(`Frame processing failed: ${message}`);
        didLastFrameFail = true;
      },
    });
    return () => {
      watchdog.stop();
      unsubscribe?.();
    };
  }, [pipeline, isActive]);
}
