import { idOf, type BookFolder } from '../folder';
import { MAX_INT } from '../intList';
import type { Census } from '../markup/census';
import { ending, setOf, type Attributes, type Grammar } from '../markup/nesting';
import { decoded } from '../markup/tree';
import { readXml, type XmlHandler } from '../markup/xml';
import type { FileEntry, Pace } from '../source';
import type { Structure } from '../text/document';
import { noteName } from '../text/noteNames';
import { parseClock } from './clock';
import { NO_END, UNREADABLE, type Phrases } from './phrases';
import { SmilSlimmer } from './slimSmil';
import { kindInSmil } from './smilStructure';

export interface Smil {
  file: FileEntry;
  /** Its phrases. `end` is excluded. */
  first: number;
  end: number;
  /** It was cut short, or has the remains of a tag that named a clip or a text. */
  damaged: boolean;
}

/** What is known of a SMIL file beforehand. */
interface Guide {
  /** The ids that the navigation leads to. Each is set to the phrase that holds it, or the first inside or after it. */
  targets?: Map<string, number | null>;
  /** The outline's. */
  tests?: Map<string, string>;
}

const SMIL: Grammar = {
  empty: setOf('audio text img meta region ref'),
  ends: new Map([...ending('par phrase', 'par'), ...ending('body', 'head layout customattributes metadata')]),
  ignoresCase: true,
};

export const SMIL_CENSUS: Census = { limit: 'bookPhrases', names: ['par', 'audio'], leastBytes: 30 };

function timeOf(value: string | undefined, absent: number): number {
  if (value === undefined) return absent;
  const ms = parseClock(value);
  return ms === null ? UNREADABLE : ms < MAX_INT ? Math.round(ms) : MAX_INT;
}

/** A clip's beginning and end, also where the name of either was mangled. */
function clocksOf(attributes: Attributes): (string | undefined)[] {
  const named = [attributes.clipbegin ?? attributes['clip-begin'], attributes.clipend ?? attributes['clip-end']];
  if (named[0] !== undefined && named[1] !== undefined) return named;
  const found = Object.entries(attributes)
    .flatMap(([name, value = '']) => (/^(id|dur|begin|end)$/.test(name) || parseClock(value) === null ? [] : value))
    .sort((a, b) => timeOf(a, 0) - timeOf(b, 0));
  return found.length === 2 ? found : named;
}

/** What an element with a `src` is, also where its name was mangled. */
function mediumOf(name: string, attributes: Attributes): string {
  if (attributes.src === undefined || /^(audio|text|img|video|ref)$/.test(name)) return name;
  return attributes.src.includes('#') ? 'text' : (attributes.clipend ?? attributes['clip-end']) ? 'audio' : name;
}

/** Adds one file's phrases to the book's. It goes by elements wherever they lie, since a head may never have ended. */
class SmilReader implements XmlHandler {
  readonly grammar = SMIL;
  damaged = false;
  private readonly slimmer: SmilSlimmer;
  /** The number of the slimmer's text file. */
  private textFile: number | undefined;
  /** The phrase and the structures that the next element lies in. A phrase of -1 is none. */
  private scope = { phrase: -1, structures: [] as Structure[] };
  private readonly outerScopes: SmilReader['scope'][] = [];
  /** The last structure, if a lone `par` gave it. */
  private loose: Structure | null = null;
  /** Nowhere else does a whole SMIL file have text. */
  private inMetadata = false;
  /** Of the last `clip`. */
  private audioFile = -1;
  private endMs = 0;

  constructor(
    private readonly folder: BookFolder,
    private readonly path: string,
    private readonly phrases: Phrases,
    private readonly guide: Guide,
  ) {
    this.slimmer = new SmilSlimmer(guide.targets);
  }

  slim(run: string): string {
    return this.slimmer.slim(run);
  }

  open(tag: string, attributes: Attributes): void {
    const { phrases, scope } = this;
    this.outerScopes.push(scope);
    if (tag === 'phrase') {
      const phrase = phrases.add(scope.structures);
      if (attributes.at === undefined) this.setText(phrase, attributes.text);
      else
        phrases.setText(
          phrase,
          (this.textFile ??= this.textFileAt(this.slimmer.textFile)),
          idOf(decoded(attributes.at)),
        );
      if (attributes.end !== undefined) this.addShortClip(attributes);
      return;
    }
    const name = mediumOf(tag, attributes);
    const { phrase, structures } = (this.scope = this.scopeOf(name, attributes));
    if (name === 'clip') this.addShortClip(attributes);
    else if (name === 'metadata') this.inMetadata = true;
    else if (name === 'text') this.setText(phrase, attributes.src);
    else if (name === 'audio') {
      const [begin, end] = clocksOf(attributes);
      phrases.addClip(this.audioFileAt(attributes.src), timeOf(begin, 0), timeOf(end, NO_END));
    } else if (name === 'a') {
      const reference = structures.at(-1);
      if (reference?.kind === 'noteReference') reference.noteName ??= noteName(this.path, decoded(attributes.href));
    }
  }

  text(text: string): void {
    if (!this.inMetadata && text.includes('=')) this.damaged = true;
  }

  close(name: string): void {
    if (name === 'metadata') this.inMetadata = false;
    this.scope = this.outerScopes.pop() ?? this.scope;
  }

  private scopeOf(name: string, attributes: Attributes): SmilReader['scope'] {
    const { phrases } = this;
    const id = decoded(attributes.id);
    const isTarget = this.guide.targets?.get(id) === null;
    const structures = name === 'par' || name === 'seq' ? this.structuresOf(name, attributes) : this.scope.structures;
    let { phrase } = this.scope;
    // A clip starts a phrase if it lies outside any par, follows a par inside its own, or is a target in mid-par.
    const isAstray =
      (name === 'clip' || name === 'audio' || name === 'text') && (phrase < 0 || phrase < phrases.count - 1);
    const isLate =
      isTarget && name !== 'text' && phrase >= 0 && phrases.firstClip(phrase) < phrases.firstClip(phrase + 1);
    if (name === 'par' || isAstray || isLate)
      phrase = phrases.add(structures, name === 'par' || name === 'text' ? -1 : phrase);
    if (isTarget) this.guide.targets?.set(id, phrase < 0 ? phrases.count : phrases.count - 1);
    return { phrase, structures };
  }

  private structuresOf(name: string, attributes: Attributes): Structure[] {
    const outer = this.scope.structures;
    const found = kindInSmil(attributes, this.guide.tests);
    const isPar = name === 'par';
    // A par often repeats what its seq says.
    if (!found || (isPar && outer.some(({ kind }) => kind === found.kind))) return outer;
    this.folder.held.add('bookParts');
    // DAISY 2.02 marks each phrase of a long sidebar or note by itself.
    const { loose } = this;
    const goesOn =
      isPar && /^(note|sidebar|producerNote)$/.test(found.kind) && this.phrases.structures.at(-1)?.at(-1) === loose;
    if (goesOn && loose?.kind === found.kind && loose.required === found.required) return outer.concat(loose);
    const own = found.kind === 'note' && attributes.name ? noteName(this.path, `#${decoded(attributes.name)}`) : null;
    const structure = { kind: found.kind, required: found.required, noteName: own };
    this.loose = isPar ? structure : null;
    return outer.concat(structure);
  }

  private setText(phrase: number, src: string | undefined): void {
    if (src) this.phrases.setText(phrase, this.textFileAt(src), this.folder.follow(this.path, decoded(src)).id);
    else if (src === undefined) this.damaged = true;
  }

  private addShortClip({ file, begin, end }: Attributes): void {
    if (file !== undefined) this.audioFile = this.audioFileAt(file);
    this.phrases.addClip(this.audioFile, timeOf(begin, this.endMs), (this.endMs = timeOf(end, NO_END)));
  }

  private textFileAt(src: string | undefined): number {
    return this.phrases.textFiles.numberOf(this.folder.follow(this.path, decoded(src)));
  }

  private audioFileAt(src: string | undefined): number {
    const link = src ? this.folder.follow(this.path, decoded(src)) : { name: '', file: null, id: '' };
    return this.phrases.audioFiles.numberOf(link);
  }
}

export async function readSmil(
  folder: BookFolder,
  file: FileEntry,
  phrases: Phrases,
  guide: Guide,
  pace: Pace,
): Promise<Smil> {
  const first = phrases.count;
  const reader = new SmilReader(folder, file.path, phrases, guide);
  const { whole } = await readXml(folder.files, file, reader, pace);
  return { file, first, end: phrases.count, damaged: reader.damaged || !whole };
}
