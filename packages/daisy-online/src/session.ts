import { createQueue, report } from '@daisy-player/support';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { parseSetCookie } from 'set-cookie-parser';
import { secureAddress } from './address';
import { hasCode, OnlineError } from './errors';
import { parseReply, resultOf, type Reply } from './replies';
import { envelope, readingSystem, type Fields, type Operation } from './requests';

const TIMEOUT_MS = 20_000;

export interface Account {
  url: string;
  username: string;
  password: string;
}

export interface Device {
  appVersion: string;
  /** Settings for axios that suit the platform's networking. */
  http: AxiosRequestConfig;
}

/** One account's session with its service. It keeps its own cookies, since a phone's jar is shared by host. */
export class ServiceSession {
  readonly address: URL;
  private readonly cookies = new Map<string, string>();
  private handshake: Promise<void> | null = null;
  private readonly inTurn = createQueue();

  constructor(
    private readonly account: Account,
    private readonly device: Device,
  ) {
    this.address = secureAddress(account.url);
  }

  /** Logs on first if need be. If the session has expired it logs on once more, and starts the task again. */
  async run<Result>(task: () => Promise<Result>): Promise<Result> {
    for (let again = true; ; again = false) {
      const handshake = (this.handshake ??= this.inTurn(() => this.logOn()));
      let loggedOn = false;
      try {
        await handshake;
        loggedOn = true;
        return await task();
      } catch (error) {
        // A refusal can end the session on the server too, so the next task starts a new one.
        if (this.handshake === handshake) this.handshake = null;
        if (!again || !loggedOn || !hasCode(error, 'expired')) throw error;
      }
    }
  }

  /** Calls are made one at a time, because a stray one in the middle of a handshake destroys the session. */
  call(operation: Operation, fields: Fields): Promise<Reply> {
    return this.inTurn(() => this.post(operation, fields));
  }

  /** Nothing, unless the address is the service's own. */
  cookieHeader({ origin }: URL): Record<string, string> {
    const pairs = [...this.cookies].map(([name, value]) => `${name}=${value}`);
    return origin === this.address.origin && pairs.length > 0 ? { Cookie: pairs.join('; ') } : {};
  }

  /** It follows no redirect, which could carry a password or cookie to another host. */
  async request(config: AxiosRequestConfig): Promise<AxiosResponse<string>> {
    const fixed = { maxRedirects: 0, responseType: 'text', validateStatus: null } as const;
    return axios
      .request<string>({ timeout: TIMEOUT_MS, ...this.device.http, ...config, ...fixed })
      .catch((error: unknown) => {
        report('Reaching a service', error);
        throw new OnlineError('unreachable');
      });
  }

  private async post(operation: Operation, fields: Fields): Promise<Reply> {
    const { status, data, headers } = await this.request({
      method: 'POST',
      url: this.address.href,
      data: envelope(operation, fields),
      headers: {
        'Content-Type': 'text/xml; charset=utf-8',
        SOAPAction: `"/${operation}"`,
        ...this.cookieHeader(this.address),
      },
    });
    for (const { name, value } of parseSetCookie(headers['set-cookie'] ?? [], { decodeValues: false, split: true })) {
      this.cookies.set(name, value);
    }
    return parseReply(operation, status, data);
  }

  private async logOn(): Promise<void> {
    const { username, password } = this.account;
    if (!resultOf('logOn', await this.post('logOn', { username, password }))) throw new OnlineError('authFailed');
    try {
      await this.post('getServiceAttributes', {});
      const reply = await this.post('setReadingSystemAttributes', readingSystem(this.device.appVersion));
      if (!resultOf('setReadingSystemAttributes', reply)) throw new OnlineError('unsupported');
    } catch (error) {
      // No session straight after a logon means that its cookie was lost, and trying again would not help.
      throw hasCode(error, 'expired') ? new OnlineError('unsupported') : error;
    }
  }
}
