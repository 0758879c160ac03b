import { signInWithCustomToken, signOut } from 'firebase/auth';

import type { ApiResponse } from '@/domain/backendApi';

import type { Backend } from './backend';
import { createFirebaseAccountBackend } from './firebaseAccountBackend';
import type { FirebaseClients } from './firebaseClients';
import { callFunction, runRequest } from './firebaseRequests';

/** `createClients` is called on first use, so a guest's launch never starts Firebase. */
export function createFirebaseBackend(createClients: () => FirebaseClients): Backend {
  let clients: FirebaseClients | undefined;
  /** A code works once, so its token is kept for a retry until the token exchange succeeds. */
  let verifiedCode: ({ email: string; code: string } & ApiResponse<'verifyCode'>) | undefined;

  function getClients(): FirebaseClients {
    clients ??= createClients();
    return clients;
  }

  return {
    requestCode: (email) =>
      runRequest(async () => {
        await callFunction(getClients().functions, 'requestCode', { email });
      }),
    signIn: (credentials) =>
      runRequest(async () => {
        const { auth, functions } = getClients();
        const { email, code } = credentials;
        if (verifiedCode?.email !== email || verifiedCode.code !== code) {
          verifiedCode = {
            email,
            code,
            ...(await callFunction(functions, 'verifyCode', credentials)),
          };
        }
        const { token, profile } = verifiedCode;
        await signInWithCustomToken(auth, token);
        verifiedCode = undefined;
        return profile;
      }),
    signOut: () => runRequest(() => signOut(getClients().auth)),
    getAccountBackend: (accountId) => createFirebaseAccountBackend(getClients, accountId),
  };
}
