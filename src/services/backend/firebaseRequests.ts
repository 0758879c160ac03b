import { FirebaseError } from 'firebase/app';
import { FunctionsError, httpsCallable, type Functions } from 'firebase/functions';
import type { z } from 'zod';

import {
  apiErrorDetailsSchema,
  BACKEND_API,
  type ApiRequest,
  type ApiResponse,
  type FunctionName,
} from '@/domain/backendApi';

import { BackendError } from './backend';

const REQUEST_TIMEOUT_MS = 20_000;

/** The refresh token is revoked, or its user is disabled or deleted. */
const SIGNED_OUT_CODES = [
  'auth/user-token-expired',
  'auth/user-disabled',
  'auth/invalid-refresh-token',
];

export function hasErrorCode(error: unknown, codes: readonly string[]): boolean {
  return error instanceof FirebaseError && codes.includes(error.code);
}

function toBackendError(cause: unknown): BackendError {
  if (cause instanceof BackendError) return cause;
  if (hasErrorCode(cause, SIGNED_OUT_CODES)) return new BackendError('signed-out', { cause });
  const details =
    cause instanceof FunctionsError
      ? apiErrorDetailsSchema.safeParse(cause.details).data
      : undefined;
  return new BackendError(details?.reason ?? 'unreachable', {
    cause,
    retryAfterMs: details?.retryAfterMs,
  });
}

/**
 * Rejects only with a `BackendError`. The timeout is applied here because the SDK's own covers
 * neither the token refresh before a call nor Firestore Lite.
 */
export async function runRequest<Result>(request: () => Promise<Result>): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`No response in ${REQUEST_TIMEOUT_MS} ms`)),
      REQUEST_TIMEOUT_MS,
    );
  });
  try {
    return await Promise.race([request(), timeout]);
  } catch (error) {
    throw toBackendError(error);
  } finally {
    clearTimeout(timer);
  }
}

export async function callFunction<Name extends FunctionName>(
  functions: Functions,
  name: Name,
  data: ApiRequest<Name>,
): Promise<ApiResponse<Name>> {
  const responseSchema: z.ZodType = BACKEND_API[name].response;
  const response = await httpsCallable(functions, name)(data);
  return responseSchema.parse(response.data) as ApiResponse<Name>;
}
