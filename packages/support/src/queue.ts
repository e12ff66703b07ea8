import pLimit from 'p-limit';

/** Runs each task once those before it have ended, however they ended, and settles as the task does. */
export type Queue = <Result>(task: () => Result | Promise<Result>) => Promise<Result>;

export function createQueue(): Queue {
  return pLimit(1);
}
