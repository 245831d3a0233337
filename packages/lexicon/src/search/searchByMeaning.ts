import { queryJson, selectJsonArray } from '../content';
import type { EntryRow, SqlDatabase } from '../content';
import { getEntryRowFields } from '../entries';
import { getMeaningTerms } from './meaningTerms';
import { hasWildcard, MAX_QUERY_LENGTH } from './queryText';
import { deduplicateBy } from './ranking';

const MAX_MEANING_RESULT_COUNT = 10;
const MIN_TERM_COUNT = 2;
const MAX_TERM_COUNT = 8;
/** More than the results, since several senses may belong to one lemma. */
const MAX_SENSE_COUNT = 20;

const MATCHES_SQL = `SELECT rowid AS key FROM meaning_index WHERE meaning_index MATCH ?`;
const FIRST_MATCHES_SQL = `ORDER BY rowid LIMIT ${MAX_SENSE_COUNT}`;

/** The relaxed query runs only when the strict one returns fewer rows than the limit. */
const MEANING_SQL = `WITH strict AS MATERIALIZED (${MATCHES_SQL} ${FIRST_MATCHES_SQL}),
  relaxed AS (${MATCHES_SQL} AND (SELECT count(*) FROM strict) < ${MAX_MEANING_RESULT_COUNT}
    ${FIRST_MATCHES_SQL})
  SELECT ${selectJsonArray(
    { ...getEntryRowFields('e'), definition: 's.definition' },
    `meaning_senses m JOIN senses s ON s.key = m.sense_key JOIN entries e ON e.key = s.entry_key
    WHERE m.key IN (SELECT key FROM strict UNION SELECT key FROM relaxed)`,
    'm.key NOT IN strict, m.key',
  )} AS json`;

/** Matches the definitions that lack one of `terms`, but not the first, which says what is sought. */
function buildRelaxedQuery(terms: string[]): string {
  return terms
    .slice(1)
    .map((omittedTerm) => `(${terms.filter((term) => term !== omittedTerm).join(' AND ')})`)
    .join(' OR ');
}

/** Returns the entries that `query` describes, each with the definition that matched. */
export async function searchByMeaning(database: SqlDatabase, query: string): Promise<EntryRow[]> {
  if (query.length > MAX_QUERY_LENGTH || hasWildcard(query) || !/\S\s+\S/.test(query)) return [];
  const terms = getMeaningTerms(query).slice(0, MAX_TERM_COUNT);
  if (terms.length < MIN_TERM_COUNT) return [];
  const strictQuery = terms.join(' AND ');
  const relaxedQuery = terms.length > MIN_TERM_COUNT ? buildRelaxedQuery(terms) : strictQuery;
  const rows = await queryJson<EntryRow[]>(database, MEANING_SQL, [strictQuery, relaxedQuery]);
  return deduplicateBy(rows ?? [], ({ lemma }) => lemma).slice(0, MAX_MEANING_RESULT_COUNT);
}
