import fs from 'node:fs';
import path from 'node:path';
import { buildContent } from '../pipeline/buildContent';
import type { BuildOptions } from '../pipeline/buildContent';
import { SOURCE_MANIFEST } from '../sources/manifest';
import { createEditedEntry } from './lexiconFixtures';
import { createDirectory } from './temporaryFiles';

const OWN_SOURCES = SOURCE_MANIFEST.filter(({ name }) => name === 'lutrin');
const ENTRIES = [createEditedEntry('table', 'n.f.'), createEditedEntry('aller', 'v.')];

function createOptions(overrides: Partial<BuildOptions> = {}) {
  return {
    outputPath: path.join(createDirectory(), 'content.db'),
    textDirectory: createDirectory({ 'entries/a.yaml': ENTRIES }),
    mirrorDirectory: createDirectory(),
    cacheDirectory: createDirectory(),
    manifest: OWN_SOURCES,
    stageNames: ['definitions', 'etymologies', 'usage-notes'],
    ...overrides,
  };
}

test('writes the same bytes for the same inputs', async () => {
  const [first, second] = [createOptions(), createOptions()];
  await buildContent(first);
  await buildContent(second);
  expect(fs.readFileSync(first.outputPath).equals(fs.readFileSync(second.outputPath))).toBe(true);
});

test('writes the version and size beside the database', async () => {
  const options = createOptions();
  const { version } = await buildContent(options);
  const metadata = JSON.parse(fs.readFileSync(options.outputPath.replace(/db$/, 'json'), 'utf8'));
  expect(metadata).toEqual({ version, byteCount: fs.statSync(options.outputPath).size });
});

test('does nothing when its inputs are unchanged', async () => {
  const options = createOptions();
  const first = await buildContent(options);
  expect(await buildContent(options)).toEqual({ ...first, wasUpToDate: true });
});

test('builds a new version when an entry changes', async () => {
  const options = createOptions();
  const first = await buildContent(options);
  fs.writeFileSync(
    path.join(options.textDirectory, 'entries/a.yaml'),
    JSON.stringify(ENTRIES.slice(1)),
  );
  const second = await buildContent(options);
  expect(second.wasUpToDate).toBe(false);
  expect(second.version).not.toBe(first.version);
});

test('keeps the previous database when a strict build finds a broken link', async () => {
  const options = createOptions();
  await buildContent(options);
  const previousBytes = fs.readFileSync(options.outputPath);
  const textDirectory = createDirectory({
    'usage-notes/a.yaml': [{ type: 'other', words: ['absent'], text: 'Note.' }],
  });
  await expect(buildContent({ ...options, textDirectory, isStrict: true })).rejects.toThrow(
    '"absent" has no entry',
  );
  expect(fs.readFileSync(options.outputPath).equals(previousBytes)).toBe(true);
  expect(fs.readdirSync(path.dirname(options.outputPath))).toEqual(['content.db', 'content.json']);
});

test('refuses an unknown stage', async () => {
  await expect(buildContent(createOptions({ stageNames: ['absent'] }))).rejects.toThrow(
    'Unknown stage "absent"',
  );
});

describe('a missing source', () => {
  const origin = {
    type: 'debian' as const,
    packageName: 'absent',
    directory: createDirectory(),
    paths: ['a'],
    archiveSha256: 'abc',
  };
  const manifest = [...OWN_SOURCES, { ...OWN_SOURCES[0]!, name: 'littre' as const, origin }];

  test('is named in a warning and left out', async () => {
    const log = jest.fn();
    const { byteCount } = await buildContent(createOptions({ manifest, log }));
    expect(log).toHaveBeenCalledWith(
      expect.stringContaining('Warning: Source "littre" is unavailable'),
    );
    expect(byteCount).toBeGreaterThan(0);
  });

  test('fails a strict build', async () => {
    await expect(buildContent(createOptions({ manifest, isStrict: true }))).rejects.toThrow(
      'Source "littre" is unavailable',
    );
  });
});
