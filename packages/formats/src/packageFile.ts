import { BookError } from '@daisy-player/book';
import type { BookFolder } from './folder';
import { decodeMarkup } from './markup/decode';
import {
  attribute,
  childrenNamed,
  descendants,
  isWhole,
  parseHtml,
  parseXml,
  textOf,
  type Element,
} from './markup/tree';
import type { Navigation, NavigationEntry, Outline } from './outline';
import type { FileEntry } from './source';

// The OPF and its navigation files, which DAISY 3 and EPUB share.

type Follow = (href: string) => NavigationEntry['link'];

function readNcx(root: Element, follow: Follow): Navigation {
  const entryOf = (point: Element, level?: number): NavigationEntry[] => {
    const [content] = childrenNamed(point, 'content');
    const label = childrenNamed(point, 'navlabel')
      .map((each) => textOf(childrenNamed(each, 'text')[0]))
      .find(Boolean);
    return content
      ? [{ label: label ?? attribute(point, 'value'), level, link: follow(attribute(content, 'src')) }]
      : [];
  };
  const pointsIn = (parent: Element | undefined, level: number): NavigationEntry[] =>
    childrenNamed(parent, 'navpoint').flatMap((point) => [...entryOf(point, level), ...pointsIn(point, level + 1)]);

  const [ncx] = childrenNamed(root, 'ncx');
  // The 2002 edition has no page list, and uses a navList.
  const oldPages = childrenNamed(ncx, 'navlist').filter((list) =>
    /page/i.test(attribute(list, 'class') || attribute(list, 'id')),
  );
  const pages = descendants(childrenNamed(ncx, 'pagelist')[0], 'pagetarget');
  return {
    headings: pointsIn(childrenNamed(ncx, 'navmap')[0], 1),
    pages: (pages.length > 0 ? pages : descendants(oldPages[0], 'navtarget')).flatMap((page) => entryOf(page)),
    asides: [],
    tests: new Map(
      childrenNamed(childrenNamed(ncx, 'head')[0], 'smilcustomtest').map((test) => [
        attribute(test, 'id'),
        attribute(test, 'bookStruct'),
      ]),
    ),
  };
}

function readNavDocument(root: Element, follow: Follow): Navigation {
  const itemsIn = (parent: Element | undefined, level: number): NavigationEntry[] =>
    childrenNamed(childrenNamed(parent, 'ol')[0], 'li').flatMap((item) => {
      const below = itemsIn(item, level + 1);
      const [title] = [...childrenNamed(item, 'a'), ...childrenNamed(item, 'span')];
      // A title with no link of its own leads to the first entry under it.
      const link = title?.name === 'a' ? follow(attribute(title, 'href')) : below[0]?.link;
      return link ? [{ label: textOf(title), level, link }, ...below] : below;
    });
  const listOf = (type: string) =>
    itemsIn(
      descendants(root, 'nav').find((nav) => attribute(nav, 'epub:type').split(' ').includes(type)),
      1,
    );
  return { headings: listOf('toc'), pages: listOf('page-list'), asides: [] };
}

/** An EPUB may also give the titles of its collection and edition, and its subtitle, in any order. */
function mainTitle(about: Element[]): string | undefined {
  const types = about.filter((meta) => attribute(meta, 'property') === 'title-type');
  const typeOf = (title: Element) =>
    textOf(types.find((meta) => attribute(meta, 'refines') === `#${attribute(title, 'id')}`));
  const titles = about.filter((element) => element.name === 'title' && textOf(element));
  const [title] = [...['main', ''].flatMap((type) => titles.filter((each) => typeOf(each) === type)), ...titles];
  return title && textOf(title);
}

export async function readPackage(folder: BookFolder, entry: FileEntry): Promise<Outline> {
  const text = decodeMarkup(await folder.readMarkup(entry));
  const opf = parseXml(text);
  const about = descendants(descendants(opf, 'metadata')[0]);
  if (about.some((meta) => /^pdtb2?:/i.test(attribute(meta, 'name')))) throw new BookError('protected');
  const values = (name: string) => about.filter((element) => element.name === name).map(textOf);
  const uniqueId = descendants(opf, 'package').map((root) => attribute(root, 'unique-identifier'))[0];
  const identifier = about.find((element) => element.name === 'identifier' && attribute(element, 'id') === uniqueId);

  const items = descendants(opf, 'item');
  const linkOf = (item: Element) => folder.follow(entry.path, attribute(item, 'href'));
  const byId = new Map(items.map((item) => [attribute(item, 'id'), item]));
  const spine = descendants(opf, 'itemref').flatMap((itemref) => byId.get(attribute(itemref, 'idref')) ?? []);

  const navFile = items.filter((item) => attribute(item, 'properties').split(' ').includes('nav')).map(linkOf)[0]?.file;
  const listedNcx = items.find(
    (item) => /\.ncx$/i.test(attribute(item, 'href')) || /ncx/.test(attribute(item, 'media-type')),
  );
  const ncxFile = (listedNcx && linkOf(listedNcx).file) ?? folder.matching(/^[^.].*\.ncx$/i)[0];
  const file = navFile ?? ncxFile;
  const contents = file ? decodeMarkup(await folder.readMarkup(file)) : '';
  const follow = (href: string) => folder.follow(file?.path ?? '', href);

  return {
    ...(navFile ? readNavDocument(parseHtml(contents), follow) : readNcx(parseXml(contents), follow)),
    credits: {
      title: mainTitle(about),
      authors: values('creator'),
      language: values('language')[0],
      identifier: textOf(identifier) || values('identifier').find(Boolean),
      date: values('date').find(Boolean),
      publisher: values('publisher').find(Boolean),
    },
    spine: spine.map(linkOf),
    incomplete: !isWhole(text, 'package') || !isWhole(contents, 'ncx|html'),
  };
}
