import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, setLogLevel, type Firestore } from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

import { BackendError } from './backend';

interface FirebaseSettings {
  apiKey: string;
  projectId: string;
}

export interface FirebaseClients {
  auth: Auth;
  /** The Lite SDK has no cache, so a write that resolves has reached the server. */
  firestore: Firestore;
  functions: Functions;
}

/** Throws a `not-configured` error that names each missing variable. */
export function readFirebaseSettings(): FirebaseSettings {
  // Expo inlines a variable only where it is spelled out as `process.env.NAME`.
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY?.trim();
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID?.trim();
  if (apiKey && projectId) return { apiKey, projectId };

  const missingNames = [
    !apiKey && 'EXPO_PUBLIC_FIREBASE_API_KEY',
    !projectId && 'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  ].filter(Boolean);
  throw new BackendError('not-configured', { message: `Missing ${missingNames.join(' and ')}` });
}

export function initializeFirebase(
  settings: FirebaseSettings,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  // Firestore logs an error for each request made offline, which is a normal state for this app.
  setLogLevel('silent');
  const app = initializeApp(settings, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
