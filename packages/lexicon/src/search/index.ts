export * from './indexKeys';
export { lookupToken } from './lookupToken';
export { getMeaningTerms } from './meaningTerms';
export { removeSeparators, splitWords } from './queryText';
export { foldCase } from './rankForms';
export { SEARCH_SCHEMA } from './schema';
export { searchByMeaning } from './searchByMeaning';
export { searchEntries } from './searchEntries';
export * from './types';
