import { queryJson, selectJsonArray } from '../content';
import type { EntryRow, SqlDatabase } from '../content';
import { getEntryRowFields } from '../entries';
import { normalizeText } from '../text';
import { MAX_RESULT_COUNT } from './matchWord';
import { splitWords } from './queryText';

const MAX_CANDIDATE_COUNT = 200;

/** For ["perdu", "pied*"], gives "(perdu OR perdre) AND (pied*)". */
const MATCH_EXPRESSION_SQL = `SELECT group_concat('(' || word.value || coalesce((
    SELECT group_concat(' OR ' || l.normalized, '') FROM forms f JOIN entries l ON l.key = f.entry_key
    WHERE f.normalized = rtrim(word.value, '*') AND l.normalized NOT GLOB '*[^a-z]*'
  ), '') || ')', ' AND ') FROM json_each(?) word`;

const EXPRESSIONS_SQL = `SELECT ${selectJsonArray(
  getEntryRowFields('e'),
  `(SELECT *, length(normalized) - length(replace(normalized, ' ', '')) AS space_count FROM entries
    WHERE key IN (SELECT rowid FROM expression_index
      WHERE expression_index MATCH (${MATCH_EXPRESSION_SQL}) ORDER BY rowid LIMIT ${MAX_CANDIDATE_COUNT})
    ORDER BY space_count, key LIMIT ${MAX_RESULT_COUNT}) e`,
  'e.space_count, e.key',
)} AS json`;

/**
 * Returns the expressions that hold every word of `text`, as typed or as its lemma, shortest first.
 * The last word may be unfinished.
 */
export async function matchExpressions(database: SqlDatabase, text: string): Promise<EntryRow[]> {
  const words = splitWords(normalizeText(text));
  if (words.length < 2) return [];
  const terms = words.map((word, index) => (index === words.length - 1 ? `${word}*` : word));
  return (await queryJson<EntryRow[]>(database, EXPRESSIONS_SQL, [JSON.stringify(terms)])) ?? [];
}
