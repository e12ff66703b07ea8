import { countBefore, type Text } from './document';

interface Piece {
  start: number;
  text: string;
}

const EMPTY: Piece = { start: 0, text: '' };

/** A long text that stays in its pieces, since joining them would take as much memory again. */
export class PiecedText implements Text {
  private readonly pieces: Piece[];
  /** Text is mostly read in order. */
  private recent = EMPTY;

  /** The pieces are the end of a text of `length` characters. What lay before them reads as empty. */
  constructor(
    texts: string[],
    readonly length: number,
  ) {
    let end = texts.reduce((start, text) => start - text.length, length);
    this.pieces = texts.map((text) => ({ start: (end += text.length) - text.length, text }));
  }

  charAt(offset: number): string {
    const { start, text } = this.pieceAt(offset);
    return text.charAt(offset - start);
  }

  slice(from: number, to: number): string {
    let result = '';
    for (let at = Math.max(from, this.pieces[0]?.start ?? to); at < to && at < this.length;) {
      const { start, text } = this.pieceAt(at);
      result += text.slice(at - start, to - start);
      at = start + text.length;
    }
    return result;
  }

  private pieceAt(offset: number): Piece {
    const { recent } = this;
    if (offset >= recent.start && offset < recent.start + recent.text.length) return recent;
    return (this.recent = this.pieces[countBefore(this.pieces, 'start', offset + 1) - 1] ?? EMPTY);
  }
}
