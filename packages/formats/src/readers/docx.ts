import { BookError, type BookMetadata } from '@daisy-player/book';
import { TextFlow } from '../flow';
import { BookFolder, folderOf, nameOf } from '../folder';
import { decodeMarkup } from '../markup/decode';
import {
  attribute,
  childrenNamed,
  descendants,
  exactTextOf,
  isWhole,
  parseXml,
  textOf,
  type Element,
} from '../markup/tree';
import { textMetadata, warningsOf } from '../metadata';
import type { FileEntry, ReadOptions, SourceFiles } from '../source';
import { TextCollector } from '../text/collector';

/** Tracked removals, ruby readings, second copies of drawings, and properties. */
const UNSPOKEN = new Set(['del', 'movefrom', 'rt', 'fallback', 'ppr', 'rpr']);
const SPACES = new Set(['tab', 'br', 'cr', 'ptab']);

/** Word's outline level for body text. */
const BODY_LEVEL = 9;

function valueOf(parent: Element | undefined, name: string): string | undefined {
  return childrenNamed(parent, name)[0]?.attributes['w:val'];
}

/** Gives a paragraph's heading level, if any. Style ids are translated, so it goes by outline level and built-in name. */
function levelReader(stylesPart: Element | undefined): (paragraph: Element) => number | undefined {
  const styles = new Map(descendants(stylesPart, 'style').map((style) => [style.attributes['w:styleId'], style]));
  return (paragraph) => {
    const [properties] = childrenNamed(paragraph, 'ppr');
    let outline = valueOf(properties, 'outlinelvl');
    const seen = new Set<Element>();
    let style = styles.get(valueOf(properties, 'pstyle') ?? '');
    for (; outline === undefined && style && !seen.has(style); style = styles.get(valueOf(style, 'basedon') ?? '')) {
      seen.add(style);
      const builtIn = /^heading (\d)$/i.exec(valueOf(style, 'name') ?? '');
      outline =
        valueOf(childrenNamed(style, 'ppr')[0], 'outlinelvl') ?? (builtIn ? String(Number(builtIn[1]) - 1) : undefined);
    }
    return Number(outline) < BODY_LEVEL ? Number(outline) + 1 : undefined;
  };
}

/** `relationships` is the package's `_rels/.rels`. */
export async function readDocx(
  files: SourceFiles,
  relationships: FileEntry,
  options: ReadOptions,
): Promise<BookMetadata> {
  const folder = new BookFolder(files, '');
  const read = async (file: FileEntry | null | undefined) => (file ? decodeMarkup(await folder.readMarkup(file)) : '');
  /** Finds a part by the last word of its relationship's type. */
  const partsOf = async (list: FileEntry | null, from: string) => {
    const entries = descendants(parseXml(await read(list)), 'relationship');
    return (type: string) => {
      const entry = entries.find((each) => attribute(each, 'Type').endsWith(`/${type}`));
      const target = entry && attribute(entry, 'Target');
      return target ? folder.follow(target.startsWith('/') ? '' : from, target).file : null;
    };
  };

  const packagePart = await partsOf(relationships, '');
  const main = packagePart('officeDocument');
  if (!main) throw new BookError('damaged');
  const source = await read(main);
  const [body] = childrenNamed(childrenNamed(parseXml(source), 'document')[0], 'body');
  if (!body) throw new BookError('unsupported');

  const part = await partsOf(
    folder.follow('', `${folderOf(main.path)}_rels/${nameOf(main.path)}.rels`).file,
    main.path,
  );
  const styles = parseXml(await read(part('styles')));
  const levelOf = levelReader(styles);
  const notes = new Map<string, Element>();
  for (const kind of ['footnote', 'endnote']) {
    for (const note of descendants(parseXml(await read(part(`${kind}s`))), kind)) {
      notes.set(`${kind}reference ${attribute(note, 'w:id')}`, note);
    }
  }

  const out = new TextCollector();
  const cited: Element[] = [];
  function visit(element: Element): void {
    const { name } = element;
    if (UNSPOKEN.has(name)) return;
    if (name === 't') return out.add(exactTextOf(element));
    if (SPACES.has(name)) out.add(' ');
    else if (name === 'nobreakhyphen') out.add('-');
    else if (name === 'docpr') out.add(` ${attribute(element, 'descr')} `);
    else if (name.endsWith('notereference')) {
      const key = `${name} ${attribute(element, 'w:id')}`;
      cited.push(...[notes.get(key) ?? []].flat());
      notes.delete(key);
    }
    const start = out.length;
    for (const child of element.children) if (typeof child !== 'string') visit(child);
    if (name !== 'p') return;

    const level = levelOf(element);
    if (level) out.headings.push({ label: out.labelSince(start), offset: start, level });
    out.endBlock();
    // A note is read after the paragraph that cites it.
    for (const note of cited.splice(0)) {
      const structure = out.open('note');
      visit(note);
      out.close(structure);
    }
  }
  for (const [index, block] of body.children.entries()) {
    if (typeof block !== 'string') visit(block);
    if (index % 100 === 0) await options.pace((0.7 * index) / body.children.length);
  }

  const core = parseXml(await read(packagePart('core-properties')));
  const credits = {
    title: textOf(descendants(core, 'title')[0]),
    authors: descendants(core, 'creator').map(textOf),
    language: descendants(styles, 'lang')[0]?.attributes['w:val'],
  };
  const warnings = warningsOf({ 'missing-sections': Number(!isWhole(source, 'document')) });
  const metadata = textMetadata('docx', credits, options.fileName, warnings);
  const flow = new TextFlow(metadata.language, options.write);
  await flow.endSection(main.path, out.finish());
  await flow.finish();
  return metadata;
}
