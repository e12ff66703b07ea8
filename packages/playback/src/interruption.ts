import type { PlayerState } from './api';

/** The device may pause its player this long before or after it says that an interruption has begun. */
const NOTICE_MS = 1000;

/**
 * Decides whether the book goes on after a call: only if the call stopped it, and neither the listener nor the sleep
 * timer has paused it since.
 */
export class Interruption {
  private owesResume = false;
  private devicePausedAt = -Infinity;
  private beganAt = -Infinity;
  private sleepAt = Infinity;

  /** The listener has paused the book, changed it or had it play again, so no call is waited for. */
  forget(): void {
    this.owesResume = false;
    this.devicePausedAt = -Infinity;
    this.sleepAt = Infinity;
  }

  /** The device has paused, for a reason that it has not given. During a call that is a headset being unplugged. */
  noteDevicePause({ playing }: PlayerState, now: number): void {
    if (playing || Math.abs(now - this.beganAt) > NOTICE_MS) this.owesResume = false;
    if (playing) this.devicePausedAt = now;
  }

  begin({ playing, sleepTimer }: PlayerState, now: number): void {
    this.beganAt = now;
    this.owesResume ||= playing || Math.abs(now - this.devicePausedAt) <= NOTICE_MS;
    if (sleepTimer) this.sleepAt = sleepTimer.endsAt;
  }

  /** Gives whether to resume, if the system allows it. */
  end(now: number): boolean {
    const resumes = this.owesResume && now < this.sleepAt;
    this.forget();
    return resumes;
  }
}
