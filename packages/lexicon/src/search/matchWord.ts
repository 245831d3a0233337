import { buildJsonObject, queryJson, selectJsonArray } from '../content';
import type { EntryRow, SqlDatabase } from '../content';
import { getEntryRowFields } from '../entries';
import { normalizeText } from '../text';
import { getFormMatchFields } from './formMatches';
import type { FormMatch } from './formMatches';
import { removeSeparators } from './queryText';
import type { WordQuery } from './queryText';
import { rankExactMatches } from './rankForms';

export const MAX_RESULT_COUNT = 50;

export interface WordMatches {
  /** The lemmas and inflected forms that equal the query, best first. */
  exact: EntryRow[];
  /** The lemmas that start with the query, most frequent first. */
  completions: EntryRow[];
}

const MATCH_SQL = `WITH query (normalized, compact) AS (VALUES (?, ?)) SELECT ${buildJsonObject({
  exact: selectJsonArray(
    getFormMatchFields(),
    `forms f JOIN entries e ON e.key = f.entry_key WHERE f.normalized IN (SELECT query.normalized
      UNION SELECT normalized FROM compound_forms WHERE compact = query.compact)`,
    'e.key',
  ),
  completions: selectJsonArray(
    getEntryRowFields('e'),
    `entries e WHERE e.key IN (SELECT key FROM entries INDEXED BY entries_by_normalized
      WHERE normalized > query.normalized AND normalized < query.normalized || char(0x10ffff)
      ORDER BY key LIMIT ${MAX_RESULT_COUNT})`,
    'e.key',
  ),
})} AS json FROM query`;

/** Matches `query` as a whole lemma or form, and as a prefix, in one round trip. */
export async function matchWord(database: SqlDatabase, query: WordQuery): Promise<WordMatches> {
  const normalized = normalizeText(query.text);
  const matches = await queryJson<{ exact: FormMatch[]; completions: EntryRow[] }>(
    database,
    MATCH_SQL,
    [normalized, removeSeparators(normalized)],
  );
  return {
    exact: rankExactMatches(matches?.exact ?? [], query),
    completions: matches?.completions ?? [],
  };
}
