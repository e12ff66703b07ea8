import { reporting } from '@daisy/support';
import type { Notice, Player, PlayerState } from './api';
import * as moves from './moves';
import type { PlayerPorts } from './ports';
import { Session, type Surroundings } from './session';

/** The book goes on after this long, if the engine never says that an app message has ended. */
const MAX_MESSAGE_MS = 20_000;

function emitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
    on(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function createPlayer(ports: PlayerPorts): Player {
  const { audio, speech, clock } = ports;
  const states = emitter<PlayerState | null>();
  const notices = emitter<Notice>();
  const hushes = new Set<object>();
  let session: Session | null = null;
  let opening: { bookId: string; done: Promise<void> } | null = null;
  let closing: Promise<unknown> = Promise.resolve();
  let turn: Promise<unknown> = Promise.resolve();
  let endMessage = () => {};

  const around: Surroundings = {
    ports,
    voices: { installed: null, mourned: new Set() },
    isHushed: () => hushes.size > 0,
    publish: () => states.emit(session?.state ?? null),
    tell: notices.emit,
  };

  /** Moves run one after another, each from where the last one landed, and only in the book that they were meant for. */
  function queue(move: moves.Move): Promise<Notice | null> {
    const target = session;
    const ended = turn.then(async () => {
      if (!target || target !== session) return null;
      const notice = await move(target).catch(reporting<Notice>('A move', { type: 'read-failed' }));
      if (notice && target === session) notices.emit(notice);
      return notice;
    });
    turn = ended;
    return ended;
  }

  const run = async (move: moves.Move) => void (await queue(move));

  function closeSession(): Promise<unknown> {
    const last = session;
    if (!last) return closing;
    // Its last tick reaches it before it stops being the session.
    closing = Promise.all([closing, last.close()]);
    session = null;
    around.publish();
    return closing;
  }

  function hush(): () => void {
    const token = {};
    hushes.add(token);
    if (hushes.size === 1 && session?.state.playing) session.follow();
    return () => {
      if (hushes.delete(token) && hushes.size === 0 && session?.state.playing) session.follow();
    };
  }

  audio.listen((event) => {
    if (event.type === 'skip') void run(moves.step('seconds30', event.direction));
    else if (session) session.onAudio(event);
    else if (event.type === 'resume') audio.pause();
  });

  return {
    getState: () => session?.state ?? null,
    subscribe: states.on,
    onNotice: notices.on,

    open(bookId, load) {
      if (session?.state.book.id === bookId) return Promise.resolve();
      if (opening?.bookId === bookId) return opening.done;
      const sleepTimer = session?.state.sleepTimer ?? null;
      const attempt = { bookId, done: Promise.resolve() };
      opening = attempt;
      attempt.done = (async () => {
        await closeSession();
        const { book, options } = await load();
        const next = new Session(book, options, around);
        await next.relocate();
        if (opening !== attempt) return;
        session = next;
        audio.present(book.book);
        next.setSleepTimer(sleepTimer);
        next.follow();
      })().finally(() => {
        if (opening === attempt) opening = null;
      });
      return attempt.done;
    },
    async close() {
      opening = null;
      const closed = closeSession();
      audio.present(null);
      await closed;
    },
    configure: (options) => session?.configure(options),

    play: () => session?.play(),
    pause: () => session?.pause(),
    step: (unit, direction) => run(moves.step(unit, direction)),
    jumpMinutes: (minutes) => run(moves.jumpMinutes(minutes)),
    jumpTo: (position) => run(moves.jumpTo(position)),
    goToPage: async (label) => (await queue(moves.goToPage(label))) !== null,
    goBack: () => run(moves.goBack),
    setMode: (mode) => run(moves.setMode(mode)),
    setSleepTimer(minutes) {
      if (!session) return;
      session.setSleepTimer(minutes === null ? null : { minutes, endsAt: clock.now() + minutes * 60_000 });
      if (minutes === null) return;
      // A listener who nods off early can go back to here.
      session.backPosition = session.state.position;
      session.listenedMs = Infinity;
      void session.saver.save();
    },

    hush,
    say(text) {
      const release = hush();
      endMessage();
      endMessage = release;
      speech.speak({ text, voice: null, rate: 1, volume: 1 }, (event) => event !== 'started' && release());
      clock.remind(MAX_MESSAGE_MS, release);
    },
    save: async () => session?.saver.save(),
    voices: async () => (around.voices.installed = await speech.voices()),
  };
}
