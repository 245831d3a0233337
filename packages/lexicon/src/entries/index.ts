export * from './entries';
export { getEntryFields, getEntryRowFields } from './entrySql';
export * from './pages';
export { SENSE_EXAMPLE_FIELDS } from './pageSql';
export * from './pageTypes';
export * from './summary';
