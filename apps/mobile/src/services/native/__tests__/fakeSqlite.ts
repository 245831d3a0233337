/** The part of expo-sqlite that the services use, over better-sqlite3. */
import { fileURLToPath } from 'node:url';
import type { SQLiteOpenOptions } from 'expo-sqlite';
import { openSqliteFile } from '../../../../test/sqliteFile';

export const openDatabaseAsync = jest.fn(
  async (databaseName: string, _options: SQLiteOpenOptions, directoryUri: string) => {
    const database = openSqliteFile(fileURLToPath(directoryUri) + databaseName);
    return {
      getAllAsync: database.getAll,
      runAsync: database.run,
      execAsync: database.executeScript,
      closeAsync: database.close,
    };
  },
);
