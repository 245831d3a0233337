import { buildJsonObject, queryJson } from '../content';
import type { EntryRow, PartOfSpeech, SqlDatabase } from '../content';
import { getEntryRowFields } from '../entries';

/** A row of `forms` with its entry. */
export interface FormMatch<Row extends EntryRow = EntryRow> {
  entry: Row;
  partOfSpeech: PartOfSpeech;
  isOffensive: 0 | 1;
  form: string;
  normalized: string;
  frequency: number;
}

/** The fields of a `FormMatch`, for the `forms` row `f` and the `entries` row `e`. */
export function getFormMatchFields(entryFields = getEntryRowFields('e')): Record<string, string> {
  return {
    entry: buildJsonObject(entryFields),
    partOfSpeech: 'e.part_of_speech',
    isOffensive: 'e.is_offensive',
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
