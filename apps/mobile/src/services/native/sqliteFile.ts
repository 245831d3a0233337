import type { SqlValue } from '@lutrin/lexicon';
import type { Directory } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import type { WritableDatabase } from '../types';

export async function openSqliteFile(
  directory: Directory,
  fileName: string,
): Promise<WritableDatabase> {
  const database = await openDatabaseAsync(fileName, { useNewConnection: true }, directory.uri);
  return {
    getAll: <Row>(sql: string, parameters: SqlValue[] = []) =>
      database.getAllAsync<Row>(sql, parameters),
    run: async (sql, parameters = []) => void (await database.runAsync(sql, parameters)),
    executeScript: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}
