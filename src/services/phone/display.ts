import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Platform } from 'react-native';

import type { Display } from '../deviceServices';

export function createPhoneDisplay(): Display {
  // `ALL` follows the sensor even with Android's auto-rotate off. iPhones with a notch reject it.
  const rotatingLock = Platform.OS === 'android' ? OrientationLock.ALL : OrientationLock.DEFAULT;
  let nextWakeLockId = 1;

  return {
    keepAwake() {
      const tag = `wake-lock-${nextWakeLockId}`;
      nextWakeLockId += 1;
      activateKeepAwakeAsync(tag).catch(console.warn);
      return () => {
        deactivateKeepAwake(tag).catch(console.warn);
      };
    },
    allowRotation() {
      lockAsync(rotatingLock).catch(console.warn);
      return () => {
        lockAsync(OrientationLock.PORTRAIT_UP).catch(console.warn);
      };
    },
  };
}
