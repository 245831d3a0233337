import {
  createEditedEntry,
  createReading,
  createRecord,
  loadFixtureLexicon,
} from '../../__tests__/lexiconFixtures';
import { createSection, createSense, listSenses } from '../sections';
import type { LexiconEntry } from '../types';

function listDefinitions(entry?: LexiconEntry) {
  return entry && listSenses(entry).map(({ definition }) => definition);
}

function loadRecords(...motJuste: object[]) {
  return loadFixtureLexicon({ motJuste });
}

describe('merging', () => {
  test('makes one entry for each gender', () => {
    const lexicon = loadRecords(
      createRecord('livre', [
        createReading('nom masculin', ['Ouvrage.']),
        createReading('nom féminin', ['Poids.']),
      ]),
    );
    expect(lexicon.entries.map(({ category }) => category).sort()).toEqual([
      'nom féminin',
      'nom masculin',
    ]);
  });

  test('gives each homonym a section with its etymology', () => {
    const readings = [
      createReading('verbe', ['Planer.'], { e: 0 }),
      createReading('verbe', ['Dérober.'], { e: 1 }),
    ];
    const { entries } = loadRecords(
      createRecord('voler', readings, { et: [['Du latin.'], ['Du précédent.']] }),
    );
    expect(entries.map((entry) => entry.sections.map(({ etymologies }) => etymologies))).toEqual([
      [['Du latin.'], ['Du précédent.']],
    ]);
  });

  test('puts current senses before archaic ones', () => {
    const { entries } = loadRecords(
      createRecord('ordinateur', [
        createReading('nom masculin', [{ d: 'Prélat.', r: ['désuet'] }, 'Machine.']),
      ]),
    );
    expect(listDefinitions(entries[0])).toEqual(['Machine.', 'Prélat.']);
  });

  test('files pronominal senses under the bare infinitive', () => {
    const { entries } = loadRecords(
      createRecord('se tromper', [createReading('verbe', ['Errer.'])]),
      createRecord('tromper', [createReading('verbe', ['Duper.'])]),
    );
    expect(entries.map((entry) => entry.sections.map(({ category }) => category))).toEqual([
      ['verbe', 'verbe pronominal'],
    ]);
  });

  test('takes only the new links of a second extract', () => {
    const { entries } = loadFixtureLexicon({
      motJuste: [
        createRecord('beau', [createReading('adjectif', ['Plaisant.'], { syn: [['joli']] })]),
      ],
      synonyma: [
        {
          w: 'beau',
          entries: [
            {
              p: 'Adjectif',
              senses: [{ g: 'Plaisant.' }],
              syn: [{ w: 'joli' }, { w: 'chouette', s: '(1)', t: ['familiar'] }],
            },
          ],
        },
      ],
    });
    expect(listDefinitions(entries[0])).toEqual(['Plaisant.']);
    expect(entries[0]?.sections[0]?.synonyms).toMatchObject([
      { word: 'joli' },
      { word: 'chouette', labels: ['familier'], senses: [{ definition: 'Plaisant.' }] },
    ]);
  });

  test('splits a verb that has two conjugations', () => {
    const { entries } = loadRecords(
      createRecord('ressortir', [
        createReading('verbe', ['Sortir encore.', 'Être du ressort de.']),
      ]),
    );
    expect(listDefinitions(entries.find((entry) => entry.forms.has('ressortissons')))).toEqual([
      'Être du ressort de.',
    ]);
    expect(listDefinitions(entries.find((entry) => entry.forms.has('ressortons')))).toEqual([
      'Sortir encore.',
    ]);
  });

  test('makes an expression an entry', () => {
    const { entries } = loadRecords(
      createRecord('perdre pied', [createReading('locution verbale', ['Couler.'])]),
    );
    expect(entries).toMatchObject([
      { kind: 'expression', category: 'locution verbale', verbProfile: null },
    ]);
  });

  test('skips the readings of old slang lists', () => {
    expect(
      loadRecords(createRecord('abadie', [createReading('nom féminin', ['Foule.'], { o: 'list' })]))
        .entries,
    ).toEqual([]);
  });
});

describe('spellings', () => {
  test.each([
    ['a variant', createReading('nom masculin', ['Variante orthographique de oignon.'])],
    [
      'a 1990 spelling',
      createReading('nom masculin', ['Bulbe.'], { f: [['oignon', 'orthographe traditionnelle']] }),
    ],
  ])('turns %s into a form', (_name, reading) => {
    const lexicon = loadRecords(
      createRecord('ognon', [reading]),
      createRecord('oignon', [createReading('nom masculin', ['Plante.'])]),
    );
    expect(lexicon.entries).toHaveLength(1);
    expect(lexicon.findByForm('ognon')).toMatchObject([
      { lemma: 'oignon', shortDefinition: 'Plante.' },
    ]);
  });

  test('does not take a counterpart for an inflection', () => {
    const { entries } = loadRecords(
      createRecord('homme', [
        createReading('nom masculin', ['Humain.'], {
          f: [
            ['hommes', 'pluriel'],
            ['femme', 'féminin'],
          ],
        }),
      ]),
    );
    expect([...entries[0]!.forms.keys()]).toEqual(['homme', 'hommes']);
  });

  test('inflects an adjective that no lexicon lists', () => {
    const { entries } = loadRecords(
      createRecord('lutrinal', [createReading('adjectif', ['Du pupitre.'])]),
    );
    expect([...entries[0]!.forms.keys()]).toEqual([
      'lutrinal',
      'lutrinaux',
      'lutrinale',
      'lutrinales',
    ]);
  });

  test('resolves a pronominal link', () => {
    const lexicon = loadRecords(createRecord('évanouir', [createReading('verbe', ['Défaillir.'])]));
    expect(lexicon.findLinkTarget("s'évanouir")?.lemma).toBe('évanouir');
  });
});

describe('edited entries', () => {
  const edited = [createEditedEntry('erreur', 'n.f.')];
  const motJuste = [createRecord('erreur', [createReading('nom féminin', ['Fausse doctrine.'])])];

  test('come before the source', () => {
    const { entries } = loadFixtureLexicon({ edited, motJuste });
    expect(listDefinitions(entries[0])).toEqual(['Sens rédigé.', 'Fausse doctrine.']);
    expect(entries[0]?.shortDefinition).toBe('Sens rédigé.');
  });

  test('have the same id with and without the sources', () => {
    const ids = [{ edited }, { motJuste }, { edited, motJuste }].flatMap((fixture) =>
      loadFixtureLexicon(fixture).entries.map(({ id }) => id),
    );
    expect(ids).toEqual(Array(3).fill(ids[0]));
  });

  test('replace the wrong function words', () => {
    const { entries } = loadFixtureLexicon({
      edited: [createEditedEntry('au', 'art.')],
      motJuste: [createRecord('au', [createReading('nom masculin', ['Langue papoue.'])])],
    });
    expect(entries.map(({ category }) => category)).toEqual(['article']);
  });

  test('are reported when written twice', () => {
    const reportDefect = jest.fn();
    loadFixtureLexicon({ edited: [...edited, ...edited], reportDefect });
    expect(reportDefect).toHaveBeenCalledWith(
      'entries/a.yaml: "erreur" is already defined in entries/a.yaml',
    );
  });

  test.each([
    { category: 'nom' },
    { sense: [] },
    { senses: [] },
    { analogies: { sortes: ['bourde (bof)'] } },
  ])('fail on %j, naming the file and the lemma', (fields) => {
    expect(() =>
      loadFixtureLexicon({ edited: [createEditedEntry('erreur', 'n.f.', fields)] }),
    ).toThrow('entries/a.yaml: "erreur"');
  });
});

describe('offensive senses', () => {
  const insult = { d: 'Sot.', r: ['injurieux'] };

  test('flag an entry that starts with one', () => {
    expect(
      loadRecords(createRecord('cloche', [createReading('nom féminin', [insult])])).entries[0]
        ?.isOffensive,
    ).toBe(true);
  });

  test('do not flag a neutral word', () => {
    const { entries } = loadRecords(
      createRecord('cloche', [createReading('nom féminin', ['Instrument.', insult])]),
    );
    expect(entries).toMatchObject([
      {
        isOffensive: false,
        sections: [{ senses: [{ isOffensive: false }, { isOffensive: true }] }],
      },
    ]);
  });
});

describe('proper nouns', () => {
  const createCity = (qualifier: string) => ({
    lemma: 'Valence',
    qualifier,
    kind: 'city' as const,
    frequency: 3,
    forms: [],
    ipa: null,
    geoPlace: null,
    encyclopediaTitle: null,
    sections: [createSection('lutrin', 'nom propre', [createSense('Ville.')])],
  });

  test('are told apart by their qualifier', () => {
    const lexicon = loadFixtureLexicon({
      providers: [() => [createCity('France'), createCity('Espagne')]],
    });
    expect(lexicon.findByLemma('Valence', 'properNoun')).toHaveLength(2);
  });

  test('fail the build on an id collision', () => {
    expect(() =>
      loadFixtureLexicon({ providers: [() => [createCity('France'), createCity('France')]] }),
    ).toThrow('Id collision');
  });
});
