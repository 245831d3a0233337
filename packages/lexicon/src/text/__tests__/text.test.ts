import { applyFrenchTypography, compactText, getAnagramKey, normalizeText, tokenizeText } from '..';

test.each([
  ['CŒUR', 'coeur'],
  ['tænia', 'taenia'],
  ['e\u0301cole', 'ecole'],
  ["  d'accord\u00a0", 'd’accord'],
  ['porte\u2011monnaie', 'porte-monnaie'],
  ['ta\u00adble', 'table'],
])('normalizeText(%j) is %j', (input, expected) => {
  expect(normalizeText(input)).toBe(expected);
});

test('compactText drops separators', () => {
  expect(compactText('Aujourd’hui, peut-être')).toBe('aujourdhuipeutetre');
});

test('anagrams share a key whatever their accents', () => {
  expect(getAnagramKey('génie')).toBe(getAnagramKey('neige'));
});

test('tokenizeText keeps elisions and compounds whole', () => {
  const words = tokenizeText('« L’homme », pense-t-il.').filter((token) => token.isWord);
  expect(words.map((word) => word.text)).toEqual(['L’homme', 'pense-t-il']);
});

test('tokenizeText loses no character', () => {
  const text = ' 1 000 chevaux - ou l’un d’eux ! ';
  expect(tokenizeText(text).reduce((joined, token) => joined + token.text, '')).toBe(text);
});

test.each([
  ["l'eau : «claire»", 'l’eau\u00a0: «\u00a0claire\u00a0»'],
  ['Quoi? 1 000...', 'Quoi\u00a0? 1\u00a0000…'],
  ['à 14:02', 'à 14:02'],
])('applyFrenchTypography(%j) is %j', (input, expected) => {
  expect(applyFrenchTypography(input)).toBe(expected);
});
