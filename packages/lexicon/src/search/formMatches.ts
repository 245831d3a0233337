import { buildJsonObject, queryJson } from '../content';
import type { EntryRow, PartOfSpeech, SqlDatabase } from '../content';
import { getEntryRowFields } from '../entries';

/** A row of `forms` with its entry. */
export interface FormMatch<Row extends EntryRow = EntryRow> {
  entry: Row;
  partOfSpeech: PartOfSpeech;
  form: string;
  normalized: string;
  frequency: number;
}

/** The fields of a `FormMatch`, for the `forms` row `f` and the `entries` row `e`. */
export function getFormMatchFields(entryFields = getEntryRowFields('e')): Record<string, string> {
  return {
    entry: buildJsonObject(entryFields),
    partOfSpeech: 'e.part_of_speech',
    form: 'f.form',
    normalized: 'f.normalized',
    frequency: 'f.frequency',
  };
}

/** Returns the forms whose normalized text is in `normalizedTexts`, by entry frequency. */
export async function findFormMatches<Row extends EntryRow = EntryRow>(
  database: SqlDatabase,
  normalizedTexts: string[],
  entryFields?: Record<string, string>,
): Promise<FormMatch<Row>[]> {
  const sql = `SELECT json_group_array(${buildJsonObject(getFormMatchFields(entryFields))} ORDER BY e.key) AS json
    FROM forms f JOIN entries e ON e.key = f.entry_key
    WHERE f.normalized IN (SELECT value FROM json_each(?))`;
  return (
    (await queryJson<FormMatch<Row>[]>(database, sql, [JSON.stringify(normalizedTexts)])) ?? []
  );
}

export function toEntryRow<Row extends EntryRow>({ entry, form }: FormMatch<Row>): Row {
  return { ...entry, matchedForm: form === entry.lemma ? null : form };
}

/** Keeps the first row of each entry. */
export function deduplicateEntries<Row extends EntryRow>(rows: Row[]): Row[] {
  const seenIds = new Set<number>();
  return rows.filter(({ id }) => !seenIds.has(id) && seenIds.add(id));
}

/** Returns `items` by decreasing score. Items of equal score keep their order. */
export function sortByScore<Item>(items: Item[], getScore: (item: Item) => number): Item[] {
  return items
    .map((item, index) => ({ item, index, score: getScore(item) }))
    .sort((first, second) => second.score - first.score || first.index - second.index)
    .map(({ item }) => item);
}
