import type { Request } from 'firebase-functions/https';
import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_BYTES = 8;

/** Identifies the caller by IPv4 address, or by IPv6 /64 prefix since one host owns all of it. */
export function getCallerNetwork({ headers }: Request): string {
  // Google's front end appends the peer address. Earlier values, and `request.ip`, are the client's.
  const address = String(headers['x-forwarded-for']).split(',').at(-1)?.trim() ?? '';
  if (!ipaddr.isValid(address)) return 'unknown';
  return ipaddr.process(address).toByteArray().slice(0, IPV6_PREFIX_BYTES).join('.');
}
