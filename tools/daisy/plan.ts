import { escapeUTF8 } from 'entities/escape';

export interface PlannedClip {
  file: string;
  beginMs: number;
  endMs: number;
}

export interface Phrase {
  kind: 'heading' | 'page' | 'sentence' | 'note';
  text: string;
  /** Of a heading. It is at most one more than that of the heading before. */
  level?: number;
  clips: PlannedClip[];
}

/** A book to write. Each section is one SMIL file, and starts with a heading. */
export interface BookPlan {
  title: string;
  author: string;
  language: string;
  /** False leaves only the headings and page numbers as text. */
  fullText: boolean;
  sections: Phrase[][];
}

export type BookFiles = Map<string, string | Uint8Array>;

export interface NumberedPhrase extends Phrase {
  id: number;
  smil: string;
  /** `text`, as markup. */
  markup: string;
}

export function numberPhrases(plan: BookPlan): NumberedPhrase[][] {
  let id = 0;
  return plan.sections.map((phrases, index) =>
    phrases.map((phrase) => ({ ...phrase, id: ++id, smil: `s${index + 1}.smil`, markup: escapeUTF8(phrase.text) })),
  );
}

const SENTENCES_PER_PARAGRAPH = 5;

/** Groups runs of sentences into paragraphs. Anything else stands alone. */
export function blocksOf(phrases: NumberedPhrase[]): [NumberedPhrase, ...NumberedPhrase[]][] {
  const blocks: [NumberedPhrase, ...NumberedPhrase[]][] = [];
  for (const phrase of phrases) {
    const last = blocks.at(-1);
    const continues = phrase.kind === 'sentence' && last?.[0].kind === 'sentence';
    if (continues && last.length < SENTENCES_PER_PARAGRAPH) last.push(phrase);
    else blocks.push([phrase]);
  }
  return blocks;
}

export function hasAudio(plan: BookPlan): boolean {
  return plan.sections.some((phrases) => phrases.some(({ clips }) => clips.length > 0));
}

export function multimediaType(plan: BookPlan, navigation: 'Ncc' | 'NCX'): string {
  if (!hasAudio(plan)) return `text${navigation}`;
  return plan.fullText ? 'audioFullText' : `audio${navigation}`;
}

export function metas(values: Record<string, string>): string {
  return Object.entries(values)
    .map(([name, content]) => `<meta name="${name}" content="${escapeUTF8(content)}"/>\n`)
    .join('');
}

export function seconds(ms: number): string {
  return `${(ms / 1000).toFixed(3)}s`;
}

export const XML_DECLARATION = '<?xml version="1.0" encoding="utf-8"?>\n';

/** How long each audio file of a plan must be. */
export function audioLengths(plan: BookPlan): Map<string, number> {
  const lengths = new Map<string, number>();
  for (const { file, endMs } of plan.sections.flat().flatMap(({ clips }) => clips)) {
    lengths.set(file, Math.max(endMs, lengths.get(file) ?? 0));
  }
  return lengths;
}
