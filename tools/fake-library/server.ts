import { randomUUID } from 'node:crypto';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { XMLParser } from 'fast-xml-parser';
import { CALL_FAILURES, FILE_FAULTS, type CallFault, type Failure, type FileFault } from './failures';
import { IMPOSTORS, LOGIN_PAGE, sendFile } from './files';
import { Fault, Lender, type Visit } from './protocol';

type Fields = Record<string, string | undefined>;

const SLOW_MS = 3000;

const parser = new XMLParser({ removeNSPrefix: true, parseTagValue: false, trimValues: false });

const envelope = (body: string) =>
  `<?xml version="1.0"?><e:Envelope xmlns:e="http://schemas.xmlsoap.org/soap/envelope/"><e:Body>${body}</e:Body></e:Envelope>`;

const NAMESPACE = 'xmlns="http://www.daisy.org/ns/daisy-online/"';

/** A DAISY Online 1.0 service on loopback. Set `failure` to make it misbehave, or `onCall` and `onFile` to say just when. */
export async function startFakeLibrary(port = 0) {
  const lender = new Lender();
  const visits = new Map<string, Visit>();
  const server = createServer((request, response) => void handle(request, response));
  await new Promise<void>((resolve) => server.listen(port, '127.0.0.1', resolve));

  const service = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/service`,
    lender,
    failure: null as Failure | null,
    /** Every call that it has had. */
    calls: [] as { operation: string; body: string }[],
    /** Every request for more than a file's first byte. Only these meet a fault. */
    fetches: [] as { name: string; bytes: number }[],
    /** The call waits for it. */
    onCall: (_operation: string, _fields: Fields): CallFault | undefined | Promise<CallFault | undefined> => undefined,
    onFile: (_name: string): FileFault | undefined => undefined,
    expireSessions: () => visits.clear(),
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };

  function serveFile(url: URL, visit: Visit | undefined, request: IncomingMessage, response: ServerResponse) {
    const name = url.searchParams.get('name') ?? '';
    const data = lender.books.find(({ id }) => id === url.searchParams.get('book'))?.files.get(name);
    const fetch = { name, bytes: 0 };
    let fault: FileFault | undefined;
    if (request.method === 'GET' && request.headers.range !== 'bytes=0-0') {
      const isThird = service.fetches.push(fetch) === 3;
      fault = FILE_FAULTS.find((each) => isThird && each === service.failure) ?? service.onFile(name);
    }
    if (fault === 'expiry' || fault === 'loginPage') visits.clear();
    if (fault && fault in IMPOSTORS) response.end(IMPOSTORS[fault]);
    else if (!visit || fault === 'expiry') response.writeHead(403).end(LOGIN_PAGE);
    else if (data === undefined) response.writeHead(404).end();
    else {
      const range = service.failure === 'noRanges' ? undefined : request.headers.range;
      fetch.bytes = sendFile(response, Buffer.from(data), range, fault);
    }
  }

  /** Null if the connection is to drop. */
  async function answer(body: string, visit: Visit, origin: string): Promise<string | null> {
    const request = parser.parse(body) as { Envelope?: { Body?: Record<string, Fields> } };
    const [operation = '', fields = {}] = Object.entries(request.Envelope?.Body ?? {})[0] ?? [];
    const { failure } = service;
    service.calls.push({ operation, body });
    if (failure === 'slow') await sleep(SLOW_MS);
    if (failure === 'version2') throw new Fault('invalidParameter');
    const switched = Object.entries(CALL_FAILURES).find(([name, [at]]) => name === failure && at === operation);
    const fault = switched?.[1][1] ?? (await service.onCall(operation, fields));
    if (fault === 'lostRequest') return null;
    if (fault && fault !== 'lostReply') throw new Fault(fault);
    const content = lender.answer(operation, failure === 'refusal' ? {} : fields, visit, { origin, failure });
    return fault ? null : envelope(`<${operation}Response ${NAMESPACE}>${content}</${operation}Response>`);
  }

  async function handle(request: IncomingMessage, response: ServerResponse) {
    const url = new URL(request.url ?? '/', `http://${request.headers.host}`);
    // Real services send none of these, which is why a browser cannot reach them.
    response.setHeader('Access-Control-Allow-Origin', request.headers.origin ?? '*');
    response.setHeader('Access-Control-Allow-Credentials', 'true');
    response.setHeader('Access-Control-Allow-Headers', request.headers['access-control-request-headers'] ?? '');
    if (request.method === 'OPTIONS') return response.end();
    if (service.failure === 'timeout') return;
    if (service.failure === 'outage') return response.writeHead(503).end('<html>Back soon</html>');
    if (service.failure === 'errorPage') return response.writeHead(500).end('<html>Fatal error<br></html>');
    if (service.failure === 'redirect' && url.pathname === '/service')
      return response.writeHead(301, { Location: `${url.origin}/service/` }).end();

    const known = visits.get(/visit=([\w-]+)/.exec(request.headers.cookie ?? '')?.[1] ?? '');
    if (url.pathname === '/file') return serveFile(url, known, request, response);
    const visit = known ?? { steps: 0, described: new Set<string>() };
    if (!known) {
      const id = randomUUID();
      visits.set(id, visit);
      response.setHeader('Set-Cookie', ['node=a; Expires=Fri, 01 Jan 2100 00:00:00 GMT', `visit=${id}; Path=/`]);
    }
    response.setHeader('Content-Type', 'text/xml; charset=utf-8');
    try {
      const reply = await answer(await text(request), visit, url.origin);
      if (reply === null) response.destroy();
      else response.end(service.failure === 'malformed' ? reply.slice(0, -30) : reply);
    } catch (error) {
      const detail = `<${error instanceof Fault ? error.message : 'internalServerError'}Fault ${NAMESPACE}/>`;
      response
        .writeHead(500)
        .end(envelope(`<e:Fault><faultcode>e:Client</faultcode><faultstring/><detail>${detail}</detail></e:Fault>`));
    }
  }

  return service;
}
