import type { SqlDatabase } from '@lutrin/lexicon';
import { getOneRow, type PageRange, type Transaction, type UserDatabase } from './userDatabase';

export interface HistoryItem {
  sequence: number;
  id: string;
  entryId: number;
  /** The lemma, kept for a content version that no longer has the entry. */
  label: string;
  query: string;
  viewedAt: number;
}

const ITEM_COLUMNS = 'id, entry_id AS entryId, label, query, viewed_at AS viewedAt';

export function pruneHistory(transaction: Transaction): Promise<void> {
  return transaction.run(
    `DELETE FROM history_items WHERE sequence <= (
      SELECT sequence FROM history_items ORDER BY sequence DESC
      LIMIT 1 OFFSET (SELECT history_limit FROM settings))`,
  );
}

async function insertItem(
  transaction: Transaction,
  sequence: number | null,
  { id, entryId, label, query, viewedAt }: Omit<HistoryItem, 'sequence'>,
): Promise<void> {
  await transaction.run(
    `INSERT INTO history_items (sequence, id, entry_id, label, query, viewed_at)
    VALUES (?, ?, ?, ?, ?, ?)`,
    [sequence, id, entryId, label, query, viewedAt],
  );
  await pruneHistory(transaction);
}

/** A consecutive view of the same entry replaces the previous item. */
export function addHistoryItem(
  database: UserDatabase,
  item: Omit<HistoryItem, 'sequence'>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.run(
      `DELETE FROM history_items
      WHERE entry_id = ? AND sequence = (SELECT max(sequence) FROM history_items)`,
      [item.entryId],
    );
    await insertItem(transaction, null, item);
  });
}

export function deleteHistoryItem(database: UserDatabase, item: HistoryItem): Promise<void> {
  return database.run('DELETE FROM history_items WHERE sequence = ?', [item.sequence]);
}

/** Undoes a deletion. The item returns to its position. */
export function restoreHistoryItem(database: UserDatabase, item: HistoryItem): Promise<void> {
  return database.runTransaction((transaction) => insertItem(transaction, item.sequence, item));
}

export function clearHistory(database: UserDatabase): Promise<void> {
  return database.run('DELETE FROM history_items');
}

/** Lists the newest first. */
export function listHistoryItems(
  database: SqlDatabase,
  { offset, limit }: PageRange,
): Promise<HistoryItem[]> {
  return database.getAll<HistoryItem>(
    `SELECT sequence, ${ITEM_COLUMNS} FROM history_items ORDER BY sequence DESC LIMIT ? OFFSET ?`,
    [limit, offset],
  );
}

/** Lists the latest view of each entry, newest first. */
export function listRecentItems(database: SqlDatabase, limit: number): Promise<HistoryItem[]> {
  return database.getAll<HistoryItem>(
    `SELECT max(sequence) AS sequence, ${ITEM_COLUMNS} FROM history_items
    GROUP BY entry_id ORDER BY 1 DESC LIMIT ?`,
    [limit],
  );
}

export async function countHistoryItems(database: SqlDatabase): Promise<number> {
  const sql = 'SELECT count(*) AS itemCount FROM history_items';
  return (await getOneRow<{ itemCount: number }>(database, sql)).itemCount;
}
