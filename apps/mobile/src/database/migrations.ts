import { getOneRow, type UserDatabase } from './userDatabase';

/**
 * The script at index N takes the schema from version N to N + 1. Never edit a released script:
 * append another. Timestamps are milliseconds since the Unix epoch.
 */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE favorites (
    kind TEXT NOT NULL,
    ref_id INTEGER NOT NULL,
    id TEXT NOT NULL,
    label TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted INTEGER NOT NULL,
    PRIMARY KEY (kind, ref_id)
  ) WITHOUT ROWID;
  CREATE INDEX favorites_by_creation ON favorites (deleted, kind, created_at, ref_id);

  CREATE TABLE history_items (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT, -- viewing order, whatever the clock does
    id TEXT NOT NULL,
    entry_id INTEGER NOT NULL,
    label TEXT NOT NULL,
    query TEXT NOT NULL,
    viewed_at INTEGER NOT NULL
  );

  CREATE TABLE game_sessions (
    id TEXT PRIMARY KEY,
    started_at INTEGER NOT NULL,
    questions INTEGER NOT NULL,
    correct INTEGER NOT NULL,
    score INTEGER NOT NULL,
    hints_used INTEGER NOT NULL
  );

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    history_limit INTEGER NOT NULL DEFAULT 500 CHECK (history_limit > 0),
    theme TEXT NOT NULL DEFAULT 'system' CHECK (theme IN ('system', 'light', 'dark')),
    text_scale REAL NOT NULL DEFAULT 1 CHECK (text_scale BETWEEN 0.5 AND 2)
  );
  INSERT INTO settings (id) VALUES (1);`,

  `ALTER TABLE favorites ADD COLUMN is_pending INTEGER NOT NULL DEFAULT 1;
  -- The uncorrected device clock at the last local edit.
  ALTER TABLE favorites ADD COLUMN edited_at INTEGER NOT NULL DEFAULT 0;
  -- The updated_at of the server's version on which the local edits are based.
  ALTER TABLE favorites ADD COLUMN base_updated_at INTEGER NOT NULL DEFAULT 0;
  UPDATE favorites SET edited_at = updated_at;

  -- The favourites of the accounts that this device was linked to before.
  CREATE TABLE archived_favorites (
    account_email TEXT NOT NULL,
    account_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    ref_id INTEGER NOT NULL,
    id TEXT NOT NULL,
    label TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted INTEGER NOT NULL,
    is_pending INTEGER NOT NULL,
    edited_at INTEGER NOT NULL,
    base_updated_at INTEGER NOT NULL,
    PRIMARY KEY (account_email, kind, ref_id)
  ) WITHOUT ROWID;

  CREATE TABLE sync_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    is_enabled INTEGER NOT NULL DEFAULT 0,
    account_id TEXT,
    account_email TEXT,
    cursor TEXT,
    last_sync_at INTEGER,
    clock_offset INTEGER NOT NULL DEFAULT 0 -- server clock minus device clock
  );
  INSERT INTO sync_state (id) VALUES (1);`,
];

export class NewerSchemaError extends Error {
  constructor(version: number, supportedVersion: number) {
    super(`The user database has schema version ${version}; expected at most ${supportedVersion}`);
  }
}

/** Applies each missing script in its own transaction, together with its version number. */
export async function migrateDatabase(
  database: UserDatabase,
  migrations = MIGRATIONS,
): Promise<void> {
  const { user_version: version } = await getOneRow<{ user_version: number }>(
    database,
    'PRAGMA user_version',
  );
  if (version > migrations.length) throw new NewerSchemaError(version, migrations.length);
  for (const [index, script] of migrations.slice(version).entries()) {
    await database.runTransaction((transaction) =>
      transaction.executeScript(`${script}\nPRAGMA user_version = ${version + index + 1};`),
    );
  }
}
