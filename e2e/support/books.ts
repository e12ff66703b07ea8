import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { writeDaisy202 } from '../../tools/daisy/daisy202';
import { writeDaisy3 } from '../../tools/daisy/daisy3';
import { metas } from '../../tools/daisy/plan';
import { zipFiles } from '../../tools/daisy/zip';
import { epubFiles } from '../../tools/documents';
import { dtbookOf } from '../../tools/testing/markup';
import { textbook } from '../../tools/testing/textbook';

// The narration is one rising tone over three files, so its pitch names the moment.
const START_HZ = 400;
const HZ_PER_SECOND = 50;
const FILE_MS = 40_000;
const PHRASE_MS = 4000;

export const momentOf = (hz) => (1000 * (hz - START_HZ)) / HZ_PER_SECOND;

export const bookFile = (name) => join(process.env.E2E_FOLDER, name);

function tone(index) {
  const hz = START_HZ + (HZ_PER_SECOND * index * FILE_MS) / 1000;
  const wave = `aevalsrc=0.5*sin(2*PI*(${hz}*t+${HZ_PER_SECOND / 2}*t*t)):s=48000:d=${FILE_MS / 1000}`;
  execFileSync('ffmpeg', [
    '-loglevel',
    'error',
    '-f',
    'lavfi',
    '-i',
    wave,
    '-b:a',
    '64k',
    bookFile(`tone${index}.mp3`),
  ]);
  return readFileSync(bookFile(`tone${index}.mp3`));
}

/** Ten phrases of 4 s: a chapter at 0 s, pages at 8 s and 28 s, and a part at 20 s. */
function chapter(index) {
  const number = index + 1;
  const special = {
    0: { kind: 'heading', level: 1, text: `Chapter ${number}` },
    2: { kind: 'page', text: index === 0 ? 'xii' : String(2 * index) },
    5: { kind: 'heading', level: 2, text: `Part ${number}` },
    7: { kind: 'page', text: String(2 * index + 1) },
  };
  return Array.from({ length: FILE_MS / PHRASE_MS }, (_, phrase) => ({
    kind: 'sentence',
    text: `This is phrase ${phrase} of chapter ${number}, read slowly and with care.`,
    ...special[phrase],
    clips: [{ file: `tone${index % 3}.mp3`, beginMs: phrase * PHRASE_MS, endMs: (phrase + 1) * PHRASE_MS }],
  }));
}

const chapters = (count) => Array.from({ length: count }, (_, index) => chapter(index));
const silent = (sections) => sections.map((phrases) => phrases.map((phrase) => ({ ...phrase, clips: [] })));
const clip = (file, beginMs, endMs) => ({ file: `tone${file}.mp3`, beginMs, endMs });

export async function writeBooks() {
  const tones = [0, 1, 2].map((index) => [`tone${index}.mp3`, tone(index)]);
  const plan = (title, fullText, sections) => ({ title, author: 'Test Books', language: 'en', fullText, sections });
  const jumps = [
    { kind: 'heading', level: 1, text: 'Jumps', clips: [clip(0, 10_000, 11_000), clip(0, 11_000, 12_000)] },
    { kind: 'note', text: 'A note.', clips: [clip(0, 30_000, 31_000)] },
    {
      kind: 'sentence',
      text: 'Back again.',
      clips: [clip(0, 12_000, 13_000), clip(0, 39_000, 40_000), clip(1, 0, 1000)],
    },
  ];
  const contents = Array.from({ length: 5000 }, (_, index) => ({
    kind: 'heading',
    level: 1 + (index % 3),
    text: `Heading ${index + 1}${index % 7 === 0 ? ', which has a title long enough to need a second line' : ''}`,
    clips: [],
  }));
  // Each volume has the NCC of the whole set, and one chapter's SMIL file.
  const volume = (number) => {
    const files = writeDaisy202(plan('Set', false, chapters(2)));
    const head = `<head>${metas({ 'ncc:setInfo': `${number} of 2`, 'dc:date': '2004-04-13', 'dc:publisher': 'Test Press' })}`;
    files.delete(`s${3 - number}.smil`);
    return files.set('ncc.html', files.get('ncc.html').replace('<head>', head));
  };
  const books = {
    'tones.zip': [...writeDaisy202(plan('Tones', false, chapters(10))), ...tones],
    'dual.zip': [...writeDaisy3(plan('Dual', true, chapters(3))), ...tones],
    'jumps.zip': [...writeDaisy202(plan('Jumps', false, [jumps])), ...tones],
    'gap.zip': [...writeDaisy3(plan('Gap', true, chapters(3))), tones[0], tones[2]],
    'text.zip': writeDaisy3(plan('Words', true, silent(chapters(3)))),
    'text2.zip': writeDaisy202(plan('More words', true, silent(chapters(1)))),
    'contents.zip': writeDaisy202(plan('Many headings', true, [contents])),
    'mixed.zip': dtbookOf(`<p>She said <q xml:lang="fre">bonne nuit</q> twice.</p><sidebar><p>Boxed.</p></sidebar>
      <p xml:lang="de">Guten Morgen.</p><p>Take 10<sup>3</sup> units.</p>`),
    'textbook.zip': textbook().set('a.mp3', Buffer.concat(tones.map(([, bytes]) => bytes))),
    'long.zip': dtbookOf(`<p>It starts here, ${'and then it goes on, '.repeat(9)}until the end.</p>`),
    'volume1.zip': [...volume(1), ...tones],
    'volume2.zip': [...volume(2), ...tones],
    'story.epub': epubFiles('A story', [
      ['The first sentence is here. The second one follows it. The third one ends it.'],
    ]),
  };
  for (const [name, files] of Object.entries(books)) writeFileSync(bookFile(name), await zipFiles(new Map(files)));
  writeFileSync(bookFile('notes.txt'), 'Some notes. They are short.');
  writeFileSync(bookFile('photo.jpg'), Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 16, 0x4a, 0x46, 0x49, 0x46, 0]));
  writeFileSync(bookFile('broken.zip'), readFileSync(bookFile('tones.zip')).subarray(0, 5000));
}
