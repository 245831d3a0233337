export { buildContent } from './pipeline/buildContent';
export type { BuildOptions, BuildResult, ContentMetadata } from './pipeline/buildContent';
export { openContentDatabase } from './openDatabase';
export type { ContentDatabase } from './openDatabase';
export { resolvePathArgument, runCommand } from './cli/runCommand';
export { DEFAULT_DATABASE_PATH } from './paths';
