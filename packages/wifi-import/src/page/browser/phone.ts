import type { Answer, Message } from '../../protocol';
import { settings } from './settings';

const RETRY_MS = 1000;
const REPLY_MS = 30_000;

const { token, path, words, patienceMs } = settings;

/** One for all files, so that those behind a file that has given up do not each wait as long again. */
let deadline = 0;

export function renewPatience(): void {
  deadline = Date.now() + patienceMs;
}

export const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

export const failure = (message: string): Answer => ({ state: 'failed', received: 0, message, lost: true });

/** Null if the phone did not answer. */
export async function post(message: Message, options: RequestInit): Promise<Answer | null> {
  // Without the charset, Android's server reads the body as ASCII.
  const headers = { 'Content-Type': 'application/json; charset=utf-8' };
  try {
    const reply = await fetch(path, {
      method: 'POST',
      headers,
      body: JSON.stringify({ token, ...message }),
      ...options,
    });
    if (reply.ok) return (await reply.json()) as Answer;
    return reply.status < 500 ? failure(words.outdated) : null;
    // eslint-disable-next-line no-restricted-syntax -- A browser gives no cause, and logs the failed request itself.
  } catch {
    return null;
  }
}

/** Keeps trying while the phone is locked or out of reach, for as long as the phone would keep the upload. */
export async function ask(message: Message, onSilence: () => void): Promise<Answer> {
  for (let tries = 0; Date.now() < deadline; tries += 1) {
    const answer = await post(message, { signal: AbortSignal.timeout?.(REPLY_MS) });
    if (answer) {
      renewPatience();
      return answer;
    }
    if (tries > 0) onSilence();
    await pause(RETRY_MS);
  }
  return failure(words.unreachable);
}
