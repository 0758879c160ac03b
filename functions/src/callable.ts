import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import type { z } from 'zod';

import {
  BACKEND_API,
  type ApiErrorDetails,
  type ApiRequest,
  type ApiResponse,
  type FunctionName,
} from '@/domain/backendApi';

import { MAX_INSTANCES } from './settings';

const ERROR_CODES: Record<ApiErrorDetails['reason'], FunctionsErrorCode> = {
  'invalid-request': 'invalid-argument',
  'code-recently-sent': 'resource-exhausted',
  'too-many-codes': 'resource-exhausted',
  'mail-failed': 'unavailable',
  'wrong-code': 'permission-denied',
  'code-expired': 'failed-precondition',
  'too-many-attempts': 'resource-exhausted',
  'nickname-taken': 'already-exists',
  'account-deleted': 'failed-precondition',
};

export function createApiError(details: ApiErrorDetails, message: string): HttpsError {
  return new HttpsError(ERROR_CODES[details.reason], message, details);
}

export function requireUid(request: CallableRequest): string {
  if (!request.auth) throw new HttpsError('unauthenticated', 'The request has no valid ID token');
  return request.auth.uid;
}

function parseRequest<Name extends FunctionName>(name: Name, data: unknown): ApiRequest<Name> {
  const schema: z.ZodType = BACKEND_API[name].request;
  const result = schema.safeParse(data);
  if (result.success) return result.data as ApiRequest<Name>;
  const [issue] = result.error.issues;
  const fieldPath = issue?.path.join('.') || 'data';
  throw createApiError({ reason: 'invalid-request' }, `${fieldPath}: ${issue?.message}`);
}

/** Defines a callable function whose `handler` runs only on data that passed its schema. */
export function defineCallable<Name extends FunctionName>(
  name: Name,
  handler: (data: ApiRequest<Name>, request: CallableRequest) => Promise<ApiResponse<Name>>,
  options: CallableOptions = {},
) {
  return onCall({ maxInstances: MAX_INSTANCES, ...options }, async (request) =>
    handler(parseRequest(name, request.data), request),
  );
}
