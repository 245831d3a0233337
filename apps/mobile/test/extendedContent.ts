import { copyFileSync } from 'node:fs';
import type { AppServices } from '../src/services';
import { TEST_CONTENT_PATH } from './paths';
import { createTemporaryPath, openSqliteFile } from './sqliteFile';

/** A SQL expression for the key of the most frequent entry spelled `lemma`. */
export function selectKey(lemma: string): string {
  return `(SELECT min(key) FROM entries WHERE lemma = '${lemma}')`;
}

/** Services on a copy of the test content, changed by `sql`: for data that only downloaded sources give. */
export function extendContent(sql: string): Pick<AppServices, 'openContentDatabase'> {
  return {
    async openContentDatabase() {
      const filePath = createTemporaryPath('content.db');
      copyFileSync(TEST_CONTENT_PATH, filePath);
      const database = openSqliteFile(filePath);
      await database.executeScript(sql);
      return database;
    },
  };
}
