import { doc, getDoc, updateDoc, type Firestore } from 'firebase/firestore/lite';

import type { ApiRequest, FunctionName } from '@/domain/backendApi';
import { profileSchema, type Profile } from '@/domain/profile';

import { BackendError, type AccountBackend } from './backend';
import type { FirebaseClients } from './firebaseClients';
import { callFunction, hasErrorCode, runRequest } from './firebaseRequests';
import { fetchSessionChanges } from './sessionChanges';

/** The server refused the ID token. Firestore reports an expired one with either of its codes. */
const TOKEN_REFUSED_CODES = ['functions/unauthenticated', 'unauthenticated', 'permission-denied'];

async function fetchProfile(firestore: Firestore, accountId: string): Promise<Profile> {
  const document = (await getDoc(doc(firestore, 'profiles', accountId))).data();
  if (!document || document.isDeleting) throw new BackendError('account-deleted');
  return profileSchema.parse({ ...document, id: accountId });
}

export function createFirebaseAccountBackend(
  getClients: () => FirebaseClients,
  accountId: string,
): AccountBackend {
  function runAuthenticated<Result>(request: (clients: FirebaseClients) => Promise<Result>) {
    return runRequest(async () => {
      const clients = getClients();
      await clients.auth.authStateReady();
      const user = clients.auth.currentUser;
      if (user?.uid !== accountId) throw new BackendError('signed-out');
      try {
        return await request(clients);
      } catch (error) {
        if (!hasErrorCode(error, TOKEN_REFUSED_CODES)) throw error;
        // The SDK computes expiry from the phone's clock, which can be wrong, so force a refresh.
        await user.getIdToken(true);
        return request(clients);
      }
    });
  }

  function callAuthenticated<Name extends FunctionName>(name: Name, data: ApiRequest<Name>) {
    return runAuthenticated(({ functions }) => callFunction(functions, name, data));
  }

  return {
    fetchProfile: () => runAuthenticated(({ firestore }) => fetchProfile(firestore, accountId)),
    fetchSessionChanges: (changedAfterMs) =>
      runAuthenticated(({ firestore }) =>
        fetchSessionChanges(firestore, accountId, changedAfterMs),
      ),
    setAnonymous: (isAnonymous) =>
      runAuthenticated(({ firestore }) =>
        updateDoc(doc(firestore, 'profiles', accountId), { isAnonymous }),
      ),
    claimNickname: async (nickname) =>
      (await callAuthenticated('claimNickname', { nickname })).nickname,
    postSession: async (upload) => (await callAuthenticated('postSession', upload)).verdict,
    getLeaderboard: (board, periodKey) => callAuthenticated('getLeaderboard', { board, periodKey }),
    async deleteSession(sessionId) {
      await callAuthenticated('deleteSession', { sessionId });
    },
    async deleteAccount() {
      await callAuthenticated('deleteAccount', {});
    },
  };
}
