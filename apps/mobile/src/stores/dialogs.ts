import type { ReadingSwitch } from '@daisy-player/book';
import type { IconName } from '@/utils/theme';
import { noteSceneChange } from './announcer';
import { create } from './create';

export interface MenuItem {
  label: string;
  /** Said in place of `label`. */
  spokenLabel?: string;
  hint: string;
  icon?: IconName;
  /** See `SpokenAction`. It applies where the item is an action on a control. */
  key?: string;
  selected?: boolean;
  destructive?: boolean;
  onPress(): void;
}

interface Frame {
  title: string;
  message?: string;
  onCancel?(): void;
}

export interface Menu extends Frame {
  items: MenuItem[];
}

export interface Prompt extends Frame {
  field: { label: string; hint: string; initial?: string; kind?: 'text' | 'pageLabel' };
  submit: { label: string; hint: string };
  /** `refused` keeps the dialog open and says why beside the text. `done` closes it, and is announced unless null. */
  onSubmit(text: string): Promise<{ refused: string } | { done: string | null }>;
}

/** It stays open while its switches are turned, and each takes effect at once. */
export interface Switchboard extends Frame {
  switches: ReadingSwitch[];
}

export type Dialog = (Menu | Prompt | Switchboard) & { id: number };

interface Dialogs {
  /** The first is shown, and the others wait their turn. */
  queue: Dialog[];
  /** A dialog has only just opened, changed or closed. */
  changing: boolean;
}

export const useDialogs = create<Dialogs>(() => ({ queue: [], changing: false }));

let count = 0;

function setQueue(queue: Dialog[]): void {
  useDialogs.setState((was) => ({ queue, changing: was.changing || queue[0] !== was.queue[0] }));
}

/** For a button outside a dialog that goes when it is pressed, and uncovers another. */
export function pauseTouches(): void {
  useDialogs.setState({ changing: true });
}

export function showDialog(dialog: Menu | Prompt | Switchboard): void {
  count += 1;
  setQueue([...useDialogs.getState().queue, { ...dialog, id: count }]);
}

export function closeDialog(id: number): void {
  noteSceneChange();
  setQueue(useDialogs.getState().queue.filter((dialog) => dialog.id !== id));
}

/** Resolves with whether the listener chose `action`. */
export function confirm(question: Omit<Frame, 'onCancel'> & { action: Omit<MenuItem, 'onPress'> }): Promise<boolean> {
  const { action, ...frame } = question;
  return new Promise((resolve) => {
    showDialog({ ...frame, items: [{ ...action, onPress: () => resolve(true) }], onCancel: () => resolve(false) });
  });
}
