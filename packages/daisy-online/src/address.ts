import { unescaped } from '@daisy-player/support';
import { OnlineError } from './errors';

export function parseAddress(address: string, base?: string): URL | null {
  const url = URL.canParse(address, base) ? new URL(address, base) : null;
  return url?.protocol === 'https:' || url?.protocol === 'http:' ? url : null;
}

/** A password is sent, and phones refuse plain HTTP anyway. Loopback never leaves the device. */
export function isSecure({ protocol, hostname }: URL): boolean {
  return protocol === 'https:' || /^(localhost|127(\.\d+){3}|\[::1\])$/.test(hostname);
}

/**
 * A service behind a proxy may not know that it is reached over HTTPS, and name its own host with HTTP. Such an
 * address is moved to the origin of `base`, which is the address that named it.
 */
export function secureAddress(address: string, base?: URL): URL {
  const url = parseAddress(address, base?.href);
  if (!url) throw new OnlineError('unsupported');
  if (url.protocol === 'http:' && base?.protocol === 'https:' && url.hostname === base.hostname) {
    url.protocol = base.protocol;
    url.port = base.port;
  }
  if (!isSecure(url)) throw new OnlineError('insecure');
  return url;
}

/** With no account in it. `URL` leaves these characters and a bare percent sign as they are, and Android refuses them. */
export function requestAddress({ origin, pathname, search }: URL): string {
  return origin + (pathname + search).replace(/[[\]|{}^`\\]|%(?![\da-f]{2})/gi, encodeURIComponent);
}

/** A resource's path inside the book's folder. One that could lead out of it makes the service `unsupported`. */
export function localPath(localUri: string): string {
  const path = unescaped(localUri).replace(/^(\.\/)+/, '');
  const leadsOut = path.split('/').some((part) => part === '' || part === '.' || part === '..');
  if (leadsOut || /^[a-z][a-z\d+.-]*:|[\\\0]/i.test(path)) throw new OnlineError('unsupported');
  return path;
}
