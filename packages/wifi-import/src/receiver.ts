import { reporting } from '@daisy-player/support';
import type { HttpReply, HttpRequest, Receiver, ReceiverOptions } from './api';
import { renderPage } from './page/markup';
import { IDLE_MS, LOCKED_MS, messageSchema, signedSchema, UPLOAD_PATH, type Answer, type Message } from './protocol';
import { Transfer } from './transfer';

const CHECK_EVERY_MS = 1000;

export function refusal(status: Exclude<HttpReply['status'], 200>): HttpReply {
  return { status, type: 'text/plain; charset=utf-8', body: String(status) };
}

function json(value: Answer): HttpReply {
  return { status: 200, type: 'application/json; charset=utf-8', body: JSON.stringify(value) };
}

/** Serves the upload page and takes its files. It has no way to read a file, so it can give none away. */
export function createReceiver(options: ReceiverOptions): Receiver {
  const transfers = new Map<string, Transfer>();
  const timer = setInterval(() => checkIdle(), CHECK_EVERY_MS);
  const stopWatching = options.onForeground(wake);
  let visitedAt = Date.now();
  let closed = false;

  function close(): void {
    closed = true;
    clearInterval(timer);
    stopWatching();
    for (const transfer of transfers.values()) void transfer.breakOff();
  }

  /** A locked phone may be the reason why an upload is silent, so it is then kept for longer. */
  function checkIdle(locked = options.isInBackground()): void {
    const now = Date.now();
    let inUse = now - visitedAt < IDLE_MS;
    for (const transfer of transfers.values()) {
      const patienceMs = locked && transfer.awaitedBytes > 0 ? LOCKED_MS : IDLE_MS;
      if (transfer.upload.state === 'importing' || now - transfer.activeAt < patienceMs) inUse = true;
      else if (transfer.awaitedBytes > 0) void transfer.breakOff();
    }
    if (inUse) return;
    close();
    options.onIdle();
  }

  function wake(): void {
    checkIdle(true);
    for (const transfer of transfers.values()) if (transfer.awaitedBytes > 0) transfer.activeAt = Date.now();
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
      return json({ state: 'failed', received: 0, message: options.describeProblem('stopped'), lost: true });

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
