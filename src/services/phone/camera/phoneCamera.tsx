import { useEffect, useEffectEvent, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { createResizePlugin } from 'vision-camera-resize-plugin';

import type { KeyValueStorage } from '@/lib/storage';

import { createCameraPermission } from './cameraPermission';
import { CameraPreview } from './CameraPreview';
import { loadPoseModel } from './poseModel';
import type { PipelineResources } from './posePipeline';
import type { PoseCamera, PoseCameraPreviewProps } from '../../poseCamera';

async function createResources(storage: KeyValueStorage): Promise<PipelineResources> {
  // Android never frees a resize plugin's buffers, so every workout shares one instance.
  return { resize: createResizePlugin().resize, model: await loadPoseModel(storage) };
}

export function createPhoneCamera(storage: KeyValueStorage): PoseCamera {
  let resourcesPromise: Promise<PipelineResources | undefined> | undefined;

  /** Resolves to undefined on failure, after which the next call retries. */
  function loadResources(): Promise<PipelineResources | undefined> {
    resourcesPromise ??= createResources(storage).catch((error: unknown) => {
      console.warn('Failed to load the pose pipeline', error);
      resourcesPromise = undefined;
      return undefined;
    });
    return resourcesPromise;
  }

  function Preview(props: PoseCameraPreviewProps) {
    const { width, height } = useWindowDimensions();
    const [resources, setResources] = useState<PipelineResources>();
    const emitFailure = useEffectEvent(props.onFailure);

    useEffect(() => {
      let isMounted = true;
      void loadResources().then((loadedResources) => {
        if (!isMounted) return;
        if (loadedResources) setResources(loadedResources);
        else emitFailure('model-failed');
      });
      return () => {
        isMounted = false;
      };
    }, []);

    if (!resources) return null;
    // On iOS, VisionCamera misses a rotation of the interface if the phone itself did not move,
    // as when a workout starts on a phone already on its side. A new camera view reads it again.
    const layoutKey = width > height ? 'landscape' : 'portrait';
    return <CameraPreview key={layoutKey} resources={resources} {...props} />;
  }

  return {
    ...createCameraPermission(storage),
    preloadModel: () => void loadResources(),
    Preview,
  };
}
