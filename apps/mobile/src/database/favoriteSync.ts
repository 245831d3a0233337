import type { SqlDatabase } from '@lutrin/lexicon';
import type { Favorite, PullResponse, PushResponse } from '../api';
import type { FavoriteKey } from './favorites';
import type { Transaction, UserDatabase } from './userDatabase';

const TOMBSTONE_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

interface FavoriteRow extends Omit<Favorite, 'createdAt' | 'updatedAt' | 'deleted'> {
  createdAt: number;
  updatedAt: number;
  deleted: number;
}

/** Matches the versions that `serializeVersions` lists, and so no row edited since. */
const MATCHES_VERSIONS = `(kind, ref_id, updated_at) IN (
  SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?))`;

function serializeVersions(favorites: Favorite[]): string {
  return JSON.stringify(favorites.map((row) => [row.kind, row.refId, Date.parse(row.updatedAt)]));
}

/** Lists deletions first, since they free capacity in a full account. */
export async function listPendingFavorites(
  database: SqlDatabase,
  limit: number,
  excludedKeys: FavoriteKey[],
): Promise<Favorite[]> {
  const rows = await database.getAll<FavoriteRow>(
    `SELECT id, kind, ref_id AS refId, label, created_at AS createdAt, updated_at AS updatedAt, deleted
    FROM favorites
    WHERE is_pending AND kind || ref_id NOT IN (SELECT value FROM json_each(?))
    ORDER BY deleted DESC LIMIT ?`,
    [serializeKeys(excludedKeys), limit],
  );
  return rows.map((row) => ({
    ...row,
    createdAt: new Date(row.createdAt).toISOString(),
    updatedAt: new Date(row.updatedAt).toISOString(),
    deleted: row.deleted === 1,
  }));
}

function serializeKeys(keys: FavoriteKey[]): string {
  return JSON.stringify(keys.map(({ kind, refId }) => `${kind}${refId}`));
}

/** The server's version replaces a synced row, and a pending row that it supersedes. */
function mergeServerFavorites(transaction: Transaction, favorites: Favorite[]): Promise<void> {
  const rows = favorites.map((row) => [
    row.kind,
    row.refId,
    row.id,
    row.label,
    Date.parse(row.createdAt),
    Date.parse(row.updatedAt),
    row.deleted,
  ]);
  return transaction.run(
    `INSERT INTO favorites
      (kind, ref_id, id, label, created_at, updated_at, base_updated_at, deleted, is_pending)
    SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
      value ->> 5, value ->> 6, 0
    FROM json_each(?) WHERE true
    ON CONFLICT DO UPDATE SET id = excluded.id, label = excluded.label, is_pending = 0,
      created_at = excluded.created_at, updated_at = excluded.updated_at,
      base_updated_at = excluded.updated_at, deleted = excluded.deleted
    WHERE NOT is_pending OR (excluded.updated_at, excluded.deleted) > (updated_at, deleted)`,
    [JSON.stringify(rows)],
  );
}

/** Saves the response to a push of `batch`. `now` is the device clock when it arrived. */
export function savePushResponse(
  database: UserDatabase,
  batch: Favorite[],
  { favorites, rejected, serverTime }: PushResponse,
  now: number,
): Promise<void> {
  const serverNow = Date.parse(serverTime);
  const rejectionCodes = new Map(rejected.map(({ index, code }) => [index, code]));
  const acceptedRows = batch.filter((_, index) => !rejectionCodes.has(index));
  const futureRows = batch.filter((_, index) => rejectionCodes.get(index) === 'clockAhead');
  return database.runTransaction(async (transaction) => {
    await transaction.run('UPDATE sync_state SET clock_offset = ?', [serverNow - now]);
    await transaction.run(`UPDATE favorites SET is_pending = 0 WHERE ${MATCHES_VERSIONS}`, [
      serializeVersions(acceptedRows),
    ]);
    await mergeServerFavorites(transaction, favorites);
    // An edit keeps its age, so that it does not supersede a later one from another device.
    await transaction.run(
      `UPDATE favorites SET created_at = min(created_at, ?),
        updated_at = max(min(edited_at + ?, ?), base_updated_at + 1)
      WHERE ${MATCHES_VERSIONS}`,
      [serverNow, serverNow - now, serverNow, serializeVersions(futureRows)],
    );
  });
}

/** Saves a page with its cursor. `resetKeys` lists the rows of every page of a reset so far. */
export function savePulledPage(
  database: UserDatabase,
  page: PullResponse,
  resetKeys: FavoriteKey[],
  now: number,
): Promise<void> {
  const serverNow = Date.parse(page.serverTime);
  return database.runTransaction(async (transaction) => {
    await mergeServerFavorites(transaction, page.favorites);
    await transaction.run('UPDATE sync_state SET cursor = ?, clock_offset = ?', [
      page.cursor,
      serverNow - now,
    ]);
    if (page.continuation !== null) return;

    if (page.reset) {
      await transaction.run(
        `DELETE FROM favorites
        WHERE NOT is_pending AND kind || ref_id NOT IN (SELECT value FROM json_each(?))`,
        [serializeKeys(resetKeys)],
      );
    }
    await transaction.run(
      'DELETE FROM favorites WHERE deleted = 1 AND NOT is_pending AND updated_at < ?',
      [serverNow - TOMBSTONE_RETENTION_MS],
    );
    await transaction.run('UPDATE sync_state SET last_sync_at = ?', [now]);
  });
}

/** Without a linked account, no sync will acknowledge a tombstone, so age alone expires it. */
export function purgeUnlinkedTombstones(database: UserDatabase, now: number): Promise<void> {
  return database.run(
    `DELETE FROM favorites
     WHERE deleted = 1 AND edited_at < ? AND (SELECT account_id FROM sync_state) IS NULL`,
    [now - TOMBSTONE_RETENTION_MS],
  );
}
