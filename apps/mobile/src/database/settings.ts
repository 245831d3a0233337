import type { SqlDatabase } from '@lutrin/lexicon';
import type { ThemePreference } from '../theme';
import { pruneHistory } from './history';
import { getOneRow, type UserDatabase } from './userDatabase';

export interface Settings {
  historyLimit: number;
  theme: ThemePreference;
  /** From 0.5 to 2. */
  textScale: number;
}

export function getSettings(database: SqlDatabase): Promise<Settings> {
  return getOneRow(
    database,
    'SELECT history_limit AS historyLimit, theme, text_scale AS textScale FROM settings',
  );
}

/** A lower `historyLimit` prunes the history in the same transaction. */
export function updateSettings(
  database: UserDatabase,
  { historyLimit, theme, textScale }: Partial<Settings>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.run(
      `UPDATE settings SET history_limit = coalesce(?, history_limit), theme = coalesce(?, theme),
        text_scale = coalesce(?, text_scale)`,
      [historyLimit ?? null, theme ?? null, textScale ?? null],
    );
    await pruneHistory(transaction);
  });
}
