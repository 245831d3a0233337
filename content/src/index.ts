export { buildContent } from './pipeline/buildContent';
export type { BuildOptions, BuildResult, ContentMetadata } from './pipeline/buildContent';
export { openContentDatabase } from './openDatabase';
export type { ContentDatabase } from './openDatabase';
