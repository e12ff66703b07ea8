export const MAX_INT = 2 ** 31 - 1;

/** A list of whole numbers up to `MAX_INT`. It takes four bytes for each, and none of the garbage collector's time. */
export class IntList {
  length = 0;
  private values = new Int32Array(8);

  /** Gives its index. */
  push(value: number): number {
    if (this.length === this.values.length) {
      const larger = new Int32Array(2 * this.length);
      larger.set(this.values);
      this.values = larger;
    }
    this.values[this.length] = value;
    return this.length++;
  }

  /** -1 outside the list. */
  get(index: number): number {
    return index < this.length ? (this.values[index] ?? -1) : -1;
  }

  set(index: number, value: number): void {
    this.values[index] = value;
  }
}
