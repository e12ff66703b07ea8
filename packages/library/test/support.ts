import { readBook } from '@daisy-player/formats';
import { SHAPES, syntheticPlan } from '../../../tools/daisy/synthetic';
import { filesOf } from '../../../tools/testing/books';
import { testLibrary } from '../../../tools/testing/library';

export const PLAN = syntheticPlan(SHAPES.tiny);
export const TEXT_ONLY = {
  ...PLAN,
  sections: PLAN.sections.map((phrases) => phrases.map((phrase) => ({ ...phrase, clips: [] }))),
};

/** A DAISY 2.02 book whose identifier is its title. `metas` go into its NCC. */
export function bookNamed(title, metas = {}, plan = PLAN) {
  const files = filesOf({ ...plan, title });
  const head = Object.entries(metas).map(([name, content]) => `<meta name="${name}" content="${content}"/>`);
  return files.set('ncc.html', files.get('ncc.html').replace('<head>', `<head>${head.join('')}`));
}

export const inFolder = (folder, files) => [...files].map(([name, data]) => [`${folder}/${name}`, data]);

/** A later reader. It finds more text and narration early in the book, and ends sentences in other places. */
export const LATER = {
  version: 99,
  readBook(files, ...rest) {
    const read = async (path) => {
      const text = new TextDecoder().decode(await files.read(path));
      const changed = text
        .replace('<span id="t3">', '<span id="t3">Found words. ')
        .replaceAll('</span> <span', '</span></p>  <p><span')
        .replaceAll(/ (the|of|table) /g, '<br/></span><p>$1 <span>')
        .replace(
          'id="txt3"/>',
          '$&' + (text.includes('<audio') ? '<audio src="a2.mp3" clip-begin="0s" clip-end="0.5s"/>' : ''),
        );
      return new TextEncoder().encode(changed);
    };
    return readBook({ ...files, read }, ...rest);
  },
};

/** The library in `folder`, once its background work has ended. */
export async function started(folder, adapt) {
  const shelf = await testLibrary(adapt, folder);
  await shelf.library.upkeep.idle();
  return shelf;
}

/** Ends a library as the system does an app, so that its files can be tampered with. */
export async function shutDown({ library, ports }) {
  await library.close();
  ports.database.close();
}

export const titlesIn = async (library) => (await library.listBooks()).map(({ title }) => title);
