import { Tokenizer } from 'htmlparser2';
import type { FileEntry, Pace, SourceFiles } from '../source';
import { HTML } from './htmlGrammar';
import { Nesting, type Attributes, type ElementEvents, type FileEnd } from './nesting';
import { readRuns } from './runs';

/** Runs hold no comments, CDATA or declarations, and entities are left to the handler. */
function ignore(): void {}

/** Reads an HTML, XHTML or DTBook file as `readXml` does, with its attributes' names in lower case. */
export async function readHtml(
  files: SourceFiles,
  file: FileEntry,
  handler: ElementEvents & { text(text: string): void },
  pace: Pace,
): Promise<FileEnd> {
  const nesting = new Nesting(handler, HTML);
  let [run, tag, attribute] = ['', '', ''];
  let attributes: Attributes = {};
  const tokenizer = new Tokenizer(
    { xmlMode: true, decodeEntities: false },
    {
      ontext: (start, end) => handler.text(run.slice(start, end)),
      onopentagname(start, end) {
        tag = run.slice(start, end);
        attributes = {};
      },
      onattribname: (start, end) => (attributes[(attribute = run.slice(start, end).toLowerCase())] = ''),
      onattribdata: (start, end) => (attributes[attribute] = run.slice(start, end)),
      onopentagend: () => nesting.start(tag, attributes, false),
      onselfclosingtag: () => nesting.start(tag, attributes, true),
      onclosetag: (start, end) => nesting.end(run.slice(start, end)),
      ...{ onattribend: ignore, onattribentity: ignore, ontextentity: ignore, onend: ignore },
      ...{ oncdata: ignore, oncomment: ignore, ondeclaration: ignore, onprocessinginstruction: ignore },
    },
  );
  const endsInMarkup = await readRuns(files, file, (text, fraction) => {
    tokenizer.reset();
    tokenizer.write((run = text));
    tokenizer.end();
    return pace(fraction);
  });
  return nesting.finish(endsInMarkup);
}
