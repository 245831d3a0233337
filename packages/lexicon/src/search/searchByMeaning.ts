import { queryJson, selectJsonArray } from '../content';
import type { EntryRow, SqlDatabase } from '../content';
import { getEntryRowFields } from '../entries';
import { deduplicateEntries } from './formMatches';
import { getMeaningTerms } from './meaningTerms';
import { hasWildcard, MAX_QUERY_LENGTH } from './queryText';

const MAX_MEANING_RESULT_COUNT = 10;
const MIN_TERM_COUNT = 2;

const MEANING_SQL = `SELECT ${selectJsonArray(
  { ...getEntryRowFields('e'), definition: 's.definition' },
  `meaning_senses m JOIN senses s ON s.key = m.sense_key JOIN entries e ON e.key = s.entry_key
    WHERE m.key IN (SELECT rowid FROM meaning_index WHERE meaning_index MATCH ?
      ORDER BY rowid LIMIT ${2 * MAX_MEANING_RESULT_COUNT})`,
  'm.key',
)} AS json`;

/** Returns the entries that `query` describes, each with the definition that matched. */
export async function searchByMeaning(database: SqlDatabase, query: string): Promise<EntryRow[]> {
  if (query.length > MAX_QUERY_LENGTH || hasWildcard(query) || !/\S\s+\S/.test(query)) return [];
  const terms = getMeaningTerms(query);
  if (terms.length < MIN_TERM_COUNT) return [];
  const rows = await queryJson<EntryRow[]>(database, MEANING_SQL, [terms.join(' AND ')]);
  return deduplicateEntries(rows ?? []).slice(0, MAX_MEANING_RESULT_COUNT);
}
