import { unescaped } from '@daisy-player/support';
import { detached } from '../holdings';
import { nameOf } from '../paths';

/** The name that a note shares with the references to it, from a link in the file at `path`. */
export function noteName(path: string, link: string): string {
  const [file, id = ''] = link.trim().split('#');
  return detached(`${nameOf(file ? unescaped(file) : path).toLowerCase()}#${unescaped(id)}`);
}
