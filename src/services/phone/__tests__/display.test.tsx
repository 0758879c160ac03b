import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Platform } from 'react-native';

import { createPhoneDisplay } from '../display';

jest.mock('expo-keep-awake');
jest.mock('expo-screen-orientation');

it('keeps the screen awake until every wake lock is released', () => {
  const activeTags = new Set();
  activateKeepAwakeAsync.mockImplementation(async (tag) => activeTags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));
  const display = createPhoneDisplay();
  const releaseFirst = display.keepAwake();
  const releaseSecond = display.keepAwake();

  releaseFirst();
  expect(activeTags.size).toBe(1);
  releaseSecond();
  expect(activeTags.size).toBe(0);
});

it.each([
  ['ios', OrientationLock.DEFAULT],
  ['android', OrientationLock.ALL],
] as const)('allows rotation on %s, then returns to portrait', (platform, expectedLock) => {
  jest.replaceProperty(Platform, 'OS', platform);
  lockAsync.mockReset().mockResolvedValue(undefined);

  const restorePortrait = createPhoneDisplay().allowRotation();
  restorePortrait();

  expect(lockAsync.mock.calls).toEqual([[expectedLock], [OrientationLock.PORTRAIT_UP]]);
});
