import type { SqlDatabase } from '@lutrin/lexicon';
import { getOneRow, type Transaction, type UserDatabase } from './userDatabase';

export interface Account {
  accountId: string;
  email: string;
}

export interface StoredSyncState {
  isEnabled: boolean;
  /** The account that the favourites belong to. It outlives the session. */
  account: Account | null;
  cursor: string | null;
  lastSyncAt: number | null;
}

interface SyncStateRow extends Pick<StoredSyncState, 'cursor' | 'lastSyncAt'> {
  isEnabled: number;
  accountId: string | null;
  email: string | null;
}

const FAVORITE_COLUMNS =
  'kind, ref_id, id, label, created_at, updated_at, deleted, edited_at, base_updated_at';

export async function getSyncState(database: SqlDatabase): Promise<StoredSyncState> {
  const { isEnabled, accountId, email, ...progress } = await getOneRow<SyncStateRow>(
    database,
    `SELECT is_enabled AS isEnabled, account_id AS accountId, account_email AS email, cursor,
      last_sync_at AS lastSyncAt FROM sync_state`,
  );
  const account = accountId && email ? { accountId, email } : null;
  return { isEnabled: isEnabled === 1, account, ...progress };
}

export function setSyncEnabled(database: UserDatabase, isEnabled: boolean): Promise<void> {
  return database.run('UPDATE sync_state SET is_enabled = ?', [Number(isEnabled)]);
}

function archiveFavorites(transaction: Transaction, { email, accountId }: Account): Promise<void> {
  return transaction.run(
    `INSERT INTO archived_favorites (account_email, account_id, is_pending, ${FAVORITE_COLUMNS})
    SELECT ?, ?, is_pending, ${FAVORITE_COLUMNS} FROM favorites`,
    [email, accountId],
  );
}

/** An address whose account was deleted and created again has a new id: its rows are sent again. */
async function restoreFavorites(
  transaction: Transaction,
  { email, accountId }: Account,
): Promise<void> {
  await transaction.run(
    `INSERT OR REPLACE INTO favorites (is_pending, ${FAVORITE_COLUMNS})
    SELECT is_pending OR account_id <> ?, ${FAVORITE_COLUMNS} FROM archived_favorites archived
    WHERE account_email = ? AND NOT EXISTS (
      SELECT 1 FROM favorites WHERE kind = archived.kind AND ref_id = archived.ref_id
        AND updated_at > archived.updated_at)`,
    [accountId, email],
  );
  await transaction.run('DELETE FROM archived_favorites WHERE account_email = ?', [email]);
}

/**
 * Makes `account` the owner of the device's favourites, and enables sync. Another address's rows
 * are archived until it signs in again; `shouldMerge` also copies them into `account`.
 */
export function linkAccount(
  database: UserDatabase,
  account: Account,
  shouldMerge: boolean,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { account: previousAccount } = await getSyncState(transaction);
    await transaction.run('UPDATE sync_state SET is_enabled = 1');
    if (previousAccount?.accountId === account.accountId) return;

    if (previousAccount && previousAccount.email !== account.email) {
      await archiveFavorites(transaction, previousAccount);
      if (!shouldMerge) await transaction.run('DELETE FROM favorites');
    }
    // A deletion made outside the account must not delete one of its favourites.
    await transaction.run('DELETE FROM favorites WHERE deleted');
    await transaction.run('UPDATE favorites SET is_pending = 1');
    await restoreFavorites(transaction, account);
    await transaction.run(
      'UPDATE sync_state SET account_id = ?, account_email = ?, cursor = NULL, last_sync_at = NULL',
      [account.accountId, account.email],
    );
  });
}
