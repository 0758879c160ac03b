// The native half of react-native-vision-camera. Its JavaScript half runs unchanged.
import { createCanvas, type Canvas } from '@napi-rs/canvas';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { nativeResizePlugin, rotateCanvas } from './nativeResize';
import { shareValue } from './workletRuntime';

export type PhonePlatform = 'ios' | 'android';
/** How the phone is turned from portrait, as seen by someone facing its screen. */
export type PhoneOrientation = 'upright' | 'counterclockwise' | 'clockwise' | 'upside-down';

/**
 * Clockwise degrees that turn a sensor's buffer upright. The iOS rows follow WebRTC's
 * RTCCameraVideoCapturer; the Android rows are CameraX's `rotationDegrees` for the usual sensors.
 */
const BUFFER_ROTATIONS = {
  ios: {
    back: { upright: 90, counterclockwise: 0, clockwise: 180, 'upside-down': 270 },
    front: { upright: 90, counterclockwise: 180, clockwise: 0, 'upside-down': 270 },
  },
  android: {
    back: { upright: 90, counterclockwise: 0, clockwise: 180, 'upside-down': 270 },
    front: { upright: 270, counterclockwise: 0, clockwise: 180, 'upside-down': 90 },
  },
};

/** From OrientationManager.swift and OrientationManager.kt, which agree. */
export const PREVIEW_ORIENTATIONS = {
  upright: 'portrait',
  counterclockwise: 'landscape-right',
  clockwise: 'landscape-left',
  'upside-down': 'portrait-upside-down',
};

/** From Frame.java, by `rotationDegrees`. */
const ANDROID_FRAME_ORIENTATIONS = {
  0: 'portrait',
  90: 'landscape-right',
  180: 'portrait-upside-down',
  270: 'landscape-left',
};
const IOS_FRAME_ORIENTATIONS = { back: 'landscape-right', front: 'landscape-left' };
const ANDROID_SENSOR_ORIENTATIONS = { back: 'landscape-left', front: 'landscape-right' };

export const nativeCameraModule = {
  installFrameProcessorBindings: () => true,
  getCameraPermissionStatus: jest.fn(),
  requestCameraPermission: jest.fn(),
};

let frameProcessor;

/** Call this before VisionCamera's JavaScript is loaded. */
export function installNativeCamera(): void {
  Object.assign(NativeModules, {
    CameraView: nativeCameraModule,
    CameraDevices: {
      getConstants: () => ({ availableCameraDevices: [] }),
      addListener: () => undefined,
      removeListeners: () => undefined,
    },
  });
  Object.assign(globalThis, {
    VisionCameraProxy: {
      initFrameProcessorPlugin: () => nativeResizePlugin,
      setFrameProcessor(_viewTag, worklet) {
        frameProcessor = shareValue(worklet);
      },
    },
  });
}

export function setCameraDevices(positions: ('front' | 'back')[]): void {
  const devices = positions.map((position) => ({
    id: position,
    position,
    physicalDevices: ['wide-angle-camera'],
    sensorOrientation: Platform.OS === 'ios' ? 'portrait' : ANDROID_SENSOR_ORIENTATIONS[position],
    formats: [
      { videoWidth: 1920, videoHeight: 1080, maxFps: 60 },
      { videoWidth: 640, videoHeight: 480, maxFps: 60 },
    ],
  }));
  DeviceEventEmitter.emit('CameraDevicesChanged', devices);
}

function mirrorCanvas(source: Canvas): Canvas {
  const mirrored = createCanvas(source.width, source.height);
  const context = mirrored.getContext('2d');
  context.scale(-1, 1);
  context.drawImage(source, -source.width, 0);
  return mirrored;
}

interface Capture {
  /** The upright, unmirrored view from the camera. */
  scene: Canvas;
  timestampMs: number;
  orientation: PhoneOrientation;
  /** The phone's orientation when the camera was configured. */
  initialOrientation: PhoneOrientation;
}

/** Runs the installed frame processor on the buffer that a camera view with `viewProps` delivers. */
export function processCapture(viewProps, capture: Capture): void {
  const isIos = Platform.OS === 'ios';
  const rotations = BUFFER_ROTATIONS[Platform.OS][viewProps.cameraId];
  const scene = isIos && viewProps.isMirrored ? mirrorCanvas(capture.scene) : capture.scene;
  const buffer = rotateCanvas(scene, -rotations[capture.orientation]);
  frameProcessor({
    buffer,
    width: buffer.width,
    height: buffer.height,
    pixelFormat: viewProps.enableBufferCompression ? 'unknown' : viewProps.pixelFormat,
    timestamp: isIos ? capture.timestampMs : capture.timestampMs * 1e6,
    orientation: isIos
      ? IOS_FRAME_ORIENTATIONS[viewProps.cameraId]
      : ANDROID_FRAME_ORIENTATIONS[rotations[capture.initialOrientation]],
    incrementRefCount: () => undefined,
    decrementRefCount: () => undefined,
  });
}
