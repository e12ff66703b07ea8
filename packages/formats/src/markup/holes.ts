/** Producers' tools leave a stray zero here and there. A download or a disc that fails leaves whole blocks of them. */
const HOLE_CHARACTERS = 128;

const zerosIn = (text: string) => text.length - text.replaceAll('\0', '').length;

/** Finds blocks of zeros inside a markup file. Those after its last tag are only padding. */
export class HoleFinder {
  found = false;
  private zeros = 0;

  /** Takes the file's text in order, in chunks cut anywhere. */
  add(chunk: string): void {
    if (this.zeros === 0 && !chunk.includes('\0')) return;
    const lastTag = chunk.lastIndexOf('<');
    this.found ||= lastTag >= 0 && this.zeros + zerosIn(chunk.slice(0, lastTag)) >= HOLE_CHARACTERS;
    this.zeros += zerosIn(chunk);
  }
}
