import { createStore } from 'zustand/vanilla';

import type { Profile } from '@/domain/profile';
import { GUEST_PROFILE_ID } from '@/domain/session';
import { getErrorReason, type AccountBackend, type Backend } from '@/services/backend/backend';
import type { DeviceServices } from '@/services/deviceServices';
import type { SessionRepository } from '@/services/sessions/sessionRepository';
import { createAccountIdStorage } from '@/services/sync/accountIds';
import { releaseSessions } from '@/services/sync/sessionOwnership';
import { createSyncCursor } from '@/services/sync/syncCursor';
import { startSyncEngine, type SyncEngine } from '@/services/sync/syncEngine';

import type { LeaderboardQueries } from '../leaderboard/leaderboardQueries';
import type { ProfileStore } from '../profileStore';

/**
 * `expired`: the server revoked this phone's sign-in. `deleted`: the account was deleted elsewhere.
 * In both, the account's history stays visible and new sessions wait as pending.
 */
type AccountStatus = 'guest' | 'signed-in' | 'expired' | 'deleted';

/** Actions reject with a `BackendError`, or with the error of a failed storage write. */
export interface AccountState {
  status: AccountStatus;
  /** True from a failed sync attempt until the queue is next emptied. */
  hasSyncFailed: boolean;
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  /** Hides the account's sessions and queue without erasing them. */
  signOut(): Promise<void>;
  claimNickname(nickname: string): Promise<void>;
  setAnonymous(isAnonymous: boolean): Promise<void>;
  deleteAccount(options: { keepsLocalData: boolean }): Promise<void>;
  /** Stops syncing and releases the store's timers and subscriptions. */
  dispose(): void;
}

export interface AccountDependencies {
  services: Pick<DeviceServices, 'storage' | 'clock' | 'systemEvents'> & { backend: Backend };
  sessionRepository: SessionRepository;
  profileStore: ProfileStore;
  /** Releases the account's other data on this phone. */
  onAccountDeleted(accountId: string, options: { keepsLocalData: boolean }): void;
  /** Asks whether to keep the data of an account whose deletion this phone did not complete. */
  confirmKeepingLocalData(): Promise<boolean>;
}

export function createAccountStore(
  {
    services,
    sessionRepository,
    profileStore,
    onAccountDeleted,
    confirmKeepingLocalData,
  }: AccountDependencies,
  leaderboardQueries: LeaderboardQueries,
) {
  const { backend, storage, systemEvents } = services;
  const { setAccount, clearAccount, setGuestAnonymous } = profileStore.getState();
  const getProfile = () => profileStore.getState().profile;
  const accountIds = createAccountIdStorage(storage);
  let syncEngine: SyncEngine | undefined;

  function updateStatusFromError(error: unknown): void {
    const reason = getErrorReason(error);
    if (store.getState().status !== 'signed-in') return;
    if (reason !== 'signed-out' && reason !== 'account-deleted') return;
    syncEngine?.stop();
    store.setState({ status: reason === 'signed-out' ? 'expired' : 'deleted' });
  }

  /** The outcome of `request` is ignored if another profile has become active meanwhile. */
  async function updateProfile(request: (account: AccountBackend) => Promise<Partial<Profile>>) {
    const accountId = getProfile().id;
    try {
      const changes = await request(backend.getAccountBackend(accountId));
      const { profile, email } = profileStore.getState();
      if (email && profile.id === accountId)
        setAccount({ email, profile: { ...profile, ...changes } });
    } catch (error) {
      if (getProfile().id === accountId) updateStatusFromError(error);
      throw error;
    }
  }

  /** Picks up a nickname or an anonymous setting that was changed on another phone. */
  function refreshProfile(): void {
    if (store.getState().status !== 'signed-in') return;
    const profileBeforeRequest = getProfile();
    updateProfile(async (account) => {
      const serverProfile = await account.fetchProfile();
      // An edit that completed during the request is newer than the response.
      return getProfile() === profileBeforeRequest ? serverProfile : {};
    }).catch(() => {
      // The stored profile stays in use until the next foreground or reconnect.
    });
  }

  function startSync(): void {
    const accountId = getProfile().id;
    syncEngine?.stop();
    store.setState({ status: 'signed-in', hasSyncFailed: false });
    syncEngine = startSyncEngine({
      accountId,
      backend: backend.getAccountBackend(accountId),
      sessionRepository,
      storage,
      systemEvents,
      onRunEnd(error) {
        store.setState({ hasSyncFailed: error !== null });
        updateStatusFromError(error);
        void leaderboardQueries.invalidateBoards();
      },
    });
  }

  function releaseAccountData(accountId: string, options: { keepsLocalData: boolean }): void {
    releaseSessions(sessionRepository, accountId, options);
    onAccountDeleted(accountId, options);
    createSyncCursor(storage, accountId).remove();
    leaderboardQueries.clearBoards(accountId);
  }

  async function signIn(email: string, code: string): Promise<void> {
    const profile = await backend.signIn({
      email,
      code,
      isAnonymous: getProfile().isAnonymous,
    });
    syncEngine?.stop();
    const previousAccountId = accountIds.read(email);
    if (previousAccountId !== undefined && previousAccountId !== profile.id) {
      // An address gets a new id only after its account was deleted, which this phone missed.
      releaseAccountData(previousAccountId, { keepsLocalData: await confirmKeepingLocalData() });
    }
    accountIds.write(email, profile.id);
    setAccount({ profile, email });
    startSync();
  }

  async function signOut(): Promise<void> {
    syncEngine?.stop();
    leaderboardQueries.clearBoards(getProfile().id);
    clearAccount();
    store.setState({ status: 'guest', hasSyncFailed: false });
    await backend.signOut();
  }

  async function setAnonymous(isAnonymous: boolean): Promise<void> {
    if (store.getState().status === 'guest') return setGuestAnonymous(isAnonymous);
    await updateProfile(async (account) => {
      await account.setAnonymous(isAnonymous);
      return { isAnonymous };
    });
  }

  async function deleteAccount(options: { keepsLocalData: boolean }): Promise<void> {
    const accountId = getProfile().id;
    const { email } = profileStore.getState();
    try {
      await backend.getAccountBackend(accountId).deleteAccount();
    } catch (error) {
      const isAlreadyDeleted =
        store.getState().status === 'deleted' && getErrorReason(error) === 'signed-out';
      updateStatusFromError(error);
      if (!isAlreadyDeleted) throw error;
    }
    syncEngine?.stop();
    releaseAccountData(accountId, options);
    if (email) accountIds.remove(email);
    await signOut();
  }

  const subscriptions = [
    systemEvents.onForeground(refreshProfile),
    systemEvents.onReconnect(refreshProfile),
  ];

  const store = createStore<AccountState>()(() => ({
    status: 'guest',
    hasSyncFailed: false,
    requestCode: (email) => backend.requestCode(email),
    signIn,
    signOut,
    claimNickname: (nickname) =>
      updateProfile(async (account) => ({ nickname: await account.claimNickname(nickname) })),
    setAnonymous,
    deleteAccount,
    dispose() {
      syncEngine?.stop();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  }));

  if (getProfile().id !== GUEST_PROFILE_ID) {
    startSync();
    refreshProfile();
  }
  return store;
}
