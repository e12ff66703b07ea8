import { reporting, unescaped } from '@daisy-player/support';
import { requestAddress } from '../address';
import type { FileRequest } from '../api';
import { OnlineError } from '../errors';
import { isPassingFault } from '../replies';
import { MAX_REDIRECTS, redirectOf, type ServiceSession } from '../session';

/**
 * Where a file is, and the headers for that host. The phones' downloaders pass headers on to wherever they are
 * redirected, so redirects are followed here for as long as there is anything secret to send.
 */
export async function locate(
  session: ServiceSession,
  listed: URL,
  signal: AbortSignal,
): Promise<Pick<FileRequest, 'url' | 'headers'>> {
  const credentials = new TextEncoder().encode(`${unescaped(listed.username)}:${unescaped(listed.password)}`);
  const basic = listed.username ? `Basic ${btoa(String.fromCharCode(...credentials))}` : null;
  for (let address = listed, hops = 0; hops <= MAX_REDIRECTS; hops++) {
    const url = requestAddress(address);
    const headers = session.cookieHeader(address);
    if (basic && address.origin === listed.origin) headers.Authorization = basic;
    if (Object.keys(headers).length === 0) return { url, headers };

    let reply = await session.request({ method: 'HEAD', url, headers, signal });
    if (reply.status === 405 || reply.status === 501)
      reply = await session.request({ url, headers: { ...headers, Range: 'bytes=0-0' }, signal });
    if (isPassingFault(reply.status)) throw new OnlineError('serviceError');
    const next = redirectOf(reply, address);
    if (!next) return { url, headers };
    address = next;
  }
  throw new OnlineError('fileRefused');
}

/** A file's length as its host gives it, or 0 if it gives none. */
export async function statedLength(session: ServiceSession, listed: URL, signal: AbortSignal): Promise<number> {
  const request = { ...(await locate(session, listed, signal)), method: 'HEAD', signal };
  const reply = await session.request(request).catch(reporting('Asking a file’s length'));
  return (reply?.status === 200 && Number(reply.headers['content-length'])) || 0;
}
