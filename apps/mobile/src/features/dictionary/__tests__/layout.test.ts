import { createConnectors } from '../views/familyConnectors';
import { createSenseSections } from '../views/senseNumbering';

test('connectors continue a line down to the last sibling', () => {
  expect(createConnectors([0, 1, 2, 2, 1, 2])).toEqual([
    [],
    ['branch'],
    ['pass', 'branch'],
    ['pass', 'last'],
    ['last'],
    ['none', 'last'],
  ]);
});

test('senses take numbers, sub-senses take letters, and each section starts again', () => {
  const senses = [
    [1, 0],
    [1, 1],
    [1, 1],
    [1, 0],
    [1, 1],
    [2, 0],
  ].map(([section, depth]) => ({
    section: section!,
    depth: depth!,
    sectionTitle: null,
    definition: '',
    labels: [],
    isOffensive: false,
    examples: [],
  }));
  const markers = createSenseSections(senses).map((section) =>
    section.senses.map(({ marker }) => marker),
  );
  expect(markers).toEqual([['1', 'a', 'b', '2', 'a'], ['1']]);
});
