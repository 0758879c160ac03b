import { BackendError } from '@/services/backend/backend';

export const OFFLINE_ERROR = new BackendError('unreachable');

/** A back end that accepts everything. The account id is the local part of the address. */
export function createStubBackend() {
  const createProfile = (id: string, isAnonymous = false) => ({
    id,
    nickname: null,
    isAnonymous,
    anonLabel: 'Athlete-4821',
    createdAt: '2026-01-01T00:00:00.000Z',
  });
  const accountBackend = {
    fetchProfile: jest.fn(async (accountId) => createProfile(accountId)),
    setAnonymous: jest.fn(async () => {}),
    claimNickname: jest.fn(async (nickname) => nickname),
    postSession: jest.fn(async () => 'synced'),
    deleteSession: jest.fn(async () => {}),
    fetchSessionChanges: jest.fn(async (lastChangedAtMs) => createChangePage({ lastChangedAtMs })),
    getLeaderboard: jest.fn(async () => ({ rows: [], ownRow: null })),
    deleteAccount: jest.fn(async () => {}),
  };
  const backend = {
    signIn: jest.fn(async ({ email, isAnonymous }) =>
      createProfile(email.split('@')[0], isAnonymous),
    ),
    signOut: jest.fn(async () => {}),
    getAccountBackend: jest.fn((accountId) => ({
      ...accountBackend,
      fetchProfile: () => accountBackend.fetchProfile(accountId),
    })),
  };
  return { backend, accountBackend };
}

export function createChangePage(overrides = {}) {
  return { records: [], deletedSessionIds: [], lastChangedAtMs: 1, hasMore: false, ...overrides };
}

/** Makes the next call of `mockFunction` hang until the returned function is given its result. */
export function deferNextCall(mockFunction: jest.Mock) {
  let resolveCall;
  mockFunction.mockReturnValueOnce(new Promise((resolve) => (resolveCall = resolve)));
  return resolveCall;
}
