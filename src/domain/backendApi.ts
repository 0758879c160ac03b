import { z } from 'zod';

import { codeSchema, emailSchema, nicknameSchema } from './account/inputSchemas';
import { BOARDS, leaderboardSchema } from './leaderboard/leaderboard';
import { isValidPeriodKey } from './leaderboard/periods';
import { profileSchema } from './profile';
import { sessionUploadSchema, verdictSchema } from './sync/sessionUpload';

const emptySchema = z.object({});

/** The callable functions. The server parses each request, and the phone each response. */
export const BACKEND_API = {
  requestCode: {
    request: z.object({ email: emailSchema }),
    response: emptySchema,
  },
  verifyCode: {
    /** `isAnonymous` is the initial setting of a new account. An existing account keeps its own. */
    request: z.object({ email: emailSchema, code: codeSchema, isAnonymous: z.boolean() }),
    response: z.object({ token: z.string(), profile: profileSchema }),
  },
  claimNickname: {
    request: z.object({ nickname: nicknameSchema }),
    response: z.object({ nickname: z.string() }),
  },
  postSession: {
    request: sessionUploadSchema,
    response: z.object({ verdict: verdictSchema }),
  },
  deleteSession: {
    request: z.object({ sessionId: z.uuid() }),
    response: emptySchema,
  },
  getLeaderboard: {
    request: z
      .object({ board: z.enum(BOARDS), periodKey: z.string().max(10, { abort: true }) })
      .refine(({ board, periodKey }) => isValidPeriodKey(board, periodKey), {
        path: ['periodKey'],
        error: 'periodKey is not a period of board',
      }),
    response: leaderboardSchema,
  },
  deleteAccount: {
    request: emptySchema,
    response: emptySchema,
  },
};

export type FunctionName = keyof typeof BACKEND_API;
export type ApiRequest<Name extends FunctionName> = z.infer<(typeof BACKEND_API)[Name]['request']>;
export type ApiResponse<Name extends FunctionName> = z.infer<
  (typeof BACKEND_API)[Name]['response']
>;

/** The `details` of a function's error. The SDK alters messages, so the phone reads only this. */
export const apiErrorDetailsSchema = z.object({
  reason: z.enum([
    'invalid-request',
    'code-recently-sent',
    'too-many-codes',
    'mail-failed',
    'wrong-code',
    'code-expired',
    'too-many-attempts',
    'nickname-taken',
    'account-deleted',
  ]),
  retryAfterMs: z.number().optional(),
});

export type ApiErrorDetails = z.infer<typeof apiErrorDetailsSchema>;
