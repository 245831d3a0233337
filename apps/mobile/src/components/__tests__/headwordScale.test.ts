import { getHeadwordScale } from '../headwordScale';

test('a short word keeps its size', () => {
  expect(getHeadwordScale('table', 46, 335)).toBe(1);
});

test('a long word shrinks as far as it must', () => {
  expect(getHeadwordScale('anticonstitutionnellement', 46, 335)).toBeLessThan(0.55);
});

test('a long phrase wraps before it becomes small', () => {
  expect(getHeadwordScale('qui veut voyager loin ménage sa monture', 46, 335)).toBeGreaterThan(0.6);
});
