import { unescaped } from '@daisy-player/support';
import { requestAddress } from '../address';
import type { FileRequest } from '../api';
import { OnlineError } from '../errors';
import { isTemporaryFault } from '../replies';
import { MAX_REDIRECTS, redirectOf, type Glimpse, type ServiceSession } from '../session';

interface Found extends Pick<FileRequest, 'url' | 'headers'> {
  /** If the host has been asked. */
  glimpse?: Glimpse;
}

/** `last` is left out for a range that runs to the end. */
export function rangeHeaders(first: number, last?: number): Record<string, string> {
  return { Range: `bytes=${first}-${last ?? ''}`, 'Accept-Encoding': 'identity' };
}

/** It asks for the first byte. Many hosts refuse HEAD, or answer it themselves and redirect only a GET. */
async function glimpseOf(session: ServiceSession, { url, headers }: Found, signal: AbortSignal): Promise<Glimpse> {
  const glimpse = await session.glimpse(url, { ...headers, ...rangeHeaders(0, 0) }, signal);
  if (isTemporaryFault(glimpse.status)) throw new OnlineError('serviceError');
  return glimpse;
}

/**
 * Where a file is, and the headers for that host. The phones' downloaders pass headers on to wherever they are
 * redirected, so redirects are followed here for as long as there is anything secret to send.
 */
export async function locate(session: ServiceSession, listed: URL, signal: AbortSignal): Promise<Found> {
  const credentials = new TextEncoder().encode(`${unescaped(listed.username)}:${unescaped(listed.password)}`);
  const basic = listed.username ? `Basic ${btoa(String.fromCharCode(...credentials))}` : null;
  for (let address = listed, hops = 0; hops <= MAX_REDIRECTS; hops++) {
    const url = requestAddress(address);
    const headers = session.cookieHeader(address);
    if (basic && address.origin === listed.origin) headers.Authorization = basic;
    if (Object.keys(headers).length === 0) return { url, headers };

    const glimpse = await glimpseOf(session, { url, headers }, signal);
    const next = redirectOf(glimpse.status, glimpse.headers.get('location'), address);
    if (!next) return { url, headers, glimpse };
    address = next;
  }
  throw new OnlineError('fileRefused');
}

/** A file's length as its host gives it, or 0 if it gives none. */
export async function statedLength(session: ServiceSession, listed: URL, signal: AbortSignal): Promise<number> {
  const found = await locate(session, listed, signal);
  const { status, headers } = found.glimpse ?? (await glimpseOf(session, found, signal));
  if (status === 206) return Number(headers.get('content-range')?.split('/')[1]) || 0;
  return (status === 200 && Number(headers.get('content-length'))) || 0;
}
