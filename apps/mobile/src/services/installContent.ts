export interface ContentManifest {
  version: string;
  byteCount: number;
}

/** The directory that holds the installed content, and nothing else. */
export interface ContentDirectory {
  listFileNames(): string[];
  getByteCount(fileName: string): number;
  getFreeByteCount(): number;
  copyBundledContent(fileName: string): Promise<void>;
  renameFile(fileName: string, newFileName: string): void;
  deleteFile(fileName: string): void;
}

export class InsufficientSpaceError extends Error {
  constructor(readonly missingByteCount: number) {
    super(`Installing the content needs ${missingByteCount} more free bytes`);
  }
}

const TEMPORARY_FILE_NAME = 'content.partial';
/** Left free so that the user database can still be written. */
const RESERVED_BYTE_COUNT = 20_000_000;

function assertFreeSpace(directory: ContentDirectory, manifest: ContentManifest): void {
  const missingByteCount = manifest.byteCount + RESERVED_BYTE_COUNT - directory.getFreeByteCount();
  if (missingByteCount > 0) throw new InsufficientSpaceError(missingByteCount);
}

function deleteOtherFiles(directory: ContentDirectory, keptFileName?: string): void {
  for (const fileName of directory.listFileNames()) {
    if (fileName !== keptFileName) directory.deleteFile(fileName);
  }
}

/** Returns the name of the installed file. That name only ever refers to a complete copy. */
export async function installContent(
  directory: ContentDirectory,
  manifest: ContentManifest,
  onInstallStart: () => void,
): Promise<string> {
  const fileName = `content-${manifest.version}.db`;
  // Older versions go first: this release cannot read them, and the copy needs their space.
  deleteOtherFiles(directory, fileName);
  if (directory.listFileNames().includes(fileName)) return fileName;

  assertFreeSpace(directory, manifest);
  onInstallStart();
  try {
    await directory.copyBundledContent(TEMPORARY_FILE_NAME);
    const byteCount = directory.getByteCount(TEMPORARY_FILE_NAME);
    if (byteCount !== manifest.byteCount) {
      throw new Error(`The content copy has ${byteCount} bytes; expected ${manifest.byteCount}`);
    }
  } catch (error) {
    deleteOtherFiles(directory);
    assertFreeSpace(directory, manifest);
    throw error;
  }
  directory.renameFile(TEMPORARY_FILE_NAME, fileName);
  return fileName;
}
