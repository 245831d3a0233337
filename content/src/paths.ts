import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
export const TEXT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'content');
export const CACHE_DIRECTORY = path.join(TEXT_DIRECTORY, 'build');
export const DEFAULT_MIRROR_DIRECTORY = path.resolve(
  REPOSITORY_DIRECTORY,
  '../shared/content-sources',
);
export const DEFAULT_DATABASE_PATH = path.join(
  REPOSITORY_DIRECTORY,
  'apps/mobile/assets/content/content.db',
);
