/** What can go wrong with one request for a file. */
export const FILE_FAULTS = [
  /** The session ends. */
  'expiry',
  /** The connection drops halfway. */
  'brokenFile',
  /** Half of it comes, with no error. */
  'shortFile',
  /** Half of it comes, and then nothing. */
  'stalledFile',
  /** The session ends, and a login page comes with status 200. */
  'loginPage',
  // Each of these three comes with status 200 too, and the session goes on.
  'noticePage',
  'errorText',
  'emptyReply',
  'missingFile',
  'busyFileHost',
] as const;

export type FileFault = (typeof FILE_FAULTS)[number];

/** What can go wrong with one call. With `lostReply` it takes effect, and with `lostRequest` it does not. */
export type CallFault =
  'lostRequest' | 'lostReply' | 'noActiveSession' | 'internalServerError' | 'invalidParameter' | 'invalidOperation';

/** The failures that strike one operation. */
export const CALL_FAILURES = {
  failedLookUp: ['getContentMetadata', 'internalServerError'],
  refusedLists: ['getContentList', 'invalidParameter'],
  refusedLoan: ['issueContent', 'invalidOperation'],
  lostLoanReply: ['issueContent', 'lostReply'],
  failedReturn: ['returnContent', 'internalServerError'],
  refusedReturn: ['returnContent', 'invalidParameter'],
  lostReturnReply: ['returnContent', 'lostReply'],
} as const satisfies Record<string, [operation: string, CallFault]>;

export const FAILURES = [
  'refusal',
  'timeout',
  'malformed',
  'version2',
  'outage',
  /** A web page with status 500. */
  'errorPage',
  /** Every call takes three seconds. */
  'slow',
  /** The service's address redirects to another path. */
  'redirect',
  /** A request for a range gets the whole file. */
  'noRanges',
  /** Files are listed as a tenth smaller than they are, or rounded up to a kilobyte. */
  'smallSizes',
  'roundedSizes',
  /** The host has less of each file than is listed, and states that length. */
  'cutAtHost',
  /** Files are listed under addresses with characters that Android refuses. */
  'oddAddresses',
  /** Every loan is overdue. */
  'overdue',
  ...(Object.keys(CALL_FAILURES) as (keyof typeof CALL_FAILURES)[]),
  // Each of these strikes once, at the third request for a file.
  ...FILE_FAULTS,
] as const;

export type Failure = (typeof FAILURES)[number];
