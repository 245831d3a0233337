import { searchEntries } from '@lutrin/lexicon';
import { createSearchDatabase, defineEntry, formatRows, FRENCH_ENTRIES } from './searchFixture';

const database = createSearchDatabase(FRENCH_ENTRIES);

async function listSuggestions(query: string, source = database) {
  return formatRows((await searchEntries(source, query)).suggestions);
}

it.each([
  ['erruers', 'erreurs → erreur'],
  ['ils croivent', 'croient → croire'],
  ['l’homem', 'homme'],
  ['pomme de tere', 'pomme de terre'],
  ['lumlumineux', 'lumineux'],
  ['aupital', 'hôpital'],
  ['filozofi', 'philosophie'],
  ['ortografe', 'orthographe'],
])('suggests first for %j: %s', async (query, expected) => {
  expect((await listSuggestions(query))[0]).toBe(expected);
});

it('suggests the lemma of each close inflected form', async () => {
  expect(await listSuggestions('cheveaux')).toEqual(['chevaux → cheval', 'cheveux → cheveu']);
});

it('suggests a lemma after any two deletions, insertions or substitutions', async () => {
  const edits = ['', 'zz', 'z'].flatMap((inserted) =>
    [...'lumineux'].map((_, index) => (word: string) => {
      const replacement = inserted === 'zz' ? `z${word.charAt(index)}` : inserted;
      return word.slice(0, index) + replacement + word.slice(index + 1);
    }),
  );
  const typos = new Set(edits.flatMap((first) => edits.map((second) => second(first('lumineux')))));
  typos.delete('lumineux');
  const missedTypos = [];
  for (const typo of typos) {
    if (!(await listSuggestions(typo)).includes('lumineux')) missedTypos.push(typo);
  }
  expect(missedTypos).toEqual([]);
});

it('suggests nothing for a query far from every word', async () => {
  expect(await listSuggestions('lumzzzre')).toEqual([]);
});

it('suggests when nothing matches exactly, however many completions there are', async () => {
  expect(await listSuggestions('tabl')).toContain('câble');
});

it('suggests when an exact match has fewer than three hits', async () => {
  expect(await listSuggestions('terreur')).toEqual(['erreur']);
});

it('suggests nothing when an exact match has three hits', async () => {
  expect(await listSuggestions('table')).toEqual([]);
});

it.each(['erreurs', 'portemonnaie'])('does not repeat the entry that %j matches', async (query) => {
  const { results, suggestions } = await searchEntries(database, query);
  expect(suggestions.map(({ id }) => id)).not.toContain(results[0]?.id);
});

it('suggests the usual spelling for a rare variant', async () => {
  expect(await listSuggestions('ortographe')).toEqual(['orthographe']);
});

it('never suggests an offensive word', async () => {
  expect(await listSuggestions('conard')).toEqual([]);
});

it('prefers the more frequent of two equally close words', async () => {
  const source = createSearchDatabase([
    defineEntry('bulbe', 'noun', 3),
    defineEntry('bulle', 'noun', 4),
  ]);
  expect(await listSuggestions('bulre', source)).toEqual(['bulle', 'bulbe']);
});

it('prefers a likely error to a slightly more frequent word', async () => {
  const source = createSearchDatabase([
    defineEntry('colline', 'noun', 4),
    defineEntry('copine', 'noun', 4.5),
  ]);
  expect(await listSuggestions('coline', source)).toEqual(['colline', 'copine']);
});

it('suggests a form that is too rare for the index when it is one edit away', async () => {
  const source = createSearchDatabase([defineEntry('désherber', 'verb', 2, { désherbions: 0 })]);
  expect(await listSuggestions('déshrbions', source)).toEqual(['désherbions → désherber']);
});

it('allows a third error in a very long word', async () => {
  expect(await listSuggestions('philxsopjiz')).toEqual(['philosophie']);
});
