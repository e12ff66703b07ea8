import { randomUUID } from 'node:crypto';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { XMLParser } from 'fast-xml-parser';
import { Fault, Lender, type Visit } from './protocol';

export const FAILURES = [
  'refusal',
  'timeout',
  'malformed',
  'version2',
  'outage',
  'expiry',
  'brokenFile',
  'failedReturn',
] as const;

type Failure = (typeof FAILURES)[number];

const parser = new XMLParser({ removeNSPrefix: true, parseTagValue: false, trimValues: false });

const envelope = (body: string) =>
  `<?xml version="1.0"?><e:Envelope xmlns:e="http://schemas.xmlsoap.org/soap/envelope/"><e:Body>${body}</e:Body></e:Envelope>`;

const NAMESPACE = 'xmlns="http://www.daisy.org/ns/daisy-online/"';

/** A DAISY Online 1.0 service on loopback. Set `failure` to make it misbehave. */
export async function startFakeLibrary(port = 0) {
  const lender = new Lender();
  const visits = new Map<string, Visit>();
  const server = createServer((request, response) => void handle(request, response));
  await new Promise<void>((resolve) => server.listen(port, '127.0.0.1', resolve));
  let filesServed = 0;

  const service = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/service`,
    lender,
    failure: null as Failure | null,
    /** Every call that it has had. */
    calls: [] as { operation: string; body: string }[],
    expireSessions: () => visits.clear(),
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };

  function serveFile(url: URL, visit: Visit | undefined, request: IncomingMessage, response: ServerResponse) {
    const data = lender.books
      .find(({ id }) => id === url.searchParams.get('book'))
      ?.files.get(url.searchParams.get('name') ?? '');
    // Each of these strikes at the third file.
    const strikes = request.method === 'GET' && ++filesServed === 3;
    if (strikes && service.failure === 'expiry') visits.clear();
    if (!visit || visits.size === 0) return response.writeHead(403).end('<html>Log on first</html>');
    if (data === undefined) return response.writeHead(404).end();
    response.writeHead(200, { 'Content-Length': Buffer.byteLength(data) });
    if (strikes && service.failure === 'brokenFile') response.write(data.slice(0, 10), () => response.destroy());
    else response.end(data);
  }

  function answer(body: string, visit: Visit, origin: string): string {
    const request = parser.parse(body) as { Envelope?: { Body?: Record<string, Record<string, string>> } };
    const [operation = '', fields = {}] = Object.entries(request.Envelope?.Body ?? {})[0] ?? [];
    service.calls.push({ operation, body });
    if (service.failure === 'version2') throw new Fault('invalidParameter');
    if (service.failure === 'failedReturn' && operation === 'returnContent') throw new Fault('internalServerError');
    const content = lender.answer(operation, service.failure === 'refusal' ? {} : fields, visit, origin);
    return envelope(`<${operation}Response ${NAMESPACE}>${content}</${operation}Response>`);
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
      const reply = answer(await text(request), visit, url.origin);
      response.end(service.failure === 'malformed' ? reply.slice(0, -30) : reply);
    } catch (error) {
      const detail = `<${error instanceof Fault ? error.message : 'internalServerError'}Fault ${NAMESPACE}/>`;
      response
        .writeHead(500)
        .end(envelope(`<e:Fault><faultcode>e:Client</faultcode><faultstring/><detail>${detail}</detail></e:Fault>`));
    }
  }

  return service;
}
