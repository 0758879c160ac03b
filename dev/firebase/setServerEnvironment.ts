/** Import this before `functions/src` to run that code in this process, against the emulators. */
import {
  EMULATOR_SETTINGS,
  FUNCTION_PARAMETERS,
  FUNCTION_SECRETS,
  LOOPBACK_HOST,
  PORTS,
} from './environment';

Object.assign(process.env, FUNCTION_PARAMETERS, FUNCTION_SECRETS, {
  GCLOUD_PROJECT: EMULATOR_SETTINGS.projectId,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
});
