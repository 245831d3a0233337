import { searchByMeaning } from '@lutrin/lexicon';
import { createSearchDatabase, defineNoun, formatRows } from './searchFixture';

const database = createSearchDatabase([
  defineNoun('arachnophobie', 1.5, ['Peur maladive de l’araignée.']),
  defineNoun('phobie', 3, [
    'Crainte irraisonnée que rien ne calme, telle que la peur du vide, de la foule ou des araignées.',
  ]),
  defineNoun('frayeur', 4, ['Peur vive.']),
  defineNoun('philatéliste', 2, ['Personne qui collectionne les timbres.']),
  defineNoun('poulain', 3.5, ['Débutant que l’on protège.', 'Petit du cheval.', 'Petit cheval.']),
  { ...defineNoun('trouillard', 3, ['Qui a peur des araignées.']), isOffensive: true },
]);

async function listLemmas(query: string) {
  return formatRows(await searchByMeaning(database, query));
}

it('lists the closest definition first, and no offensive word', async () => {
  expect(await listLemmas('peur des araignées')).toEqual(['arachnophobie', 'phobie']);
});

it.each([
  ['PEUR DES ARAIGNEES', 'arachnophobie'],
  ['collectionneur de timbre', 'philatéliste'],
  ['petits des chevaux', 'poulain'],
  ['"peur" (araignées)^', 'arachnophobie'],
])('lists first for %j: %s', async (query, expected) => {
  expect((await listLemmas(query))[0]).toBe(expected);
});

it('tolerates one absent word in a longer description', async () => {
  expect(await listLemmas('peur panique des araignées')).toEqual(['arachnophobie', 'phobie']);
});

it('runs the strict and the relaxed query in one round trip', async () => {
  database.roundTripCount = 0;
  await listLemmas('peur panique des araignées');
  expect(database.roundTripCount).toBe(1);
});

it('lists a lemma once, with the definition that matched', async () => {
  expect(await searchByMeaning(database, 'petit du cheval')).toMatchObject([
    { lemma: 'poulain', definition: expect.stringContaining('cheval') },
  ]);
});

it.each(['peur', 'peur ', 'la peur', 'porte-monnaie', 'peur des ara*', 'peur vive '.repeat(1000)])(
  'makes no round trip for a query that is no description (%#)',
  async (query) => {
    database.roundTripCount = 0;
    expect(await listLemmas(query)).toEqual([]);
    expect(database.roundTripCount).toBe(0);
  },
);
