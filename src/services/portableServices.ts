import { randomUUID } from 'expo-crypto';
import { createMMKV } from 'react-native-mmkv';

import type { DeviceServices } from './deviceServices';
import { systemEvents } from './systemEvents';

type PortableServices = Pick<DeviceServices, 'storage' | 'clock' | 'systemEvents' | 'createUuid'>;

/** The services that every entry point shares. */
export function createPortableServices(): PortableServices {
  return {
    // By default MMKV discards the whole file after a checksum error.
    storage: createMMKV({ id: 'upcount', recoveryStrategy: 'recover-on-error' }),
    clock: { getWallTimeMs: () => Date.now(), getMonotonicTimeMs: () => performance.now() },
    systemEvents,
    createUuid: randomUUID,
  };
}
