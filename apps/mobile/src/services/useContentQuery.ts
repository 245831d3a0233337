import type { SqlDatabase } from '@lutrin/lexicon';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useContentDatabase } from './context';

interface ContentQueryOptions {
  /** Shows the previous key's data until the new key's data arrives. */
  keepsPreviousData?: boolean;
}

/** Reads the content database. Results are cached by `key`, so a slow read never overwrites a newer one. */
export function useContentQuery<Result>(
  key: readonly unknown[],
  readContent: (database: SqlDatabase) => Promise<Result>,
  { keepsPreviousData = false }: ContentQueryOptions = {},
): UseQueryResult<Result> {
  const database = useContentDatabase();
  return useQuery({
    queryKey: ['content', ...key],
    queryFn: () => readContent(database),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    staleTime: Infinity,
  });
}
