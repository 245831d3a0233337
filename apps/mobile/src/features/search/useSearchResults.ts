import { searchByMeaning, searchEntries, type SearchResponse } from '@lutrin/lexicon';
import type { UseQueryResult } from '@tanstack/react-query';
import { useContentQuery } from '../../services';
import { createResultItems, type ResultItem } from './resultItems';

export interface SearchResults {
  query: string;
  items: ResultItem[];
  error: SearchResponse['error'];
}

export function useSearchResults(query: string): UseQueryResult<SearchResults> {
  return useContentQuery(
    ['search', query],
    async (database) => {
      const [response, meanings] = await Promise.all([
        searchEntries(database, query),
        searchByMeaning(database, query),
      ]);
      return { query, items: createResultItems(response, meanings), error: response.error };
    },
    { keepsPreviousData: true },
  );
}
