import { queryJson, RELATION_TYPES, selectJsonArray } from '../content';
import type { SqlDatabase } from '../content';
import { compactText } from '../text';
import { drawPosition, type Random } from './drawPosition';

export interface GameQuestion {
  id: number;
  answer: string;
  category: string;
  definition: string;
  synonyms: string[];
}

export type GuessVerdict = 'correct' | 'synonym' | 'wrong';

const QUESTION_COUNT = 10;
export const MAX_POINTS = 10;
const MIN_POINTS = 2;
const HINT_COST = 2;

const QUESTIONS_SQL = `SELECT ${selectJsonArray(
  {
    id: 'e.id',
    answer: 'e.lemma',
    category: 'e.category',
    definition: 'q.definition',
    synonyms: `json((SELECT json_group_array(t.lemma) FROM relations r JOIN entries t ON t.key = r.target_key
      WHERE r.entry_key = e.key AND r.type = ${RELATION_TYPES.synonyms}))`,
  },
  'json_each(?) drawn JOIN game_questions q ON q.position = drawn.value JOIN entries e ON e.key = q.entry_key',
  'drawn.key',
)} AS json`;

export async function createGame(
  database: SqlDatabase,
  random: Random = Math.random,
): Promise<GameQuestion[]> {
  const [row] = await database.getAll<{ poolSize: number | null }>(
    'SELECT max(position) + 1 AS poolSize FROM game_questions',
  );
  const poolSize = row?.poolSize ?? 0;
  if (poolSize < QUESTION_COUNT)
    throw new Error(`A game needs ${QUESTION_COUNT} questions; the pool has ${poolSize}`);
  const positions: number[] = [];
  while (positions.length < QUESTION_COUNT)
    positions.push(drawPosition(poolSize, positions, random));
  return (
    (await queryJson<GameQuestion[]>(database, QUESTIONS_SQL, [JSON.stringify(positions)])) ?? []
  );
}

export function judgeGuess({ answer, synonyms }: GameQuestion, guess: string): GuessVerdict {
  const guessKey = compactText(guess);
  if (guessKey === compactText(answer)) return 'correct';
  return synonyms.some((synonym) => compactText(synonym) === guessKey) ? 'synonym' : 'wrong';
}

/** Returns the points of a correct answer. */
export function getPoints(hintCount: number): number {
  return Math.max(MIN_POINTS, MAX_POINTS - HINT_COST * hintCount);
}
