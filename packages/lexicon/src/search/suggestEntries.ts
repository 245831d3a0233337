import type { EntryRow, SqlDatabase } from '../content';
import { normalizeText } from '../text';
import { getEditCost } from './editCost';
import { deduplicateEntries, findFormMatches, sortByScore, toEntryRow } from './formMatches';
import { getDeletionKeys, getPhoneticIndexKey } from './indexKeys';

const MAX_SUGGESTION_COUNT = 8;
const MAX_EDIT_DISTANCE = 2;
const EDIT_PENALTY = 3;

const WORDS_SQL = `SELECT w.normalized FROM suggestion_index i
  JOIN suggestion_words w ON w.key = i.rowid WHERE suggestion_index MATCH ?`;

/** Returns the entries that `text` probably misspells, best first. */
export async function suggestEntries(database: SqlDatabase, text: string): Promise<EntryRow[]> {
  const typed = normalizeText(text);
  const findWords = async (keys: string[]): Promise<string[]> =>
    (await database.getAll<{ normalized: string }>(WORDS_SQL, [keys.join(' OR ')])).map(
      (row) => row.normalized,
    );
  const neighbors = await findWords(getDeletionKeys(typed));
  const matches = await findFormMatches(database, [
    ...neighbors.filter((word) => getEditCost(typed, word) <= MAX_EDIT_DISTANCE),
    ...(await findWords([getPhoneticIndexKey(text)])),
  ]);
  const ranked = sortByScore(
    matches,
    (match) => match.frequency - EDIT_PENALTY * getEditCost(typed, match.normalized),
  );
  return deduplicateEntries(ranked.map(toEntryRow)).slice(0, MAX_SUGGESTION_COUNT);
}
