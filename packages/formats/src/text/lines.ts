import type { Script } from '@daisy-player/book';
import type { TextCollector } from './collector';
import { Spelling } from './hyphens';

/** A stretch of a line that is raised or lowered. */
export interface ScriptRange {
  kind: Script;
  start: number;
  end: number;
}

/** A line of a text file or of a page. */
export interface Line {
  /** With no white space at its ends. A tab stands for a gap between columns. */
  text: string;
  scripts?: ScriptRange[];
  /** How it stands to the line before, where the layout tells. `same` is more of the same paragraph. */
  follows?: 'apart' | 'same';
  /** Called just before its words are added. */
  onStart?(): void;
}

/** In letters. No margin is narrower than `min`. Few items of a list are `wide`, and lines past `max` are paragraphs. */
const WIDTHS = { min: 16, wide: 45, max: 140 };

/** The share of the width that a line and the next word must fill for the margin to have ended it. */
const FULL = { beforeCapital: 0.8, beforeOther: 0.5 };

/** Lines are written this many characters late, so that the spelling of those after them is known. */
const LOOK_AHEAD = 100_000;

/** So many lines show whether they are prose. */
const MAX_RUN = 200;

const UNSPACED = /[\u3000-\u9fff\uff00-\uffef]/;
const ITEM = /^([-*•◦▪‣●○■□]|\(?(\d{1,3}|[a-z]|[ivx]{1,4})[.)]|\d{1,2}(\.\d{1,2})+\.)\s/;
const RULE = /^[-=_*~#^+|\s]+$/;
const STOP = /[.!?…:;。！？：؟۔।]["'”’»)\]」』]*$/;
const INNER_STOP = /[^\s.]{4}[.!?;؟۔।]["'”’»)]* |[。、，]/;
/** No word is divided at "Bring:-", or at a grade such as "A-". */
const DIVIDED = /(\S[^\s:-]|[^\sA-Z:-])[-‐\u00ad]$/;
const COLUMNS = /\t.*\t|\S {3,}\S.* {3,}\S|(\. ?){5}/;

export const startsSmall = (text: string) => text.charAt(0) !== text.charAt(0).toUpperCase();
const startsCapital = (text: string) => text.charAt(0) !== text.charAt(0).toLowerCase() || /^\d/.test(text);
export const endsInStop = (text: string) => STOP.test(text.slice(-4));

/** A Chinese or Japanese character is as wide as two letters. */
function widthOf(text: string): number {
  return text.length <= WIDTHS.max && UNSPACED.test(text) ? text.length + text.split(UNSPACED).length - 1 : text.length;
}

/** Whether a line's own end shows that its sentence goes on in the next. */
function breaksOff(line: string, next: string): boolean {
  const end = line.slice(-3);
  return DIVIDED.test(end) || (end.endsWith(',') && startsSmall(next));
}

/** Whether the margin may have ended a line. The margin is judged by the lines on each side. */
function mayRunOn(before: string, line: string, next: string): boolean {
  if (!line || !next || ITEM.test(next) || RULE.test(next) || RULE.test(line)) return false;
  if (breaksOff(line, next)) return true;
  const width = widthOf(line);
  if (width > WIDTHS.max) return startsSmall(next) && !endsInStop(line);
  if (!startsSmall(next) && COLUMNS.test(line)) return false;
  const space = next.indexOf(' ');
  const needed = width + 1 + (UNSPACED.test(next.charAt(0)) ? 2 : space < 0 ? next.length : space);
  const margin = Math.max(widthOf(before), width, widthOf(next));
  return needed >= Math.max(WIDTHS.min, margin * (startsSmall(next) ? FULL.beforeOther : FULL.beforeCapital));
}

/** Lines of much the same length are a wrapped paragraph, or else a list. Only a paragraph reads as sentences. */
function isProse(lines: string[]): boolean {
  const [first = '', ...rest] = lines;
  const isWide = lines.some((line) => widthOf(line) >= WIDTHS.wide);
  const ends = endsInStop(rest.at(-1) ?? '');
  if (rest.every(startsCapital)) return (isWide && ends) || lines.some((line) => INNER_STOP.test(line));
  if (ITEM.test(first) || (!startsSmall(first) && (ends || isWide))) return true;
  if (lines.every(endsInStop)) return false;
  return (isWide && ends) || INNER_STOP.test(lines.join(' '));
}

/** Writes lines that may have been wrapped, and rejoins those of one paragraph. */
export class LineWriter {
  private readonly spelling = new Spelling();
  private waiting: Line[] = [];
  private taken = 0;
  private waitingChars = 0;
  /** Each of these may run on into the next. */
  private run: Line[] = [];
  private inProse = false;

  /** `breathe` is awaited after each few thousand characters. */
  constructor(
    private readonly out: TextCollector,
    private readonly breathe: () => Promise<void>,
  ) {}

  async add(lines: Line[]): Promise<void> {
    for (const line of lines) {
      this.spelling.learn(line.text);
      this.waiting.push(line);
      this.waitingChars += line.text.length + 1;
    }
    await this.writeDownTo(LOOK_AHEAD);
  }

  async end(): Promise<void> {
    await this.writeDownTo(0);
    this.writeRun();
  }

  private async writeDownTo(chars: number): Promise<void> {
    while (this.waitingChars > chars) {
      const until = Math.max(0, this.waitingChars - 4000);
      for (let line; this.waitingChars > until && (line = this.waiting[this.taken]); this.taken++) {
        this.waitingChars -= line.text.length + 1;
        this.take(line);
      }
      if (2 * this.taken > this.waiting.length) [this.waiting, this.taken] = [this.waiting.slice(this.taken), 0];
      await this.breathe();
    }
  }

  private take(line: Line): void {
    const { run } = this;
    if (line.follows === 'same') this.inProse = true;
    const runsOn = line.follows
      ? line.follows === 'same'
      : mayRunOn(run.at(-2)?.text ?? '', run.at(-1)?.text ?? '', line.text);
    if (!runsOn) this.writeRun();
    else if (run.length >= MAX_RUN || line.text.length > WIDTHS.max) this.writeRun(line);
    this.run.push(line);
  }

  /** `more` is the line with which the run goes on. */
  private writeRun(more?: Line): void {
    const { out, run } = this;
    const texts = (more ? [...run, more] : run).map(({ text }) => text);
    const joins = this.inProse || (texts.length > 1 && isProse(texts));
    run.forEach(({ text, scripts, onStart }, index) => {
      const next = texts[index + 1];
      const runsOn = next !== undefined && (joins || breaksOff(text, next));
      onStart?.();
      this.write(runsOn ? this.joined(text, next) : text, scripts);
      if (!runsOn) out.endBlock();
    });
    this.run = [];
    this.inProse = joins && more !== undefined;
  }

  private write(text: string, scripts: ScriptRange[] = []): void {
    const { out } = this;
    let done = 0;
    for (const { kind, start, end } of scripts) {
      out.add(text.slice(done, start));
      const at = out.length;
      out.add(text.slice(start, (done = end)));
      out.markScript(at, kind);
    }
    out.add(text.slice(done));
  }

  private joined(line: string, next: string): string {
    const end = line.slice(-2);
    if (/[^\s-][-‐]$/.test(end)) return this.spelling.rejoin(line, next);
    return end.endsWith('\u00ad') || UNSPACED.test(end.slice(-1)) ? line : `${line} `;
  }
}
