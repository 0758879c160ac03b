const realFetch = globalThis.fetch;

type Interceptor = (url: string, sendRequest: () => Promise<Response>) => Promise<Response>;

/** Routes every request of the Firebase client through `interceptor`, until `restoreNetwork`. */
export function interceptRequests(interceptor: Interceptor): void {
  globalThis.fetch = (url, options) => interceptor(String(url), () => realFetch(url, options));
}

export function restoreNetwork(): void {
  globalThis.fetch = realFetch;
}

export async function dropRequest(): Promise<never> {
  throw new TypeError('Network request failed');
}

/** What Cloud Functions and Firestore answer to an expired ID token. */
export async function refuseIdToken(): Promise<Response> {
  return Response.json(
    { error: { status: 'UNAUTHENTICATED', message: 'Unauthenticated' } },
    { status: 401 },
  );
}

/** What Firebase Auth answers to a revoked refresh token. The emulator never revokes one. */
export async function refuseRefreshToken(): Promise<Response> {
  return Response.json({ error: { code: 400, message: 'TOKEN_EXPIRED' } }, { status: 400 });
}

export function isAuthRequest(url: string): boolean {
  return /securetoken|identitytoolkit/.test(url);
}
