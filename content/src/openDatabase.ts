import fs from 'node:fs';
import Database from 'better-sqlite3';
import type { SqlDatabase, SqlValue } from '@lutrin/lexicon';

export interface ContentDatabase extends SqlDatabase {
  /** For synchronous queries, and to close the file. */
  connection: Database.Database;
}

/** Opens a built database read-only, behind the interface that the app's queries use. */
export function openContentDatabase(databasePath: string): ContentDatabase {
  if (!fs.existsSync(databasePath))
    throw new Error(`${databasePath} not found: run "npm run content:build"`);
  const connection = new Database(databasePath, { readonly: true });
  return {
    connection,
    // better-sqlite3 binds every number as a real, where a phone binds integers as integers.
    getAll: async <Row>(sql: string, parameters: SqlValue[] = []) =>
      connection
        .prepare<unknown[], Row>(sql)
        .all(
          parameters.map((value) => (Number.isInteger(value) ? BigInt(value as number) : value)),
        ),
  };
}
