/** The zero of each script whose digits turn up as page numbers, from Arabic to Khmer. */
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20, 0x1040, 0x17e0,
];

function westernDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  const zero = ZEROS.find((each) => code >= each && code < each + 10);
  return zero === undefined ? digit : String(code - zero);
}

/** Typed or printed text in lower case, with the digits and signs of ASCII. */
export function inPlainSigns(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Nd}/gu, westernDigit);
}

/**
 * The form in which page labels are compared, so that `a3` finds `A-3` and `7` finds `Page 007`, while `1-2` is not 12.
 * It is stored with each page, so a change needs a new reader version.
 */
export function pageKey(label: string): string {
  const plain = inPlainSigns(label);
  const parts = plain.replace(/^\s*page\b/, '').match(/\d+|[\p{L}\p{M}]+/gu) ?? [plain.trim()];
  return parts.map((part) => part.replace(/^0+(?=\d)/, '')).join(' ');
}
