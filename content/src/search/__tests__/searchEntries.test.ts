import { searchEntries } from '@lutrin/lexicon';
import { createSearchDatabase, defineEntry, formatRows, FRENCH_ENTRIES } from './searchFixture';

const database = createSearchDatabase(FRENCH_ENTRIES);

async function listResults(query: string) {
  return formatRows((await searchEntries(database, query)).results);
}

describe('a word', () => {
  it('lists the exact lemma, then inflected forms, then completions by frequency', async () => {
    expect(await listResults('table')).toEqual([
      'table',
      'table → tabler',
      'tableau',
      'tablette',
      'table ronde',
    ]);
  });

  it('puts a lemma before a more frequent inflected form', async () => {
    expect(await listResults('est')).toEqual(['est', 'est → être']);
  });

  it.each(['table ', '  table', 'table\u00a0', '« table »,', 'TABLE'])(
    'answers %j as it answers "table"',
    async (query) => {
      expect(await searchEntries(database, query)).toEqual(await searchEntries(database, 'table'));
    },
  );

  it.each([
    ['coeur', 'cœur'],
    ['CŒUR', 'cœur'],
    ['Cœur', 'cœur'],
    ['moelleux', 'moelleux'],
    ['e\u0301cole', 'école'],
    ["d'accord", 'd’accord'],
    ['d’accord', 'd’accord'],
    ["aujourd'hui", 'aujourd’hui'],
    ['aujourd’hui', 'aujourd’hui'],
    ['porte monnaie', 'porte-monnaie'],
    ['portemonnaie', 'porte-monnaie'],
    ['taenia', 'tænia'],
    ['ognon', 'ognon → oignon'],
    ['oignon', 'oignon'],
    ['nénufar', 'nénufar → nénuphar'],
    ['connaitre', 'connaitre → connaître'],
    ['connaître', 'connaître'],
    ['forclos', 'forclos → forclore'],
  ])('lists first for %j: %s', async (query, expected) => {
    expect((await listResults(query))[0]).toBe(expected);
  });

  it.each([
    ['Amour', ['amour', 'Amour']],
    ['pêche', ['pêche', 'péché']],
    ['péché', ['péché', 'pêche']],
    ['peche', ['pêche', 'péché']],
    ['suis', ['suis → être', 'suis → suivre']],
    ['venait', ['venait → venir', 'venait → vener']],
    ['minutes', ['minutes → minute', 'minutes → minuter']],
    ['paris', ['Paris', 'paris → pari']],
  ])('orders the homographs of %j', async (query, expected) => {
    expect(await listResults(query)).toEqual(expected);
  });

  it('keeps the 50 most frequent completions', async () => {
    const entries = Array.from({ length: 60 }, (_, index) =>
      defineEntry(`mot${index}`, 'noun', index / 10),
    );
    const { results } = await searchEntries(createSearchDatabase(entries), 'mo');
    expect(formatRows(results)).toEqual(
      entries
        .map(({ lemma }) => lemma)
        .slice(10)
        .reverse(),
    );
  });

  it('finds an offensive word that is typed', async () => {
    expect(await listResults('connard')).toEqual(['connard']);
  });
});

describe('several words', () => {
  it.each([
    ['perdre pied', 'perdre pied'],
    ['perdu pied', 'perdre pied'],
    ['je perds pied', 'perdre pied'],
    ['perdre p', 'perdre pied'],
    ['perdu pi', 'perdre pied'],
    ['de terre', 'pomme de terre'],
    ['s’évanouir', 'évanouir'],
    ["s'évanouir", 'évanouir'],
    ['la porte', 'porte'],
    ['il porte', 'porte → porter'],
  ])('lists first for %j: %s', async (query, expected) => {
    expect((await listResults(query))[0]).toBe(expected);
  });

  it('puts the verb first after a reflexive pronoun', async () => {
    const { results } = await searchEntries(database, 'se souvenir');
    expect(results[0]).toMatchObject({ lemma: 'souvenir', category: 'verbe' });
  });

  it('looks up the first word when no expression matches', async () => {
    expect(await listResults('table zzz')).toEqual(['table', 'table → tabler']);
  });

  it('skips an article before the first word', async () => {
    expect((await listResults('la table zzz'))[0]).toBe('table');
  });

  it('leaves out the first word when an expression matches', async () => {
    expect(await listResults('perdu pied')).not.toContain('perdu → perdre');
  });
});

describe('wildcards', () => {
  it.each([
    ['lum*', ['lumière', 'lumineux']],
    ['LUMIÈ*', ['lumière']],
    ['lumière*', ['lumière']],
    ['*lum*', ['lumière', 'allumer', 'lumineux']],
    ['*reur', ['erreur', 'terreur']],
    ['?able', ['table', 'câble']],
    ['table?', ['tabler']],
    ['c*r', ['cœur']],
    ['porte-*', ['porte-monnaie']],
    ['porte?monnaie', []],
    ['lumière *', ['lumière noire']],
    ['*r*r*r', ['erreur', 'terreur']],
    ['*t*r*e*', ['être', 'connaître', 'terreur', 'orthographe']],
    ['*r*t*r*e*', ['orthographe']],
    ['?????*reur', []],
    ['???*reur', ['terreur']],
    ['[a-z]*', []],
    ['t_b%*', []],
    ['a*a*a*a*a*a*a*a*b', []],
  ])('matches %j', async (query, expected) => {
    expect(await listResults(query)).toEqual(expected);
  });

  it.each(['*', '??', '* ?'])('rejects %j, which has no letter', async (query) => {
    expect(await searchEntries(database, query)).toEqual({
      results: [],
      suggestions: [],
      error: 'wildcardOnly',
    });
  });

  it('keeps 200 results', async () => {
    const entries = Array.from({ length: 210 }, (_, index) =>
      defineEntry(`mot${index}`, 'noun', 3),
    );
    expect((await searchEntries(createSearchDatabase(entries), '*ot*')).results).toHaveLength(200);
  });
});

describe('unusual input', () => {
  it.each([
    '',
    '  ',
    '%',
    '_',
    '[a',
    '"',
    "';--",
    '😀',
    'x" OR "y',
    'NEAR(x y)',
    '漢字 か',
    'ß\u0000',
  ])('treats %j as plain text', async (query) => {
    expect(await searchEntries(database, query)).toMatchObject({ results: [], error: null });
  });

  it('refuses 10,000 characters without a round trip', async () => {
    database.roundTripCount = 0;
    expect((await searchEntries(database, 'a'.repeat(10_000))).error).toBe('queryTooLong');
    expect(database.roundTripCount).toBe(0);
  });
});

it.each([
  ['table', 1],
  ['lum*', 1],
  ['erruers', 3],
  ['perdu pied', 2],
])('answers %j in %i round trips', async (query, expected) => {
  database.roundTripCount = 0;
  await searchEntries(database, query);
  expect(database.roundTripCount).toBe(expected);
});

it('puts a famous surname before a rarer noun of the same spelling', async () => {
  const homographs = createSearchDatabase([
    defineEntry('Victor Hugo', 'properNoun', 3.9, { Hugo: 3.9 }),
    defineEntry('Hugo', 'noun', 2),
  ]);
  const { results } = await searchEntries(homographs, 'Hugo');
  expect(formatRows(results)).toEqual(['Hugo → Victor Hugo', 'Hugo']);
});
