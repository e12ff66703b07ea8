import { createQueue, type Queue } from '@daisy-player/support';

export interface Turns {
  inTurn: Queue;
  /** For the task whose turn it is. Others run while it awaits the answer, and it goes on after them. */
  stepAside<Answer>(answer: Promise<Answer>): Promise<Answer>;
}

export function createTurns(): Turns {
  const queue = createQueue();
  let endTurn = () => {};

  const takeTurn = () =>
    new Promise<void>((begin) => {
      void queue(() => {
        begin();
        return new Promise<void>((end) => (endTurn = end));
      });
    });

  return {
    inTurn: (task) =>
      takeTurn()
        .then(task)
        .finally(() => endTurn()),
    stepAside(answer) {
      endTurn();
      return answer.finally(takeTurn);
    },
  };
}
