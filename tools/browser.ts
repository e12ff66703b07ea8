import { spawnSync } from 'node:child_process';
import { createReadStream, existsSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { extname, join, normalize } from 'node:path';

const TYPES: Record<string, string> = { '.html': 'text/html', '.js': 'text/javascript', '.wasm': 'application/wasm' };

export function findProgram(name: string): string | null {
  return spawnSync('which', [name], { encoding: 'utf8' }).stdout.trim() || null;
}

/** Playwright's options for the Chromium on the PATH, which then makes no requests of its own. */
export function chromiumOptions(...args: string[]) {
  const executablePath = findProgram('chromium');
  if (!executablePath) throw new Error("Install Debian's chromium package");
  return { executablePath, args: ['--disable-background-networking', '--disable-component-update', ...args] };
}

/** Serves a folder on loopback, with no special headers. */
export async function serveFolder(folder: string): Promise<{ url: string; server: Server }> {
  const server = createServer((request, response) => {
    const path = normalize(decodeURIComponent(new URL(request.url ?? '/', 'http://localhost').pathname));
    const file = join(folder, path === '/' ? 'index.html' : path);
    if (!existsSync(file)) return response.writeHead(404).end();
    response.writeHead(200, { 'Content-Type': TYPES[extname(file)] ?? 'application/octet-stream' });
    createReadStream(file)
      .on('error', () => response.destroy())
      .pipe(response);
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, server };
}
