import { describe, expect, test } from 'vitest';
import { chaptersBook } from '../../../tools/testing/chapters';
import { dtbookOf, htmlBookOf } from '../../../tools/testing/markup';
import { secondsAt, textbook } from '../../../tools/testing/textbook';
import { opened } from './rig';

async function study(content, mode, options) {
  const listener = await opened(content, { mode, ...options });
  const clipOf = (id) => listener.player.getReading().clips.rowAt(1000 * secondsAt(id));
  return {
    ...listener,
    clipOf,
    visit: async (id) => listener.player.jumpTo(await clipOf(id)),
    seconds: () => listener.state().position.bookMs / 1000,
  };
}

describe.each(['audio', 'text'])('in %s mode', (mode) => {
  test.each([
    ['th1', 'table', 'afterTable'],
    ['td2', 'table', 'afterTable'],
    ['li1', 'list', 'boxEnd'],
    ['box', 'sidebar', 'afterBox'],
    ['boxEnd', 'sidebar', 'afterBox'],
  ])('at %s, skipping the %s leads to %s, also when it is asked for twice', async (from, kind, to) => {
    const { player, state, visit, seconds } = await study(textbook(), mode);
    await visit(from);
    const { escapable } = state();
    await Promise.all([player.skip(escapable.span), player.skip(escapable.span)]);
    expect([escapable.kind, seconds()]).toEqual([kind, secondsAt(to)]);
  });

  test('a note is offered in the sentence of its reference and just after, and Go back returns from it', async () => {
    const { player, state, visit, seconds } = await study(textbook(), mode);
    const offers = [];
    for (const id of ['tide', 'td1', 'cited', 'ref', 'between']) {
      await visit(id);
      offers.push(state().notes.map(({ label }) => label));
    }
    expect(offers).toEqual([[], [], ['4'], ['4'], ['4']]);
    expect(state().escapable).toBeNull();
    await player.readNote(state().notes[0].note);
    expect([state().sentence, state().escapable.kind]).toEqual(['It was in 1912.', 'note']);
    await player.goBack();
    expect(seconds()).toBe(secondsAt('between'));
  });

  test('a note that is narrated where it is cited, and by its sentences at the end, is read at its reference', async () => {
    const files = htmlBookOf(`<p><span id="a">The rent is late</span><a class="noteref" id="r" href="s.smil#r">2</a></p>
      <p id="b">The song goes on.</p><div class="notebody" id="n"><p><span id="c">It is from a poem.</span></p></div>`);
    const pars = ['h', 'a', 'r', 'n', 'b', 'c'].map(
      (id, at) =>
        `<par id="${id}"><text src="t.html#${id}"/><audio src="a.mp3" clip-begin="${at}s" clip-end="${at + 1}s"/></par>`,
    );
    const { player, state, seconds } = await study(
      files.set('s.smil', `<smil><body>${pars.join('')}</body></smil>`).set('a.mp3', '6000'),
      mode,
    );
    await player.goTo('0:02');
    await player.readNote(state().notes[0].note);
    expect([seconds(), state().sentence]).toEqual([3, 'It is from a poem.']);
  });

  test('a question that follows a jump at once is answered for where it lands, after the landing', async () => {
    const { player, notices } = await study(textbook(), mode);
    void player.step('heading2', 1);
    const { position, heading } = await player.getSettledState();
    expect([position.bookMs / 1000, heading.label, notices.at(-1).type]).toEqual([
      secondsAt('part'),
      'Winds',
      'landed',
    ]);
  });

  test('skipping what ends the book says so', async () => {
    const { player, state, visit, notices } = await study(textbook(), mode);
    await visit('noteText');
    await player.skip(state().escapable.span);
    expect(notices.at(-1).type).toBe('end-of-book');
  });

  test('steps by bookmark go in book order, name each, and are each remembered', async () => {
    const { player, clipOf, notices } = await study(textbook(), mode);
    const marks = ['box', 'boats', 'afterTable'].map(async (label) => ({
      ...(await clipOf(label)),
      label,
      bookId: '',
    }));
    player.setBookmarks(await Promise.all(marks));
    for (const direction of [1, 1, 1, 1, -1]) await player.step('bookmark', direction);
    expect(notices.map(({ type, label }) => label ?? type)).toEqual([
      'boats',
      'afterTable',
      'box',
      'no-next',
      'afterTable',
    ]);
    expect(player.getRecentPlaces().map(({ bookMs }) => bookMs / 1000)).toEqual(
      ['box', 'afterTable', 'boats', 'h'].map(secondsAt),
    );
  });

  test.each([
    ['412', 'no-such-page'],
    ['50', 'no-such-page'],
    ['150%', 'percent-out-of-range'],
    ['-5%', 'percent-out-of-range'],
    ['2:01', 'time-past-end'],
    ['1:75', 'not-a-time'],
  ])('Go to refuses %s as %s, and the place stays', async (typed, refusal) => {
    const { player, state } = await study(chaptersBook('whole', 'whole', 'whole'), mode);
    await player.goTo('0:20');
    const { position } = state();
    expect([await player.goTo(typed), state().position, player.getRecentPlaces().length]).toEqual([
      refusal,
      position,
      1,
    ]);
  });

  test.each([
    ['0%', 'Chapter 1'],
    ['50 %', 'Chapter 2'],
    ['70,5%', 'Chapter 3'],
    ['５０％', 'Chapter 2'],
    ['1:20', 'Chapter 3'],
    ['0:00:40', 'Chapter 2'],
  ])('Go to %s leads into %s', async (typed, heading) => {
    const { player, notices } = await study(chaptersBook('whole', 'whole', 'whole'), mode);
    player.play();
    expect([await player.goTo(typed), notices.at(-1).at.heading.label]).toEqual([null, heading]);
  });

  test('a label that the book has wins over a percent', async () => {
    const { player, seconds } = await study(textbook(), mode);
    await player.goTo('50%');
    expect(seconds()).toBe(secondsAt('p2'));
  });
});

test('a book with no recording has no times', async () => {
  const { player } = await study(dtbookOf('<p>Some words.</p>'), 'text');
  expect(await player.goTo('0:01')).toBe('no-times');
});

test.each([
  [{}, 'h', ['tide', 'cited', 'between', 'th1', 'td1']],
  [{}, 'part', ['box', 'li1', 'li2']],
  [{ readSidebars: false }, 'part', ['afterBox']],
])('with %j, Next by paragraph from %s leads to %j', async (options, from, ids) => {
  const { player, seconds, visit } = await study(textbook(), 'text', options);
  await visit(from);
  const landings = [];
  while (landings.length < ids.length) {
    await player.step('paragraph', 1);
    landings.push(seconds());
  }
  expect(landings).toEqual(ids.map(secondsAt));
});
