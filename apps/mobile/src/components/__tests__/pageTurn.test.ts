import { getDragPosition, getTargetIndex } from '../pageTurn';

test.each([
  ['a long drag to the left turns forward', 2, -0.5, 0, 3],
  ['a long drag to the right turns back', 2, 0.5, 0, 1],
  ['a short drag stays', 2, -0.1, 0, 2],
  ['a short fling turns', 2, -0.1, -3, 3],
  ['a drag flung back stays', 2, -0.4, 6, 2],
  ['the last page stays', 4, -0.9, 0, 4],
  ['the first page stays', 0, 0.9, 0, 0],
])('%s', (_name, index, draggedFraction, fractionPerSecond, expectedIndex) => {
  expect(getTargetIndex(index, 5, draggedFraction, fractionPerSecond)).toBe(expectedIndex);
});

test('the page follows the finger', () => {
  expect(getDragPosition(1, 5, -0.25)).toBe(1.25);
});

test('the last page resists', () => {
  expect(getDragPosition(4, 5, -1)).toBeLessThan(4.1);
});
