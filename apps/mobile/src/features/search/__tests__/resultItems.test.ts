import { createResultItems, findMatchRange } from '../resultItems';

const createRows = (...ids: number[]) =>
  ids.map((id) => ({ id, lemma: '', category: '', matchedForm: null, definition: '' }));
const describeItems = (items: ReturnType<typeof createResultItems>) =>
  items.map((item) => (item.type === 'label' ? item.section : item.row.id));

test.each([
  ['école', 'ECO', [0, 3]],
  ['cœur', 'coeu', [0, 3]],
  ['lumière', '*iere', [3, 7]],
  ['perdre pied', 'perdre p', [0, 8]],
  ['table', 'chaise', null],
  ['table', '', null],
])('findMatchRange(%j, %j)', (text, query, expected) => {
  expect(findMatchRange(text, query)).toEqual(expected);
});

test('suggestions stay visible above a long list of results', () => {
  const response = {
    results: createRows(1, 2, 3, 4, 5, 6),
    suggestions: createRows(9),
    error: null,
  };
  expect(describeItems(createResultItems(response, []))).toEqual([
    1,
    2,
    3,
    4,
    5,
    'suggestions',
    9,
    'results',
    6,
  ]);
});

test('a result is not repeated among the meanings', () => {
  const response = { results: createRows(1), suggestions: [], error: null };
  expect(describeItems(createResultItems(response, createRows(1, 2)))).toEqual([1, 'meanings', 2]);
});
