export function folderOf(path: string): string {
  return path.slice(0, Math.max(path.lastIndexOf('/'), path.lastIndexOf('\\')) + 1);
}

export function nameOf(path: string): string {
  return path.slice(folderOf(path).length);
}

/** The same for every spelling of a path. */
export function keyOf(path: string): string {
  return path.replaceAll('\\', '/').normalize('NFC').toLowerCase();
}

export function isMacLeftover(path: string): boolean {
  return /(^|[/\\])(__MACOSX([/\\]|$)|\._|\.DS_Store$)/.test(path);
}
