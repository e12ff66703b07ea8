export type OnlineErrorCode =
  | 'authFailed'
  | 'unreachable'
  | 'unsupported'
  /** An address is not HTTPS. */
  | 'insecure'
  /** The session has ended. It surfaces only if logging on again did not help. */
  | 'expired'
  /** The service failed, or turned the request down. */
  | 'serviceError'
  | 'refused'
  | 'protected'
  | 'noStorage'
  | 'downloadFailed'
  | 'cancelled';

/** It carries nothing but its code: requests and replies hold passwords and personal details. */
export class OnlineError extends Error {
  constructor(readonly code: OnlineErrorCode) {
    super(code);
    this.name = 'OnlineError';
  }
}

export function hasCode(error: unknown, ...codes: OnlineErrorCode[]): boolean {
  return error instanceof OnlineError && codes.includes(error.code);
}
