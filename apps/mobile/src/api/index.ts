export * from './httpSyncClient';
export * from './syncClient';
