export interface SpokenAction {
  label: string;
  /** A browser has no actions. There this letter runs it while its control has the focus. */
  key?: string;
  run(): void;
}

/** A menu's item, as an action on a control. */
export function asAction({ label, key, onPress }: Omit<SpokenAction, 'run'> & { onPress(): void }): SpokenAction {
  return { label, key, run: onPress };
}

/** What a screen reader says about a control, and what it can do with it besides pressing. */
export interface Spoken {
  /** Starts with the words on the control, because voice control users say them. */
  label: string;
  hint: string;
  value?: string;
  /** Makes it a switch. */
  checked?: boolean;
  /** It is the current one of a list. */
  selected?: boolean;
  actions?: SpokenAction[];
  /** Does without holding what holding the control does. */
  holdAction?: SpokenAction;
  /** Makes it adjustable: by swiping up and down, or with the arrow keys. */
  onAdjust?(direction: 1 | -1): void;
}
