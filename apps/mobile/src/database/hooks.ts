import type { SqlDatabase } from '@lutrin/lexicon';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../components';
import { useRequiredContext } from '../services';
import type { PageRange, UserDatabase } from './userDatabase';

export const PAGE_SIZE = 100;

/** The first element of a query's key. A write refreshes every query of its scope. */
export type DataScope = 'favorites' | 'history' | 'settings' | 'gameSessions';
type UserQueryKey = readonly [DataScope, ...unknown[]];

export const UserDatabaseContext = createContext<UserDatabase | null>(null);

export function useUserDatabase(): UserDatabase {
  return useRequiredContext(UserDatabaseContext, 'UserDatabaseContext');
}

export async function invalidateScope(queryClient: QueryClient, scope: DataScope): Promise<void> {
  const filters = { queryKey: ['user', scope] };
  // Invalidation alone would keep the result of a first read that started before the write.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

export function useUserQuery<Result>(
  key: UserQueryKey,
  readData: (database: SqlDatabase) => Promise<Result>,
  initialData?: Result,
): UseQueryResult<Result> {
  const database = useUserDatabase();
  return useQuery({
    queryKey: ['user', ...key],
    queryFn: () => readData(database),
    initialData,
    staleTime: Infinity,
  });
}

function flattenPages<Row>({ pages }: { pages: Row[][] }): Row[] {
  return pages.flat();
}

interface PagedQuery<Row> {
  query: UseInfiniteQueryResult<Row[]>;
  loadNextPage(): void;
}

/** Reads a long list a page at a time. `readPage` must return one row for each row in its range. */
export function usePagedUserQuery<Row>(
  key: UserQueryKey,
  readPage: (database: SqlDatabase, range: PageRange) => Promise<Row[]>,
): PagedQuery<Row> {
  const database = useUserDatabase();
  const query = useInfiniteQuery({
    queryKey: ['user', ...key],
    queryFn: ({ pageParam }) => readPage(database, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, offset) =>
      lastPage.length === PAGE_SIZE ? offset + PAGE_SIZE : null,
    select: flattenPages<Row>,
    staleTime: Infinity,
  });
  async function loadNextPage(): Promise<void> {
    // Cancelling a refresh in progress would keep the stale pages, so it is awaited instead.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }
  return { query, loadNextPage: () => void (query.hasNextPage && loadNextPage()) };
}

/** Resolves to whether the write succeeded. It never rejects: a failure is shown in a toast. */
export type WriteUserData = (write: (database: UserDatabase) => Promise<void>) => Promise<boolean>;

export function useUserWrite(scope: DataScope): WriteUserData {
  const { t } = useTranslation();
  const database = useUserDatabase();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  return useCallback(
    async (write) => {
      try {
        await write(database);
      } catch {
        showToast({ message: t('writeFailed'), isError: true });
        return false;
      }
      await invalidateScope(queryClient, scope);
      return true;
    },
    [database, queryClient, scope, showToast, t],
  );
}
