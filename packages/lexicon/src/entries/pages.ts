import { buildJsonObject, queryJson } from '../content';
import type { DictionaryName, SqlDatabase } from '../content';
import { PAGE_FIELDS } from './pageSql';
import type { DictionaryPage } from './pageTypes';

/** Returns one dictionary's content for an entry in one round trip, or null for an unknown id. */
export function getDictionaryPage<Name extends DictionaryName>(
  database: SqlDatabase,
  entryId: number,
  dictionary: Name,
): Promise<DictionaryPage<Name> | null> {
  const page = buildJsonObject(PAGE_FIELDS[dictionary]);
  return queryJson(database, `SELECT ${page} AS json FROM entries e WHERE e.id = ?`, [entryId]);
}
