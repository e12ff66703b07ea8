import { reporting } from '@daisy-player/support';
import type { HttpReply, HttpRequest, Receiver, ReceiverOptions } from './api';
import { renderPage } from './page/markup';
import { IDLE_MS, messageSchema, signedSchema, UPLOAD_PATH, type Message } from './protocol';
import { Transfer } from './transfer';

const CHECK_EVERY_MS = 1000;

export function refusal(status: Exclude<HttpReply['status'], 200>): HttpReply {
  return { status, type: 'text/plain; charset=utf-8', body: String(status) };
}

function json(value: unknown): HttpReply {
  return { status: 200, type: 'application/json; charset=utf-8', body: JSON.stringify(value) };
}

/** Serves the upload page and takes its files. It has no way to read a file, so it can give none away. */
export function createReceiver(options: ReceiverOptions): Receiver {
  const transfers = new Map<string, Transfer>();
  const timer = setInterval(checkIdle, CHECK_EVERY_MS);
  let visitedAt = Date.now();
  let closed = false;

  function close(): void {
    closed = true;
    clearInterval(timer);
    for (const transfer of transfers.values()) void transfer.breakOff();
  }

  /** A silent upload is kept as long as the server is, so that it goes on when a locked phone wakes. */
  function checkIdle(): void {
    const since = Date.now() - IDLE_MS;
    let inUse = visitedAt > since;
    for (const transfer of transfers.values()) {
      if (transfer.upload.state === 'importing' || transfer.activeAt > since) inUse = true;
      else if (transfer.awaitedBytes > 0) void transfer.breakOff();
    }
    if (inUse) return;
    close();
    options.onIdle();
  }

  async function begin(file: Extract<Message, { action: 'begin' }>): Promise<void> {
    const promisedBytes = [...transfers.values()].reduce((sum, other) => sum + other.awaitedBytes, 0);
    const transfer = new Transfer(file, options);
    transfers.set(file.id, transfer);
    await transfer.begin(promisedBytes);
  }

  async function act(message: Message): Promise<HttpReply> {
    if (message.action === 'begin' && !transfers.has(message.id)) await begin(message);
    const transfer = transfers.get(message.id);
    if (!transfer)
      return json({ state: 'failed', received: 0, message: options.describeProblem('broken-off'), lost: true });

    transfer.activeAt = Date.now();
    if (message.action === 'chunk') await transfer.append(message.offset, message.data);
    if (message.action === 'cancel') await transfer.breakOff();
    return json({ state: transfer.upload.state, received: transfer.received, message: transfer.upload.message });
  }

  async function handle({ method, path, body }: HttpRequest): Promise<HttpReply> {
    // Timers stop on a locked Android phone, but requests still arrive.
    if (!closed) checkIdle();
    if (closed) return refusal(503);

    if (method === 'GET' && path === '/') {
      visitedAt = Date.now();
      return { status: 200, type: 'text/html; charset=utf-8', body: renderPage(options.page, options.token) };
    }
    if (method !== 'POST' || path !== UPLOAD_PATH) return refusal(404);
    if (signedSchema.safeParse(body).data?.token !== options.token) return refusal(403);
    const message = messageSchema.safeParse(body);
    return message.success ? act(message.data) : refusal(400);
  }

  return { handle: (request) => handle(request).catch(reporting('Answering a request', refusal(500))), close };
}
