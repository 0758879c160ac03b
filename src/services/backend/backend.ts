import type { ApiErrorDetails, ApiRequest } from '@/domain/backendApi';
import type { Board, Leaderboard } from '@/domain/leaderboard/leaderboard';
import type { Profile } from '@/domain/profile';
import type { SessionRecord } from '@/domain/session';
import type { SessionUpload, Verdict } from '@/domain/sync/sessionUpload';

/**
 * `unreachable` covers offline, a timeout, a captive portal and a server fault. The phone cannot
 * tell them apart, and after any of them the request may still have taken effect.
 */
export type BackendErrorReason =
  ApiErrorDetails['reason'] | 'unreachable' | 'signed-out' | 'not-configured';

interface BackendErrorOptions {
  message?: string;
  cause?: unknown;
  retryAfterMs?: number;
}

export class BackendError extends Error {
  override readonly name = 'BackendError';
  readonly reason: BackendErrorReason;
  readonly retryAfterMs: number;

  constructor(reason: BackendErrorReason, options: BackendErrorOptions = {}) {
    super(options.message ?? reason, { cause: options.cause });
    this.reason = reason;
    this.retryAfterMs = options.retryAfterMs ?? 0;
  }
}

export function getErrorReason(error: unknown): BackendErrorReason | undefined {
  return error instanceof BackendError ? error.reason : undefined;
}

export interface SessionChangePage {
  records: SessionRecord[];
  deletedSessionIds: string[];
  /** The `changedAfterMs` of the next page. */
  lastChangedAtMs: number;
  hasMore: boolean;
}

/** Acts as one account. Methods reject with `signed-out` unless that account is signed in. */
export interface AccountBackend {
  fetchProfile(): Promise<Profile>;
  setAnonymous(isAnonymous: boolean): Promise<void>;
  /** Resolves to the nickname as the server stored it. */
  claimNickname(nickname: string): Promise<string>;
  postSession(upload: SessionUpload): Promise<Verdict>;
  deleteSession(sessionId: string): Promise<void>;
  fetchSessionChanges(changedAfterMs: number): Promise<SessionChangePage>;
  getLeaderboard(board: Board, periodKey: string): Promise<Leaderboard>;
  deleteAccount(): Promise<void>;
}

/** Nothing touches the network until a method is called. Requests reject with a `BackendError`. */
export interface Backend {
  requestCode(email: string): Promise<void>;
  signIn(credentials: ApiRequest<'verifyCode'>): Promise<Profile>;
  signOut(): Promise<void>;
  getAccountBackend(accountId: string): AccountBackend;
}
