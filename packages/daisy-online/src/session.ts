import { createQueue, report } from '@daisy-player/support';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { parseSetCookie } from 'set-cookie-parser';
import { secureAddress } from './address';
import type { Account, Device } from './api';
import { hasCode, OnlineError } from './errors';
import { parseReply, resultOf, type Reply } from './replies';
import { envelope, readingSystem, type Fields, type Operation } from './requests';
import { withWatchdog } from './watchdog';

const TIMEOUT_MS = 20_000;
const SHORT_REPLY_BYTES = 16 * 1024;

export const MAX_REDIRECTS = 5;

export type Call = (operation: Operation, fields: Fields) => Promise<Reply>;

export type Glimpse = Pick<Response, 'status' | 'headers'>;

/** Where a reply to a request for `from` redirects, if it does. */
export function redirectOf(status: number, location: unknown, from: URL): URL | null {
  return status >= 300 && status < 400 && typeof location === 'string' ? secureAddress(location, from) : null;
}

/** One account's session with its service. It keeps its own cookies, since a phone's jar is shared by host. */
export class ServiceSession {
  /** Where the service last answered. It never leaves the origin that the patron typed. */
  address: URL;
  private readonly cookies = new Map<string, string>();
  private readonly inTurn = createQueue();
  private loggedOn = false;
  private failedLogOn: unknown;
  private closed = false;

  constructor(
    private readonly account: Account,
    private readonly device: Device,
  ) {
    this.address = secureAddress(account.url);
  }

  /**
   * Gives a task the session to itself, since a stray call or logon undoes what the calls before it have set up.
   * Logs on first if need be. If the session has expired it logs on once more, and starts the task again.
   */
  run<Result>(task: (call: Call) => Promise<Result>): Promise<Result> {
    const { failedLogOn } = this;
    return this.inTurn(async () => {
      // Tasks that waited for a logon share its failure, and do not each wait out one of their own.
      if (this.failedLogOn !== failedLogOn) throw this.failedLogOn;
      for (let again = true; ; again = false) {
        if (!this.loggedOn) await this.logOn().catch((error: unknown) => Promise.reject((this.failedLogOn = error)));
        try {
          return await task(this.call);
        } catch (error) {
          // A refusal can end the session on the server too.
          this.forget();
          if (!again || !hasCode(error, 'expired')) throw error;
        }
      }
    });
  }

  /** The next task logs on afresh. */
  forget(): void {
    this.loggedOn = false;
  }

  /** Nothing is sent after this. */
  close(): void {
    this.closed = true;
  }

  /** Nothing, unless the address is the service's own. */
  cookieHeader({ origin }: URL): Record<string, string> {
    const pairs = [...this.cookies].map(([name, value]) => `${name}=${value}`);
    return origin === this.address.origin && pairs.length > 0 ? { Cookie: pairs.join('; ') } : {};
  }

  /** The start of the reply to a GET, which may be a redirect. axios would wait for the body, and that can be a whole book. */
  async glimpse(url: string, headers: Record<string, string>, signal: AbortSignal): Promise<Glimpse> {
    if (this.closed || signal.aborted) throw new OnlineError('cancelled');
    const { env, withCredentials, timeout = TIMEOUT_MS } = this.device.http;
    const credentials = withCredentials ? 'include' : 'omit';
    return withWatchdog(signal, timeout, async (watchdog) => {
      const init = { headers, credentials, redirect: 'manual', cache: 'no-store', signal: watchdog.signal } as const;
      const response = await (env?.fetch ?? fetch)(url, init);
      const glimpse = { status: response.status, headers: response.headers };
      // A short reply is left to end, so that its connection serves the next request.
      if (Number(glimpse.headers.get('content-length') ?? Infinity) > SHORT_REPLY_BYTES) watchdog.abort();
      return glimpse;
    }).catch((error: unknown) => {
      report('Reaching a file', error);
      throw new OnlineError('unreachable');
    });
  }

  /** It follows no redirect, which could carry a password or cookie to another host. */
  private async request(config: AxiosRequestConfig): Promise<AxiosResponse<string>> {
    if (this.closed) throw new OnlineError('cancelled');
    const fixed = { maxRedirects: 0, responseType: 'text', validateStatus: null } as const;
    return axios
      .request<string>({ timeout: TIMEOUT_MS, ...this.device.http, ...config, ...fixed })
      .catch((error: unknown) => {
        report('Reaching a service', error);
        throw new OnlineError('unreachable');
      });
  }

  private readonly call: Call = async (operation, fields) => {
    for (let url = this.address, hops = 0; hops <= MAX_REDIRECTS; hops++) {
      const reply = await this.request({
        method: 'POST',
        url: url.href,
        data: envelope(operation, fields),
        headers: {
          'Content-Type': 'text/xml; charset=utf-8',
          SOAPAction: `"/${operation}"`,
          ...this.cookieHeader(url),
        },
      });
      const cookies = parseSetCookie(reply.headers['set-cookie'] ?? [], { decodeValues: false, split: true });
      for (const { name, value } of cookies) this.cookies.set(name, value);
      const next = redirectOf(reply.status, reply.headers.location, url);
      if (!next) {
        const response = parseReply(operation, reply.status, reply.data);
        this.address = url;
        return response;
      }
      if (next.origin !== url.origin) throw new OnlineError('moved');
      url = next;
    }
    throw new OnlineError('unsupported');
  };

  private async logOn(): Promise<void> {
    const { username } = this.account;
    const password = await this.account.password();
    if (password === null) throw new OnlineError('noPassword');
    if (!resultOf('logOn', await this.call('logOn', { username, password }))) throw new OnlineError('authFailed');
    try {
      await this.call('getServiceAttributes', {});
      const reply = await this.call('setReadingSystemAttributes', readingSystem(this.device.appVersion));
      if (!resultOf('setReadingSystemAttributes', reply)) throw new OnlineError('unsupported');
    } catch (error) {
      // No session straight after a logon means that its cookie was lost, and trying again would not help.
      throw hasCode(error, 'expired') ? new OnlineError('unsupported') : error;
    }
    this.loggedOn = true;
  }
}
