import { queryJson, selectJsonArray } from '../content';
import type { EntryRow, SqlDatabase } from '../content';
import { getEntryRowFields } from '../entries';
import { normalizeText } from '../text';
import { findFormMatches } from './formMatches';
import { MAX_RESULT_COUNT } from './matchWord';
import { splitWords } from './queryText';

const EXPRESSIONS_SQL = `SELECT ${selectJsonArray(
  getEntryRowFields('e'),
  `entries e WHERE e.key IN (SELECT rowid FROM expression_index WHERE expression_index MATCH ?
    ORDER BY rowid LIMIT ${MAX_RESULT_COUNT})`,
  'e.key',
)} AS json`;

/** Returns the expressions that hold every word of `text`, as typed or as its lemma. */
export async function matchExpressions(database: SqlDatabase, text: string): Promise<EntryRow[]> {
  const words = splitWords(normalizeText(text));
  const matches = await findFormMatches(database, words);
  const groups = words.map((word) => {
    const lemmas = matches
      .filter(({ normalized }) => normalized === word)
      .flatMap(({ entry }) => splitWords(normalizeText(entry.lemma)));
    return `(${[word, ...lemmas].join(' OR ')})`;
  });
  return (await queryJson<EntryRow[]>(database, EXPRESSIONS_SQL, [groups.join(' AND ')])) ?? [];
}
