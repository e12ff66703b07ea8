import { moveFocus, SETTLE_MS, type FocusTarget } from '@/services/accessibility/screenReader';

/**
 * Decides where focus goes on one screen: to the control that was last pressed there,
 * or else to the one that asks for it, or else to the first.
 */
export class FocusScope {
  private readonly controls = new Set<FocusTarget>();
  private preferred: FocusTarget | null = null;
  private pressed: FocusTarget | null = null;
  private active = false;
  /** Whether focus has been where it belongs since the screen came to the front. */
  private placed = false;
  private timer: ReturnType<typeof setTimeout> | undefined;

  /** Gives the function that removes the control again. */
  add(control: FocusTarget, preferred: boolean): () => void {
    this.controls.add(control);
    if (preferred) this.preferred = control;
    if (!this.placed) this.schedule();
    return () => {
      this.controls.delete(control);
      if (this.preferred === control) this.preferred = null;
    };
  }

  notePress(control: FocusTarget): void {
    clearTimeout(this.timer);
    this.pressed = control;
    this.placed = true;
  }

  forgetPress(): void {
    this.pressed = null;
  }

  /** A screen is active while it is in front, has loaded, and no dialog covers it. */
  setActive(active: boolean): void {
    this.active = active;
    this.placed = false;
    this.schedule();
  }

  /** For when the screen's rows have changed, which may have taken the focused one away. */
  recover(): void {
    if (this.pressed && !this.controls.has(this.pressed)) this.schedule();
  }

  private schedule(): void {
    clearTimeout(this.timer);
    if (this.active) this.timer = setTimeout(() => this.place(), SETTLE_MS);
  }

  private place(): void {
    if (this.pressed && !this.controls.has(this.pressed)) this.pressed = null;
    const [first] = this.controls;
    const target = this.pressed ?? this.preferred ?? first;
    if (!target) return;
    this.placed = true;
    moveFocus(target);
  }
}
