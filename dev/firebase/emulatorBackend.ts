import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { Backend } from '@/services/backend/backend';
import { createFirebaseBackend } from '@/services/backend/firebaseBackend';
import { initializeFirebase } from '@/services/backend/firebaseClients';

import { EMULATOR_SETTINGS, LOOPBACK_HOST, PORTS } from './environment';

interface EmulatorBackendOptions {
  persistence: Persistence;
  /** The machine that runs the emulators, without a port. */
  host?: string;
  /** Distinguishes several clients in one process. */
  appName?: string;
}

/** The app's real back-end client, connected to the local emulators. */
export function createEmulatorBackend({
  persistence,
  host = LOOPBACK_HOST,
  appName,
}: EmulatorBackendOptions): Backend {
  return createFirebaseBackend(() => {
    const clients = initializeFirebase(EMULATOR_SETTINGS, persistence, appName);
    connectAuthEmulator(clients.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
    connectFirestoreEmulator(clients.firestore, host, PORTS.firestore);
    connectFunctionsEmulator(clients.functions, host, PORTS.functions);
    return clients;
  });
}
