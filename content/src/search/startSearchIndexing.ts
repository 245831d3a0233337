import { execFile } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import type { Database } from 'better-sqlite3';
import difference from 'lodash/difference';
import noop from 'lodash/noop';
import { SEARCH_SCHEMA } from '@lutrin/lexicon';
import type { StageContext, StageFinalizer } from '../pipeline/types';

/** A full-text table keeps its index in ordinary "shadow" tables. */
function listStoredTables(database: Database): string[] {
  return database
    .prepare<[], string>(
      "SELECT name FROM pragma_table_list WHERE schema = 'main' AND type <> 'virtual' ORDER BY name",
    )
    .pluck()
    .all();
}

function copySearchTables(database: Database, indexedPath: string): void {
  const contentTables = listStoredTables(database);
  database.exec(SEARCH_SCHEMA);
  database.prepare('ATTACH ? AS indexed').run(indexedPath);
  // SQLite's defensive mode makes shadow tables read-only.
  database.unsafeMode(true);
  for (const table of difference(listStoredTables(database), contentTables))
    database.exec(`REPLACE INTO main.${table} SELECT * FROM indexed.${table}`);
  database.unsafeMode(false);
}

/** Indexes a copy of the database in a child process, on another core than the later stages. */
export function startSearchIndexing({ writer: { database } }: StageContext): StageFinalizer {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'lutrin-search-'));
  const removeDirectory = (): void => fs.rmSync(directory, { recursive: true, force: true });
  process.once('exit', removeDirectory);
  const indexedPath = path.join(directory, 'indexed.db');
  fs.writeFileSync(indexedPath, database.serialize());
  const indexing = promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'indexDatabase.ts', indexedPath],
    { cwd: __dirname },
  );
  // The finalizer reports a failure, which must not count as unhandled until then.
  indexing.catch(noop);
  return async () => {
    await indexing;
    copySearchTables(database, indexedPath);
    process.off('exit', removeDirectory);
    removeDirectory();
  };
}
