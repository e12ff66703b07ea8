import { BookError, type BookMetadata } from '@daisy-player/book';
import { bookRoot } from '../detect';
import { BookFolder } from '../folder';
import { attribute, descendants } from '../markup/tree';
import { readTree } from '../markup/xml';
import { readPackage } from '../packageFile';
import type { FileEntry, ReadOptions, SourceFiles } from '../source';
import { readSpineText } from './spineText';

/** These only scramble embedded fonts. */
const FONT_OBFUSCATION = new Set(['http://www.idpf.org/2008/embedding', 'http://ns.adobe.com/pdf/enc#RC']);

/** `container` is the book's `META-INF/container.xml`. */
export async function readEpub(files: SourceFiles, container: FileEntry, options: ReadOptions): Promise<BookMetadata> {
  const root = bookRoot(container.path);
  const folder = new BookFolder(files, root);
  const elementsOf = async (file: FileEntry | null, name: string) =>
    file ? descendants(await readTree(files, file, () => options.pace(0)), name) : [];

  const methods = await elementsOf(folder.follow(container.path, 'encryption.xml').file, 'encryptionmethod');
  if (methods.some((method) => !FONT_OBFUSCATION.has(attribute(method, 'Algorithm')))) throw new BookError('protected');

  const [rootfile] = await elementsOf(container, 'rootfile');
  const packageFile = rootfile && folder.follow(root, attribute(rootfile, 'full-path')).file;
  if (!packageFile) throw new BookError('damaged');
  return readSpineText(folder, await readPackage(folder, packageFile, () => options.pace(0)), 'epub', options);
}
