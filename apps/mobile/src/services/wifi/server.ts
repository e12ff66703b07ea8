import { report } from '@daisy-player/support';
import { refusal, type HttpReply, type HttpRequest } from '@daisy-player/wifi-import';
import type * as Bridge from 'react-native-http-bridge-refurbished';

export interface Server {
  /** Rejects if the native module is missing. */
  started: Promise<'listening' | 'portInUse' | 'stopped'>;
  stop(): void;
}

/** iOS parses a JSON body and keeps the query. Android gives the body's text. */
function toRequest({ type, url, postData }: Bridge.RawRequest): HttpRequest {
  const request = { method: type, path: url.replace(/\?.*/, '') };
  try {
    return { ...request, body: typeof postData === 'string' ? JSON.parse(postData) : postData };
  } catch (error) {
    report('Reading an upload message', error);
    return { ...request, body: undefined };
  }
}

/** Runs the phone's one HTTP server. Each request is answered exactly once, since a native thread waits for it. */
export function serve(port: number, handle: (request: HttpRequest) => Promise<HttpReply>): Server {
  const unanswered = new Set<string>();
  let bridge: typeof Bridge | undefined;
  let stopped = false;

  function answer(requestId: string, { status, type, body }: HttpReply): void {
    if (unanswered.delete(requestId)) bridge?.respond(requestId, status, type, body);
  }

  function onRequest(request: Bridge.RawRequest): void {
    unanswered.add(request.requestId);
    void handle(toRequest(request)).then((reply) => answer(request.requestId, reply));
  }

  function stop(): void {
    if (stopped) return;
    stopped = true;
    for (const requestId of unanswered) answer(requestId, refusal(503));
    bridge?.stop();
  }

  async function start(): Server['started'] {
    // Loaded late: it throws at import without its native half, which must not keep the app from starting.
    const loaded = await import('react-native-http-bridge-refurbished');
    if (stopped) return 'stopped';
    bridge = loaded;
    // With no service name, the phone does not advertise itself on the network.
    const listening = await bridge.start(port, null, onRequest);
    if (stopped) return 'stopped';
    return listening ? 'listening' : 'portInUse';
  }

  return { started: start(), stop };
}
