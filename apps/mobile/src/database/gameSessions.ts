import type { SqlDatabase } from '@lutrin/lexicon';
import { getOneRow, type UserDatabase } from './userDatabase';

export interface GameSession {
  id: string;
  /** Milliseconds since the Unix epoch. */
  startedAt: number;
  questions: number;
  correct: number;
  score: number;
  hintsUsed: number;
}

/** Adding the same `id` again changes nothing. */
export function addGameSession(database: UserDatabase, session: GameSession): Promise<void> {
  const { id, startedAt, questions, correct, score, hintsUsed } = session;
  return database.run(
    `INSERT INTO game_sessions (id, started_at, questions, correct, score, hints_used)
    VALUES (?, ?, ?, ?, ?, ?) ON CONFLICT DO NOTHING`,
    [id, startedAt, questions, correct, score, hintsUsed],
  );
}

/** Returns null before the first game. */
export async function getBestScore(database: SqlDatabase): Promise<number | null> {
  const sql = 'SELECT max(score) AS bestScore FROM game_sessions';
  return (await getOneRow<{ bestScore: number | null }>(database, sql)).bestScore;
}
