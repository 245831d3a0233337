import { getEntries, type EntryRow, type SqlDatabase } from '@lutrin/lexicon';

/** `entry` is null when this content version lacks the row's entry. */
export type WithEntry<Row> = Row & { entry: EntryRow | null };

/** Joins rows of the user database with the content database, in one query. */
export async function attachEntries<Row>(
  contentDatabase: SqlDatabase,
  rows: Row[],
  getEntryId: (row: Row) => number,
): Promise<WithEntry<Row>[]> {
  const entries = await getEntries(contentDatabase, rows.map(getEntryId));
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  return rows.map((row) => ({ ...row, entry: entriesById.get(getEntryId(row)) ?? null }));
}
