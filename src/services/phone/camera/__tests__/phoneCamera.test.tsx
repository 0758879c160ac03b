import { act, screen } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';

import {
  emitCameraEvent,
  queryCameraView,
  renderPreview,
  setUpPhone,
} from '../../../../../test/support/phone/cameraHarness';
import {
  nativeCameraModule,
  setCameraDevices,
} from '../../../../../test/support/phone/nativeCamera';
import { nativeTflite } from '../../../../../test/support/phone/nitroModules';

const FRAME_TIMEOUT_MS = 6000;

let camera;

function throwNativeError(): never {
  throw new Error('TFLite: Failed to run TFLite Model!');
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  camera = setUpPhone('android');
});

it('captures 640×480 at 30 fps, letterboxed, without audio', async () => {
  await renderPreview(camera);

  expect(queryCameraView().props).toMatchObject({
    format: { videoWidth: 640, videoHeight: 480 },
    maxFps: 30,
    resizeMode: 'contain',
  });
  expect(queryCameraView().props.audio).toBeUndefined();
});

it('does not render for a frame', async () => {
  const preview = await renderPreview(camera);
  preview.onRender.mockClear();

  preview.captureFrame();

  expect(preview.onPose).toHaveBeenCalledTimes(1);
  expect(preview.onRender).not.toHaveBeenCalled();
});

it('calls the latest onPose', async () => {
  const preview = await renderPreview(camera);
  const nextOnPose = jest.fn();

  preview.setProps({ onPose: nextOnPose });
  preview.captureFrame();

  expect(nextOnPose).toHaveBeenCalledTimes(1);
  expect(preview.onPose).not.toHaveBeenCalled();
});

it('drops a frame that arrives after capture is stopped', async () => {
  const preview = await renderPreview(camera);

  preview.setProps({ isActive: false });
  preview.captureFrame();

  expect(preview.onPose).not.toHaveBeenCalled();
});

it('opens a new camera view when the layout turns to landscape', async () => {
  await renderPreview(camera);
  const portraitView = queryCameraView();
  const window = Dimensions.get('window');

  act(() => Dimensions.set({ window: { ...window, width: window.height, height: window.width } }));

  expect(queryCameraView() === portraitView).toBe(false);
});

it('loads the model once for the preload and every preview', async () => {
  camera.preloadModel();
  await renderPreview(camera);
  screen.unmount();
  await renderPreview(camera);

  expect(nativeTflite.createModel).toHaveBeenCalledTimes(1);
});

it('retries a failed preload', async () => {
  nativeTflite.createModel
    .mockImplementationOnce(throwNativeError)
    .mockImplementationOnce(throwNativeError);
  camera.preloadModel();
  await jest.advanceTimersByTimeAsync(0);

  await renderPreview(camera);

  expect(queryCameraView()).not.toBeNull();
});

it('opens a camera that Android lists late', async () => {
  setCameraDevices([]);
  await renderPreview(camera);

  act(() => setCameraDevices(['front']));

  expect(queryCameraView().props.cameraId).toBe('front');
});

describe('reports a failure', () => {
  it.each([
    ['device/camera-already-in-use', 'busy'],
    ['permission/camera-permission-denied', 'permission-revoked'],
    ['device/fatal-error', 'unavailable'],
  ])('for the error %s', async (code, expectedFailure) => {
    const { onFailure } = await renderPreview(camera);

    emitCameraEvent('onError', { code, message: '' });

    expect(onFailure.mock.calls).toEqual([[expectedFailure]]);
  });

  it('when the model loads on neither the delegate nor the CPU', async () => {
    nativeTflite.createModel.mockImplementation(throwNativeError);

    const { onFailure } = await renderPreview(camera);

    expect(onFailure.mock.calls).toEqual([['model-failed']]);
  });

  it('once when frames stop without an error', async () => {
    const preview = await renderPreview(camera);
    preview.captureFrame();

    jest.advanceTimersByTime(3 * FRAME_TIMEOUT_MS);

    expect(preview.onFailure.mock.calls).toEqual([['busy']]);
  });

  it('when frames stop because the permission was revoked', async () => {
    const { onFailure } = await renderPreview(camera);
    nativeCameraModule.getCameraPermissionStatus.mockReturnValue('denied');

    jest.advanceTimersByTime(FRAME_TIMEOUT_MS);

    expect(onFailure.mock.calls).toEqual([['permission-revoked']]);
  });

  it('when the model keeps failing', async () => {
    const preview = await renderPreview(camera);
    nativeTflite.invoke.mockImplementation(throwNativeError);

    preview.captureFrame();
    jest.advanceTimersByTime(FRAME_TIMEOUT_MS);

    expect(preview.onFailure.mock.calls).toEqual([['model-failed']]);
  });

  it('when the phone lacks the requested camera', async () => {
    setCameraDevices(['back']);
    const { onFailure } = await renderPreview(camera, { facing: 'front' });

    jest.advanceTimersByTime(FRAME_TIMEOUT_MS);

    expect(onFailure.mock.calls).toEqual([['unavailable']]);
  });
});

describe('reports no failure', () => {
  it('for a single frame that fails', async () => {
    const preview = await renderPreview(camera);
    nativeTflite.invoke.mockImplementationOnce(throwNativeError);

    for (let timestampMs = 0; timestampMs < 2 * FRAME_TIMEOUT_MS; timestampMs += 2000) {
      preview.captureFrame(timestampMs);
      jest.advanceTimersByTime(2000);
    }

    expect(preview.onFailure).not.toHaveBeenCalled();
  });

  it('for an error from which the session recovers', async () => {
    const { onFailure } = await renderPreview(camera);

    emitCameraEvent('onError', { code: 'session/recoverable-error', message: '' });

    expect(onFailure).not.toHaveBeenCalled();
  });

  it.each(['background', 'inactive'] as const)('while the app state is %s', async (appState) => {
    const { onFailure } = await renderPreview(camera);
    AppState.currentState = appState;

    emitCameraEvent('onError', { code: 'system/camera-is-restricted', message: '' });
    jest.advanceTimersByTime(2 * FRAME_TIMEOUT_MS);

    expect(onFailure).not.toHaveBeenCalled();
  });

  it('while capture is stopped', async () => {
    const { onFailure } = await renderPreview(camera, { isActive: false });

    jest.advanceTimersByTime(2 * FRAME_TIMEOUT_MS);

    expect(onFailure).not.toHaveBeenCalled();
  });

  it('after the preview unmounts', async () => {
    const { onFailure } = await renderPreview(camera);

    screen.unmount();
    jest.advanceTimersByTime(2 * FRAME_TIMEOUT_MS);

    expect(onFailure).not.toHaveBeenCalled();
  });
});
