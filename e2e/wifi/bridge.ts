// Stands in for react-native-http-bridge-refurbished, on loopback, with each platform's habits as its source has them.
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

const isIos = process.env.PHONE_OS === 'ios';
const waiting = new Map();
let server;
let count = 0;

/** The next replies to drop, as a weak network would. */
export const faults = { lostReplies: 0 };

function postDataOf({ method, headers }, bytes) {
  const type = headers['content-type'] ?? '';
  if (isIos) {
    try {
      return type.startsWith('application/json') ? JSON.parse(bytes.toString()) : undefined;
    } catch {
      return undefined;
    }
  }
  if (method !== 'POST' || /multipart|urlencoded/.test(type)) return undefined;
  return bytes.toString(/charset=utf-8/i.test(type) ? 'utf8' : 'ascii');
}

export function start(port, _serviceName, listener) {
  server = createServer(async (request, response) => {
    if (isIos && !['GET', 'POST', 'PUT', 'DELETE'].includes(request.method)) return response.writeHead(501).end();
    const bytes = await buffer(request).catch(() => null);
    if (!bytes) return;
    const requestId = `${Date.now()}:${++count}`;
    waiting.set(requestId, response);
    const url = isIos ? request.url : request.url.split('?')[0];
    listener({ requestId, type: request.method, url, postData: postDataOf(request, bytes) });
  });
  return new Promise((resolve) => {
    server.on('error', () => resolve(false));
    server.listen(port, '127.0.0.1', () => resolve(true));
  });
}

export function respond(requestId, code, type, body) {
  const response = waiting.get(requestId);
  if (!waiting.delete(requestId)) throw new Error(`Request ${requestId} was answered twice`);
  if (faults.lostReplies-- > 0) return response.destroy();
  response.writeHead(code, { 'Content-Type': type, Connection: isIos ? 'close' : 'keep-alive' }).end(body);
}

export function stop() {
  if (waiting.size > 0) throw new Error('A request was left unanswered');
  server.close();
  server.closeAllConnections();
}
