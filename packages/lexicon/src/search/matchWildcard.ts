import { queryJson, selectJsonArray } from '../content';
import type { EntryRow, SqlDatabase } from '../content';
import { getEntryRowFields } from '../entries';
import { normalizeText } from '../text';
import { getRequiredPatternKeys } from './indexKeys';

const MAX_WILDCARD_RESULT_COUNT = 200;

const WILDCARD_SQL = `SELECT ${selectJsonArray(
  getEntryRowFields('e'),
  `entries e WHERE e.key IN (SELECT l.key FROM wildcard_index i JOIN wildcard_lemmas l ON l.key = i.rowid
    WHERE wildcard_index MATCH ? AND l.normalized GLOB ?
    ORDER BY i.rowid LIMIT ${MAX_WILDCARD_RESULT_COUNT})`,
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
