import fs from 'node:fs';
import { userDatabaseFile } from '../userDatabaseFile';
import { File, Paths, resetDevice } from './fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem'));
jest.mock('expo-sqlite', () => jest.requireActual('./fakeSqlite'));

function listDocumentNames() {
  return Paths.document.list().map((item) => item.name);
}

beforeEach(resetDevice);

test('rows persist in the file that the backup rules name', async () => {
  const database = await userDatabaseFile.open();
  await database.executeScript('CREATE TABLE favorites (ref_id INTEGER)');
  await database.run('INSERT INTO favorites VALUES (?)', [2 ** 52 - 1]);
  await database.close();
  const reopenedDatabase = await userDatabaseFile.open();
  expect(await reopenedDatabase.getAll('SELECT ref_id FROM favorites')).toEqual([
    { ref_id: 2 ** 52 - 1 },
  ]);
  expect(listDocumentNames()).toEqual(['user.db']);
});

test('quarantine renames the database together with its journal', async () => {
  for (const fileName of ['user.db', 'user.db-journal'])
    fs.writeFileSync(new File(Paths.document, fileName).path, 'corrupt');
  await userDatabaseFile.quarantine();
  const [databaseName, journalName] = listDocumentNames().sort();
  expect(databaseName).toMatch(/^user-damaged-\d+\.db$/);
  expect(journalName).toBe(`${databaseName}-journal`);
});
