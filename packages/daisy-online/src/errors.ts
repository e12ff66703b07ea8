export type OnlineErrorCode =
  | 'authFailed'
  /** The device has none saved, as after a restore from a backup. */
  | 'noPassword'
  | 'unreachable'
  | 'unsupported'
  /** The service redirects to another origin. */
  | 'moved'
  /** An address is not HTTPS. */
  | 'insecure'
  /** The session has ended. It surfaces only if logging on again did not help. */
  | 'expired'
  | 'serviceError'
  /** The service turned a call down. The next three say which. */
  | 'refused'
  | 'listRefused'
  | 'loanRefused'
  | 'returnRefused'
  /** The book is the patron's to keep. */
  | 'notALoan'
  | 'protected'
  | 'noStorage'
  /** Another download is under way. */
  | 'busy'
  | 'connectionLost'
  | 'fileMissing'
  | 'fileRefused'
  /** A file is not of the size that it should be. */
  | 'wrongSize'
  /** Something else came in a file's place, such as a login page. */
  | 'wrongFile'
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
