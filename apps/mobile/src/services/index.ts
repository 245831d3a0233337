export * from './context';
export * from './installContent';
export type * from './types';
export * from './useContentQuery';
