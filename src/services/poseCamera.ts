import type { ComponentType } from 'react';

import type { PoseEstimate } from '@/domain/pose';

export type CameraPermission = 'granted' | 'denied' | 'undetermined';
export type CameraFacing = 'front' | 'back';
export type CameraFailure = 'busy' | 'permission-revoked' | 'unavailable' | 'model-failed';

export interface PoseCameraPreviewProps {
  facing: CameraFacing;
  /** Capture stops while this is false. */
  isActive: boolean;
  /** Called on the JavaScript thread for every frame, whether or not it shows a person. */
  onPose: (estimate: PoseEstimate) => void;
  onFailure: (failure: CameraFailure) => void;
}

export interface PoseCamera {
  getPermission(): CameraPermission;
  /** Shows the system prompt if the system still allows one. Never returns `undetermined`. */
  requestPermission(): Promise<CameraPermission>;
  /** Starts loading the pose model. A failure is reported by the next `Preview`. */
  preloadModel(): void;
  /** Fills its parent with the whole frame, centred and letterboxed. `front` is shown mirrored. */
  Preview: ComponentType<PoseCameraPreviewProps>;
}
