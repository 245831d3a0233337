import { isDeletingSwipe } from '../rowSwipe';

test.each([
  ['a long drag deletes', -150, 0, true],
  ['a short drag does not', -70, 0, false],
  ['a short fling deletes', -70, -900, true],
  ['a twitch does not', -20, -3000, false],
  ['a long drag flung back does not', -150, 900, false],
])('%s', (_name, translationX, velocityX, expectedResult) => {
  expect(isDeletingSwipe(translationX, velocityX)).toBe(expectedResult);
});
