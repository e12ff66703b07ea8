import { BookError, type BookMetadata } from '@daisy-player/book';
import { BookBuilder } from '../build/builder';
import { creditsOf, realTitle, warningsOf, withoutExtension } from '../metadata';
import type { FileEntry, ReadOptions, SourceFiles } from '../source';
import { readAudioTags, type AudioTags } from './audioTags';
import { lengthIfCutShort } from './cutMp3';

/** 128 kbit/s. It stands in for a length that the file does not state, until the player has loaded the file. */
const TYPICAL_BYTES_PER_MS = 16;

const TRACKS_PER_DISC = 10_000;

const NUMBERED = /^\d{1,3}(\D|$)|\D\d{1,3}$/;

const wordsOf = (text: string) => ` ${text.toLowerCase()} `.replace(/[^\p{L}\p{N}]+/gu, ' ');

/** A file with an album is a part of that book, and is named after both. */
function asPart({ album, title, disc, track }: AudioTags, fileName: string): Partial<BookMetadata> {
  const setTitle = realTitle(album);
  if (!setTitle) return {};
  // Some producers give every part the book's title, so that only the file's name tells them apart.
  const tagged = realTitle(title);
  const name = withoutExtension(fileName);
  const part = tagged === null || (tagged === setTitle && NUMBERED.test(name)) ? name : tagged;
  const whole = wordsOf(part).includes(wordsOf(setTitle)) ? part : `${setTitle}, ${part}`;
  return {
    // Each disc counts its parts from 1 again.
    title: (disc ?? 1) > 1 ? `${whole}, disc ${disc}` : whole,
    volume: { setTitle, number: ((disc || 1) - 1) * TRACKS_PER_DISC + (track ?? 0), of: 0, otherPages: [] },
  };
}

export async function readAudioFile(
  files: SourceFiles,
  file: FileEntry,
  { fileName, pace, write }: ReadOptions,
): Promise<BookMetadata> {
  const tags = await readAudioTags(files, file, { exactLength: false, pace: () => pace(0) });
  if (!tags) throw new BookError('damaged');
  if (tags.protected) throw new BookError('protected');
  const cutMs = file.path.endsWith('.mp3') ? await lengthIfCutShort(files, file, pace) : null;
  if (cutMs === 0) throw new BookError('damaged');

  const metadata: BookMetadata = {
    ...creditsOf({ ...tags, title: realTitle(tags.title) ?? '' }, fileName),
    ...asPart(tags, fileName),
    kind: 'audioFile',
    hasAudio: true,
    hasText: false,
    // A player believes the header of a file that was cut short.
    durationIsEstimate: cutMs === null,
    warnings: warningsOf({ 'audio-cut-short': Number(cutMs !== null) }),
  };
  const builder = new BookBuilder(metadata, write);
  builder.addClip(file.path, 0, cutMs ?? (tags.durationMs || Math.ceil(file.size / TYPICAL_BYTES_PER_MS)));
  await builder.endSection(file.path);
  await builder.finish();
  return metadata;
}
