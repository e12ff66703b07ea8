import { BookError, checkLimit, type BookMetadata } from '@daisy-player/book';
import { TextFlow } from '../../flow';
import { BookFolder } from '../../folder';
import { setOf } from '../../markup/nesting';
import { attribute, descendants, textOf } from '../../markup/tree';
import { readXml, type Element, type XmlHandler } from '../../markup/xml';
import { textMetadata, warningsOf, type Credits } from '../../metadata';
import { folderOf, nameOf } from '../../paths';
import type { FileEntry, Pace, ReadOptions, SourceFiles } from '../../source';
import { TextCollector } from '../../text/collector';
import { BodyWriter, type Definitions } from './body';
import { Notes } from './notes';
import { Numbering } from './numbering';
import { Styles } from './styles';

/** The body comes as trees of these, so that no more than a paragraph or a table's row is held. */
const BLOCKS = setOf('p tr tblpr fallback');

const LOOKS = 'sz|szCs|bCs|i|iCs|u|color|shd|kern|spacing|ind|jc|lang|noProof|proofErr|bookmarkStart|bookmarkEnd|tcW';

/** Most of what Word writes is looks and the history of edits. Fonts matter only if they are of symbols. */
const OF_NO_USE = new RegExp(
  `(<w:(?:p|r|t|tr)) [^>/]*(?=/?>)|<w:(?:${LOOKS}|rFonts(?![^>]*"(?:Symbol|Wingdings)))\\b[^>]*/>`,
  'g',
);
const slim = (run: string) => run.replace(OF_NO_USE, '$1');

/** The files of a Word document. */
class Package {
  /** How many parts with text are missing, cut short, or in another format. */
  lacking = 0;
  private readonly folder: BookFolder;

  constructor(
    private readonly files: SourceFiles,
    private readonly pace: Pace,
  ) {
    this.folder = new BookFolder(files, '');
  }

  /** Hands over the elements of some names. False for a part that is missing or cut short. */
  async read(part: FileEntry | null | undefined, wanted: string, element: (each: Element) => void, more?: XmlHandler) {
    const set = setOf(wanted);
    const handler = { ...more, gathers: (name: string) => set.has(name), element };
    return part ? (await readXml(this.files, part, handler, () => this.pace(0))).whole : false;
  }

  /** The parts that the one at `from` refers to, by the last word of their type. */
  async partsOf(from: string): Promise<Map<string, FileEntry | null>> {
    const parts = new Map<string, FileEntry | null>();
    const list = this.folder.follow('', `${folderOf(from)}_rels/${nameOf(from)}.rels`).file;
    await this.read(list, 'relationship', (entry) => {
      const [type, target] = [nameOf(attribute(entry, 'Type')), attribute(entry, 'Target')];
      if (!parts.has(type)) parts.set(type, this.folder.follow(target.startsWith('/') ? '' : from, target).file);
    });
    return parts;
  }

  async creditsIn(core: FileEntry | null | undefined): Promise<Credits> {
    const credits = { title: '', authors: [] as string[] };
    await this.read(core, 'title creator', (each) => {
      if (each.name === 'title') credits.title ||= textOf(each);
      else credits.authors.push(textOf(each));
    });
    return credits;
  }

  async definitionsFor(main: FileEntry): Promise<Definitions> {
    const parts = await this.partsOf(main.path);
    const styles = new Styles();
    const [numbering, notes] = [new Numbering(styles), new Notes()];
    let count = 0;
    const held = (tree: Element) => {
      checkLimit('bookParts', (count += 1 + descendants(tree).length));
      return tree;
    };
    await this.read(parts.get('styles'), 'docdefaults style', (each) => styles.add(held(each)));
    await this.read(parts.get('numbering'), 'abstractnum num', (each) => numbering.add(held(each)), { slim });
    await this.read(parts.get('settings'), 'footnotepr endnotepr', (each) => notes.configure(each));
    const noteParts = ['footnotes', 'endnotes'].flatMap((type) => parts.get(type) ?? []);
    checkLimit(
      'wordPartBytes',
      noteParts.reduce((sum, { size }) => sum + size, 0),
    );
    for (const part of noteParts) await this.read(part, 'footnote endnote', (each) => notes.add(each), { slim });
    return { styles, numbering, notes };
  }

  async readBody(main: FileEntry, body: BodyWriter, pace: Pace): Promise<void> {
    // The parser's events cannot wait, and writing must.
    const steps: (() => Promise<void> | void)[] = [];
    const handler: XmlHandler = {
      slim,
      gathers: (name) => BLOCKS.has(name),
      element: (element) => steps.push(() => body.add(element)),
      open: (name) => {
        // A spreadsheet or a presentation comes in the same kind of package.
        if (name === 'workbook' || name === 'presentation') throw new BookError('unsupported');
        if (name === 'tbl') steps.push(() => body.startTable());
        if (name === 'altchunk') this.lacking++;
      },
      close: (name) => name === 'tbl' && steps.push(() => body.endTable()),
    };
    let written = 0;
    const catchUp: Pace = async (fraction) => {
      checkLimit('wordPartBytes', (fraction - written) * main.size);
      if (steps.length > 0) written = fraction;
      await pace(fraction);
      for (const step of steps.splice(0)) await step();
    };
    const { whole } = await readXml(this.files, main, handler, catchUp);
    await catchUp(1);
    body.end();
    if (!whole) this.lacking++;
  }
}

export async function readDocx(
  files: SourceFiles,
  _relationships: FileEntry,
  options: ReadOptions,
): Promise<BookMetadata> {
  const { fileName, pace, write } = options;
  const word = new Package(files, pace);
  const parts = await word.partsOf('');
  const main = parts.get('officeDocument');
  if (!main) throw new BookError('damaged');
  const definitions = await word.definitionsFor(main);
  const credits = { ...(await word.creditsIn(parts.get('core-properties'))), language: definitions.styles.language };
  const metadata = textMetadata('docx', credits, fileName);

  const [out, flow] = [new TextCollector(), new TextFlow(metadata.language, write)];
  let done = 0;
  const body = new BodyWriter(out, definitions, () => flow.drain(out).then(() => pace(done)));
  await word.readBody(main, body, (fraction) => pace((done = fraction)));
  if (out.length === 0 && word.lacking > 0) throw new BookError('damaged');
  await flow.endSection(main.path, out.finish());
  await flow.finish();
  const lacking = word.lacking + Number(definitions.notes.someAreMissing);
  return { ...metadata, warnings: warningsOf({ 'missing-sections': lacking, 'unread-objects': body.unreadObjects }) };
}
