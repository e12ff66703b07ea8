import { checkLimit } from '@daisy-player/book';
import type { Link } from '../folder';
import { IntList } from '../intList';
import type { FileEntry } from '../source';
import { Anchors } from '../text/anchors';
import type { Structure } from '../text/document';

/** In place of a clip's time. One with no end runs to the end of its file. */
export const NO_END = -1;
export const UNREADABLE = -2;

/** Numbers the files that links lead to. One that is missing is null. */
class FileList {
  readonly files: (FileEntry | null)[] = [];
  private readonly numbers = new Map<FileEntry | string, number>();

  numberOf({ file, name }: Link): number {
    let number = this.numbers.get(file ?? name);
    if (number === undefined) {
      this.numbers.set(file ?? name, (number = this.files.length));
      checkLimit('archiveEntries', this.files.push(file));
    }
    return number;
  }
}

/**
 * A book's phrases in reading order. A phrase is one `par`: an element of a text file, and the clips that narrate it.
 * Either may be absent. The text can be shared out only when all are known, so each is held as a few numbers.
 */
export class Phrases {
  readonly audioFiles = new FileList();
  readonly textFiles = new FileList();
  /** By text file. */
  readonly anchors: Anchors[] = [];

  // By phrase. A text file or anchor of -1 is none.
  readonly textFile = new IntList();
  readonly anchor = new IntList();
  private readonly firstClips = new IntList();
  /** What the SMIL says that it lies in, outermost first. */
  readonly structures: Structure[][] = [];

  readonly clips = { audioFile: new IntList(), beginMs: new IntList(), endMs: new IntList() };

  count = 0;

  /** Gives the new phrase. It may narrate more of the text of an earlier one. */
  add(structures: Structure[], textOf = -1): number {
    this.textFile.push(this.textFile.get(textOf));
    this.anchor.push(this.anchor.get(textOf));
    this.firstClips.push(this.clips.audioFile.length);
    checkLimit('bookPhrases', this.structures.push(structures));
    return this.count++;
  }

  /** An empty id means the whole file. */
  setText(phrase: number, textFile: number, id: string): void {
    if (this.textFile.get(phrase) >= 0) return;
    const anchors = (this.anchors[textFile] ??= new Anchors('wanted'));
    this.textFile.set(phrase, textFile);
    if (id) this.anchor.set(phrase, anchors.want(id));
  }

  /** To the last phrase. */
  addClip(audioFile: number, beginMs: number, endMs: number): void {
    checkLimit('bookPhrases', this.clips.audioFile.push(audioFile) + 1);
    this.clips.beginMs.push(beginMs);
    this.clips.endMs.push(endMs);
  }

  /** A phrase's clips run up to the first of the next. */
  firstClip(phrase: number): number {
    return phrase < this.count ? this.firstClips.get(phrase) : this.clips.audioFile.length;
  }

  /** An empty file is as good as none. */
  fileOf(clip: number): FileEntry | null {
    const file = this.audioFiles.files[this.clips.audioFile.get(clip)];
    return file?.size ? file : null;
  }

  durationOf(clip: number): number {
    return this.clips.endMs.get(clip) - this.clips.beginMs.get(clip);
  }
}
