import { buildJsonObject, queryJson, selectJsonArray } from '../content';
import type { Entry, Source, SqlDatabase } from '../content';
import { getEntryFields } from './entrySql';

const ENTRY_SQL = `SELECT ${buildJsonObject(getEntryFields('e'))} AS json FROM entries e WHERE id = ?`;

const ENTRIES_SQL = `SELECT ${selectJsonArray(
  getEntryFields('e'),
  'json_each(?) ids JOIN entries e ON e.id = ids.value',
  'ids.key',
)} AS json`;

export function getEntry(database: SqlDatabase, entryId: number): Promise<Entry | null> {
  return queryJson<Entry>(database, ENTRY_SQL, [entryId]);
}

/** Returns the entries in the order of `entryIds`, leaving out the ids that the content lacks. */
export async function getEntries(database: SqlDatabase, entryIds: number[]): Promise<Entry[]> {
  return (await queryJson<Entry[]>(database, ENTRIES_SQL, [JSON.stringify(entryIds)])) ?? [];
}

export function listSources(database: SqlDatabase): Promise<Source[]> {
  return database.getAll<Source>(
    'SELECT name, title, credit, license, description, url FROM sources ORDER BY key',
  );
}
