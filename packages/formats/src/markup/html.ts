import { Parser } from 'htmlparser2';
import type { FileEntry, Pace, SourceFiles } from '../source';
import { HTML } from './htmlGrammar';
import { Nesting, type ElementEvents, type FileEnd } from './nesting';
import { readRuns, type DefaultEncoding } from './runs';
import { walkRun, type RunReader, type StartTag } from './walkRun';

/** A book has few kinds of tag. Where it has more, such as links, the list starts afresh. */
const MAX_KNOWN_TAGS = 200;

const ID = ' id="';

/** Only its file is of use, and without its id it is the same for a whole section. */
const SMIL_REFERENCE = /( smilref="[^"#<>]*)#[^"<>]*(?="[^<>]*>)/g;

/** Reads start tags. Most differ from an earlier one only by their id, and are then not parsed again. */
class StartTags {
  private readonly known = new Map<string, StartTag>();
  private parsed: StartTag = { name: '', attributes: {} };
  private readonly parser = new Parser(
    { onopentag: (name, attributes) => (this.parsed = { name, attributes }) },
    { xmlMode: true, decodeEntities: false, lowerCaseAttributeNames: true },
  );

  read(tag: string): StartTag {
    const start = tag.indexOf(ID);
    const end = start < 0 || tag.includes("='") ? -1 : tag.indexOf('"', start + ID.length);
    if (end < 0) return this.parse(tag);
    const { name, attributes } = this.parse(tag.slice(0, start + ID.length) + tag.slice(end));
    const own = { ...attributes };
    own.id = tag.slice(start + ID.length, end);
    return { name, attributes: own };
  }

  private parse(tag: string): StartTag {
    const known = this.known.get(tag);
    if (known) return known;
    if (this.known.size === MAX_KNOWN_TAGS) this.known.clear();
    // Written as empty, it leaves nothing open in the parser.
    this.parser.write(tag.endsWith('/>') ? tag : `${tag.slice(0, -1)}/>`);
    this.known.set(tag, this.parsed);
    return this.parsed;
  }
}

/** Reads an HTML, XHTML or DTBook file as `readXml` does. Attributes' names are in lower case, and are not to be changed. */
export async function readHtml(
  files: SourceFiles,
  file: FileEntry,
  handler: ElementEvents & Pick<RunReader, 'text'>,
  pace: Pace,
  defaultEncoding?: DefaultEncoding,
): Promise<FileEnd> {
  const tags = new StartTags();
  const reader: RunReader = {
    nesting: new Nesting(handler, HTML),
    startTag: (run, start, end) => tags.read(run.slice(start, end)),
    text: handler.text.bind(handler),
  };
  const take = (run: string, fraction: number) => {
    walkRun(run.includes('smilref') ? run.replace(SMIL_REFERENCE, '$1') : run, reader);
    return pace(fraction);
  };
  return reader.nesting.finish(await readRuns(files, file, take, defaultEncoding));
}
