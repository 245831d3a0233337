export * from './conjugation';
export * from './content';
export * from './entries';
export * from './search';
export * from './text';
