import { unescaped } from '@daisy-player/support';
import { nameOf } from '../folder';

/** The name that a note shares with the references to it, from a link in the file at `path`. */
export function noteName(path: string, link: string): string {
  const [file, id = ''] = link.trim().split('#');
  return `${nameOf(file ? unescaped(file) : path).toLowerCase()}#${unescaped(id)}`;
}
