import { BookError } from '@daisy-player/book';
import { NavDocumentReader } from './contents/navDocument';
import { NCX_CENSUS, NcxReader } from './contents/ncx';
import type { BookFolder, Link } from './folder';
import { detached } from './holdings';
import { checkCensus } from './markup/census';
import { ending, setOf, type Attributes, type Grammar } from './markup/nesting';
import { attribute, decoded, textOf } from './markup/tree';
import { readXml, type Element, type XmlHandler } from './markup/xml';
import type { Credits } from './metadata';
import type { Outline } from './outline';
import { stage, type FileEntry, type Pace } from './source';

// The OPF, which DAISY 3 and EPUB share.

const ABOUT = 'title creator language identifier date publisher meta';
const OTHERS = 'subject description contributor type format source relation coverage rights x-metadata manifest item';

const OPF: Grammar = {
  empty: setOf('item itemref'),
  ends: new Map(ending(`${ABOUT} ${OTHERS}`, ABOUT)),
  opaque: setOf('package metadata'),
  ignoresCase: true,
};

/** What comes after this many elements of metadata is passed over. */
const MAX_ABOUT = 500;

class OpfReader implements XmlHandler {
  readonly grammar = OPF;
  readonly about: Element[] = [];
  /** By id. */
  readonly items = new Map<string, Link>();
  readonly spineIds: string[] = [];
  readonly contents: { nav?: FileEntry | null; ncx?: FileEntry | null } = {};
  uniqueId = '';
  private readonly gathered = setOf(ABOUT);

  constructor(
    private readonly folder: BookFolder,
    private readonly path: string,
  ) {}

  gathers(name: string): boolean {
    return this.gathered.has(name) && this.about.length < MAX_ABOUT;
  }

  element(element: Element): void {
    if (/^pdtb2?:/i.test(attribute(element, 'name'))) throw new BookError('protected');
    this.about.push(element);
  }

  open(name: string, attributes: Attributes): void {
    if (name === 'package') this.uniqueId = decoded(attributes['unique-identifier']);
    if (name !== 'item' && name !== 'itemref') return;
    this.folder.held.add('bookParts');
    if (name === 'itemref') return void this.spineIds.push(detached(decoded(attributes.idref)));
    const link = this.folder.follow(this.path, decoded(attributes.href));
    if (!link.name) return;
    this.items.set(detached(decoded(attributes.id)) || link.name, link);
    if (attributes.properties?.split(' ').includes('nav')) this.contents.nav ??= link.file;
    if (/\.ncx$/i.test(link.name) || attributes['media-type']?.includes('ncx')) this.contents.ncx ??= link.file;
  }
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

function creditsIn({ about, uniqueId }: OpfReader): Credits {
  const values = (name: string) => about.filter((element) => element.name === name).map(textOf);
  const identifier = about.find((element) => element.name === 'identifier' && attribute(element, 'id') === uniqueId);
  return {
    title: mainTitle(about),
    authors: values('creator'),
    language: values('language')[0],
    identifier: textOf(identifier) || values('identifier').find(Boolean),
    date: values('date').find(Boolean),
    publisher: values('publisher').find(Boolean),
  };
}

export async function readPackage(folder: BookFolder, entry: FileEntry, pace: Pace): Promise<Outline> {
  const opf = new OpfReader(folder, entry.path);
  const { whole } = await readXml(folder.files, entry, opf, stage(pace, 0, 0.5));

  const { nav, ncx } = opf.contents;
  const unlisted = () => folder.matching(/^[^.].*\.ncx$/i, stage(pace, 0.5, 0.5), folder.listing.under(folder.root));
  const file = nav ?? ncx ?? (await unlisted())[0];
  if (file && !nav) await checkCensus(folder.files, [file], NCX_CENSUS, stage(pace, 0.5, 0.5));
  const contents = new (nav ? NavDocumentReader : NcxReader)(folder, file?.path ?? '');
  const end = file && (await readXml(folder.files, file, contents, stage(pace, 0.5, 1)));

  return {
    ...contents.navigation,
    credits: creditsIn(opf),
    spine: opf.spineIds.map((id) => opf.items.get(id) ?? { name: id, file: null, id: '' }),
    manifest: [...opf.items.values()],
    incomplete: !whole || !end?.whole,
  };
}
