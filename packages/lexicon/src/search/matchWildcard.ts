import { queryJson, selectJsonArray } from '../content';
import type { EntryRow, SqlDatabase } from '../content';
import { getEntryRowFields } from '../entries';
import { normalizeText } from '../text';
import { getRequiredPatternKeys } from './indexKeys';

const MAX_WILDCARD_RESULT_COUNT = 200;

const WILDCARD_SQL = `SELECT ${selectJsonArray(
  getEntryRowFields('e'),
  `(SELECT e.key, id, lemma, category, short_definition
    FROM wildcard_index i JOIN entries e ON e.key = i.rowid
    WHERE wildcard_index MATCH ? AND normalized GLOB ?
    ORDER BY i.rowid LIMIT ${MAX_WILDCARD_RESULT_COUNT}) e`,
  'e.key',
)} AS json`;

/**
 * Returns the lemmas that match a pattern with `*` and `?`, most frequent first. Wildcards stand
 * for letters, so only a pattern with a space matches a multiword lemma.
 */
export async function matchWildcard(database: SqlDatabase, pattern: string): Promise<EntryRow[]> {
  const normalized = normalizeText(pattern);
  const rows = await queryJson<EntryRow[]>(database, WILDCARD_SQL, [
    getRequiredPatternKeys(normalized).join(' AND '),
    normalized.replace(/\[/g, '[[]').replace(/\?/g, '[^ ’-]'),
  ]);
  return rows ?? [];
}
