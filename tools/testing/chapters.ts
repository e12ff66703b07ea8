import { filesOf, phrase, planOf } from './books';

export const sentenceOf = (chapter, number) => `This is sentence ${number} of chapter ${chapter}, told at some length.`;

/**
 * A dual book of one chapter for each entry: a heading and nine sentences, of 4 s each. An entry is 'whole', 'no text',
 * 'no audio' (its SMIL has no clips), 'no file' (its MP3 is absent) or 'no SMIL' (nothing points at its text).
 * With 'some text' or 'some audio', sentences 3 to 6 lack theirs.
 */
export function chaptersBook(...kinds) {
  const sections = kinds.map((kind, index) =>
    Array.from({ length: 10 }, (_, at) => {
      const clips =
        ['no audio', 'no SMIL'].includes(kind) || (kind === 'some audio' && at >= 3 && at <= 6)
          ? []
          : [[`a${index + 1}.mp3`, 4 * at, 4 * at + 4]];
      return at === 0
        ? phrase('heading', `Chapter ${index + 1}`, ...clips)
        : phrase('sentence', sentenceOf(index + 1, at), ...clips);
    }),
  );
  const files = filesOf(planOf(sections));
  const drop = (name, pattern) => files.set(name, files.get(name).replace(pattern, ''));
  kinds.forEach((kind, index) => {
    const heading = `<h1[^\\n]*Chapter ${index + 1}<.*\\n`;
    if (kind === 'no text') drop('content.html', new RegExp(`${heading}(<p>.*\\n)*`));
    if (kind === 'some text')
      drop('content.html', new RegExp(`<span[^<]*(<a[^<]*)?sentence [3-6] of chapter ${index + 1},.*?</span>`, 'g'));
    if (kind === 'no file') files.delete(`a${index + 1}.mp3`);
    if (kind === 'no SMIL') drop('ncc.html', new RegExp(heading)).delete(`s${index + 1}.smil`);
  });
  return files;
}
