import type { SqlValue } from '@lutrin/lexicon';
import type { Directory } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteOpenOptions } from 'expo-sqlite';
import type { WritableDatabase } from '../types';

const OPEN_OPTIONS: SQLiteOpenOptions = {
  // A cached connection would still refer to a file that has since been renamed.
  useNewConnection: true,
  // The default also finalizes FTS5's internal statements, which sqlite3_close then frees again.
  finalizeUnusedStatementsBeforeClosing: false,
};

export async function openSqliteFile(
  directory: Directory,
  fileName: string,
): Promise<WritableDatabase> {
  const database = await openDatabaseAsync(fileName, OPEN_OPTIONS, directory.uri);
  return {
    getAll: <Row>(sql: string, parameters: SqlValue[] = []) =>
      database.getAllAsync<Row>(sql, parameters),
    run: async (sql, parameters = []) => void (await database.runAsync(sql, parameters)),
    executeScript: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}
