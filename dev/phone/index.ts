// The entry for a development build: the phone's own services, and the Firebase emulators.

import Constants from 'expo-constants';

import { createAuthPersistence } from '@/services/backend/authPersistence';
import { createPhoneServices } from '@/services/phone/phoneServices';
import { startApp } from '@/startApp';

import { createEmulatorBackend } from '../firebase/emulatorBackend';

/** The emulators run on the computer that serves the bundle. */
function getBundlerHost(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('expoConfig.hostUri is missing. Run `npm run dev:phone`.');
  return new URL(`http://${hostUri}`).hostname;
}

const services = createPhoneServices();
const backend = createEmulatorBackend({
  host: getBundlerHost(),
  persistence: createAuthPersistence(services.storage),
});

startApp({ ...services, backend });
