import type { Backend } from './backend/backend';
import type { DeviceServices } from './deviceServices';

/** Everything that an entry point passes to `startApp`. */
export interface AppServices extends DeviceServices {
  backend: Backend;
}
