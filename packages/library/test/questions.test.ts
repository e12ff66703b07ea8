import { expect, test, vi } from 'vitest';
import { testLibrary } from '../../../tools/testing/library';
import { bookNamed, titlesIn } from './support';

/** A library that holds one book, and whose questions stay open until the test answers them. */
async function slowToAnswer() {
  const answers = [];
  const ask = () => new Promise((resolve) => answers.push(resolve));
  const opened = await testLibrary(() => ({ confirmCopy: ask, askToReplace: ask }));
  const file = await opened.incoming(bookNamed('Book'), 'a.zip');
  await opened.library.imports.add([file]);
  const asked = (count) => vi.waitFor(() => expect(answers).toHaveLength(count), 20_000);
  return { ...opened, file, answers, asked };
}

test('a question about one file holds up no other', async () => {
  const { library, file, importBook, answers } = await slowToAnswer();
  const again = library.imports.add([file]);
  await importBook(bookNamed('Other'));
  expect(answers).toHaveLength(1);
  answers[0](true);
  await again;
  expect(await titlesIn(library)).toEqual(['Book (2)', 'Other', 'Book']);
});

test('two open questions about one book leave one book and one folder', async () => {
  const { library, importBook, answers, asked, ports } = await slowToAnswer();
  const both = Promise.all(['b.zip', 'c.zip'].map((name) => importBook(bookNamed('Book'), name)));
  await asked(2);
  answers.forEach((answer) => answer('replace'));
  await both;
  expect(await titlesIn(library)).toEqual(['Book']);
  expect(await ports.files.names('books')).toHaveLength(1);
});
