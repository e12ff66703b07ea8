import type { KeyboardEvent } from 'react';
import type { Spoken } from '@/utils/spoken';

const ARROWS: Record<string, 1 | -1> = { ArrowUp: 1, ArrowRight: 1, ArrowDown: -1, ArrowLeft: -1 };

export const SETTLE_MS = 50;
export function adjustedWords(_label: string, value: string): string | null {
  return value;
}
export const OFFERS_ACTIONS = false;

export const DETECTS_SCREEN_READER = false;

/**
 * A page cannot detect a screen reader. The browser's voice reaches listeners with or without one,
 * so one is assumed only where there is no voice.
 */
export async function isScreenReaderOn(): Promise<boolean> {
  return speechSynthesis.getVoices().length === 0;
}

export function onScreenReaderChange(listener: (on: boolean) => void): () => void {
  const report = () => void isScreenReaderOn().then(listener);
  speechSynthesis.addEventListener('voiceschanged', report);
  return () => speechSynthesis.removeEventListener('voiceschanged', report);
}

/** The status line is a live region, which tells the screen reader by itself. */
export function tellScreenReader(): void {}

export function statusProps(live: boolean) {
  return { role: 'status', 'aria-live': live ? 'polite' : 'off' };
}

export const SCROLL_AREA_PROPS = { tabIndex: 0 };

export function moveFocus(target: HTMLElement): void {
  target.focus();
}

/** react-native-web passes on no hint. */
export function describeControl(target: HTMLElement, hint: string): void {
  target.setAttribute('aria-description', hint);
}

/** Escape goes back. Dialogs and text fields keep that key for themselves. */
export function gestureProps({ onEscape }: { onEscape?(): void }) {
  return {
    onKeyUp(event: KeyboardEvent<HTMLElement>) {
      if (event.key === 'Escape' && !(event.target instanceof HTMLInputElement)) onEscape?.();
    },
  };
}

/** The control on which a key went down that is to press it when it comes up. */
let armed: EventTarget | null = null;

export function controlProps({ label, value, checked, selected, actions = [], holdAction, onAdjust }: Spoken) {
  const isSwitch = checked !== undefined;
  // A browser presses a button as Enter goes down, which leaves no time to hold it, and ignores Space on a switch.
  const pressesOnRelease = (key: string) => (key === 'Enter' && holdAction !== undefined) || (key === ' ' && isSwitch);

  return {
    role: isSwitch ? 'switch' : 'button',
    'aria-label': value ? `${label}, ${value}` : label,
    'aria-checked': checked,
    'aria-current': selected || undefined,
    'aria-keyshortcuts': [...new Set(actions.flatMap(({ key }) => key?.toUpperCase() ?? []))].join(' ') || undefined,
    onKeyDown(event: KeyboardEvent<HTMLElement>) {
      const direction = ARROWS[event.key];
      const isPlain = !(event.ctrlKey || event.metaKey || event.altKey || event.repeat);
      const action = isPlain && actions.find(({ key }) => key === event.key.toLowerCase());
      if (action) action.run();
      else if (direction && onAdjust) {
        event.preventDefault();
        onAdjust(direction);
      } else if (event.repeat) {
        // A key that is still held from opening a dialog must not press its first button.
        if (event.key === 'Enter' || event.key === ' ') event.preventDefault();
      } else if (pressesOnRelease(event.key)) {
        event.preventDefault();
        armed = event.currentTarget;
      }
    },
    onKeyUp(event: KeyboardEvent<HTMLElement>) {
      if (armed === event.currentTarget && pressesOnRelease(event.key)) event.currentTarget.click();
      armed = null;
    },
  };
}
