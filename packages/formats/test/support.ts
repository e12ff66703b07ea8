import { interrupts, spansOver } from '@daisy-player/book';
import { expect } from 'vitest';
import { ncc } from '../../../tools/testing/markup';
import { detectFile, findBooks, readBook } from '../src';

export const bytesOf = (data) => (typeof data === 'string' ? new TextEncoder().encode(data) : data);

export function sourceOf(files) {
  const bytes = new Map(
    [...(files instanceof Map ? files : Object.entries(files))].map(([path, data]) => [path, bytesOf(data)]),
  );
  return {
    entries: [...bytes].map(([path, { length }]) => ({ path, size: length })),
    read: async (path, range) => bytes.get(path).subarray(range?.offset, range && range.offset + range.length),
  };
}

/** What everything after the readers relies on. */
function expectSound({ metadata, sections, clips, segments, headings, pages, spans }) {
  const faults = [];
  let [ms, char, lastChar, lastMs] = [0, 0, 0, 0];
  for (const clip of clips) {
    if (clip.bookMs !== ms || !(clip.durationMs > 0) || clip.bookChar < lastChar) faults.push(clip);
    [ms, lastChar] = [ms + clip.durationMs, clip.bookChar];
  }
  for (const segment of segments) {
    if (segment.bookChar !== char || !/^\S/.test(segment.sentenceText) || segment.bookMs < lastMs) faults.push(segment);
    [char, lastMs] = [char + segment.sentenceText.length, segment.bookMs];
  }
  const starts = new Set([...segments.map(({ bookChar }) => bookChar), char]);
  for (const row of [...clips, ...segments, ...headings, ...pages]) {
    const section = sections[row.sectionIndex];
    if (row.offsetMs !== (metadata.hasAudio ? row.bookMs - section.bookMs : null)) faults.push(row);
    if (row.charOffset !== (metadata.hasText ? row.bookChar - section.bookChar : null)) faults.push(row);
    if (row.label !== undefined && !starts.has(row.bookChar)) faults.push(row);
  }
  for (const span of spans) {
    const { startMs, endMs, startChar, endChar } = span;
    if (startMs > endMs || endMs > ms || startChar > endChar || endChar > char) faults.push(span);
    if (interrupts(span.kind) && !(starts.has(startChar) && starts.has(endChar))) faults.push(span);
  }
  for (const { sentenceText, marks } of segments) {
    if (marks?.some(({ at }) => at < 0 || at >= sentenceText.length)) faults.push(marks);
  }
  expect(faults).toEqual([]);
}

/** All that a reader writes and gives, as one book. */
export async function contentsOf(reader, source, entryPath, options) {
  const rows = { sections: [], clips: [], segments: [], headings: [], pages: [], spans: [] };
  const write = async (more) => {
    // A row is copied as it is written, so that a later change to it is lost here as it is in the library.
    for (const table in more) for (const row of more[table]) rows[table].push({ ...row });
  };
  const metadata = await reader(source, entryPath, { ...options, write });
  for (const table of ['headings', 'pages', 'spans']) rows[table].sort((a, b) => a.order - b.order);
  return { metadata, ...rows };
}

async function readEntry(source, entryPath, fileName) {
  const contents = await contentsOf(readBook, source, entryPath, {
    fileName,
    pace: async () => {},
    characterMap: () => Promise.reject(new Error('none')),
  });
  expectSound(contents);
  const { metadata, clips, segments, headings, pages, spans } = contents;
  const textAt = ({ bookChar }) => segments.find((segment) => segment.bookChar === bookChar)?.sentenceText.trim();
  return {
    ...metadata,
    contents,
    warnings: metadata.warnings.map(({ code }) => code),
    clips: clips.map(({ file, beginMs, durationMs }) => [file, beginMs, beginMs + durationMs]),
    sentences: segments.map(({ sentenceText, bookChar }) =>
      spansOver(spans, 'bookChar', bookChar).some(({ kind }) => interrupts(kind))
        ? `[${sentenceText.trim()}]`
        : sentenceText.trim(),
    ),
    clipKinds: clips.map(
      ({ bookMs }) =>
        spansOver(spans, 'bookMs', bookMs)
          .map(({ kind }) => kind)
          .join(' ') || null,
    ),
    headings: headings.map((row) => [row.level, row.label, metadata.hasAudio ? row.bookMs : textAt(row)]),
    pages: pages.map((row) => [row.label, metadata.hasAudio ? row.bookMs : textAt(row)]),
  };
}

/** Reads the first book among some files. Page numbers, notes and sidebars come in square brackets. */
export async function read(files, chunkBytes) {
  const source = { ...sourceOf(files), chunkBytes };
  return readEntry(source, findBooks(source.entries)[0], 'name.zip');
}

export async function readLone(data, fileName) {
  const path = `book.${detectFile(bytesOf(data).subarray(0, 1024), fileName)}`;
  return readEntry(sourceOf({ [path]: data }), path, fileName);
}

export const codeOf = (task) =>
  task.then(
    () => 'none',
    (error) => error.code ?? Promise.reject(error),
  );

// Pieces of a DAISY 2.02 book.
export { ncc };
export const smil = (body) => `<smil><body><seq>${body}</seq></body></smil>`;
export const audio = (begin, end, src = 'a.mp3') =>
  `<audio src="${src}" clip-begin="npt=${begin}s" clip-end="npt=${end}s"/>`;
export const par = (id, inside = '', attributes = '') =>
  `<par id="${id}" ${attributes}><text src="t.html#${id}"/>${inside}</par>`;
export const h1 = (href, label = 'One') => `<h1><a href="${href}">${label}</a></h1>`;

/** A book of one SMIL file, whose first heading is the par `h`. */
export const book = (pars, text, more = {}) => ({
  'ncc.html': ncc(h1('s.smil#h')),
  's.smil': smil(pars),
  'a.mp3': 'sound',
  ...(text && { 't.html': `<html><head><title>Unspoken</title></head><body>${text}</body></html>` }),
  ...more,
});
