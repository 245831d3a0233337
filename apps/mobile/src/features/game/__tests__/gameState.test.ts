import { createGameState, gameReducer, getScore, type GameAction } from '../gameState';

const QUESTION = {
  id: 1,
  answer: 'lumière',
  category: 'nom féminin',
  definition: '',
  synonyms: ['clarté'],
};
const HINT: GameAction = { type: 'hinted' };

const guess = (text: string): GameAction[] => [
  { type: 'guessChanged', guess: text },
  { type: 'submitted' },
];
const playActions = (...actions: GameAction[]) =>
  actions.reduce(gameReducer, createGameState([QUESTION]));

test.each([
  [0, 10],
  [1, 8],
  [4, 2],
  [6, 2],
])('a right answer after %i hints earns %i points', (hintCount, expectedScore) => {
  expect(getScore(playActions(...Array(hintCount).fill(HINT), ...guess('lumière')).outcomes)).toBe(
    expectedScore,
  );
});

test.each([' LUMIERE ', 'lumie\u0300re', 'lu mière'])('%j is accepted', (text) => {
  expect(playActions(...guess(text)).feedback).toBe('correct');
});

test('a skipped question earns nothing', () => {
  expect(playActions({ type: 'skipped' }).outcomes).toMatchObject([{ points: 0 }]);
});

test('a wrong guess can be tried again at no cost', () => {
  expect(getScore(playActions(...guess('ombre'), ...guess('lumière')).outcomes)).toBe(10);
});

test('a synonym gets its own feedback', () => {
  expect(playActions(...guess('Clarte')).feedback).toBe('synonym');
});

test('hints never reveal the last letter', () => {
  expect(playActions(...Array(20).fill(HINT)).hintCount).toBe(6);
});

test('an answer counts once', () => {
  expect(
    playActions(...guess('lumière'), { type: 'submitted' }, { type: 'skipped' }).outcomes,
  ).toHaveLength(1);
});
