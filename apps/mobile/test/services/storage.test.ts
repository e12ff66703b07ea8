import '../phone/nativeModules';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { openArchive } from '@/services/storage/archive';
import { files } from '@/services/storage/files';
import { pickFiles } from '@/services/incoming/picker';
import { uploadStore } from '@/services/wifi/uploadStore';
import { zipFiles } from '../../../../tools/daisy/zip';
import { silentMp3 } from '../../../../tools/documents';
import { filesOf, phrase, planOf } from '../../../../tools/testing/books';
import { temporaryFolder, testLibrary } from '../../../../tools/testing/library';
import { disk, nativeFileSystem } from '../phone/fileSystem';
import { phone } from '../phone/phone';

const picker = vi.hoisted(() => vi.fn());
vi.mock('expo-document-picker', () => ({ getDocumentAsync: picker }));

const BOOK = () => filesOf(planOf([[phrase('heading', 'One', ['äb.mp3', 0, 2])]], { fullText: false }));

describe.each(['ios', 'android'])('the storage services on %s', (os) => {
  async function phoneLibrary() {
    phone.reset(os);
    // A space, which addresses escape and the ZIP library does not unescape.
    Object.assign(disk, {
      root: join(temporaryFolder(), 'Application Support'),
      freeBytes: 2 ** 40,
      purgeableBytes: 0,
    });
    const shelf = await testLibrary(() => ({ files, openArchive }), disk.root);
    async function pick(name, bytes) {
      const path = join(disk.root, 'picked');
      writeFileSync(path, bytes);
      const uri = os === 'ios' ? `file://${encodeURI(path)}` : 'content://mail/parts//7/Book#1.zip';
      disk.providers.set(uri, path);
      picker.mockResolvedValue({ canceled: false, assets: [{ name, uri, size: os === 'ios' ? bytes.length : null }] });
      return (await shelf.library.imports.add(await pickFiles()))[0];
    }
    return { ...shelf, pick };
  }

  test('import a picked ZIP that has a root entry, brackets and a name in Latin-1, and delete it', async () => {
    const { pick, library, leftovers } = await phoneLibrary();
    const book = BOOK();
    book.set('Xb.mp3', book.get('äb.mp3')).delete('äb.mp3');
    const zip = Buffer.from(
      await zipFiles(new Map([['./', ''], ...[...book].map(([name, data]) => [`Book [100% #1]/${name}`, data])])),
    ).toString('latin1');
    const job = await pick('book.zip', Buffer.from(zip.replaceAll('Xb.mp3', '\xe4b.mp3'), 'latin1'));
    expect(job).toMatchObject({ error: null, books: [{ kind: 'daisyAudio', warnings: [] }] });
    await library.deleteBook(job.books[0].id);
    expect(await leftovers()).toEqual([]);
  });

  test.each([
    ['GBK', '第一章', '\xb5\xda\xd2\xbb\xd5\xc2'],
    ['EUC-KR', '제일장', '\xc1\xa6\xc0\xcf\xc0\xe5'],
    ['CP866', 'часть', '\xe7\xa0\xe1\xe2\xec'],
  ])('find audio whose name is in %s', async (_, name, bytes) => {
    const { pick } = await phoneLibrary();
    const book = filesOf(planOf([[phrase('heading', 'One', [`${name}.mp3`, 0, 2])]], { fullText: false }));
    const standIn = `${'X'.repeat(bytes.length)}.mp3`;
    book.set(standIn, book.get(`${name}.mp3`)).delete(`${name}.mp3`);
    const zip = Buffer.from(await zipFiles(book)).toString('latin1');
    const job = await pick('book.zip', Buffer.from(zip.replaceAll(standIn, `${bytes}.mp3`), 'latin1'));
    expect(job).toMatchObject({ error: null, books: [{ kind: 'daisyAudio', warnings: [] }] });
  });

  test('read an audio file in ranges', async () => {
    const { pick } = await phoneLibrary();
    expect((await pick('Talk.mp3', silentMp3(120_000))).books).toMatchObject([{ title: 'Talk', durationSec: 120 }]);
  });

  test('give each failure its reason, and leave nothing', async () => {
    const { pick, library, leftovers } = await phoneLibrary();
    const zip = await zipFiles(BOOK());
    expect((await pick('cut.zip', zip.subarray(0, 300))).error.code).toBe('damaged');
    const offline = {
      name: 'cloud.zip',
      source: 'files',
      location: { uri: 'content://drive/2', size: 9, temporary: false },
    };
    expect((await library.imports.add([offline]))[0].error.code).toBe('unreadable');
    disk.freeBytes = 1000;
    expect((await pick('book.zip', zip)).error.code).toBe('no-storage');
    expect(await leftovers()).toEqual([]);
  });

  test('count the space that the system would clear', async () => {
    const { pick } = await phoneLibrary();
    Object.assign(disk, { freeBytes: 1000, purgeableBytes: 2 ** 30 });
    expect((await pick('book.zip', await zipFiles(BOOK()))).error).toBeNull();
    expect([await uploadStore.freeBytes(), uploadStore.emptyBytes()]).toEqual([2 ** 30 + 1000, 1000]);
  });

  test('a copy from a slow drive shows progress, and a cancel ends it at once and leaves nothing', async () => {
    const { library, leftovers } = await phoneLibrary();
    const copy = Promise.withResolvers();
    const slow = vi.spyOn(nativeFileSystem.FileSystemFile.prototype, 'copy').mockImplementation((target) => {
      writeFileSync(target.path, 'half');
      return copy.promise;
    });
    onTestFinished(() => slow.mockRestore());
    library.imports.subscribe(
      ([job]) => job?.state === 'processing' && job.progress === 0.1 && library.imports.cancel(),
    );
    const location = { uri: 'content://drive/3', size: 8, temporary: false };
    const [job] = await library.imports.add([{ name: 'slow.zip', source: 'files', location }]);
    expect([job.error.code, await leftovers()]).toEqual(['cancelled', []]);
    copy.resolve();
  });

  test('a cancelled picker gives no files', async () => {
    picker.mockResolvedValue({ canceled: true, assets: null });
    expect(await pickFiles()).toEqual([]);
  });
});
