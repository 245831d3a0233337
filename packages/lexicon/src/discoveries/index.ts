export * from './discoveries';
export * from './game';
export * from './schema';
