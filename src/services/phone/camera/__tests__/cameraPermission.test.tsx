import { setUpPhone } from '../../../../../test/support/phone/cameraHarness';
import { nativeCameraModule } from '../../../../../test/support/phone/nativeCamera';

const { getCameraPermissionStatus, requestCameraPermission } = nativeCameraModule;

it.each([
  ['not-determined', 'undetermined'],
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('maps the iOS status %s to %s', (status, expectedPermission) => {
  const camera = setUpPhone('ios');
  getCameraPermissionStatus.mockReturnValue(status);

  expect(camera.getPermission()).toBe(expectedPermission);
});

it('does not ask the system again once the permission is granted', async () => {
  requestCameraPermission.mockClear();

  expect(await setUpPhone('android').requestPermission()).toBe('granted');
  expect(requestCameraPermission).not.toHaveBeenCalled();
});

describe('on Android', () => {
  it('is undetermined before the first request, although the status is denied', () => {
    const camera = setUpPhone('android');
    getCameraPermissionStatus.mockReturnValue('denied');

    expect(camera.getPermission()).toBe('undetermined');
  });

  it.each([
    ['denied', 'a first refusal', 'denied', 'not-determined'],
    ['denied', 'a permanent refusal', 'denied', 'denied'],
    ['granted', 'a refusal is reversed in Settings', 'denied', 'granted'],
    ['undetermined', 'a one-time grant expires', 'granted', 'denied'],
  ])('is %s after %s', async (expectedPermission, _scenario, requestResult, laterStatus) => {
    const camera = setUpPhone('android');
    getCameraPermissionStatus.mockReturnValue('denied');
    requestCameraPermission.mockResolvedValue(requestResult);
    expect(await camera.requestPermission()).toBe(requestResult);

    getCameraPermissionStatus.mockReturnValue(laterStatus);

    expect(camera.getPermission()).toBe(expectedPermission);
  });
});
