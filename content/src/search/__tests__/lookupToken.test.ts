import { lookupToken } from '@lutrin/lexicon';
import { createSearchDatabase, defineEntry, formatRows, FRENCH_ENTRIES } from './searchFixture';

const database = createSearchDatabase(FRENCH_ENTRIES);

async function listLemmas(token: string) {
  return (await lookupToken(database, token)).results.map(({ lemma }) => lemma);
}

it.each([
  ['l’homme', 'homme'],
  ["qu'il", 'il'],
  ['lorsqu’il', 'il'],
  ['jusqu’à', 'jusqu’à'],
  ['pense-t-il', 'penser'],
  ['donne-moi', 'donner'],
  ['donne-le-lui', 'donner'],
  ['rendez-vous', 'rendez-vous'],
  ['grand-mère', 'grand-mère'],
  ['« Chevaux »,', 'cheval'],
  ['yeux', 'œil'],
  ['est', 'être'],
  ['j’aime', 'aimer'],
  ['l’aide', 'aide'],
  ['m’aide', 'aider'],
  ['Etat', 'état'],
  ['Paris', 'Paris'],
  ['paris', 'pari'],
  ['Amour', 'amour'],
])('opens first for %j: %s', async (token, expected) => {
  expect((await listLemmas(token))[0]).toBe(expected);
});

it.each([
  ['a', ['avoir']],
  ['A', ['à', 'avoir']],
  ['péché', ['péché']],
])('respects the printed accents of %j', async (token, expected) => {
  expect(await listLemmas(token)).toEqual(expected);
});

it('offers the elided word last', async () => {
  expect(await listLemmas('n’est')).toEqual(['être', 'est', 'ne']);
});

it('offers the word after an elision that has its own entry', async () => {
  expect(await listLemmas('d’accord')).toEqual(['d’accord', 'accord']);
});

it('offers each part of a compound without an entry', async () => {
  expect(await listLemmas('homme-cheval')).toEqual(['homme', 'cheval']);
});

it('returns the matched form and the details of the sidebar in one round trip', async () => {
  database.roundTripCount = 0;
  const { results } = await lookupToken(database, 'yeux');
  expect(results).toMatchObject([{ matchedForm: 'yeux', kind: 'word', geoPlace: null }]);
  expect(database.roundTripCount).toBe(1);
});

it('offers suggestions for a word without an entry', async () => {
  const { results, suggestions } = await lookupToken(database, 'l’hopitale');
  expect(results).toEqual([]);
  expect(formatRows(suggestions)[0]).toBe('hôpital');
});

it.each(['', '…', 'a'.repeat(10_000)])(
  'finds nothing for a token that is no word (%#)',
  async (token) => {
    expect(await lookupToken(database, token)).toEqual({ results: [], suggestions: [] });
  },
);

it.each([
  ['Paris', 'Paris'],
  ['Meuble', 'meuble'],
])(
  'opens first for the capitalized %j, with a more frequent common word: %s',
  async (token, expected) => {
    const homographs = createSearchDatabase([
      defineEntry('Paris', 'properNoun', 3.2),
      defineEntry('pari', 'noun', 4.8, { paris: 4.6 }),
      defineEntry('Meuble', 'properNoun', 3.2),
      defineEntry('meuble', 'noun', 4.6),
    ]);
    expect((await lookupToken(homographs, token)).results[0]?.lemma).toBe(expected);
  },
);
