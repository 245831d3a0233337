import { parseReference } from '../references';

test.each([
  ['Jeanne de Roy, La Rive, Éditions du Port, 1928, page 11', 'Jeanne de Roy', 'La Rive'],
  ['Paul Marin, « Sel, vent et marée », Revue du…', 'Paul Marin', 'Sel, vent et marée'],
  ['Paul Marin, Le sel, le vent et la mer, 2001', 'Paul Marin', 'Le sel, le vent et la mer'],
  ['Paul Marin, Le Sel : histoire d’une denrée au…', 'Paul Marin', 'Le Sel'],
  ['Balzac, Eugénie Grandet, 1834', 'Honoré de Balzac', 'Eugénie Grandet'],
])('parses %s', (reference, author, work) => {
  expect(parseReference(reference)).toEqual({ author, work });
});

test.each([
  ['a truncated title', 'Paul Marin, Histoire du sel et des…'],
  ['a periodical', 'Le Matin, Nouvelles du port, 1902'],
  ['an initial for a first name', 'P. Marin, Le Sel, 1902'],
  ['no work', 'Paul Marin, 1902'],
  ['a coauthor where the title should be', 'Paul Marin, Anne Roy, Le Sel, 2001'],
])('rejects %s', (_, reference) => {
  expect(parseReference(reference)).toBeNull();
});
