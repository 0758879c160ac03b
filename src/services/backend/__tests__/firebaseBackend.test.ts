import { inMemoryPersistence } from 'firebase/auth';

import { createFirebaseBackend } from '../firebaseBackend';
import { initializeFirebase, readFirebaseSettings } from '../firebaseClients';
import { runRequest } from '../firebaseRequests';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test.each([
  [{}, 'Missing EXPO_PUBLIC_FIREBASE_API_KEY and EXPO_PUBLIC_FIREBASE_PROJECT_ID'],
  [
    { EXPO_PUBLIC_FIREBASE_API_KEY: 'key', EXPO_PUBLIC_FIREBASE_PROJECT_ID: ' ' },
    'Missing EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  ],
])(
  'a request from a build with the settings %j names what is missing',
  async (environment, message) => {
    jest.replaceProperty(process, 'env', environment);
    const backend = createFirebaseBackend(() =>
      initializeFirebase(readFirebaseSettings(), inMemoryPersistence),
    );

    await expect(backend.requestCode('name@example.com')).rejects.toMatchObject({
      reason: 'not-configured',
      message,
    });
  },
);

test('a request that hangs fails as unreachable after 20 s', async () => {
  jest.useFakeTimers();
  const onError = jest.fn();
  runRequest(() => new Promise(() => {})).catch(onError);

  await jest.advanceTimersByTimeAsync(20_000);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ reason: 'unreachable' }));
});
