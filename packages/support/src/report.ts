const MAX_CAUSES = 4;
const MAX_FRAMES = 8;
const MAX_MESSAGE_CHARS = 300;

/** What a message may repeat of its input: quotations, markup, and the account and query of an address. */
const ECHOES = /["“](?:[^]*["”]|[^]*)|<[^]*|(?<=\/\/)\S*@|(?<=\/\/\S*)\?\S*/g;

/** Only these fields are read. An error's others can hold a whole request. */
function describe(error: unknown): string {
  const fields = (typeof error === 'string' ? { message: error } : Object(error)) as Record<string, unknown>;
  const { name = typeof error, code, message = '', stack = '' } = fields;
  // The message of a syntax error quotes the JSON or the pattern, in a way that differs by engine.
  const words = name === 'SyntaxError' ? '' : String(message).replace(ECHOES, '…').slice(0, MAX_MESSAGE_CHARS);
  const frames =
    String(stack)
      .replace(String(message), '')
      .match(/^\s+at .*/gm) ?? [];
  return [`${String(name)}${code ? ` (${String(code)})` : ''}: ${words}`, ...frames.slice(0, MAX_FRAMES)].join('\n');
}

/**
 * Writes a failure and its causes to the device's own log, and nowhere else. `task` says what failed in fixed words.
 * No password and no text of a book gets through.
 */
export function report(task: string, error: unknown): void {
  const chain: unknown[] = [];
  for (let link = error; link && chain.length < MAX_CAUSES; link = (link as Error).cause) chain.push(link);
  // eslint-disable-next-line no-console -- React Native passes this on to the system's log.
  console.warn(`${task} failed. ${chain.map(describe).join('\nCaused by ')}`);
}

/** For `catch`, where work goes on after a failure: it reports, and gives `fallback`. */
export function reporting(task: string): (error: unknown) => undefined;
export function reporting<Fallback>(task: string, fallback: Fallback): (error: unknown) => Fallback;
export function reporting(task: string, fallback?: unknown): (error: unknown) => unknown {
  return (error) => {
    report(task, error);
    return fallback;
  };
}
