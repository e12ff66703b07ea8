import { KNOWN_CLASSES } from './smilStructure';

const UNUSED = new RegExp(`\\s(?:(?:endsync|dur|fill|region)="|class="(?!(?:${KNOWN_CLASSES})"))[^"<>']*"`, 'g');
const NOTE_TAG = /<(?:seq|par)\s[^<>]*(?:note|anno)[^<>]*>/g;
const PLAIN_AUDIO =
  /<audio(?: src=("[^"]*"))? clip-?[bB]egin=("[^"]*") clip-?[eE]nd=("[^"]*")(?: src=("[^"]*"))? ?\/>/g;
const PLAIN_PAR = /<par><text src=("[^"]*") ?\/>(?:<clip([^<>]*)\/>|<seq><clip([^<>]*)\/><\/seq>)?<\/par>/g;

/**
 * The parser's time goes by tags and attributes, and most of a SMIL file's tell a player nothing new. What this gives
 * takes a file's runs in order, and leaves out of them the attributes of no use, the ids that are no `targets`, and
 * the space between tags. It also writes two things shorter:
 *
 * - A plain `audio` as `<clip file begin end/>`. The file is left out if it is that of the last `clip`, and the
 *   beginning if it is that one's end.
 * - A plain `par` of one text and at most one clip as `<phrase text/>`, with the clip's attributes.
 */
export function smilSlimmer(targets: { has(id: string): boolean } | undefined): (run: string) => string {
  let [lastFile, lastEnd] = ['', ''];

  function shortClip(whole: string, before: string | undefined, begin: string, end: string, after?: string): string {
    const file = before ?? after;
    if (!file) return whole;
    const clip = `<clip${file === lastFile ? '' : ` file=${file}`}${begin === lastEnd ? '' : ` begin=${begin}`}`;
    lastFile = file;
    lastEnd = end;
    return `${clip} end=${end}/>`;
  }

  // A reference may link to a note, which keeps its id under another name.
  const nameNote = (tag: string) => tag.replace(/\sid=("[^"']*")/, '$& name=$1');
  const keepTarget = (whole: string, id: string) => (targets?.has(id) ? whole : '');

  return (run) =>
    (run.includes('note') || run.includes('anno') ? run.replace(NOTE_TAG, nameNote) : run)
      .replace(UNUSED, '')
      .replace(/\sid="([^"<>']*)"/g, keepTarget)
      .replace(PLAIN_AUDIO, shortClip)
      .replace(/>\s+</g, '><')
      .replace(PLAIN_PAR, '<phrase text=$1$2$3/>');
}
