import { create } from 'zustand';
import { describeError } from '@/i18n/describe';
import {
  isScreenReaderOn,
  onScreenReaderChange,
  READS_ADJUSTED_VALUE,
  SETTLE_MS,
  tellScreenReader,
} from '@/services/screenReader';
import { getPlayer } from './engine';

/** A message this fresh is about the change of scene that follows it, and stays on the status line. */
const SAME_EVENT_MS = 300;

interface Announcement {
  /** New for each announcement, so that the same words can be said twice. */
  id: number;
  text: string;
  /** False when the listener hears it in another way. */
  forScreenReader: boolean;
  shownAt: number;
}

export const useAnnouncer = create<{ latest: Announcement | null; screenReaderOn: boolean }>(() => ({
  latest: null,
  screenReaderOn: false,
}));

let count = 0;
let settledAt = 0;

function show(text: string, forScreenReader: boolean): void {
  count += 1;
  useAnnouncer.setState({ latest: { id: count, text, forScreenReader, shownAt: Date.now() } });
}

/** Shows a message on the status line and gives it to the screen reader. One that interrupts outdates the last. */
export function announce(text: string, { interrupt = false } = {}): void {
  const wait = settledAt - Date.now();
  if (wait > 0 && !interrupt) {
    setTimeout(() => announce(text), wait);
    return;
  }
  show(text, true);
  tellScreenReader(text, { interrupt });
}

/** A screen or dialog is coming or going. Announcements wait until focus has moved, which would cut them short. */
export function noteSceneChange(): void {
  settledAt = Date.now() + 1.5 * SETTLE_MS;
  const { latest } = useAnnouncer.getState();
  if (latest && Date.now() - latest.shownAt > SAME_EVENT_MS) clearAnnouncement();
}

/** For a message that must be heard with no screen reader too. It then uses the device's voice; never both. */
export function announceAloud(text: string, shown = text): void {
  const { screenReaderOn } = useAnnouncer.getState();
  show(shown, screenReaderOn);
  if (screenReaderOn) tellScreenReader(text, { interrupt: true });
  else getPlayer().say(text);
}

/** For the new value of an adjustable control. */
export function announceAdjusted(text: string): void {
  if (READS_ADJUSTED_VALUE) show(text, false);
  else announce(text, { interrupt: true });
}

export function clearAnnouncement(): void {
  useAnnouncer.setState({ latest: null });
}

/** Runs on from an event handler. A failure is announced. */
export function attempt(task: Promise<unknown>): void {
  task.catch((error: unknown) => announce(describeError(error)));
}

export function watchScreenReader(): () => void {
  const record = (screenReaderOn: boolean) => useAnnouncer.setState({ screenReaderOn });
  attempt(isScreenReaderOn().then(record));
  return onScreenReaderChange(record);
}
