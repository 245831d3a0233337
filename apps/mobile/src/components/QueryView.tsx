import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { RowsSkeleton } from './Skeleton';
import { NotFoundView, ReadErrorView } from './StateView';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data | null>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders the loading, error and not-found (null) states of `query`, or else its data. */
export function QueryView<Data>({
  query,
  skeleton = <RowsSkeleton />,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.isError) return <ReadErrorView onRetry={() => void query.refetch()} />;
  if (query.data === undefined) return skeleton;
  if (query.data === null) return <NotFoundView />;
  return children(query.data);
}
