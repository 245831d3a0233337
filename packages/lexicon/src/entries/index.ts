export * from './entries';
export { getEntryFields, getEntryRowFields } from './entrySql';
export * from './pages';
export * from './pageTypes';
export * from './summary';
