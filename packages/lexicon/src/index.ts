export * from './conjugation';
export * from './content';
export * from './discoveries';
export * from './entries';
export * from './guides';
export * from './search';
export * from './text';
