export * from './routes';
export * from './links';
