import { formatSenseHeading } from '../headings';

const CLAUSE = 'Meuble formé d’un plateau horizontal posé sur un ou plusieurs pieds';

test('a short definition only loses its period', () => {
  expect(formatSenseHeading(`${CLAUSE}.`)).toBe(CLAUSE);
});

test('a long definition is cut at a clause boundary', () => {
  expect(
    formatSenseHeading(
      `${CLAUSE}, sur lequel on pose des objets et autour duquel on prend ses repas.`,
    ),
  ).toBe(`${CLAUSE}…`);
});

test('a parenthesis is never left open', () => {
  expect(
    formatSenseHeading(
      `${CLAUSE} (de bois, de métal, de verre ou de toute autre matière assez rigide).`,
    ),
  ).toBe(`${CLAUSE}…`);
});
