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
  /** What goes wrong with each of the next utterances: 'silent', 'stops' or 'instant'. */
  faults = [];
  queue = [];

  constructor(phone) {
    this.phone = phone;
  }

  get finished() {
    return this.asked.filter(({ finished }) => finished).map(({ text }) => text);
  }

  get sounding() {
    return this.queue[0]?.text ?? null;
  }

  speak(text, options) {
    const fault = this.faults.shift();
    const utterance = { text, options, fault, askedAt: this.phone.now, spentMs: 0 };
    this.asked.push(utterance);
    // These throw in native code, where `speak` drops the promise.
    const unknownVoice = options.voice && !this.voices.some(({ identifier }) => identifier === options.voice);
    if (fault === 'silent' || (this.phone.os === 'ios' ? unknownVoice : text.length > ANDROID_MAX_LENGTH)) return;
    this.queue.push(utterance);
  }

  async stop() {
    // Some versions of iOS report a stop as done.
    for (const utterance of this.queue.splice(0))
      this.tell(utterance, this.phone.os === 'ios' ? 'onDone' : 'onStopped');
  }

  async getAvailableVoicesAsync() {
    return this.voices;
  }

  tell({ options }, callback) {
    this.phone.send(() => options[callback]?.(), { vital: true });
  }

  step(ms) {
    const [utterance] = this.queue;
    if (!utterance) return;
    const { text, options, fault } = utterance;
    if (utterance.spentMs === 0) this.tell(utterance, 'onStart');
    utterance.spentMs += ms;
    const lengthMs = fault === 'instant' ? 0 : START_MS + (1000 * text.length) / 15 / options.rate;
    if (utterance.spentMs < (fault === 'stops' ? lengthMs / 2 : lengthMs)) return;
    this.queue.shift();
    utterance.finished = !fault;
    utterance.endedAt = this.phone.now;
    this.tell(utterance, fault === 'stops' ? 'onStopped' : 'onDone');
  }
}
