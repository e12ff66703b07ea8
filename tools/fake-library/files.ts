import type { ServerResponse } from 'node:http';
import type { FileFault } from './failures';

export const LOGIN_PAGE = '<!DOCTYPE html><html><body><form><input name="secret" type="password"></form></body></html>';

/** What comes in a file's place. */
export const IMPOSTORS: Partial<Record<FileFault, string>> = {
  loginPage: LOGIN_PAGE,
  noticePage: '<!DOCTYPE html><html><body><h1 id="notice">Back soon</h1></body></html>',
  errorText: '{"error":"Try again later"}',
  emptyReply: '',
};

/** Sends a file, or the range of it that a `Range` header asks for. Gives the number of bytes sent. */
export function sendFile(response: ServerResponse, data: Buffer, range: string | undefined, fault?: FileFault): number {
  const [, first, last] = /^bytes=(\d+)-(\d*)$/.exec(range ?? '') ?? [];
  const start = Number(first ?? 0);
  const body = data.subarray(start, last ? Number(last) + 1 : undefined);
  const refusal = fault === 'missingFile' ? 404 : fault === 'busyFileHost' ? 503 : first && body.length === 0 && 416;
  if (refusal) {
    response.writeHead(refusal).end();
    return 0;
  }
  if (first) response.setHeader('Content-Range', `bytes ${start}-${start + body.length - 1}/${data.length}`);
  if (fault !== 'shortFile') response.setHeader('Content-Length', body.length);
  response.writeHead(first ? 206 : 200);

  const sent = fault ? body.subarray(0, Math.ceil(body.length / 2)) : body;
  if (fault === 'brokenFile') response.write(sent, () => response.destroy());
  else if (fault === 'stalledFile') response.write(sent);
  else response.end(sent);
  return sent.length;
}
