/** Scripts from CJK radicals upward are about one em wide. Other letters are narrower, even with room left by wraps. */
const WIDE_FROM = 0x2e80;
const WIDE_EMS = 1.05;
const NARROW_EMS = 0.62;

/** The most lines that `text` is likely to need. It errs on the high side, so that a row of that height holds it. */
export function estimateLines(text: string, fontSize: number, width: number): number {
  let ems = 0;
  for (let index = 0; index < text.length; index++) ems += text.charCodeAt(index) >= WIDE_FROM ? WIDE_EMS : NARROW_EMS;
  return Math.max(1, Math.ceil((ems * fontSize) / width));
}

/** Where each row of a list lies, so that the list can open at any row without drawing those before it. */
export function stackRows(heights: number[], top: number): { index: number; length: number; offset: number }[] {
  let offset = top;
  return heights.map((length, index) => {
    offset += length;
    return { index, length, offset: offset - length };
  });
}
