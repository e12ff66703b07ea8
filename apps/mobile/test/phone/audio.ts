import { existsSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

const LOAD_MS = 60;
const SEEK_MS = 20;
const MAX_RATE = 3;

/**
 * A test's audio file holds its length in milliseconds, as text. Anything else will not decode. A word may follow:
 * `mp2` for a coding that Android has no decoder for, `unseekable` for a file in which every seek ends at the start, or
 * `damaged` for one whose second half will not decode.
 */
function contentsOf(path) {
  if (basename(path) === 'silence.wav') return { lengthMs: 60_000 };
  const [length, quirk] = existsSync(path) ? readFileSync(path, 'utf8').split(' ') : [];
  return { lengthMs: Number(length), quirk };
}

/** expo-audio's player with this project's patch, as its iOS and Android source behaves. */
export class FakeAudioPlayer {
  listeners = [];
  file = null;
  lengthMs = 0;
  atMs = 0;
  state = 'idle';
  wantsToPlay = false;
  chosenRate = 1;
  rate = 1;
  volume = 1;
  quirk = undefined;
  /** Android fills its buffer again after each seek. */
  buffering = false;
  hasFailed = false;
  lockScreen = null;
  activations = 0;
  seeks = 0;
  /** Each unbroken stretch of sound. */
  heard = [];
  item = 0;
  sinceTickMs = 0;

  constructor(phone, { updateInterval }) {
    this.phone = phone;
    this.interval = updateInterval;
  }

  get ios() {
    return this.phone.os === 'ios';
  }
  get isLoaded() {
    return (this.state === 'ready' && !this.buffering) || (this.ios && this.state === 'ended');
  }
  get playing() {
    return this.wantsToPlay && this.state === 'ready' && !this.buffering;
  }
  get undecodable() {
    return this.hasFailed || (!this.ios && this.quirk === 'mp2');
  }
  get currentTime() {
    return this.atMs / 1000;
  }
  get duration() {
    return ['ready', 'ended'].includes(this.state) ? this.lengthMs / 1000 : 0;
  }
  get currentStatus() {
    const { currentTime, duration, isLoaded, rate, state, undecodable } = this;
    const buffering = this.buffering || state === 'loading';
    const playing = !this.ios && buffering ? this.wantsToPlay : this.playing;
    const waiting = this.ios && this.wantsToPlay && buffering;
    const timeControlStatus = playing ? 'playing' : waiting ? 'waitingToPlayAtSpecifiedRate' : 'paused';
    const playbackState = this.ios ? 'readyToPlay' : buffering ? 'buffering' : state;
    return {
      currentTime,
      duration,
      playing,
      isLoaded,
      playbackRate: rate,
      timeControlStatus,
      playbackState,
      undecodable,
      didJustFinish: false,
      error: null,
    };
  }

  addListener(_name, listener) {
    this.listeners.push(listener);
  }

  /** The status is taken now, and arrives later or not at all. */
  report(more = {}) {
    const status = { ...this.currentStatus, ...more };
    this.phone.send(() => this.listeners.forEach((listener) => listener(status)), {
      vital: Boolean(more.remoteEvent || more.error),
    });
  }

  replace(source) {
    const item = ++this.item;
    const path = source && fileURLToPath(source.uri);
    Object.assign(this, { file: path && basename(path), atMs: 0, state: source ? 'loading' : 'idle' });
    Object.assign(this, { quirk: undefined, buffering: false, hasFailed: false });
    if (!this.ios) this.report();
    if (!source) return;
    this.phone.after(LOAD_MS, () => {
      if (item !== this.item) return;
      Object.assign(this, contentsOf(path));
      if (!(this.lengthMs > 0)) return this.fail();
      this.state = 'ready';
      this.report();
    });
  }

  fail() {
    Object.assign(this, { state: 'idle', buffering: false, hasFailed: true });
    this.report({ error: 'Cannot decode' });
  }

  play() {
    if (this.phone.inCall) return;
    this.wantsToPlay = true;
    this.rate = this.chosenRate;
    this.report();
  }

  pause() {
    const was = this.playing;
    this.wantsToPlay = false;
    if (was) this.report();
  }

  /** Android's Stop key. The player keeps its position and its wish to play, but lets go of its file. */
  stop() {
    this.item++;
    Object.assign(this, { state: 'idle', buffering: false });
    this.report();
  }

  /** Android's media session does this before a Play from outside the app. */
  prepare() {
    this.hasFailed = false;
    if (this.state === 'idle' && this.lengthMs > 0) this.state = 'ready';
    else if (this.state === 'ended') this.land(0);
  }

  setPlaybackRate(rate) {
    this.rate = this.chosenRate = Math.min(rate, MAX_RATE);
  }

  async seekTo(seconds, before, after) {
    this.seeks++;
    const item = this.item;
    if (this.ios) await new Promise((resolve) => this.phone.after(SEEK_MS, resolve));
    if (item !== this.item) return;
    const sloppyMs = this.ios && (before !== 0 || after !== 0) ? 700 : 0;
    this.land(this.quirk === 'unseekable' ? 0 : Math.round(seconds * 1000) - sloppyMs);
  }

  land(atMs) {
    this.atMs = Math.min(this.lengthMs, Math.max(0, atMs));
    if (this.state === 'ended' && this.atMs < this.lengthMs) this.state = 'ready';
    this.buffering = !this.ios && this.state === 'ready';
    this.report();
    if (!this.buffering) return;
    this.phone.after(SEEK_MS, () => {
      this.buffering = false;
      this.report();
    });
  }

  setActiveForLockScreen(_active, metadata, options) {
    this.activations++;
    this.lockScreen = { metadata, options };
  }
  updateLockScreenMetadata(metadata) {
    this.lockScreen.metadata = metadata;
  }
  clearLockScreenControls() {
    this.lockScreen = null;
  }

  step(ms) {
    if (!this.playing) return;
    if (this.quirk === 'damaged' && this.atMs >= this.lengthMs / 2) return this.fail();
    const toMs = Math.min(this.lengthMs, this.atMs + ms * this.rate);
    const last = this.heard.at(-1);
    if (last?.file === this.file && last.toMs === this.atMs) last.toMs = toMs;
    else if (!this.undecodable) this.heard.push({ file: this.file, fromMs: this.atMs, toMs });
    this.atMs = toMs;
    if (toMs === this.lengthMs) {
      this.state = 'ended';
      // ExoPlayer still wants to play, and would after a seek or a new file.
      if (this.ios) this.wantsToPlay = false;
      return this.report({ didJustFinish: true });
    }
    this.sinceTickMs += ms;
    if (this.sinceTickMs < this.interval) return;
    this.sinceTickMs = 0;
    this.report();
  }
}
