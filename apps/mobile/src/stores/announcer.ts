import { report } from '@daisy-player/support';
import { describeError } from '@/i18n/describe';
import {
  adjustedWords,
  isScreenReaderOn,
  onScreenReaderChange,
  SETTLE_MS,
  tellScreenReader,
} from '@/services/accessibility/screenReader';
import { create } from './create';
import { getPlayer } from './engine';

/** A message this fresh is about the change of scene that follows it, and stays on the status line. */
const SAME_EVENT_MS = 300;

/** The time that a slow reader needs for a message. */
const READING = { firstMs: 4000, msPerChar: 120 };

interface Announcement {
  /** New for each announcement, so that the same words can be said twice. */
  id: number;
  text: string;
  /** False when the listener hears it in another way. */
  forScreenReader: boolean;
  /** The screen shows the same words already. */
  unseen: boolean;
  shownAt: number;
}

export const useAnnouncer = create<{ latest: Announcement | null; screenReaderOn: boolean }>(() => ({
  latest: null,
  screenReaderOn: false,
}));

interface Manner {
  /** It outdates the last message, and does not wait for it. */
  interrupt?: boolean;
  /** For the status line, where the words are spelled for the ear. */
  shown?: string;
  /** The screen shows the same words already, so the status line does not. */
  unseen?: boolean;
}

let count = 0;
let settledAt = 0;
let timer: ReturnType<typeof setTimeout> | undefined;
const waiting: (() => void)[] = [];

function show(text: string, forScreenReader: boolean, unseen = false): void {
  count += 1;
  useAnnouncer.setState({ latest: { id: count, text, forScreenReader, unseen, shownAt: Date.now() } });
}

/** Delivers what is waiting, in order, once the scene has settled. */
function deliver(): void {
  clearTimeout(timer);
  const wait = settledAt - Date.now();
  if (wait > 0) timer = setTimeout(deliver, wait);
  else for (const send of waiting.splice(0)) send();
}

/** Shows a message on the status line and gives it to the screen reader. */
export function announce(text: string, { interrupt = false, shown = text, unseen }: Manner = {}): void {
  const send = () => {
    show(shown, true, unseen);
    tellScreenReader(text, { interrupt });
  };
  if (interrupt) settledAt = 0;
  waiting.push(send);
  deliver();
}

/** A screen or dialog is coming or going. Announcements wait until focus has moved, which would cut them short. */
export function noteSceneChange(): void {
  settledAt = Date.now() + 1.5 * SETTLE_MS;
  outdateAnnouncement();
}

/** Something has happened that the status line may not fit. A message about that very event stays. */
export function outdateAnnouncement(): void {
  const { latest } = useAnnouncer.getState();
  if (latest && Date.now() - latest.shownAt > SAME_EVENT_MS) clearAnnouncement();
}

/** For while things keep changing: the status line is cleared once there has been time to read it. */
export function expireAnnouncement(): void {
  const { latest } = useAnnouncer.getState();
  if (latest && Date.now() - latest.shownAt > READING.firstMs + READING.msPerChar * latest.text.length)
    clearAnnouncement();
}

/** For a message that must be heard with no screen reader too. It then uses the device's voice; never both. */
export function announceAloud(text: string, manner: Manner = {}): void {
  if (useAnnouncer.getState().screenReaderOn) return announce(text, manner);
  show(manner.shown ?? text, false);
  getPlayer().say(text);
}

/** For the new value of an adjustable control. */
export function announceAdjusted(label: string, value: string): void {
  const words = adjustedWords(label, value);
  if (words === null) show(value, false);
  else announce(words, { interrupt: true, shown: value });
}

export function clearAnnouncement(): void {
  useAnnouncer.setState({ latest: null });
}

/** Logs a failure, and gives the listener's words for it. */
export function explainFailure(error: unknown): string {
  report('A command', error);
  return describeError(error);
}

/** Gives the words that it announced. */
export function announceFailure(error: unknown): string {
  const words = explainFailure(error);
  announce(words);
  return words;
}

/** Runs on from an event handler. A failure is announced. */
export function attempt(task: Promise<unknown>): void {
  task.catch(announceFailure);
}

export function watchScreenReader(): void {
  const record = (screenReaderOn: boolean) => useAnnouncer.setState({ screenReaderOn });
  attempt(isScreenReaderOn().then(record));
  onScreenReaderChange(record);
}
