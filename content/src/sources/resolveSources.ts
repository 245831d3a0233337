import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { extract } from 'tar';
import { fetchGitOrigin } from './git';
import type { DebianOrigin, GitOrigin, ResolvedSource, SourceDefinition } from './types';

export interface SourceLocations {
  mirrorDirectory: string;
  cacheDirectory: string;
  textDirectory: string;
}

export interface SourceResolution {
  sources: ResolvedSource[];
  failures: { name: string; reason: string }[];
}

async function extractArchive(
  archivePath: string,
  expectedSha256: string,
  directory: string,
): Promise<void> {
  const actualSha256 = createHash('sha256').update(fs.readFileSync(archivePath)).digest('hex');
  if (actualSha256 !== expectedSha256) {
    throw new Error(`${archivePath} has SHA-256 ${actualSha256}, expected ${expectedSha256}`);
  }
  await extract({ file: archivePath, cwd: directory, strict: true });
}

function copyDebianFiles(origin: DebianOrigin, directory: string): void {
  for (const fileName of origin.paths) {
    const installedPath = path.join(origin.directory, fileName);
    if (!fs.existsSync(installedPath)) {
      throw new Error(
        `${installedPath} not found: install the Debian package ${origin.packageName}`,
      );
    }
    fs.copyFileSync(installedPath, path.join(directory, fileName));
  }
}

/** Returns the source's directory in the cache, filling it atomically from the mirror or the origin. */
async function cacheSource(
  name: string,
  origin: GitOrigin | DebianOrigin,
  { mirrorDirectory, cacheDirectory }: SourceLocations,
): Promise<string> {
  const directory = path.join(
    cacheDirectory,
    'sources',
    `${name}-${origin.archiveSha256.slice(0, 12)}`,
  );
  if (fs.existsSync(directory)) return directory;

  fs.mkdirSync(path.dirname(directory), { recursive: true });
  const temporaryDirectory = fs.mkdtempSync(`${directory}.tmp-`);
  const archivePath = path.join(mirrorDirectory, `${name}.tar.gz`);
  try {
    if (fs.existsSync(archivePath))
      await extractArchive(archivePath, origin.archiveSha256, temporaryDirectory);
    else if (origin.type === 'git') await fetchGitOrigin(origin, temporaryDirectory);
    else copyDebianFiles(origin, temporaryDirectory);
    // A concurrent build may have filled the cache meanwhile.
    if (!fs.existsSync(directory)) fs.renameSync(temporaryDirectory, directory);
  } finally {
    fs.rmSync(temporaryDirectory, { recursive: true, force: true });
  }
  return directory;
}

async function resolveSource(
  definition: SourceDefinition,
  locations: SourceLocations,
): Promise<ResolvedSource> {
  const { name, origin } = definition;
  if (origin.type === 'repository')
    return { definition, directory: locations.textDirectory, revision: '' };
  if (origin.type === 'npm') {
    const packagePath = require.resolve(`${name}/package.json`);
    const { version } = JSON.parse(fs.readFileSync(packagePath, 'utf8')) as { version: string };
    return { definition, directory: path.dirname(packagePath), revision: version };
  }
  return {
    definition,
    directory: await cacheSource(name, origin, locations),
    revision: origin.archiveSha256,
  };
}

export async function resolveSources(
  definitions: SourceDefinition[],
  locations: SourceLocations,
): Promise<SourceResolution> {
  const results = await Promise.all(
    definitions.map((definition) =>
      resolveSource(definition, locations).catch((error: Error) => ({
        name: definition.name,
        reason: error.message.trim(),
      })),
    ),
  );
  return {
    sources: results.filter((result) => 'definition' in result),
    failures: results.filter((result) => 'reason' in result),
  };
}

export function isDownloadedSource({ origin }: SourceDefinition): boolean {
  return origin.type === 'git' || origin.type === 'debian';
}
