import { STEPS_PER_PAUSE, type FileEntry, type Pace, type SourceFiles } from '../source';
import { NO_END, UNREADABLE, type Phrases } from './phrases';
import { findShortAudio } from './shortAudio';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** No real clip is this long. */
const ABSURD_MS = 24 * HOUR_MS;

/** Producers' tools write empty clips that end a moment before they begin. */
const SLIP_MS = 1000;

export interface Narration {
  /** Of all clips, with those whose files are missing. 0 if none can be played. */
  durationMs: number;
  /** The audio files that are missing or cut short, or of which a clip was lost. */
  lacking: number;
  /** The length of the longest clip, and a way to find how much of that lies past the end of its file. */
  longest: { ms: number; overrunMs(): Promise<number> };
}

/** Finds the times that a book leaves open or gets wrong, by the neighbouring clips and by the length of the file. */
class ClipMender {
  readonly lacking = new Set<number>();
  private readonly lengths = new Map<FileEntry, number | null>();

  constructor(
    private readonly files: SourceFiles,
    private readonly phrases: Phrases,
  ) {}

  async mend(clip: number, pause: () => Promise<void>): Promise<void> {
    const { audioFile, beginMs, endMs } = this.phrases.clips;
    const file = audioFile.get(clip);
    const lastEnd = audioFile.get(clip - 1) === file ? endMs.get(clip - 1) : 0;
    const nextBegin = audioFile.get(clip + 1) === file ? beginMs.get(clip + 1) : -1;
    const [writtenBegin, written] = [beginMs.get(clip), endMs.get(clip)];
    const isBackwards = written >= 0 && written < writtenBegin - SLIP_MS;
    const begin = writtenBegin === UNREADABLE || (isBackwards && lastEnd < written) ? lastEnd : writtenBegin;
    const next = nextBegin > begin ? nextBegin : null;

    let end: number | null = Math.max(begin, written);
    if (written === NO_END) end = await this.lengthOf(clip, pause);
    else if (written === UNREADABLE || written < begin - SLIP_MS) end = next ?? (await this.lengthOf(clip, pause));
    else if (written - begin > HOUR_MS || written - (next ?? written) > MINUTE_MS) {
      const length = await this.lengthOf(clip, pause);
      const isAbsurd = written - begin > ABSURD_MS;
      const overlaps = next !== null && next < written;
      if (length === null ? isAbsurd : written - length > (overlaps ? MINUTE_MS : HOUR_MS)) {
        end = overlaps ? next : length;
        // The time may be right, and the file cut short.
        if (!overlaps && !isAbsurd) this.lacking.add(file);
      }
    }
    if (end === null || end < begin) this.lacking.add(file);
    beginMs.set(clip, begin);
    endMs.set(clip, Math.max(begin, end ?? 0));
  }

  async lengthOf(clip: number, pause: () => Promise<void>): Promise<number | null> {
    const file = this.phrases.fileOf(clip);
    if (file && !this.lengths.has(file)) {
      const { readAudioTags } = await import('../readers/audioTags');
      const tags = await readAudioTags(this.files, file, { exactLength: true, pace: pause });
      this.lengths.set(file, tags?.durationMs ?? null);
    }
    return (file && this.lengths.get(file)) ?? null;
  }
}

/** Gives every clip a beginning, and an end that is not before it. */
export async function settleClips(files: SourceFiles, phrases: Phrases, pace: Pace): Promise<Narration> {
  const { audioFile, beginMs, endMs } = phrases.clips;
  const mender = new ClipMender(files, phrases);
  let [durationMs, playsAny, longest, longestMs] = [0, false, 0, 0];
  for (let clip = 0; clip < audioFile.length; clip++) {
    if (clip % STEPS_PER_PAUSE === 0) await pace(clip / audioFile.length);
    let ms = phrases.durationOf(clip);
    if (ms < 0 || ms > MINUTE_MS || beginMs.get(clip) < 0) {
      await mender.mend(clip, pace.bind(null, clip / audioFile.length));
      ms = phrases.durationOf(clip);
    }
    durationMs += ms;
    if (ms > longestMs) [longest, longestMs] = [clip, ms];
    if (!phrases.fileOf(clip)) mender.lacking.add(audioFile.get(clip));
    else if (ms > 0) playsAny = true;
  }
  for (const file of await findShortAudio(files, phrases, () => pace(1))) mender.lacking.add(file);
  const overrunMs = async () =>
    Math.max(
      0,
      Math.min(longestMs, endMs.get(longest) - ((await mender.lengthOf(longest, () => pace(1))) ?? Infinity)),
    );
  return { durationMs: playsAny ? durationMs : 0, lacking: mender.lacking.size, longest: { ms: longestMs, overrunMs } };
}
