import type { BookWarning } from '@daisy-player/book';
import type { IndexedFields, StoredBook } from './bookRows';
import type { RecordedBook } from './records/bookRecord';
import type { Store } from './store';

/** Two readers, or two productions, of one book differ in length by less than this. */
const NEARLY_ALL = 0.95;

export type Arrival = IndexedFields & Pick<RecordedBook, 'fileName' | 'fileSize' | 'entryPath' | 'loan'>;

export function isSameFile(a: Arrival, b: RecordedBook): boolean {
  return a.fileName === b.fileName && a.fileSize === b.fileSize && a.entryPath === b.entryPath;
}

function isSameLoan({ loan: a }: Arrival, { loan: b }: RecordedBook): boolean {
  return a !== null && b !== null && a.address === b.address && a.account === b.account && a.contentId === b.contentId;
}

/**
 * Producers reuse identifiers, and services content ids, so the title and date must agree too. A volume's number is
 * part of its title. The same file is the same book, whatever another reader makes of its title.
 */
export function isSameBook(arrival: Arrival, known: RecordedBook): boolean {
  if (known.ownTitle === null) {
    // Its files went before its identity was read, so only its place in the list can vouch for it.
    const sameName = known.title.replace(/ \(\d+\)$/, '') === arrival.ownTitle && known.author === arrival.author;
    const sameLength =
      known.durationSec === arrival.durationSec && (known.hasAudio || known.charLength === arrival.charLength);
    return isSameFile(arrival, known) || (sameName && (sameLength || isSameLoan(arrival, known)));
  }
  const sameId = isSameLoan(arrival, known) || (arrival.identifier !== null && arrival.identifier === known.identifier);
  return arrival.date === known.date && (isSameFile(arrival, known) || (sameId && arrival.ownTitle === known.ownTitle));
}

export function hasEveryMode(arrival: Arrival, known: RecordedBook): boolean {
  return (arrival.hasAudio || !known.hasAudio) && (arrival.hasText || !known.hasText);
}

const lacking = ({ warnings }: Pick<RecordedBook, 'warnings'>, code: BookWarning['code']) =>
  warnings.find((warning) => warning.code === code)?.count ?? 0;

/** Sound that the old index has at a time where the new one has a missing file. */
const LOST_SOUND = `
  SELECT 1 FROM clips AS fresh WHERE indexId = ?1 AND file IS NULL AND (
    SELECT file FROM clips WHERE indexId = ?2 AND bookMs <= fresh.bookMs ORDER BY bookMs DESC LIMIT 1
  ) IS NOT NULL LIMIT 1`;

/** By each section's file name: whether it has text. */
async function sectionsOf(store: Store, indexId: number): Promise<Map<string, boolean>> {
  const rows = await store.all<{ source: string; charLength: number }>(
    'SELECT source, charLength FROM sections WHERE indexId = ?',
    indexId,
  );
  return new Map(rows.map(({ source, charLength }) => [source.replace(/.*[/\\]/, ''), charLength > 0]));
}

/** Whether the arrival has every mode and every part that the stored book has. */
export async function canReplace(store: Store, arrival: Arrival, known: StoredBook): Promise<boolean> {
  // A book whose files are gone has not been read again, and two readers' measures of one file may differ.
  if (isSameFile(arrival, known) && arrival.readerVersion !== known.readerVersion) return true;
  if (!hasEveryMode(arrival, known)) return false;
  const shorter = !known.durationIsEstimate && (arrival.durationSec ?? 0) < NEARLY_ALL * (known.durationSec ?? 0);
  if (shorter || arrival.charLength < NEARLY_ALL * known.charLength) return false;

  const codes: BookWarning['code'][] = ['missing-sections'];
  if (known.hasText) codes.push('missing-text');
  if (codes.some((code) => lacking(arrival, code) > 0)) {
    const [fresh, old] = [await sectionsOf(store, arrival.indexId), await sectionsOf(store, known.indexId)];
    if ([...old].some(([name, hasText]) => !fresh.has(name) || (hasText && !fresh.get(name)))) return false;
  }
  if (known.hasAudio) codes.push('missing-audio');
  if (codes.some((code) => lacking(arrival, code) > lacking(known, code))) return false;
  return lacking(arrival, 'missing-audio') === 0 || !(await store.first(LOST_SOUND, arrival.indexId, known.indexId));
}
