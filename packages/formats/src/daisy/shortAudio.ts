import { isMp3Under } from '../readers/cutMp3';
import { wavLengthMs } from '../readers/wavLength';
import { STEPS_PER_PAUSE, type FileEntry, type Pace, type SourceFiles } from '../source';
import type { Phrases } from './phrases';

/** A last clip may end this long after the end of a whole file. */
const SLACK_MS = 5000;

/** Half of what the most frugal codec takes. */
const LEAST_BYTES_PER_MS = 0.3;

/** A book whose files all hold under a second of sound has no recording yet, only stand-ins. */
const STAND_IN_BYTES = 4096;

/** The audio files that the book has, each with the length that its clips need. */
async function playedFiles(phrases: Phrases, pace: Pace) {
  const { audioFile, beginMs, endMs } = phrases.clips;
  const ends = new Int32Array(phrases.audioFiles.files.length);
  for (let clip = 0; clip < audioFile.length; clip++) {
    if (clip % STEPS_PER_PAUSE === 0) await pace(0);
    const number = audioFile.get(clip);
    const end = endMs.get(clip);
    if (end > (ends[number] ?? 0) && end > beginMs.get(clip)) ends[number] = end;
  }
  return phrases.audioFiles.files.flatMap((file, number) => {
    const neededMs = (ends[number] ?? 0) - SLACK_MS;
    return file?.size && neededMs > 0 ? { file, number, neededMs } : [];
  });
}

/** music-metadata cannot tell, since it gives the length that a header states. */
async function isShorter(files: SourceFiles, file: FileEntry, ms: number, pace: Pace): Promise<boolean> {
  if (file.size < ms * LEAST_BYTES_PER_MS) return true;
  const wavMs = await wavLengthMs(files, file);
  return wavMs === null ? isMp3Under(files, file, ms, pace) : wavMs < ms;
}

/**
 * The numbers of the audio files that end before their clips do. Such a file has fewer bytes for its time than the
 * book's others, so files are looked into in that order, up to the first that is whole.
 */
export async function findShortAudio(files: SourceFiles, phrases: Phrases, pace: Pace): Promise<number[]> {
  const played = await playedFiles(phrases, pace);
  if (played.every(({ file }) => file.size < STAND_IN_BYTES)) return [];
  played.sort((a, b) => a.file.size / a.neededMs - b.file.size / b.neededMs);
  const short: number[] = [];
  for (const { file, number, neededMs } of played) {
    if (!(await isShorter(files, file, neededMs, pace))) break;
    short.push(number);
    await pace(0);
  }
  return short;
}
