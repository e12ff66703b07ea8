import { EventEmitter } from 'node:events';
import fs from 'node:fs';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { phone } from './phone';

// The phone's HTTP clients, which reach only this machine.

function send(url, { method, headers, body }) {
  if (!url.startsWith('http://127.0.0.1:')) throw new Error('No such host');
  const call = request(url, { method, headers });
  const reply = new Promise((resolve, reject) => call.on('response', resolve).on('error', reject).end(body));
  return { call, reply };
}

/** As much of `expo/fetch` as axios uses. */
export async function fetch(url, init) {
  const { call, reply } = send(url, init);
  init.signal?.addEventListener('abort', () => call.destroy());
  const response = await reply;
  // Several cookies arrive joined by commas.
  const headers = new Map(Object.entries(response.headers).map(([name, value]) => [name, [value].flat().join(', ')]));
  return { status: response.statusCode, headers, text: () => text(response) };
}

/** What `java.net.URI` refuses in a path or query. */
const ILLEGAL = /[[\]|{}^`\\" <>]|%(?![\da-f]{2})/i;

/** The native half of expo-file-system's download. It gives neither the status nor the headers of a success. */
export class FileSystemDownloadTask {
  events = new EventEmitter();

  addListener(name, listener) {
    this.events.on(name, listener);
    return { remove: () => this.events.off(name, listener) };
  }

  async start(url, file, { headers }) {
    const isAndroid = phone.os === 'android';
    if (isAndroid && ILLEGAL.test(url)) throw new Error('java.lang.IllegalArgumentException: Illegal character');
    const { call, reply } = send(url, { headers });
    this.call = call;
    const chunks = [];
    try {
      const response = await reply;
      if (response.statusCode >= 300)
        throw new Error(`Unable to download a file: HTTP ${response.resume().statusCode}`);
      let bytesWritten = 0;
      for await (const chunk of response) {
        chunks.push(chunk);
        this.events.emit('progress', { bytesWritten: (bytesWritten += chunk.length) });
      }
    } catch (error) {
      // Android leaves what it has, and may never settle after a cancel. iOS drops it, and its resume data too.
      if (isAndroid && this.cancelled) return new Promise(() => {});
      if (isAndroid && chunks.length > 0) fs.writeFileSync(file.path, Buffer.concat(chunks));
      throw error;
    }
    fs.writeFileSync(file.path, Buffer.concat(chunks));
    return file.uri;
  }

  cancel() {
    this.cancelled = true;
    this.call?.destroy();
  }
}
