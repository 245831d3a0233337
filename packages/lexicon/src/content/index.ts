export * from './database';
export * from './schema';
export * from './types';
export * from './jsonSql';
