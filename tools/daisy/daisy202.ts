import { escapeUTF8 } from 'entities/escape';
import {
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

const SKIPPABLE = { page: ' system-required="pagenumber-on"', note: ' system-required="footnote-on"' };

function xhtml(plan: BookPlan, head: string, body: string[]): string {
  return `${XML_DECLARATION}<html xmlns="http://www.w3.org/1999/xhtml" xml:lang="${plan.language}">
<head>\n<title>${escapeUTF8(plan.title)}</title>\n${head}</head>\n<body>\n${body.join('\n')}\n</body>\n</html>\n`;
}

function isLandmark({ kind }: NumberedPhrase): boolean {
  return kind === 'heading' || kind === 'page';
}

function landmark({ kind, level = 1, id, smil, markup }: NumberedPhrase): string {
  const [tag, attributes] = kind === 'page' ? ['span', ' class="page-normal"'] : [`h${level}`, ''];
  return `<${tag}${attributes} id="t${id}"><a href="${smil}#par${id}">${markup}</a></${tag}>`;
}

function smilOf(phrases: NumberedPhrase[], fullText: boolean): string {
  let landmarkId = 0;
  const pars = phrases.map((phrase) => {
    const { id, kind, clips } = phrase;
    if (isLandmark(phrase)) landmarkId = id;
    const text = fullText ? `content.html#t${id}` : `ncc.html#t${landmarkId}`;
    const audio = clips.map(
      ({ file, beginMs, endMs }) =>
        `<audio src="${file}" clip-begin="npt=${seconds(beginMs)}" clip-end="npt=${seconds(endMs)}"/>`,
    );
    const test = kind === 'page' || kind === 'note' ? SKIPPABLE[kind] : '';
    return `<par endsync="last" id="par${id}"${test}>\n<text src="${text}" id="txt${id}"/>\n<seq>${audio.join('')}</seq>\n</par>\n`;
  });
  return `${XML_DECLARATION}<smil>\n<head>\n${metas({ 'dc:format': 'Daisy 2.02' })}</head>\n<body>\n<seq>\n${pars.join('')}</seq>\n</body>\n</smil>\n`;
}

/** The markup of a DAISY 2.02 book. The caller adds its audio files. */
export function writeDaisy202(plan: BookPlan): BookFiles {
  const sections = numberPhrases(plan);
  const head = metas({
    'dc:title': plan.title,
    'dc:creator': plan.author,
    'dc:language': plan.language,
    'dc:format': 'Daisy 2.02',
    'dc:identifier': plan.title,
    'ncc:multimediaType': multimediaType(plan, 'Ncc'),
  });
  const files: BookFiles = new Map([['ncc.html', xhtml(plan, head, sections.flat().filter(isLandmark).map(landmark))]]);
  sections.forEach((phrases, index) => files.set(`s${index + 1}.smil`, smilOf(phrases, plan.fullText)));
  if (plan.fullText) {
    const paragraph = (block: NumberedPhrase[]) =>
      `<p>${block.map(({ id, markup }) => `<span id="t${id}">${markup}</span>`).join(' ')}</p>`;
    const blocks = sections
      .flatMap(blocksOf)
      .map((block) => (isLandmark(block[0]) ? landmark(block[0]) : paragraph(block)));
    files.set('content.html', xhtml(plan, '', blocks));
  }
  return files;
}
