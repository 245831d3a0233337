export { buildContent } from './pipeline/buildContent';
export type { BuildOptions, BuildResult, ContentMetadata } from './pipeline/buildContent';
