import type { SqlDatabase } from '@lutrin/lexicon';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { installContent, type ContentDirectory, type ContentManifest } from '../installContent';
import { openSqliteFile } from './sqliteFile';

export interface BundledContent {
  assetId: number;
  manifest: ContentManifest;
}

/** An interrupted extraction leaves a partial file in the cache, which takes the next one's space. */
function deleteExtractedAssets(): void {
  for (const item of Paths.cache.list()) {
    if (item.name.endsWith('.db')) item.delete();
  }
}

async function copyAsset(assetId: number, destination: File): Promise<void> {
  // A new instance, since a cached one would still point at the file moved by an earlier attempt.
  const { name, type, hash, uri } = Asset.fromModule(assetId);
  try {
    const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
    if (!localUri) throw new Error(`Asset ${uri} has no localUri after downloadAsync`);
    const source = new File(localUri);
    // Android extracts the asset to the cache, and moving it leaves no second copy. On iOS it is in the bundle.
    if (source.uri.startsWith(Paths.cache.uri)) await source.move(destination);
    else await source.copy(destination);
  } finally {
    deleteExtractedAssets();
  }
}

function createContentDirectory(directory: Directory, assetId: number): ContentDirectory {
  return {
    listFileNames: () => directory.list().map((item) => item.name),
    getByteCount: (fileName) => new File(directory, fileName).size,
    getFreeByteCount: () => Paths.availableDiskSpace,
    copyBundledContent: (fileName) => copyAsset(assetId, new File(directory, fileName)),
    // Before Android 8, `rename` copies the file, whereas `moveSync` is atomic.
    renameFile: (fileName, newFileName) =>
      new File(directory, fileName).moveSync(new File(directory, newFileName)),
    deleteFile: (fileName) => new File(directory, fileName).delete(),
  };
}

export async function openContentDatabase(
  { assetId, manifest }: BundledContent,
  onInstallStart: () => void,
): Promise<SqlDatabase> {
  // iOS backs up the documents directory, which must not hold data that the app can restore itself.
  const directory = new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'content');
  directory.create({ idempotent: true });
  deleteExtractedAssets();
  const fileName = await installContent(
    createContentDirectory(directory, assetId),
    manifest,
    onInstallStart,
  );
  const database = await openSqliteFile(directory, fileName);
  // 16 MB of page cache, as in the benchmarks: the default of 2 MB is smaller than the search tables.
  await database.executeScript('PRAGMA query_only = ON; PRAGMA cache_size = -16000');
  return database;
}
