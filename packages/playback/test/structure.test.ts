import { edgeOf, sentenceTrack, clipTrack, SpanTrack } from '@daisy-player/book';
import { expect, test } from 'vitest';
import { dtbookOf, htmlBookOf } from '../../../tools/testing/markup';
import { rig, settled } from './rig';

async function opened(content, options, voices = []) {
  const listener = await rig(content);
  listener.device.voices.push(
    ...voices.map((language) => ({ id: language, name: language, language, needsNetwork: false })),
  );
  await listener.open(listener.ids[0], options);
  return listener;
}

/** Plays to the end, and gives each utterance with its voice. */
async function speech({ player, device, utter }) {
  player.play();
  const said = [];
  for (await settled(); device.queue.length > 0;) said.push(`${device.queue[0].voice?.id}: ${await utter()}`);
  return said;
}

const MIXED = () => dtbookOf('<p>She said <q xml:lang="fr">bonne nuit</q> twice.</p><p xml:lang="ger">Guten Tag.</p>');
const inOneVoice = (id) => ['One', 'She said bonne nuit twice.', 'Guten Tag.'].map((text) => `${id}: ${text}`);

test.each([
  [{}, ['fr-CA', 'deu-DEU'], ['en: One', 'en: She said', 'fr-CA: bonne nuit', 'en: twice.', 'deu-DEU: Guten Tag.']],
  [{}, [], inOneVoice('en')],
  [{ bookVoiceId: 'de' }, ['fr', 'de'], inOneVoice('de')],
  [{ autoVoiceByLanguage: false, defaultVoiceId: 'fr' }, ['fr', 'de'], inOneVoice('fr')],
])(
  'with %j and the voices %j, each passage gets the voice that the order of choice gives',
  async (options, voices, said) => {
    expect(await speech(await opened(MIXED(), options, voices))).toEqual(said);
  },
);

test("a passage whose voice fails is read by the book's", async () => {
  const listener = await opened(dtbookOf('<p xml:lang="fr">Bonjour.</p>'), {}, ['fr']);
  listener.player.play();
  await listener.utter();
  listener.device.queue.shift().report({ type: 'failed' });
  expect(await speech(listener)).toEqual(['en: Bonjour.']);
});

const CUT = () => dtbookOf('<p>Take 10<sup>3</sup> <pagenum>9</pagenum> units. Then rest.</p>');

test('with page numbers off, a sentence that one cuts is heard, shown and stepped over in one piece', async () => {
  const listener = await opened(CUT(), { readPageNumbers: false });
  const shown = [];
  for (const direction of [1, 1, -1, -1]) {
    await listener.player.step('sentence', direction);
    shown.push(listener.state().sentence);
  }
  expect(shown).toEqual(['Take 10³ units.', 'Then rest.', 'Take 10³ units.', 'One']);
  expect(await speech(listener)).toEqual(['en: One', 'en: Take 10 superscript 3 units.', 'en: Then rest.']);
});

test('a sidebar is named even when the picture that it starts with is off', async () => {
  const listener = await opened(dtbookOf('<sidebar><p><img alt="A bay"/></p><p>Boxed.</p></sidebar>'), {
    readImages: false,
  });
  expect(await speech(listener)).toEqual(['en: One', 'en: Sidebar:', 'en: Boxed.']);
});

/** A phrase of five seconds for each element with an id. */
function narrated() {
  const files =
    htmlBookOf(`<div class="sidebar"><p id="a">The box starts with these words.</p><span class="page-normal" id="p">7</span>
    <p class="required-prodnote" id="r">This must be heard by everyone.</p><p id="b">The box ends with these words.</p></div>
    <p id="z">The chapter goes on after the box.</p>`);
  const pars = ['h', 'a', 'p', 'r', 'b', 'z'].map((id, index) => {
    const clip = `<audio src="a.mp3" clip-begin="${20 * index}s" clip-end="${20 * index + 5}s"/>`;
    return `<par id="${id}"><text src="t.html#${id}"/>${clip}</par>`;
  });
  return files.set('s.smil', `<smil><body>${pars.join('')}</body></smil>`).set('a.mp3', '200000');
}

/** Plays to the end from a phrase, and gives the number of each phrase that is heard. */
async function heard(mode, options, fromPhrase) {
  const listener = await opened(narrated(), options);
  const { player, device, library, ids, state } = listener;
  const clips = await (await library.openBook(ids[0])).index.clipsFrom(0, 9);
  await player.setMode(mode);
  await player.jumpTo(clips[fromPhrase]);
  const phrases = [];
  player.play();
  for (await settled(); state().playing; await settled()) {
    if (mode === 'text') await listener.utter({ ms: 0, ends: false });
    const { bookMs } = state().position;
    phrases.push(bookMs / 5000);
    if (mode === 'text') await listener.utter();
    else device.emit({ type: 'tick', fileMs: 4 * bookMs + 5000 });
  }
  return phrases;
}

test.each([
  [{}, 0, [0, 1, 2, 3, 4, 5]],
  [{ readPageNumbers: false }, 0, [0, 1, 3, 4, 5]],
  [{ readSidebars: false, readProducerNotes: false }, 0, [0, 3, 5]],
  [{ readSidebars: false, readPageNumbers: false }, 1, [1, 3, 4, 5]],
  [{ readSidebars: false, readPageNumbers: false }, 2, [2, 3, 4, 5]],
])('with %j, from phrase %i both modes play %j', async (options, from, phrases) => {
  expect([await heard('audio', options, from), await heard('text', options, from)]).toEqual([phrases, phrases]);
});

test.each(['audio', 'text'])('in %s mode the edges of a span are the positions of its phrases', async (mode) => {
  const { library, ids } = await rig(narrated());
  const { book, index } = await library.openBook(ids[0]);
  const reading = { mode, clips: clipTrack(book, index), sentences: sentenceTrack(book, index) };
  const [sidebar] = await new SpanTrack(index.spansIn).over('bookMs', 12_000);
  const clips = await index.clipsFrom(0, 9);
  expect(clips[1]).toMatchObject(await edgeOf(reading, sidebar, 'start'));
  expect(clips[5]).toMatchObject(await edgeOf(reading, sidebar, 'end'));
});
