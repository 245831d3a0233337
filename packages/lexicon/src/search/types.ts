import type { Entry, EntryRow } from '../content';

export type SearchError = 'wildcardOnly' | 'queryTooLong';

export interface SearchResponse {
  results: EntryRow[];
  suggestions: EntryRow[];
  error: SearchError | null;
}

export interface TokenLookup {
  results: Entry[];
  suggestions: EntryRow[];
}
