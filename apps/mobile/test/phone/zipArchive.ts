import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { inflateRawSync } from 'node:zlib';
import { phone } from './phone';

// react-native-zip-archive. It takes `file://` off a path and decodes nothing, and the platforms read names differently.

const refuse = (code) => Promise.reject(Object.assign(new Error(code), { code }));
const plain = (uri) => uri.replace('file://', '');
const listeners = new Set();
let cancelled = false;

function nameOf(bytes, charset) {
  const name = bytes.toString(charset === 'UTF-8' ? 'utf8' : 'latin1');
  return phone.os === 'ios' && name.includes('\ufffd') ? bytes.toString('latin1') : name;
}

function readEntries(source, charset) {
  const zip = fs.readFileSync(plain(source));
  const end = zip.lastIndexOf('PK\x05\x06');
  if (end < 0) throw new Error('No end record');
  let at = zip.readUInt32LE(end + 16);
  return Array.from({ length: zip.readUInt16LE(end + 10) }, () => {
    const header = zip.subarray(at);
    const path = nameOf(header.subarray(46, 46 + header.readUInt16LE(28)), charset);
    at += 46 + header.readUInt16LE(28) + header.readUInt16LE(30) + header.readUInt16LE(32);
    const local = zip.subarray(header.readUInt32LE(42));
    const data = local
      .subarray(30 + local.readUInt16LE(26) + local.readUInt16LE(28))
      .subarray(0, header.readUInt32LE(20));
    const read = () => (header.readUInt16LE(10) === 0 ? data : inflateRawSync(data));
    return {
      path,
      size: header.readUInt32LE(24),
      isDirectory: path.endsWith('/'),
      isEncrypted: (header[8] & 1) === 1,
      read,
    };
  });
}

export async function listContents(source, charset) {
  if (phone.os === 'ios' && charset !== 'UTF-8') return refuse('ERR_UNSUPPORTED');
  try {
    return readEntries(source, charset);
  } catch {
    return refuse(phone.os === 'ios' ? 'ERR_FILE_NOT_FOUND' : 'ERR_CORRUPT_ARCHIVE');
  }
}

export async function unzip(source, target, { charset, entries: wanted }) {
  cancelled = false;
  const entries = (await listContents(source, charset)).filter(({ path }) => wanted?.includes(path) ?? true);
  for (const [index, { path, isDirectory, read }] of entries.entries()) {
    if (cancelled) return refuse('ERR_CANCELLED');
    if (phone.os === 'android' && /^\.?\/$/.test(path)) return refuse('ERR_UNSAFE_PATH');
    if (isDirectory) continue;
    // iOS takes accented letters apart as it hands a name to the file system.
    const file = join(plain(target), phone.os === 'ios' ? path.normalize('NFD') : path);
    fs.mkdirSync(dirname(file), { recursive: true });
    await fs.promises.writeFile(file, read());
    listeners.forEach((listener) => listener({ progress: (index + 1) / entries.length, filePath: path }));
  }
  return target;
}

export function subscribe(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export async function cancel() {
  cancelled = true;
}
