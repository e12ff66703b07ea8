import { zipFiles } from '../../tools/daisy/zip';
import { docxFiles } from '../../tools/documents';

export async function wordFile(name) {
  const parts = docxFiles([['The ferry leaves at nine. Bring a coat.']]);
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(await zipFiles(parts)) };
}

export function textFile(name, text = 'A first sentence. A second one.') {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
}
