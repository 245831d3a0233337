import { queryJson, selectJsonArray } from '../content';
import type { EntryRow, SqlDatabase } from '../content';
import { getEntryRowFields } from '../entries';
import { normalizeText } from '../text';
import { getLetterMask } from './indexKeys';

const MAX_WILDCARD_RESULT_COUNT = 200;

/** `*` stands for letters, so only a pattern with a space matches a multiword lemma. */
const PATTERN_CONDITION = `normalized GLOB ? AND (? OR instr(normalized, ' ') = 0)`;

function buildSql(keysSql: string): string {
  const rows = `entries e WHERE e.key IN (${keysSql} ORDER BY 1 LIMIT ${MAX_WILDCARD_RESULT_COUNT})`;
  return `SELECT ${selectJsonArray(getEntryRowFields('e'), rows, 'e.key')} AS json`;
}

const PREFIXED_PATTERN_SQL = buildSql(`SELECT key FROM entries INDEXED BY entries_by_normalized
  WHERE normalized >= ? AND normalized < ? || char(0x10ffff) AND ${PATTERN_CONDITION}`);

const LEADING_WILDCARD_SQL = buildSql(`SELECT entry_key FROM wildcard_lemmas
  WHERE letter_mask & ? = ? AND ${PATTERN_CONDITION}`);

/** Returns the lemmas that match a pattern with `*` and `?`, most frequent first. */
export async function matchWildcard(database: SqlDatabase, pattern: string): Promise<EntryRow[]> {
  const normalized = normalizeText(pattern);
  const glob = normalized.replace(/\[/g, '[[]').replace(/\?/g, '[^ ’-]');
  const prefix = normalized.replace(/[*?].*/, '');
  const bound = prefix || getLetterMask(normalized);
  const sql = prefix ? PREFIXED_PATTERN_SQL : LEADING_WILDCARD_SQL;
  const parameters = [bound, bound, glob, Number(normalized.includes(' '))];
  return (await queryJson<EntryRow[]>(database, sql, parameters)) ?? [];
}
