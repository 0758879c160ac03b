import type { CameraDevice, Orientation } from 'react-native-vision-camera';

/** Clockwise degrees that turn a camera buffer upright. */
export type Rotation = 0 | 90 | 180 | 270;

/** How far VisionCamera's orientations are turned clockwise from portrait. */
const ORIENTATION_DEGREES: Record<Orientation, number> = {
  portrait: 0,
  'landscape-left': 90,
  'portrait-upside-down': 180,
  'landscape-right': 270,
};

/** Unmirrored buffers of both iPhone cameras need this in portrait, whatever they report. */
const IOS_SENSOR_DEGREES = 90;

function normalizeRotation(degrees: number): Rotation {
  'worklet';
  return ((degrees + 360) % 360) as Rotation;
}

/** The rotation that matches a preview shown in `previewOrientation`. */
export function getPreviewRotation(
  isAndroid: boolean,
  device: Pick<CameraDevice, 'position' | 'sensorOrientation'>,
  previewOrientation: Orientation,
): Rotation {
  const sensorDegrees = isAndroid
    ? ORIENTATION_DEGREES[device.sensorOrientation]
    : IOS_SENSOR_DEGREES;
  // The front camera looks the other way, so it sees the phone turn in the opposite direction.
  const direction = device.position === 'front' ? -1 : 1;
  return normalizeRotation(sensorDegrees + direction * ORIENTATION_DEGREES[previewOrientation]);
}

/** The rotation that Android reports. It is fixed when the camera is configured. */
export function getReportedRotation(frameOrientation: Orientation): Rotation {
  'worklet';
  return normalizeRotation(-ORIENTATION_DEGREES[frameOrientation]);
}
