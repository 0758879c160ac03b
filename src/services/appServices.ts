import type { DeviceServices } from './deviceServices';

/** Everything that an entry point passes to `startApp`. */
export type AppServices = DeviceServices;
