import { mkdtempSync, renameSync } from 'node:fs';
import path from 'node:path';
import type { SqlValue } from '@lutrin/lexicon';
import Database from 'better-sqlite3';
import memoize from 'lodash/memoize';
import type { UserDatabaseFile, WritableDatabase } from '../src/services';
import { TEST_DIRECTORY } from './paths';

export function createTemporaryPath(fileName: string): string {
  return path.join(mkdtempSync(path.join(TEST_DIRECTORY, 'case-')), fileName);
}

export function openSqliteFile(filePath: string, options?: Database.Options): WritableDatabase {
  const database = new Database(filePath, options);
  const prepareStatement = memoize((sql: string) => database.prepare(sql));
  return {
    getAll: async <Row>(sql: string, parameters: SqlValue[] = []) =>
      prepareStatement(sql).all(parameters) as Row[],
    run: async (sql, parameters = []) => void prepareStatement(sql).run(parameters),
    executeScript: async (sql) => void database.exec(sql),
    close: async () => void database.close(),
  };
}

export function createUserDatabaseFile(
  filePath = createTemporaryPath('user.db'),
): UserDatabaseFile {
  return {
    open: async () => openSqliteFile(filePath),
    quarantine: async () => renameSync(filePath, `${filePath}.damaged`),
  };
}
