import { FakeAudioPlayer } from './audio';
import { FakeSpeech } from './speech';

const STEP_MS = 25;
const NOTICE_MS = 100;
const { setImmediate } = globalThis;

/** A simulated phone: its audio, its speech, its clock, and what happens to it from outside. */
class Phone {
  constructor() {
    this.reset('ios');
  }

  reset(os) {
    Object.assign(this, {
      os,
      now: Date.UTC(2027, 0, 1),
      locked: false,
      inCall: false,
      tasks: [],
      timers: new Map(),
      audioMode: null,
    });
    this.speech = new FakeSpeech(this);
    this.audio = null;
    /** How late the next event is, in milliseconds, and whether it is lost. */
    this.lateness = () => 0;
    this.loses = () => false;
    this.lastArrival = 0;
  }

  /** The exports of expo-audio. */
  expoAudio = {
    createAudioPlayer: (_source, options) => (this.audio = new FakeAudioPlayer(this, options)),
    setAudioModeAsync: async (mode) => void (this.audioMode = mode),
  };

  /** The exports of expo-speech. */
  expoSpeech = {
    speak: (text, options) => this.speech.speak(text, options),
    stop: () => this.speech.stop(),
    isSpeakingAsync: async () => this.speech.queue.length > 0,
    getAvailableVoicesAsync: () => this.speech.getAvailableVoicesAsync(),
  };

  /** Native work, which goes on while the phone is locked. */
  after(ms, run) {
    this.tasks.push({ at: this.now + ms, run });
  }

  /** An event for JavaScript. Events keep their order. */
  send(deliver, { vital }) {
    if (!vital && this.loses()) return;
    this.lastArrival = Math.max(this.lastArrival, this.now + this.lateness());
    this.after(this.lastArrival - this.now, deliver);
  }

  /** Puts the clock and JavaScript's timers on the phone's time. Gives the function that undoes it. */
  takeOverTime() {
    const { setTimeout, setInterval, clearTimeout, clearInterval } = globalThis;
    const realNow = Date.now;
    const start = (repeats) => (run, ms) => {
      const id = {};
      this.timers.set(id, { at: this.now + ms, run, everyMs: repeats && ms });
      return id;
    };
    const clear = (real) => (id) => this.timers.delete(id) || real(id);
    Object.assign(globalThis, {
      setTimeout: start(false),
      setInterval: start(true),
      clearTimeout: clear(clearTimeout),
      clearInterval: clear(clearInterval),
    });
    Date.now = () => this.now;
    return () => {
      Object.assign(globalThis, { setTimeout, setInterval, clearTimeout, clearInterval });
      Date.now = realNow;
    };
  }

  step(ms = STEP_MS) {
    this.now += ms;
    this.audio?.step(ms);
    this.speech.step(ms);
    const due = this.tasks.filter(({ at }) => at <= this.now);
    this.tasks = this.tasks.filter(({ at }) => at > this.now);
    due.forEach(({ run }) => run());
    // No timer fires while it is locked, which is Android's rule and harsher than iOS's.
    for (const [id, timer] of this.locked ? [] : [...this.timers]) {
      if (timer.at > this.now || !this.timers.has(id)) continue;
      if (timer.everyMs) timer.at = this.now + timer.everyMs;
      else this.timers.delete(id);
      timer.run();
    }
  }

  async wait(ms) {
    await new Promise(setImmediate);
    for (let waited = 0; waited < ms; waited += STEP_MS) {
      this.step();
      await new Promise(setImmediate);
    }
  }

  // What the lock screen, a headset and the system do. All of it acts on the native player.

  /** `play`, `pause`, `stop`, `skipForward` or `skipBackward`. The patch makes skips of a headset's Next and Previous. */
  pressRemote(button) {
    const { audio } = this;
    if (!audio.lockScreen) throw new Error('The lock screen has no controls');
    if (button === 'play') {
      if (this.os === 'android') audio.prepare();
      audio.play();
    } else if (button === 'pause' || button === 'stop') {
      audio[this.os === 'android' ? button : 'pause']();
      audio.report({ remoteEvent: 'pause' });
    } else audio.report({ remoteEvent: button });
  }

  /** As an assistant, a car or a watch may, inside the one file that the player holds. */
  seekUnasked(fileMs) {
    this.audio.land(fileMs);
  }

  unplugHeadphones() {
    this.audio.pause();
    this.audio.report({ remoteEvent: 'pause' });
  }

  /** Music or a video takes the audio for good. iOS tells of it as it does of a call, and never of its end. */
  playAnotherApp() {
    const events = this.os === 'ios' ? ['interruptionBegan'] : ['pause', 'interruptionEndedWithoutResume'];
    for (const remoteEvent of events) this.audio.report({ remoteEvent });
    this.audio.pause();
  }

  startCall() {
    const { audio } = this;
    const notify = () => audio.report({ remoteEvent: 'interruptionBegan' });
    this.inCall = true;
    // iOS ends the utterance and pauses the player, and only then says why. Android speaks on.
    if (this.os === 'ios') {
      void this.speech.stop();
      this.after(NOTICE_MS, notify);
    } else notify();
    // Android's module passes over a player that is filling its buffer.
    if (this.os === 'ios' || audio.playing) audio.pause();
  }

  endCall({ systemResumes = true } = {}) {
    this.inCall = false;
    this.audio.report({ remoteEvent: systemResumes ? 'interruptionEnded' : 'interruptionEndedWithoutResume' });
  }
}

export const phone = new Phone();
