import { cleanDefinition, cleanExample, cleanNote, dropTruncatedSentence } from '../cleanProse';
import { selectEtymologies } from '../etymologies';
import { createLabelCleaner, translateTags } from '../labels';

test.each([
  ['Couleur verte. #568203', 'Couleur verte.'],
  ['Plante des prés ^([1]).', 'Plante des prés.'],
  ["ou Mettre à l'abri; cacher", 'Mettre à l’abri\u00a0; cacher.'],
  ['Effort vain. → voir avoir beau', 'Effort vain. Voir avoir beau.'],
  ['Voiture de 1^(ère) classe.', 'Voiture de 1ʳᵉ classe.'],
  ['Le son \\e\\.', 'Le son [e].'],
  ['Définition manquante ou à compléter.', null],
  ['Sorte de {{lien}}.', null],
  ['…', null],
])('cleans the definition %j', (rawText, expected) => {
  expect(cleanDefinition(rawText)).toBe(expected);
});

test('keeps the highlight on its word when cleaning moves it', () => {
  const [example] = cleanExample('Un mot... «un mot»', [14, 17]);
  expect(example).toMatchObject({ text: 'Un mot… «\u00a0un mot\u00a0»', highlight: [13, 16] });
});

test('drops a note that announces a missing list', () => {
  expect(cleanNote('Il se construit ainsi :')).toBeNull();
});

test('drops the sentence that a source cut off', () => {
  expect(dropTruncatedSentence('Du latin porcus. Cette origine semble êt…')).toBe(
    'Du latin porcus.',
  );
});

describe('etymologies', () => {
  test('go to the category that they name', () => {
    expect(
      selectEtymologies(['(Verbe) Du latin.', '(Nom commun) Du verbe.'], 'noun', 1, false),
    ).toEqual(['Du verbe.']);
  });

  test('are dropped when they are only a cross-reference', () => {
    expect(selectEtymologies(['→ voir de et surcroît'], 'adverb', 1, false)).toEqual([]);
  });

  test.each([
    ['Composé de action et de grâce.', 'Composé d’action et de grâce.'],
    ['Dérivé daiguiser.', 'Dérivé d’aiguiser.'],
    ['Dérivé du latin.', 'Dérivé du latin.'],
  ])('get their elisions in %j', (rawText, expected) => {
    expect(selectEtymologies([rawText], 'noun', 1, false)).toEqual([expected]);
  });
});

describe('labels', () => {
  test('are translated or dropped when English', () => {
    expect(translateTags(['dated', 'alt-of', 'Anglicism', 'Québec'])).toEqual([
      'vieilli',
      'anglicisme',
      'Québec',
    ]);
  });

  test('keep a capital only in proper names', () => {
    const cleanLabels = createLabelCleaner(new Set(['justice', 'suisse', 'jeu']));
    expect(cleanLabels(['Justice', 'Suisse', 'Jeux vidéo', 'Acadie', '1, 2'])).toEqual([
      'justice',
      'Suisse',
      'jeux vidéo',
      'Acadie',
    ]);
  });
});
