import type { SqlDatabase } from '@lutrin/lexicon';
import type { FavoriteKind } from '../api';
import { getOneRow, type PageRange, type UserDatabase } from './userDatabase';

export interface FavoriteKey {
  kind: FavoriteKind;
  refId: number;
}

export interface FavoriteTarget extends FavoriteKey {
  label: string;
}

/** Adds the favourite, or revives its tombstone. `id` is used only for a new row. */
export function addFavorite(
  database: UserDatabase,
  { kind, refId, label, id }: FavoriteTarget & { id: string },
  now: number,
): Promise<void> {
  return database.run(
    `INSERT INTO favorites (kind, ref_id, id, label, deleted, edited_at, created_at, updated_at)
    SELECT ?, ?, ?, ?, 0, ?, ? + clock_offset, ? + clock_offset FROM sync_state WHERE true
    ON CONFLICT DO UPDATE SET label = excluded.label, created_at = excluded.created_at, deleted = 0,
      is_pending = 1, edited_at = excluded.edited_at,
      updated_at = max(excluded.updated_at, updated_at + 1)
    WHERE deleted`,
    [kind, refId, id, label, now, now, now],
  );
}

/** Deletes the favourite or undoes its deletion, which keeps its position in the list. */
export function setFavoriteDeleted(
  database: UserDatabase,
  { kind, refId }: FavoriteKey,
  isDeleted: boolean,
  now: number,
): Promise<void> {
  return database.run(
    `UPDATE favorites SET deleted = NOT deleted, is_pending = 1, edited_at = ?,
      updated_at = max(? + (SELECT clock_offset FROM sync_state), updated_at + 1)
    WHERE kind = ? AND ref_id = ? AND deleted <> ?`,
    [now, now, kind, refId, Number(isDeleted)],
  );
}

export async function checkIsFavorite(
  database: SqlDatabase,
  { kind, refId }: FavoriteKey,
): Promise<boolean> {
  const rows = await database.getAll(
    'SELECT 1 FROM favorites WHERE kind = ? AND ref_id = ? AND deleted = 0',
    [kind, refId],
  );
  return rows.length > 0;
}

/** Lists the newest first. */
export function listFavorites(
  database: SqlDatabase,
  kind: FavoriteKind,
  { offset, limit }: PageRange,
): Promise<FavoriteTarget[]> {
  return database.getAll<FavoriteTarget>(
    `SELECT kind, ref_id AS refId, label FROM favorites WHERE deleted = 0 AND kind = ?
    ORDER BY created_at DESC, ref_id DESC LIMIT ? OFFSET ?`,
    [kind, limit, offset],
  );
}

export function countFavorites(database: SqlDatabase): Promise<Record<FavoriteKind, number>> {
  return getOneRow(
    database,
    `SELECT (SELECT count(*) FROM favorites WHERE deleted = 0 AND kind = 'word') AS word,
      (SELECT count(*) FROM favorites WHERE deleted = 0 AND kind = 'article') AS article`,
  );
}

/** Lists the newest first, in one JSON value: a row object for each label costs far more. */
export async function listFavoriteLabels(
  database: SqlDatabase,
  kind: FavoriteKind,
): Promise<string[]> {
  const { json } = await getOneRow<{ json: string }>(
    database,
    // A subquery sorts faster than an aggregate's own ORDER BY, and SQLite keeps its order here.
    `SELECT json_group_array(label) AS json FROM (SELECT label FROM favorites NOT INDEXED
      WHERE deleted = 0 AND kind = ? ORDER BY created_at DESC, ref_id DESC)`,
    [kind],
  );
  return JSON.parse(json) as string[];
}
