import { installContent, InsufficientSpaceError } from '../installContent';

const MANIFEST = { version: 'v2', byteCount: 300_000_000 };

function createDirectory(initialFiles = {}, capacity = 1_000_000_000) {
  const files = new Map<string, number>(Object.entries(initialFiles));
  const disk = { capacity };
  return {
    files,
    disk,
    listFileNames: () => [...files.keys()],
    getByteCount: (name: string) => files.get(name) ?? 0,
    getFreeByteCount: () => disk.capacity - [...files.values()].reduce((a, b) => a + b, 0),
    copyBundledContent: jest.fn(async (name: string) => void files.set(name, MANIFEST.byteCount)),
    renameFile: (name: string, newName: string) => {
      files.set(newName, files.get(name) ?? 0);
      files.delete(name);
    },
    deleteFile: (name: string) => void files.delete(name),
  };
}

test('the first launch copies the content under a versioned name', async () => {
  const directory = createDirectory();
  expect(await installContent(directory, MANIFEST, jest.fn())).toBe('content-v2.db');
  expect([...directory.files]).toEqual([['content-v2.db', MANIFEST.byteCount]]);
});

test('a later launch copies nothing', async () => {
  const directory = createDirectory({ 'content-v2.db': MANIFEST.byteCount });
  await installContent(directory, MANIFEST, jest.fn());
  expect(directory.copyBundledContent).not.toHaveBeenCalled();
});

test('a copy interrupted by a kill starts again', async () => {
  const directory = createDirectory({ 'content.partial': 12 });
  await installContent(directory, MANIFEST, jest.fn());
  expect([...directory.files]).toEqual([['content-v2.db', MANIFEST.byteCount]]);
});

test('an update replaces the older version, even when both do not fit', async () => {
  const directory = createDirectory({ 'content-v1.db': 290_000_000 }, 400_000_000);
  await installContent(directory, MANIFEST, jest.fn());
  expect(directory.listFileNames()).toEqual(['content-v2.db']);
});

test('a full disk reports the missing byte count', async () => {
  const installation = installContent(createDirectory({}, 200_000_000), MANIFEST, jest.fn());
  await expect(installation).rejects.toMatchObject({ missingByteCount: 120_000_000 });
});

test('a disk that fills during the copy is reported as full', async () => {
  const directory = createDirectory();
  directory.copyBundledContent.mockImplementation(async (name) => {
    directory.files.set(name, 50);
    directory.disk.capacity = 50;
    throw new Error('ENOSPC');
  });
  await expect(installContent(directory, MANIFEST, jest.fn())).rejects.toThrow(
    InsufficientSpaceError,
  );
});

test('a truncated copy is never installed', async () => {
  const directory = createDirectory();
  directory.copyBundledContent.mockImplementation(
    async (name) => void directory.files.set(name, 50),
  );
  await expect(installContent(directory, MANIFEST, jest.fn())).rejects.toThrow('50 bytes');
  expect(directory.listFileNames()).toEqual([]);
});
