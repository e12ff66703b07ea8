import { escapeUTF8 } from 'entities/escape';
import {
  audioLengths,
  blocksOf,
  metas,
  multimediaType,
  numberPhrases,
  seconds,
  XML_DECLARATION,
  type BookFiles,
  type BookPlan,
  type NumberedPhrase,
} from './plan';

const SKIPPABLE = { page: ' customTest="pagenum"', note: ' customTest="note"' };

/** Writes `items` in order, with each heading opening an element that holds all up to the next one of its level. */
function nest<Item>(
  items: Item[],
  levelOf: (item: Item) => number | null,
  write: (item: Item) => string,
  close: (level: number) => string,
): string {
  const parts: string[] = [];
  const open: number[] = [];
  const closeFrom = (level: number) => {
    for (let last = open.at(-1); last !== undefined && last >= level; last = open.at(-1)) {
      parts.push(close(last));
      open.pop();
    }
  };
  for (const item of items) {
    const level = levelOf(item);
    if (level !== null) {
      closeFrom(level);
      open.push(level);
    }
    parts.push(write(item));
  }
  closeFrom(1);
  return parts.join('\n');
}

const levelOf = ({ kind, level = 1 }: NumberedPhrase) => (kind === 'heading' ? level : null);

function dtbook(plan: BookPlan, sections: NumberedPhrase[][]): string {
  const element = (tag: string, { id, smil, markup }: NumberedPhrase) =>
    `<${tag} id="t${id}" smilref="${smil}#par${id}">${markup}</${tag}>`;
  const write = (block: [NumberedPhrase, ...NumberedPhrase[]]) => {
    const [first] = block;
    if (first.kind === 'heading') return `<level${levelOf(first)}>${element(`h${levelOf(first)}`, first)}`;
    if (first.kind === 'page') return element('pagenum', first);
    if (first.kind === 'note') return `<note id="note${first.id}">${element('p', first)}</note>`;
    return `<p>${block.map((phrase) => element('sent', phrase)).join(' ')}</p>`;
  };
  const body = nest(
    sections.flatMap(blocksOf),
    ([first]) => levelOf(first),
    write,
    (level) => `</level${level}>`,
  );
  return `${XML_DECLARATION}<dtbook xmlns="http://www.daisy.org/z3986/2005/dtbook/" version="2005-3" xml:lang="${plan.language}">
<head>\n${metas({ 'dc:Title': plan.title })}</head>\n<book><bodymatter>\n${body}\n</bodymatter></book>\n</dtbook>\n`;
}

function ncx(plan: BookPlan, phrases: NumberedPhrase[]): string {
  const target = ({ id, smil, markup }: NumberedPhrase) =>
    `id="n${id}" playOrder="${id}"><navLabel><text>${markup}</text></navLabel><content src="${smil}#par${id}"/>`;
  const headings = phrases.filter(({ kind }) => kind === 'heading');
  const points = nest(
    headings,
    levelOf,
    (heading) => `<navPoint ${target(heading)}`,
    () => '</navPoint>',
  );
  const pages = phrases
    .filter(({ kind }) => kind === 'page')
    .map((page) => `<pageTarget type="normal" ${target(page)}</pageTarget>\n`);
  return `${XML_DECLARATION}<ncx xmlns="http://www.daisy.org/z3986/2005/ncx/" version="2005-1">
<head>\n${metas({ 'dtb:uid': plan.title })}</head>\n<docTitle><text>${escapeUTF8(plan.title)}</text></docTitle>
<navMap>\n${points}\n</navMap>\n${pages.length > 0 ? `<pageList>\n${pages.join('')}</pageList>\n` : ''}</ncx>\n`;
}

function smilOf(phrases: NumberedPhrase[], fullText: boolean): string {
  const pars = phrases.map(({ id, kind, clips }) => {
    const text = fullText ? `<text src="book.xml#t${id}" id="txt${id}"/>\n` : '';
    const audio = clips.map(
      ({ file, beginMs, endMs }) =>
        `<audio src="${file}" clipBegin="${seconds(beginMs)}" clipEnd="${seconds(endMs)}"/>`,
    );
    const test = kind === 'page' || kind === 'note' ? SKIPPABLE[kind] : '';
    return `<par id="par${id}"${test}>\n${text}${audio.length > 1 ? `<seq>${audio.join('')}</seq>` : audio.join('')}\n</par>\n`;
  });
  return `${XML_DECLARATION}<smil xmlns="http://www.w3.org/2001/SMIL20/">\n<head/>\n<body>\n<seq id="all">\n${pars.join('')}</seq>\n</body>\n</smil>\n`;
}

function opf(plan: BookPlan): string {
  const smils = plan.sections.map((_, index) => `s${index + 1}.smil`);
  const audio = audioLengths(plan).keys();
  const items = [
    ['book.ncx', 'application/x-dtbncx+xml'],
    ...(plan.fullText ? [['book.xml', 'application/x-dtbook+xml']] : []),
    ...smils.map((name) => [name, 'application/smil']),
    ...[...audio].map((name) => [name, 'audio/mpeg']),
  ].map(([name, type]) => `<item id="${name === 'book.ncx' ? 'ncx' : name}" href="${name}" media-type="${type}"/>\n`);
  const dublinCore = Object.entries({
    Title: plan.title,
    Creator: plan.author,
    Language: plan.language,
    Format: 'ANSI/NISO Z39.86-2005',
  }).map(([name, value]) => `<dc:${name}>${escapeUTF8(value)}</dc:${name}>\n`);
  return `${XML_DECLARATION}<package xmlns="http://openebook.org/namespaces/oeb-package/1.0/" unique-identifier="uid">
<metadata>\n<dc-metadata xmlns:dc="http://purl.org/dc/elements/1.1/">
${dublinCore.join('')}<dc:Identifier id="uid">${escapeUTF8(plan.title)}</dc:Identifier>\n</dc-metadata>
<x-metadata>\n${metas({ 'dtb:multimediaType': multimediaType(plan, 'NCX') })}</x-metadata>\n</metadata>
<manifest>\n${items.join('')}</manifest>\n<spine>\n${smils.map((name) => `<itemref idref="${name}"/>\n`).join('')}</spine>\n</package>\n`;
}

/** The markup of a DAISY 3 book. The caller adds its audio files. */
export function writeDaisy3(plan: BookPlan): BookFiles {
  const sections = numberPhrases(plan);
  const files: BookFiles = new Map([
    ['book.opf', opf(plan)],
    ['book.ncx', ncx(plan, sections.flat())],
  ]);
  sections.forEach((phrases, index) => files.set(`s${index + 1}.smil`, smilOf(phrases, plan.fullText)));
  if (plan.fullText) files.set('book.xml', dtbook(plan, sections));
  return files;
}
