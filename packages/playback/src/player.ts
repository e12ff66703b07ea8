import type { Direction, GoToRefusal, NavigationUnit } from '@daisy-player/book';
import { createEmitter } from '@daisy-player/support';
import type { Notice, Player, PlayerState } from './api';
import { Interruption } from './interruption';
import * as moves from './moves';
import type { AudioEvent, PlayerPorts } from './ports';
import { Session, type SessionContext } from './session';
import { Sleep } from './sleep';
import { VoiceList } from './voiceList';

/** The book goes on after this long, if the engine never says that an app message has ended. */
const MAX_MESSAGE_MS = 20_000;

/** Passes the listener's and the device's commands to the book that is open. */
export function createPlayer(ports: PlayerPorts): Player {
  const { audio, speech, clock } = ports;
  const states = createEmitter<PlayerState | null>();
  const notices = createEmitter<Notice>();
  const hushes = new Set<object>();
  const interruption = new Interruption();
  let session: Session | null = null;
  let opening: { bookId: string; done: Promise<void> } | null = null;
  let closing: Promise<unknown> = Promise.resolve();
  /** The last command, if it is a step that is still waiting. More presses of the same button join it. */
  let waitingStep: { unit: NavigationUnit; direction: Direction; count: number; done: Promise<void> } | null = null;
  let endMessage = () => {};

  const context: SessionContext = {
    ports,
    voices: new VoiceList(speech),
    sleep: new Sleep(clock, () => void refresh()),
    isHushed: () => hushes.size > 0,
    publish: () => states.emit(session?.state ?? null),
    tell: notices.emit,
  };

  /** A command is meant for the book that is open when it is given. */
  async function command(run: (target: Session) => unknown): Promise<void> {
    const target = session;
    waitingStep = null;
    await target?.command(() => run(target));
  }

  /** An empty command, after which the session brings its sound and state up to date. */
  const refresh = () => command(() => {});

  const move = (which: moves.Move) => command((target) => target.move(which));

  function step(unit: NavigationUnit, direction: Direction): Promise<void> {
    if (waitingStep?.unit === unit && waitingStep.direction === direction) {
      waitingStep.count++;
      return waitingStep.done;
    }
    const pressedAt = clock.now();
    const presses = { unit, direction, count: 1, done: Promise.resolve() };
    presses.done = command(async (target) => {
      if (waitingStep === presses) waitingStep = null;
      // The last press is made on its own, so that it says so if there is nothing further.
      if (presses.count > 1) await target.move(moves.step(unit, direction, pressedAt, presses.count - 1));
      await target.move(moves.step(unit, direction, pressedAt));
    });
    waitingStep = presses;
    return presses.done;
  }

  /** The sound stops at once, before any earlier command has had its turn. */
  function pause(note: (state: PlayerState) => void = () => interruption.forget()): Promise<void> {
    if (session?.state.playing) session.silence();
    return command((target) => {
      note(target.state);
      target.pause();
    });
  }

  function onDevice(event: AudioEvent): unknown {
    const now = clock.now();
    switch (event.type) {
      case 'skip':
        return step('seconds30', event.direction);
      case 'pause':
        return pause((state) => interruption.noteDevicePause(state, now));
      case 'resume':
        session?.silence();
        return command((target) => target.play());
      case 'interruption-began':
        return pause((state) => interruption.begin(state, now));
      case 'interruption-ended':
        return command((target) => (interruption.end(now) && event.shouldResume ? target.play() : undefined));
      default:
        // The system does not always say that an interruption has ended.
        if (event.type === 'tick' && session?.state.playing) interruption.forget();
        return session?.onAudio(event);
    }
  }

  function replaceSession(next: Session | null): void {
    if (session) closing = Promise.all([closing, session.close()]);
    session = next;
    interruption.forget();
    waitingStep = null;
    audio.present(next?.state.book ?? null);
    context.publish();
  }

  function hush(): () => void {
    const token = {};
    hushes.add(token);
    if (hushes.size === 1) session?.restartSound();
    return () => {
      if (hushes.delete(token) && hushes.size === 0) session?.restartSound();
    };
  }

  audio.listen(onDevice);

  return {
    getState: () => session?.state ?? null,
    getSettledState: async () => session?.settledState() ?? null,
    getReading: () => session?.reading ?? null,
    getRecentPlaces: () => session?.recentPlaces ?? [],
    subscribe: states.on,
    onNotice: notices.on,

    async open(bookId, load) {
      if (opening?.bookId === bookId) return opening.done;
      opening = null;
      if (session?.state.book.id === bookId) return;
      const attempt = { bookId, done: Promise.resolve() };
      opening = attempt;
      attempt.done = (async () => {
        try {
          // The last book stays open until this one is ready. A book that was just closed may still be saving.
          await Promise.all([pause(), closing]);
          const { book, options } = await load();
          const next = new Session(book, options, context);
          await next.load();
          if (opening !== attempt) return;
          replaceSession(next);
          await refresh();
        } catch (error) {
          if (opening === attempt) throw error;
        } finally {
          if (opening === attempt) opening = null;
        }
      })();
      return attempt.done;
    },
    async close(bookId, options) {
      if (opening?.bookId === bookId) opening = null;
      if (session?.state.book.id === bookId) {
        if (!options?.reopens) context.sleep.set(null);
        replaceSession(null);
      }
      await closing;
    },
    configure: (options) => session?.configure(options),
    setBookmarks: (bookmarks) => session?.setBookmarks(bookmarks),

    play: () => void command((target) => target.play()),
    pause: () => void pause(),
    toggle: () =>
      void command((target) => {
        interruption.forget();
        return target.state.playing ? target.pause() : target.play();
      }),
    step,
    jumpMinutes: (minutes) => move(moves.jumpMinutes(minutes)),
    jumpTo: (target) => move(moves.jumpTo(target)),
    async goTo(typed) {
      let refusal: GoToRefusal | null = null;
      await move(moves.goTo(typed, (reason) => (refusal = reason)));
      return refusal;
    },
    skip: (span) => move(moves.skip(span)),
    readNote: (note) => move(moves.readNote(note)),
    goBack: () => move(moves.goBack),
    setMode: (mode) => command((target) => target.setMode(mode)),
    setSleepTimer: (minutes) => void command((target) => target.setSleepTimer(minutes)),

    hush,
    say(text) {
      const release = hush();
      endMessage();
      endMessage = release;
      speech.stop();
      speech.speak(
        { text, voice: null, rate: 1, volume: 1 },
        ({ type }) => type === 'started' || type === 'word' || release(),
      );
      clock.remind(MAX_MESSAGE_MS, release);
    },
    save: async () => session?.saver.save(),
    voices: () => context.voices.refresh(),
  };
}
