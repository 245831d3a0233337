import {
  createEditedEntry,
  createReading,
  createRecord,
  loadFixtureLexicon,
} from '../../__tests__/lexiconFixtures';
import { createProperNoun } from '../../proper-nouns/createProperNoun';
import { listSenses } from '../sections';

test.each([
  ['Signe en forme d’étoile.', 'nom masculin'],
  ['Personne qui annote.', 'nom masculin et féminin'],
])('gives a noun of both genders defined as %j the category %s', (definition, expected) => {
  const { entries } = loadFixtureLexicon({
    motJuste: [
      createRecord('astérisque', [
        createReading('nom masculin et féminin', [definition], { g: 'mf' }),
      ]),
    ],
    lemmaRecords: ['astérisque/S.()\tpo:nom\tis:mas\tfq:5'],
  });
  expect(entries.map(({ category }) => category)).toEqual([expected]);
});

test.each(['Variante orthographique de radio-actif.', 'Qui émet un rayonnement.'])(
  'keeps as the lemma the usual spelling, defined as %j',
  (definition) => {
    const lexicon = loadFixtureLexicon({
      motJuste: [
        createRecord('radio-actif', [createReading('adjectif', ['Qui émet un rayonnement.'])]),
        createRecord('radioactif', [createReading('adjectif', [definition])]),
      ],
      lemmaRecords: ['radioactif/F+()\tpo:adj\tfq:6'],
    });
    expect(lexicon.findByForm('radio-actif').map(({ lemma }) => lemma)).toEqual(['radioactif']);
  },
);

test('reads a pronunciation that follows a note on the initial h', () => {
  const reading = createReading('nom féminin', ['Durée.'], { api: '^((h muet))\\œʁ' });
  const { entries } = loadFixtureLexicon({ motJuste: [createRecord('heure', [reading])] });
  expect(entries[0]?.ipa).toBe('œʁ');
});

test('gives an edited entry the pronunciation of its homograph', () => {
  const { entries } = loadFixtureLexicon({
    edited: [createEditedEntry('au', 'art.')],
    motJuste: [createRecord('au', [createReading('nom masculin', ['Langue.'], { api: 'o' })])],
  });
  expect(entries).toMatchObject([{ category: 'article', ipa: 'o' }]);
});

test('joins the items of a list in an etymology', () => {
  const et = [['De deux verbes :', 'le latin ire ;', 'et le latin vadere.']];
  const { entries } = loadFixtureLexicon({
    motJuste: [createRecord('aller', [createReading('verbe', ['Marcher.'], { e: 0 })], { et })],
  });
  expect(entries[0]?.sections[0]?.etymologies).toEqual([
    'De deux verbes\u00a0: le latin ire\u00a0; et le latin vadere.',
  ]);
});

test.each([
  ['case', [['Une case de merde.'], ['Une case vide.']], ['Une case vide.']],
  [
    'sauvage',
    [['Un sauvage vint.', null, 'Anne Roy, Le Soir'], ['Vivre en sauvage.']],
    ['Vivre en sauvage.'],
  ],
])('drops the examples of %s that may offend', (lemma, x, expected) => {
  const { entries } = loadFixtureLexicon({
    motJuste: [createRecord(lemma, [createReading('nom masculin', [{ d: 'Sens neutre.', x }])])],
  });
  const examples = entries.flatMap(listSenses).flatMap((sense) => sense.examples);
  expect(examples.map(({ text }) => text)).toEqual(expected);
});

test('does not credit a capitalized noun with the occurrences of a first name', () => {
  const { entries } = loadFixtureLexicon({
    motJuste: ['Robert', 'Français'].map((lemma) =>
      createRecord(lemma, [createReading('nom masculin', ['Sens.'])]),
    ),
    corpus: 'Il voit Robert, puis Robert, et un Français. '.repeat(50),
  });
  expect(entries.map(({ lemma }) => lemma)).toEqual(['Français', 'Robert']);
});

test('ranks a well-known name before the noun of the same spelling', () => {
  const country = createProperNoun({
    source: 'lutrin',
    lemma: 'Suisse',
    kind: 'country',
    definition: 'État.',
    frequency: 3.3,
  });
  const { entries } = loadFixtureLexicon({
    motJuste: [createRecord('Suisse', [createReading('nom masculin', ['Habitant.'])])],
    corpus: 'Il parle au Suisse. '.repeat(50),
    providers: [() => [country]],
  });
  expect(entries.map(({ category }) => category)).toEqual(['nom propre', 'nom masculin']);
});

test('does not take a 1990 spelling for the usual one', () => {
  const { entries } = loadFixtureLexicon({
    motJuste: ['quote-part', 'quotepart'].map((lemma) =>
      createRecord(lemma, [createReading('nom féminin', ['Part.'])]),
    ),
    lemmaRecords: ['quotepart/S.()\tpo:nom\tis:fem\tdi:R\tfq:5'],
  });
  expect(entries.map(({ lemma }) => lemma)).toEqual(['quote-part']);
});
