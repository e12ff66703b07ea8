/** The form in which page labels are compared, so that typing `a3` finds `A-3`. It is stored with each page. */
export function pageKey(label: string): string {
  return label
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, '');
}
