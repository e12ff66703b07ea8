import { rmSync } from 'node:fs';
import { describe, expect, onTestFinished, test } from 'vitest';
import { syntheticPlan } from '../../../../tools/daisy/synthetic';
import { filesOf } from '../../../../tools/testing/books';
import { disk, systemFolder } from '../phone/fileSystem';
import { listen, listenTo, shelve } from '../phone/listener';
import { phone } from '../phone/phone';

const PLAN = syntheticPlan({ hours: 0.1, sections: 2, phrases: 90, pages: 0 });

/** A phone that runs out of room clears every app's cache first. */
function fillPhone() {
  const { freeBytes } = disk;
  rmSync(systemFolder('cache'), { recursive: true });
  disk.freeBytes = 0;
  onTestFinished(() => void (disk.freeBytes = freeBytes));
}

describe.each(['ios', 'android'])('the silence that plays beside speech, on %s', (os) => {
  test('is still there when the phone has filled up', async () => {
    const { player, play, heard } = await listen(os, filesOf(PLAN));
    await phone.wait(500);
    fillPhone();
    await player.setMode('text');
    await play(10_000);
    expect([heard().map(([file]) => file), player.getState().playing]).toEqual([['silence.wav'], true]);
    expect(phone.speech.finished.length).toBeGreaterThan(1);
  });

  test('is not replaced by the narration if it could never be written', async () => {
    const { library, books } = await shelve(filesOf(PLAN));
    fillPhone();
    const { player, play, heard } = await listenTo(os, library, books[0].id);
    await phone.wait(500);
    await player.setMode('text');
    await play(5000);
    expect([heard(), player.getState().playing, phone.speech.sounding]).toEqual([[], false, null]);
  });

  test('pauses the book if it fails, since no key, call or sleep timer could stop the voice', async () => {
    const { player, play } = await listen(os, filesOf(PLAN), { mode: 'text' });
    phone.locked = true;
    await play(5000);
    phone.audio.fail();
    await phone.wait(1000);
    expect([player.getState().playing, phone.speech.sounding]).toEqual([false, null]);
    await play(1000);
    expect([phone.audio.playing, phone.speech.sounding]).toEqual([true, expect.any(String)]);
  });
});
