import './installNativeModules';

import { createCanvas, type Canvas } from '@napi-rs/canvas';
import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AppState, Platform } from 'react-native';

import { createPhoneCamera } from '@/services/phone/camera/phoneCamera';
import type { PoseCameraPreviewProps } from '@/services/poseCamera';

import {
  nativeCameraModule,
  PREVIEW_ORIENTATIONS,
  processCapture,
  setCameraDevices,
  type PhoneOrientation,
  type PhonePlatform,
} from './nativeCamera';
import { resetNativeTflite } from './nitroModules';
import { flushJsCalls } from './workletRuntime';
import type { AthletePose } from '../../../dev/athlete/athletePose';
import { drawAthlete } from '../../../dev/athlete/drawAthlete';
import { createMemoryStorage } from '../memoryStorage';

/** Returns the app's camera service on a phone with two cameras and the permission granted. */
export function setUpPhone(platform: PhonePlatform) {
  jest.replaceProperty(Platform, 'OS', platform);
  AppState.currentState = 'active';
  nativeCameraModule.getCameraPermissionStatus.mockReturnValue('granted');
  setCameraDevices(['front', 'back']);
  resetNativeTflite();
  return createPhoneCamera(createMemoryStorage());
}

export function drawScene(orientation: PhoneOrientation, pose: Partial<AthletePose> = {}): Canvas {
  const isLandscape = orientation === 'clockwise' || orientation === 'counterclockwise';
  const scene = isLandscape ? createCanvas(640, 480) : createCanvas(480, 640);
  drawAthlete(scene.getContext('2d'), scene, pose);
  return scene;
}

export function queryCameraView() {
  return screen.UNSAFE_queryByType('CameraView');
}

export function emitCameraEvent(name: string, nativeEvent = {}): void {
  act(() => queryCameraView().props[name]({ nativeEvent }));
}

/** Renders `camera.Preview` on a phone held in `initialOrientation`, and waits for the model. */
export async function renderPreview(
  camera,
  initialProps: Partial<PoseCameraPreviewProps> = {},
  initialOrientation: PhoneOrientation = 'upright',
) {
  const [onPose, onFailure, onRender] = [jest.fn(), jest.fn(), jest.fn()];
  let orientation = initialOrientation;

  function createElement(props: Partial<PoseCameraPreviewProps>) {
    return (
      <Profiler id="preview" onRender={onRender}>
        <camera.Preview facing="front" isActive onPose={onPose} onFailure={onFailure} {...props} />
      </Profiler>
    );
  }

  function rotatePhone(nextOrientation: PhoneOrientation): void {
    orientation = nextOrientation;
    const previewOrientation = PREVIEW_ORIENTATIONS[orientation];
    emitCameraEvent('onPreviewOrientationChanged', { previewOrientation });
  }

  render(createElement(initialProps));
  await act(async () => undefined);
  if (queryCameraView()) {
    emitCameraEvent('onViewReady');
    // Only iOS reports the orientation in which the camera opens.
    if (Platform.OS === 'ios') rotatePhone(initialOrientation);
  }

  return {
    onPose,
    onFailure,
    onRender,
    rotatePhone,
    setProps: (props) => screen.rerender(createElement({ ...initialProps, ...props })),
    captureFrame(timestampMs = 0, pose: Partial<AthletePose> = {}): void {
      const scene = drawScene(orientation, pose);
      const capture = { scene, timestampMs, orientation, initialOrientation };
      processCapture(queryCameraView().props, capture);
      act(flushJsCalls);
    },
  };
}
