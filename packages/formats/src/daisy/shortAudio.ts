import { SHORTFALL_MS } from '@daisy-player/book';
import { isMp3Under } from '../readers/cutMp3';
import { wavLengthMs } from '../readers/wavLength';
import { forEachPaced, STEPS_PER_PAUSE, type FileEntry, type Pace, type SourceFiles } from '../source';
import type { Phrases } from './phrases';

/** Half of what the most frugal codec takes. */
const LEAST_BYTES_PER_MS = 0.3;

/** A book whose files all hold under a second of sound has no recording yet, only stand-ins. */
const STAND_IN_BYTES = 4096;

/** An audio file with its number, and the length that its clips need. */
interface Played {
  file: FileEntry;
  number: number;
  neededMs: number;
}

const bytesPerMs = ({ file, neededMs }: Played) => file.size / neededMs;

async function playedFiles({ audioFiles, clips }: Phrases, pace: Pace): Promise<Played[]> {
  const ends = new Int32Array(audioFiles.files.length);
  for (let clip = 0; clip < clips.audioFile.length; clip++) {
    if (clip % STEPS_PER_PAUSE === 0) await pace(0);
    const number = clips.audioFile.get(clip);
    const end = clips.endMs.get(clip);
    if (end > (ends[number] ?? 0) && end > clips.beginMs.get(clip)) ends[number] = end;
  }
  const played: Played[] = [];
  await forEachPaced([...ends.keys()], pace, (number) => {
    const [file, neededMs] = [audioFiles.files[number], (ends[number] ?? 0) - SHORTFALL_MS];
    if (file?.size && neededMs > 0) played.push({ file, number, neededMs });
  });
  return played;
}

/** music-metadata cannot tell, since it gives the length that a header states. */
async function isShort(files: SourceFiles, { file, neededMs }: Played, pace: Pace): Promise<boolean> {
  await pace(0);
  if (file.size < neededMs * LEAST_BYTES_PER_MS) return true;
  const wavMs = await wavLengthMs(files, file);
  return wavMs === null ? isMp3Under(files, file, neededMs, pace) : wavMs < neededMs;
}

/**
 * The numbers of the audio files that end before their clips do. A book is recorded at one bit rate, so if the file
 * with the fewest bytes for its time is whole, the others are not looked into.
 */
export async function findShortAudio(files: SourceFiles, phrases: Phrases, pace: Pace): Promise<number[]> {
  const played = await playedFiles(phrases, pace);
  if (played.every(({ file }) => file.size < STAND_IN_BYTES)) return [];
  const thinnest = played.reduce((least, each) => (bytesPerMs(each) < bytesPerMs(least) ? each : least));
  if (!(await isShort(files, thinnest, pace))) return [];
  const short: number[] = [];
  for (const each of played) if (each === thinnest || (await isShort(files, each, pace))) short.push(each.number);
  return short;
}
