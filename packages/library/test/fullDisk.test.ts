import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { temporaryFolder, testLibrary } from '../../../tools/testing/library';
import { marksIn, markUp } from '../../../tools/testing/marks';
import { bookNamed, shutDown, started, titlesIn } from './support';

/**
 * A small disk of its own where this user may mount one. Elsewhere SQLite's limit on pages stands in for it,
 * and files cannot be written.
 */
function smallDisk() {
  const folder = temporaryFolder();
  const mounted = spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=48m', 'tmpfs', folder]).status === 0;
  if (mounted) onTestFinished(() => void spawnSync('umount', ['--lazy', folder]));
  return {
    folder,
    async startFull() {
      if (mounted) {
        expect(() => writeFileSync(join(folder, 'filler'), new Uint8Array(48 * 2 ** 20))).toThrow('ENOSPC');
        return started(folder);
      }
      const write = () => Promise.reject(new Error('ENOSPC'));
      const shelf = await started(folder, ({ files }) => ({ files: { ...files, write, freeBytes: async () => 0 } }));
      await shelf.ports.database.exec('PRAGMA max_page_count = 1');
      return shelf;
    },
  };
}

test('on a full disk the library starts, plays and deletes, and a failed write names storage', async () => {
  const disk = smallDisk();
  const first = await testLibrary(undefined, disk.folder);
  const kept = await first.importBook(bookNamed('Kept'));
  const large = await first.importBook(bookNamed('Large').set('cover.jpg', new Uint8Array(2 ** 20)));
  const marks = await markUp(first.library, kept.id);
  const file = await first.incoming(bookNamed('New'));
  await shutDown(first);

  const shelf = await disk.startFull();
  const { library } = shelf;
  await library.markOpened(kept.id);
  expect(await marksIn(library, kept.id)).toEqual(marks);
  const { position } = (await library.openBook(kept.id)).place;
  const longLabel = 'Too much for a page. '.repeat(500);
  await expect(library.bookmarks.add(kept.id, position, longLabel)).rejects.toMatchObject({ code: 'no-storage' });
  await expect(library.saveBookSettings(kept.id, { voiceId: longLabel })).rejects.toMatchObject({ code: 'no-storage' });
  expect((await library.imports.add([file]))[0].error.code).toBe('no-storage');

  await library.deleteBook(large.id);
  expect(await titlesIn(library)).toEqual(['Kept']);
  expect(await shelf.ports.files.names('books')).toHaveLength(1);
  await library.bookmarks.add(kept.id, position, 'Room again');
  await shutDown(shelf);

  const again = await started(disk.folder);
  expect(await titlesIn(again.library)).toEqual(['Kept']);
  expect(await again.library.bookmarks.list(kept.id)).toHaveLength(5);
  await shutDown(again);
});
