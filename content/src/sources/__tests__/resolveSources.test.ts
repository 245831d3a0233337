import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { create } from 'tar';
import { createDirectory } from '../../__tests__/temporaryFiles';
import { listFiles } from '../../files';
import { fetchGitOrigin } from '../git';
import { SOURCE_MANIFEST } from '../manifest';
import { resolveSources } from '../resolveSources';
import type { GitOrigin, SourceDefinition } from '../types';

function createGitOrigin(): GitOrigin {
  const directory = createDirectory({ 'data/a.tsv': 'pinned', 'data/b.bin': '', 'README.md': '' });
  const env = { PATH: process.env.PATH } as NodeJS.ProcessEnv;
  const runGit = (...gitArguments: string[]) =>
    execFileSync(
      'git',
      ['-c', 'user.name=Test', '-c', 'user.email=test@example.com', ...gitArguments],
      { cwd: directory, env, encoding: 'utf8' },
    );
  runGit('init', '--quiet', '--initial-branch=main');
  runGit('config', 'uploadpack.allowFilter', 'true');
  runGit('add', '.');
  runGit('commit', '--quiet', '--message=Pinned');
  const commit = runGit('rev-parse', 'HEAD').trim();
  fs.writeFileSync(path.join(directory, 'data/a.tsv'), 'later');
  runGit('commit', '--quiet', '--all', '--message=Later');
  return {
    type: 'git',
    repository: `file://${directory}`,
    commit,
    paths: ['data/*.tsv'],
    archiveSha256: 'abc',
  };
}

function createMirror() {
  const mirrorDirectory = createDirectory();
  const file = path.join(mirrorDirectory, 'morphynet.tar.gz');
  create({ file, gzip: true, sync: true, cwd: createDirectory({ 'data/a.tsv': 'mirrored' }) }, [
    'data',
  ]);
  return {
    mirrorDirectory,
    archiveSha256: createHash('sha256').update(fs.readFileSync(file)).digest('hex'),
  };
}

async function resolveOrigin(origin: SourceDefinition['origin'], locations = {}) {
  const definition = { ...SOURCE_MANIFEST[0]!, name: 'morphynet' as const, origin };
  const { sources, failures } = await resolveSources([definition], {
    mirrorDirectory: createDirectory(),
    cacheDirectory: createDirectory(),
    textDirectory: createDirectory(),
    ...locations,
  });
  const contents = sources
    .flatMap(({ directory }) => listFiles(directory))
    .map((file) => fs.readFileSync(file, 'utf8'));
  return { contents, failures };
}

test('fetches only the listed paths, at the pinned commit', async () => {
  expect(await resolveOrigin(createGitOrigin())).toEqual({ contents: ['pinned'], failures: [] });
});

test('stops a fetch at its timeout', async () => {
  await expect(fetchGitOrigin(createGitOrigin(), createDirectory(), 1)).rejects.toThrow(
    'timed out after 0.001 s',
  );
});

test('prefers the mirror to the origin', async () => {
  const { mirrorDirectory, archiveSha256 } = createMirror();
  const { contents } = await resolveOrigin(
    { ...createGitOrigin(), archiveSha256 },
    { mirrorDirectory },
  );
  expect(contents).toEqual(['mirrored']);
});

test('refuses an archive with another checksum', async () => {
  const { failures } = await resolveOrigin(createGitOrigin(), createMirror());
  expect(failures).toEqual([
    { name: 'morphynet', reason: expect.stringContaining('expected abc') },
  ]);
});

test('serves a cached source when its origin is gone', async () => {
  const origin = createGitOrigin();
  const cacheDirectory = createDirectory();
  await resolveOrigin(origin, { cacheDirectory });
  const { contents } = await resolveOrigin(
    { ...origin, repository: `${origin.repository}/gone` },
    { cacheDirectory },
  );
  expect(contents).toEqual(['pinned']);
});

test('caches nothing after a failed fetch', async () => {
  const origin = createGitOrigin();
  const cacheDirectory = createDirectory();
  const { failures } = await resolveOrigin(
    { ...origin, commit: '0'.repeat(40) },
    { cacheDirectory },
  );
  expect(failures).toHaveLength(1);
  expect(fs.readdirSync(path.join(cacheDirectory, 'sources'))).toEqual([]);
});

describe('a Debian origin', () => {
  const origin = {
    type: 'debian' as const,
    packageName: 'stardict-test',
    paths: ['a.idx'],
    archiveSha256: 'abc',
  };

  test('gives the installed files', async () => {
    const { contents } = await resolveOrigin({
      ...origin,
      directory: createDirectory({ 'a.idx': 'installed' }),
    });
    expect(contents).toEqual(['installed']);
  });

  test('names the package to install', async () => {
    const { failures } = await resolveOrigin({ ...origin, directory: createDirectory() });
    expect(failures[0]?.reason).toContain('install the Debian package stardict-test');
  });
});

test('the manifest credits and pins every source', () => {
  for (const { title, credit, license, description, origin } of SOURCE_MANIFEST) {
    expect([title, credit, license, description]).toEqual(
      Array(4).fill(expect.stringMatching(/\S/)),
    );
    if (origin.type === 'git')
      expect(`${origin.commit} ${origin.archiveSha256}`).toMatch(/^[0-9a-f]{40} [0-9a-f]{64}$/);
  }
});
