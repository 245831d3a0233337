import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import {
  createTemporaryPath,
  createUserDatabaseFile,
  openSqliteFile,
} from '../../../test/sqliteFile';
import { addFavorite, countFavorites } from '../favorites';
import { listPendingFavorites } from '../favoriteSync';
import { migrateDatabase, MIGRATIONS, NewerSchemaError } from '../migrations';
import { openUserDatabase } from '../openUserDatabase';
import { getSettings } from '../settings';
import { createUserDatabase } from '../userDatabase';

const FAVORITE = { kind: 'word', refId: 1, label: 'table', id: 'a' } as const;
const PAGE_BYTE_COUNT = 4096;
let filePath: string;

const openFile = () => openUserDatabase(createUserDatabaseFile(filePath));
const openUnmigrated = () => createUserDatabase(openSqliteFile(filePath));

beforeEach(() => {
  filePath = createTemporaryPath('user.db');
});

describe('migrations', () => {
  test('a new file gets the latest version and the default settings', async () => {
    const { userDatabase } = await openFile();
    expect(await userDatabase.getAll('PRAGMA user_version')).toEqual([
      { user_version: MIGRATIONS.length },
    ]);
    expect(await getSettings(userDatabase)).toEqual({
      historyLimit: 500,
      theme: 'system',
      textScale: 1,
    });
  });

  test('a second launch keeps the data', async () => {
    await addFavorite((await openFile()).userDatabase, FAVORITE, 0);
    expect(await countFavorites((await openFile()).userDatabase)).toEqual({ word: 1, article: 0 });
  });

  test('version 2 makes the favourites of version 1 pending', async () => {
    const database = openUnmigrated();
    await migrateDatabase(database, MIGRATIONS.slice(0, 1));
    await database.run(`INSERT INTO favorites VALUES ('word', 1, 'a', 'table', 5, 5, 0)`);
    const { userDatabase } = await openFile();
    expect(await listPendingFavorites(userDatabase, 9, [])).toMatchObject([FAVORITE]);
  });

  test('a failed script leaves the previous version complete', async () => {
    const database = openUnmigrated();
    const scripts = ['CREATE TABLE first (a);', 'CREATE TABLE second (a); INVALID;'];
    await expect(migrateDatabase(database, scripts)).rejects.toBeDefined();
    expect(await database.getAll('SELECT name FROM sqlite_schema')).toEqual([{ name: 'first' }]);
    expect(await database.getAll('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
  });

  test('a file from a newer release is refused and left intact', async () => {
    await (await openFile()).userDatabase.run('PRAGMA user_version = 99');
    const bytes = readFileSync(filePath);
    await expect(openFile()).rejects.toThrow(NewerSchemaError);
    expect(readFileSync(filePath).equals(bytes)).toBe(true);
  });
});

describe('corruption', () => {
  test.each([
    ['header', (bytes: Buffer) => bytes.fill(7, 0, 100)],
    ['table page', (bytes: Buffer) => bytes.fill(7, PAGE_BYTE_COUNT, 2 * PAGE_BYTE_COUNT)],
    ['length', (bytes: Buffer) => bytes.subarray(0, 2 * PAGE_BYTE_COUNT)],
  ])('a file with a corrupt %s is quarantined byte for byte', async (_part, corruptBytes) => {
    await addFavorite((await openFile()).userDatabase, FAVORITE, 0);
    const bytes = corruptBytes(readFileSync(filePath));
    writeFileSync(filePath, bytes);
    const { userDatabase, wasQuarantined } = await openFile();
    expect([wasQuarantined, await countFavorites(userDatabase)]).toEqual([
      true,
      { word: 0, article: 0 },
    ]);
    expect(readFileSync(`${filePath}.damaged`).equals(bytes)).toBe(true);
  });

  test('a full disk is not corruption', async () => {
    const file = createUserDatabaseFile(filePath);
    const connection = await file.open();
    await connection.executeScript('PRAGMA max_page_count = 2');
    await expect(openUserDatabase({ ...file, open: async () => connection })).rejects.toMatchObject(
      {
        code: 'SQLITE_FULL',
      },
    );
    expect(existsSync(`${filePath}.damaged`)).toBe(false);
    expect((await openFile()).wasQuarantined).toBe(false);
  });
});

test('a write made during a failing transaction is not rolled back with it', async () => {
  const { userDatabase } = await openFile();
  const failure = userDatabase.runTransaction(async (transaction) => {
    await transaction.run('UPDATE settings SET history_limit = 1');
    throw new Error('Simulated failure');
  });
  const write = addFavorite(userDatabase, FAVORITE, 0);
  await expect(failure).rejects.toThrow('Simulated failure');
  await write;
  expect((await getSettings(userDatabase)).historyLimit).toBe(500);
  expect((await countFavorites(userDatabase)).word).toBe(1);
});
