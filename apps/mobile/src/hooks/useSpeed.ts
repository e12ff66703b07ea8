import { optionsFor, selectBookSettings, usePlayer } from '@/stores/player';
import { useSettings } from '@/stores/settings';

/** What the Speed control shows: the book's audio speed or, in text mode, the speech rate. */
export function useSpeed(): number {
  const key = usePlayer(({ now }) => (now?.mode === 'text' ? 'speechRate' : 'audioSpeed'));
  const book = usePlayer(selectBookSettings);
  return useSettings((app) => optionsFor(app, book)[key]);
}
