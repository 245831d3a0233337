import { formatGenitive, formatOrigin, removeArticle } from '../grammar';

test.each([
  ['le Japon', 'du Japon'],
  ['les Pays-Bas', 'des Pays-Bas'],
  ['la France', 'de la France'],
  ["l'Iran", "de l'Iran"],
  ['Cuba', 'de Cuba'],
  ['Oman', 'd’Oman'],
  ['Haïti', 'd’Haïti'],
  ['Hong Kong', 'de Hong Kong'],
])('the genitive of "%s" is "%s"', (name, expected) => {
  expect(formatGenitive(name)).toBe(expected);
});

test.each([
  ['la France', 'de France'],
  ["l'Italie", 'd’Italie'],
  ['le Japon', 'du Japon'],
  ['la Barbade', 'de la Barbade'],
])('a city of "%s" is "%s"', (name, expected) => {
  expect(formatOrigin(name)).toBe(expected);
});

test('a capitalized article is part of the name', () => {
  expect(['le Japon', 'Le Havre'].map(removeArticle)).toEqual(['Japon', 'Le Havre']);
});
