import type { Archive } from '@daisy/library';
import { fileHandleAt } from './storage.web';

export async function openArchive(path: string): Promise<Archive> {
  const [{ BlobReader }, { openZip }] = await Promise.all([import('@zip.js/zip.js'), import('./zipJs')]);
  const file = await (await fileHandleAt(path)).getFile();
  return openZip(new BlobReader(file), async (target) => (await fileHandleAt(target, true)).createWritable());
}
