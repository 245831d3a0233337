import type { SqlDatabase, SqlValue } from '@lutrin/lexicon';
import type { WritableDatabase } from '../services';
import { createTaskQueue } from './taskQueue';

export type Transaction = Omit<WritableDatabase, 'close'>;

export interface UserDatabase extends SqlDatabase {
  /** Runs one statement in its own transaction. */
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  /** `work` must use only its `transaction`: a call on the database would deadlock. */
  runTransaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}

/** Queues every access, since a statement on the one connection would join an open transaction. */
export function createUserDatabase(connection: WritableDatabase): UserDatabase {
  const enqueueTask = createTaskQueue();
  return {
    getAll: (sql, parameters) => enqueueTask(() => connection.getAll(sql, parameters)),
    run: (sql, parameters) => enqueueTask(() => connection.run(sql, parameters)),
    runTransaction: (work) =>
      enqueueTask(async () => {
        await connection.run('BEGIN');
        try {
          const result = await work(connection);
          await connection.run('COMMIT');
          return result;
        } catch (error) {
          // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK fails.
          await connection.run('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}

/** Reads a query that always yields a row, such as an aggregate or a single-row table. */
export async function getOneRow<Row>(
  database: SqlDatabase,
  sql: string,
  parameters?: SqlValue[],
): Promise<Row> {
  const [row] = await database.getAll<Row>(sql, parameters);
  if (!row) throw new Error(`Expected one row from: ${sql}`);
  return row;
}

export interface PageRange {
  offset: number;
  limit: number;
}
