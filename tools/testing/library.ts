import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openLibrary } from '@daisy-player/library';
import { onTestFinished } from 'vitest';
import { zipFiles } from '../daisy/zip';
import { nodePorts, pickedFile } from '../node/ports';

export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'daisy-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** A real library in a temporary folder. `adapt` may replace some of its ports. */
export async function testLibrary(adapt = (_ports) => ({}), folder = temporaryFolder()) {
  const root = join(folder, 'app');
  const plain = nodePorts(root);
  // A test may have damaged the database.
  await plain.database.exec('PRAGMA synchronous = OFF').catch(() => {});
  const library = await openLibrary({ ...plain, ...adapt(plain) });
  const notices = [];
  library.upkeep.onNotice((notice) => notices.push(notice));
  // Work that a test has stopped dead never ends, so the closing is not awaited.
  const stop = () => void library.close();
  onTestFinished(stop);
  let count = 0;

  /** Bytes, text, or a map of files to zip, as a picked file. */
  async function incoming(content, name = `book${count + 1}.zip`) {
    const outside = join(folder, `outside${++count}`);
    mkdirSync(outside, { recursive: true });
    writeFileSync(join(outside, name), content instanceof Map ? await zipFiles(content) : content);
    return pickedFile(join(outside, name));
  }

  const importFile = async (content, name) => (await library.imports.add([await incoming(content, name)]))[0];

  return {
    library,
    notices,
    root,
    ports: plain,
    incoming,
    importFile,
    async importBook(content, name) {
      const job = await importFile(content, name);
      if (job.error) throw job.error;
      return job.books[0];
    },
    /** The same library, as after a restart. */
    reopen(readapt) {
      stop();
      return testLibrary(readapt, folder);
    },
    /** Every stored file and every table with rows. */
    async leftovers() {
      const paths = (await plain.files.walk(''))
        .map(({ path }) => path)
        .filter((path) => !path.startsWith('library.db'));
      const tables = await plain.database.all(
        "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
        [],
      );
      for (const { name } of tables)
        if ((await plain.database.all(`SELECT 1 FROM ${name}`, [])).length > 0) paths.push(name);
      return paths;
    },
  };
}
