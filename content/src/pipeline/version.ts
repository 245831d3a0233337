import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { listFiles } from '../files';
import { REPOSITORY_DIRECTORY } from '../paths';
import type { ResolvedSource } from '../sources/types';
import type { Stage } from './types';

const CODE_DIRECTORIES = ['content/src', 'packages/lexicon/src'];
const TEXT_DIRECTORIES = [
  'entries',
  'usage-notes',
  'proper-nouns',
  'guides',
  'cooccurrences',
  'littre',
];
const IGNORED_PATH_PATTERN = /(?:^|\/)(?:__tests__\/|extractor\/|\.)/;
const VERSION_LENGTH = 16;

/** Returns a hash of everything that determines the database. */
export function computeVersion(
  sources: ResolvedSource[],
  stages: Stage[],
  textDirectory: string,
): string {
  const hash = createHash('sha256');
  function hashFiles(rootDirectory: string, directories: string[]): void {
    for (const filePath of directories.flatMap((name) =>
      listFiles(path.join(rootDirectory, name)),
    )) {
      const relativePath = path.relative(rootDirectory, filePath).replaceAll(path.sep, '/');
      if (IGNORED_PATH_PATTERN.test(relativePath)) continue;
      hash.update(`\0${relativePath}\0`).update(fs.readFileSync(filePath));
    }
  }

  hash.update(sources.map(({ definition, revision }) => `${definition.name}@${revision}`).join());
  hash.update(stages.map((stage) => stage.name).join());
  hashFiles(REPOSITORY_DIRECTORY, CODE_DIRECTORIES);
  hashFiles(textDirectory, TEXT_DIRECTORIES);
  return hash.digest('hex').slice(0, VERSION_LENGTH);
}
