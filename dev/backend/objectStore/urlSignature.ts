import { createHmac } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { SIGNED_URL_LIFETIME_S } from '../../../functions/src/storage/objectStore';

/** Not a secret: the server listens on loopback and holds development data only. */
const SIGNING_KEY = 'kerbline-development-object-store';

export const CHECKSUM_HEADER = 'x-checksum-sha256';
const SIGNED_PUT_HEADERS = [
  'content-type',
  'content-length',
  'if-none-match',
  CHECKSUM_HEADER,
];

function computeSignature(
  method: string,
  url: URL,
  headers: IncomingHttpHeaders,
): string {
  const headerValues =
    method === 'PUT' ? SIGNED_PUT_HEADERS.map(name => headers[name]) : [];
  return createHmac('sha256', SIGNING_KEY)
    .update(
      JSON.stringify([
        method,
        url.pathname,
        url.searchParams.get('expiresAt'),
        headerValues,
      ]),
    )
    .digest('hex');
}

export function signUrl(
  method: string,
  unsignedUrl: string,
  headers: IncomingHttpHeaders = {},
): string {
  const url = new URL(unsignedUrl);
  url.searchParams.set(
    'expiresAt',
    String(Date.now() + SIGNED_URL_LIFETIME_S * 1000),
  );
  url.searchParams.set('signature', computeSignature(method, url, headers));
  return url.href;
}

export function isSignatureValid(
  method: string,
  url: URL,
  headers: IncomingHttpHeaders,
): boolean {
  return (
    Date.now() < Number(url.searchParams.get('expiresAt')) &&
    url.searchParams.get('signature') === computeSignature(method, url, headers)
  );
}
