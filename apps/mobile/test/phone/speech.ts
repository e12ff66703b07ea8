const START_MS = 40;
const ANDROID_MAX_LENGTH = 4000;

/** expo-speech, as its iOS and Android source behaves. */
export class FakeSpeech {
  voices = [
    { identifier: 'com.apple.speech.synthesis.voice.Bells', name: 'Bells', language: 'en-US' },
    { identifier: 'en-gb-network', name: 'Cloud', language: 'en-GB' },
    { identifier: 'de-local', name: 'German', language: 'de-DE' },
    { identifier: 'en-local', name: 'English', language: 'en-US' },
  ];
  /** Every utterance asked for. One that was spoken to its end is `finished`. */
  asked = [];
  /** Each word that was spoken to its end, with its volume and time. */
  words = [];
  /** By text, what goes wrong with its next utterances: 'error', 'silent' or 'instant'. */
  faults = {};
  /** Not every engine reports word boundaries. */
  reportsWords = true;
  /** On Android the screen reader's utterances share it. They have no `options`. */
  queue = [];
  isDead = false;
  /** How long the engine takes to start, before it can list its voices. */
  startUpMs = 0;

  constructor(phone) {
    this.phone = phone;
  }

  /** The utterances that have had their turn, as against those that only wait in the queue. */
  get begun() {
    return this.asked.filter(({ startedAt }) => startedAt !== undefined);
  }

  get finished() {
    return this.asked.filter(({ finished }) => finished).map(({ text }) => text);
  }

  get sounding() {
    return this.queue[0]?.text ?? null;
  }

  speak(text, options) {
    const utterance = { text, options, askedAt: this.phone.now, spentMs: 0, wordsBegun: 0 };
    this.asked.push(utterance);
    if (this.isDead) return this.tell(utterance, 'onError', new Error('The engine has gone'));
    // These throw in native code, where `speak` drops the promise.
    const unknownVoice = options.voice && !this.voices.some(({ identifier }) => identifier === options.voice);
    if (this.phone.os === 'ios' ? unknownVoice : text.length > ANDROID_MAX_LENGTH) return;
    this.queue.push(utterance);
  }

  async stop() {
    const ours = this.queue.filter(({ options }) => options);
    this.queue = this.queue.filter(({ options }) => !options);
    // Some versions of iOS report a stop as done, and say nothing of what was only queued.
    if (this.phone.os === 'android') ours.forEach((utterance) => this.tell(utterance, 'onStopped'));
    else if (ours[0]) this.tell(ours[0], 'onDone');
  }

  /** TalkBack flushes every app's speech before it speaks. VoiceOver has a synthesizer of its own. */
  screenReaderSpeaks(ms) {
    if (this.phone.os === 'ios') return;
    void this.stop();
    this.queue = [{ leftMs: ms }];
  }

  /** Android has killed or updated the engine. It drops its queue unreported, and refuses more until the voices are listed. */
  die() {
    this.isDead = true;
    this.queue = [];
  }

  async getAvailableVoicesAsync() {
    if (this.startUpMs) await new Promise((resolve) => this.phone.after(this.startUpMs, resolve));
    Object.assign(this, { isDead: false, startUpMs: 0 });
    return this.voices;
  }

  tell({ options }, callback, event = undefined) {
    this.phone.send(() => options[callback]?.(event), { vital: true });
  }

  /** Gives false if the engine drops the utterance without a word. */
  begin(utterance) {
    utterance.startedAt = this.phone.now;
    utterance.fault = this.faults[utterance.text]?.shift();
    if (utterance.fault !== 'silent') this.tell(utterance, 'onStart');
    return utterance.fault !== 'silent';
  }

  speakWords(utterance, upToChar) {
    const words = (utterance.words ??= [...utterance.text.matchAll(/\S+/g)]);
    for (; utterance.wordsBegun <= words.length; utterance.wordsBegun++) {
      const [last, word] = [words[utterance.wordsBegun - 1], words[utterance.wordsBegun]];
      if ((word?.index ?? utterance.text.length) > upToChar) return;
      if (last) this.words.push({ text: last[0], volume: utterance.options.volume, at: this.phone.now });
      if (word && this.reportsWords)
        this.tell(utterance, 'onBoundary', { charIndex: word.index, charLength: word[0].length });
    }
  }

  step(ms) {
    const [utterance] = this.queue;
    if (!utterance) return;
    if (!utterance.options) return void ((utterance.leftMs -= ms) <= 0 && this.queue.shift());
    if (utterance.spentMs === 0 && !this.begin(utterance)) return void this.queue.shift();

    const { text, options, fault } = utterance;
    utterance.spentMs += ms;
    const chars = ((utterance.spentMs - START_MS) * 15 * options.rate) / 1000;
    if (!fault) this.speakWords(utterance, chars);
    if (fault !== 'instant' && chars < (fault === 'error' ? text.length / 2 : text.length)) return;
    this.queue.shift();
    utterance.finished = !fault;
    utterance.endedAt = this.phone.now;
    this.tell(utterance, fault === 'error' ? 'onError' : 'onDone', new Error('The engine failed'));
  }
}
