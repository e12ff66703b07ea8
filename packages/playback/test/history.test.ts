import { expect, test } from 'vitest';
import { History } from '../src/history';

const at = (bookMs) => ({ bookMs, bookChar: 0 });

/** Each jump leads to the next number from 1. A number in the list is seconds of listening. */
function placesAfter(events) {
  const history = new History([]);
  let [position, count, now] = [0, 0, 0];
  for (const event of events) {
    if (typeof event === 'number') for (let second = 0; second < event; second++) history.noteTick((now += 1000));
    else {
      const to = event === 'return' ? history.places[0].bookMs : ++count;
      history.noteJump(event, at(position), at(to));
      position = to;
    }
  }
  return history.places.map(({ bookMs }) => bookMs);
}

test.each([
  [['nudge', 'nudge'], []],
  [
    ['leap', 'leap'],
    [1, 0],
  ],
  [['browse', 'browse', 'nudge', 'browse'], [0]],
  [['browse', 29, 'browse'], [0]],
  [
    ['browse', 30, 'browse'],
    [1, 0],
  ],
  [
    ['leap', 'browse', 'browse'],
    [1, 0],
  ],
  [
    ['browse', 'leap', 'browse'],
    [2, 1, 0],
  ],
  [
    ['leap', 'leap', 'return'],
    [2, 0],
  ],
  [
    ['leap', 'leap', 'return', 'return'],
    [1, 0],
  ],
  [
    ['browse', 'return', 'browse'],
    [0, 1],
  ],
  [Array(12).fill('leap'), [11, 10, 9, 8, 7, 6, 5, 4, 3, 2]],
])('after %j the recent places are %j', (events, places) => expect(placesAfter(events)).toEqual(places));

test('a jump that does not move is not remembered, and a place is listed once', () => {
  const history = new History([at(5), at(7)]);
  history.noteJump('leap', at(9), at(9));
  history.mark(at(7));
  expect(history.places).toEqual([at(7), at(5)]);
});

test('a Previous repeats the last one for 3 seconds, unless another jump came between', () => {
  const history = new History([]);
  history.noteJump('nudge', at(9), at(5), 1000);
  expect([history.repeatedLanding(4000), history.repeatedLanding(4001)]).toEqual([at(5), null]);
  history.noteJump('nudge', at(5), at(9));
  expect(history.repeatedLanding(1000)).toBeNull();
});
