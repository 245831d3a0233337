import { createEntry, type EntryFixture } from '../../__tests__/stageContext';
import { Lexicon } from '../../lexicon/Lexicon';
import { createSection, createSense } from '../../lexicon/sections';
import { belongsToPool } from '../pools';
import { findQuestionDefinition } from '../questions';

const FAIR_DEFINITION = 'Meuble à plan incliné qui porte un livre ouvert.';

function createWord(
  definition: string,
  fixture: Partial<EntryFixture> = {},
  labels: string[] = [],
) {
  const examples = [{ text: 'Un exemple.', highlight: null, reference: 'Auteur, Ouvrage' }];
  const section = {
    ...createSection('mot-juste', 'nom', [{ ...createSense(definition), labels, examples }]),
    etymologies: ['Du latin lectrum.'],
  };
  return createEntry({
    lemma: 'lutrin',
    shortDefinition: definition,
    sections: [section],
    ...fixture,
  });
}

function findDefinition(definition: string, familyKeys = new Map()) {
  const entry = createWord(definition);
  return findQuestionDefinition(
    entry,
    new Lexicon([entry, createEntry({ lemma: 'livre' }, 2)]),
    familyKeys,
  );
}

test('a self-contained definition makes a question', () => {
  expect(findDefinition(FAIR_DEFINITION)).toBe(FAIR_DEFINITION);
});

test.each([
  ['contains the answer', 'Meuble dont les lutrins d’église sont un exemple.'],
  ['is a cross-reference', 'Synonyme ancien de pupitre, dans une église de campagne.'],
  ['is abstract', 'Qualité de ce qui est posé sur un plan incliné.'],
])('a definition that %s makes no question', (_name, definition) => {
  expect(findDefinition(definition)).toBeNull();
});

test('a definition that names a word of the family makes no question', () => {
  expect(
    findDefinition(
      FAIR_DEFINITION,
      new Map([
        [1, 7],
        [2, 7],
      ]),
    ),
  ).toBeNull();
});

test('a rare word with its own history is a find', () => {
  expect(belongsToPool('rare', createWord(FAIR_DEFINITION, { frequency: 2.5 }))).toBe(true);
});

test.each([
  ['a demonym', createWord('Habitant de Paris.', { frequency: 2.5 })],
  ['a chemical name', createWord(FAIR_DEFINITION, { frequency: 2.5 }, ['chimie'])],
  ['an offensive word', createWord(FAIR_DEFINITION, { frequency: 2.5, isOffensive: true })],
])('%s is not a find', (_name, entry) => {
  expect(belongsToPool('rare', entry)).toBe(false);
});

test('a function word is not among the common words', () => {
  expect(
    belongsToPool(
      'common',
      createWord(FAIR_DEFINITION, { partOfSpeech: 'preposition', frequency: 6 }),
    ),
  ).toBe(false);
});
