import type { UserDatabaseFile } from '../services';
import { migrateDatabase } from './migrations';
import { createUserDatabase, getOneRow, type UserDatabase } from './userDatabase';

/** SQLite's messages for SQLITE_NOTADB and SQLITE_CORRUPT: expo-sqlite exposes no result code. */
const CORRUPTION_PATTERN =
  /file is not a database|disk image is malformed|malformed database schema/;

class IntegrityError extends Error {}

export interface OpenedUserDatabase {
  userDatabase: UserDatabase;
  /** True when a corrupt file was renamed and an empty database replaced it. */
  wasQuarantined: boolean;
}

async function openAndMigrate(file: UserDatabaseFile): Promise<UserDatabase> {
  const connection = await file.open();
  try {
    const database = createUserDatabase(connection);
    const { quick_check: report } = await getOneRow<{ quick_check: string }>(
      database,
      'PRAGMA quick_check(1)',
    );
    if (report !== 'ok') throw new IntegrityError(`PRAGMA quick_check reported: ${report}`);
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** Only corruption quarantines the file. A full disk or a newer schema rejects and leaves it intact. */
export async function openUserDatabase(file: UserDatabaseFile): Promise<OpenedUserDatabase> {
  try {
    return { userDatabase: await openAndMigrate(file), wasQuarantined: false };
  } catch (error) {
    if (!(error instanceof IntegrityError) && !CORRUPTION_PATTERN.test(String(error))) throw error;
    await file.quarantine();
    return { userDatabase: await openAndMigrate(file), wasQuarantined: true };
  }
}
