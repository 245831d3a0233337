import fs from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { Platform } from 'react-native';
import { InsufficientSpaceError } from '../../installContent';
import { openContentDatabase } from '../contentDatabase';
import { device, File, listFiles, Paths, resetDevice } from './fakeFileSystem';
import { openDatabaseAsync } from './fakeSqlite';

const mockDownloadAsset = jest.fn<Promise<string>, []>();

jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem'));
jest.mock('expo-sqlite', () => jest.requireActual('./fakeSqlite'));
jest.mock('expo-asset', () => {
  class Asset {
    static cachedAsset = new Asset();
    static fromModule = () => Asset.cachedAsset;
    localUri: string | null = null;
    async downloadAsync() {
      this.localUri ??= await mockDownloadAsset();
      return this;
    }
  }
  return { Asset };
});

const RESERVED_BYTE_COUNT = 20_000_000;
const assetBytes = new Database(':memory:')
  .exec("CREATE TABLE entries (lemma); INSERT INTO entries VALUES ('lutrin')")
  .serialize();

function writeFile(file: File, bytes = assetBytes) {
  fs.writeFileSync(file.path, bytes);
  return file.uri;
}

/** What expo-asset does in an Android release, and with Metro on both systems. */
function extractToCache(bytes = assetBytes) {
  return writeFile(new File(Paths.cache, 'ExponentAsset-0123.db'), bytes);
}

function openContent(version = 'v1') {
  const manifest = { version, byteCount: assetBytes.length };
  return openContentDatabase({ assetId: 1, manifest }, jest.fn());
}

function listWrittenPaths() {
  return [Paths.cache, Paths.document]
    .flatMap(listFiles)
    .map((file) => path.relative(device.rootPath, file.path));
}

beforeEach(() => {
  resetDevice();
  jest.replaceProperty(Platform, 'OS', 'android');
  mockDownloadAsset.mockReset().mockImplementation(async () => extractToCache());
});

test('Android moves the extracted asset to the documents directory', async () => {
  await openContent();
  expect(listWrittenPaths()).toEqual(['document/content/content-v1.db']);
});

test('iOS copies the read-only bundled asset to a directory that is not backed up', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  mockDownloadAsset.mockResolvedValue(writeFile(new File(Paths.bundle, 'content.db')));
  await openContent();
  expect(listWrittenPaths()).toEqual(['cache/content/content-v1.db']);
});

test('the installed database is readable and refuses writes', async () => {
  const database = await openContent();
  expect(await database.getAll('SELECT lemma FROM entries')).toEqual([{ lemma: 'lutrin' }]);
  await expect(database.getAll('DELETE FROM entries RETURNING lemma')).rejects.toMatchObject({
    code: 'SQLITE_READONLY',
  });
});

test("closing leaves FTS5's statements to SQLite", async () => {
  await openContent();
  expect(openDatabaseAsync.mock.lastCall?.[1].finalizeUnusedStatementsBeforeClosing).toBe(false);
});

test('a second launch does not extract the asset', async () => {
  await openContent();
  await openContent();
  expect(mockDownloadAsset).toHaveBeenCalledTimes(1);
});

test('a new version replaces the installed one', async () => {
  await openContent('v1');
  await openContent('v2');
  expect(listWrittenPaths()).toEqual(['document/content/content-v2.db']);
});

test('a retry after a truncated copy extracts the asset again', async () => {
  mockDownloadAsset.mockImplementationOnce(async () => extractToCache(assetBytes.subarray(0, 10)));
  await expect(openContent()).rejects.toThrow('has 10 bytes');
  await openContent();
  expect(listWrittenPaths()).toEqual(['document/content/content-v1.db']);
});

test('a failed extraction leaves no partial file in the cache', async () => {
  mockDownloadAsset.mockImplementationOnce(async () => {
    extractToCache(assetBytes.subarray(0, 10));
    throw new Error('Unable to download asset');
  });
  await expect(openContent()).rejects.toThrow('Unable to download asset');
  expect(listWrittenPaths()).toEqual([]);
});

test("a killed launch's partial file does not count against the free space", async () => {
  device.capacityByteCount = assetBytes.length + RESERVED_BYTE_COUNT;
  extractToCache(assetBytes.subarray(0, 10));
  await openContent();
  expect(listWrittenPaths()).toEqual(['document/content/content-v1.db']);
});

test('a full disk is reported before the extraction starts', async () => {
  device.capacityByteCount = RESERVED_BYTE_COUNT;
  await expect(openContent()).rejects.toThrow(InsufficientSpaceError);
  expect(mockDownloadAsset).not.toHaveBeenCalled();
});

test('the other cached assets are kept', async () => {
  writeFile(new File(Paths.cache, 'ExponentAsset-4567.ttf'));
  await openContent();
  expect(listWrittenPaths()).toContain('cache/ExponentAsset-4567.ttf');
});
