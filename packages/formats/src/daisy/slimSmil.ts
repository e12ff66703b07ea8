import { KNOWN_CLASSES } from './smilStructure';

const UNUSED = new RegExp(` (?:(?:endsync|dur|fill|region)="|class="(?!(?:${KNOWN_CLASSES})"))[^"<>']*"`, 'g');
const META = /<meta\s[^<>]*>/g;
const NOTE_TAG = /<(?:seq|par)\s[^<>]*(?:note|anno)[^<>]*>/g;
const PLAIN_AUDIO =
  /<audio(?: src=("[^"]*"))? clip-?[bB]egin=("[^"]*") clip-?[eE]nd=("[^"]*")(?: src=("[^"]*"))? ?\/>/g;
const PLAIN_PAR = /<par><text src=("[^"]*") ?\/>(?:<clip([^<>]*)\/>|<seq><clip([^<>]*)\/><\/seq>)?<\/par>/g;

/** A reference may link to a note, which keeps its id under another name. */
const nameNote = (tag: string) => tag.replace(/\sid=("[^"']*")/, '$& name=$1');

/**
 * The parser's time goes by tags, attributes and their lengths, and most of a SMIL file's tell a player nothing new.
 * This takes a file's runs in order, and leaves out of them each `meta`, the attributes of no use, the ids that are no
 * `targets`, and the space between tags. It also writes two things shorter:
 *
 * - A plain `audio` as `<clip file begin end/>`. The file is left out if it is that of the last `clip`, and the
 *   beginning if it is that one's end.
 * - A plain `par` of one text and at most one clip as `<phrase text/>`, with the clip's attributes. For a text in
 *   `textFile` it has only the id, as `at`.
 */
export class SmilSlimmer {
  /** As the first plain `par` spells it. */
  textFile: string | undefined;
  private lastFile = '';
  private lastEnd = '';

  constructor(private readonly targets: { has(id: string): boolean } = new Set()) {}

  slim(written: string): string {
    const { targets } = this;
    let run = written.includes('<meta') ? written.replace(META, '') : written;
    // Obi and Tobi give each attribute a line.
    if (run.includes('audio\r') || run.includes('audio\n')) run = run.replace(/[\r\n]\s*/g, ' ');
    if (run.includes('note') || run.includes('anno')) run = run.replace(NOTE_TAG, nameNote);
    const slimmed = run
      .replace(UNUSED, '')
      .replace(/ id="([^"<>'&]*)"/g, (whole, id: string) => (targets.has(id) ? whole : ''))
      .replace(PLAIN_AUDIO, this.shortClip)
      .replace(/>\s+</g, '><')
      .replace(PLAIN_PAR, '<phrase text=$1$2$3/>');
    this.textFile ??= /<phrase text="([^"#]+)#/.exec(slimmed)?.[1];
    return this.textFile ? slimmed.replaceAll(`<phrase text="${this.textFile}#`, '<phrase at="') : slimmed;
  }

  private readonly shortClip = (
    whole: string,
    before: string | undefined,
    begin: string,
    end: string,
    after?: string,
  ) => {
    const file = before ?? after;
    if (!file) return whole;
    const clip = `<clip${file === this.lastFile ? '' : ` file=${file}`}${begin === this.lastEnd ? '' : ` begin=${begin}`}`;
    this.lastFile = file;
    this.lastEnd = end;
    return `${clip} end=${end}/>`;
  };
}
