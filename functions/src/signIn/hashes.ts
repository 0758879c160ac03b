import { createHmac } from 'node:crypto';

import { codeSecret } from '../settings';

/** Keyed, because a plain hash of six digits or of an address is reversed by enumeration. */
function computeHmac(message: string): string {
  return createHmac('sha256', codeSecret.value()).update(message).digest('hex');
}

export function hashAddress(email: string): string {
  return computeHmac(`address:${email}`);
}

export function hashCaller(callerNetwork: string): string {
  return computeHmac(`caller:${callerNetwork}`);
}

export function hashCode(email: string, code: string): string {
  return computeHmac(`code:${email}:${code}`);
}
