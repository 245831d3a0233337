import { getSummary, type Summary } from '@lutrin/lexicon';
import type { UseQueryResult } from '@tanstack/react-query';
import { useContentQuery } from '../../services';

export function useSummary(entryId: number): UseQueryResult<Summary | null> {
  return useContentQuery(['summary', entryId], (database) => getSummary(database, entryId), {
    keepsPreviousData: true,
  });
}
