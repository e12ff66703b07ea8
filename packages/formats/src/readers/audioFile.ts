import { BookError, type BookMetadata } from '@daisy-player/book';
import { BookBuilder } from '../build/builder';
import { creditsOf } from '../metadata';
import type { FileEntry, ReadOptions, SourceFiles } from '../source';
import { readAudioTags } from './audioTags';

/** 128 kbit/s. It stands in for a length that the file does not state, until the player has loaded the file. */
const TYPICAL_BYTES_PER_MS = 16;

export async function readAudioFile(
  files: SourceFiles,
  file: FileEntry,
  { fileName, pace, write }: ReadOptions,
): Promise<BookMetadata> {
  const tags = await readAudioTags(files, file, { exactLength: false, pace });
  if (!tags) throw new BookError('damaged');
  if (tags.protected) throw new BookError('protected');

  const metadata: BookMetadata = {
    ...creditsOf(tags, fileName),
    kind: 'audioFile',
    hasAudio: true,
    hasText: false,
    durationIsEstimate: true,
    warnings: [],
  };
  const builder = new BookBuilder(metadata, write);
  builder.addClip(file.path, 0, tags.durationMs || Math.ceil(file.size / TYPICAL_BYTES_PER_MS));
  await builder.endSection(file.path);
  await builder.finish();
  return metadata;
}
