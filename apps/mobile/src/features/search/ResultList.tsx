import type { EntryRow } from '@lutrin/lexicon';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, QueryView, SectionLabel, StateView, VirtualList } from '../../components';
import type { ResultItem } from './resultItems';
import { ResultRow } from './ResultRow';
import { useSearchResults, type SearchResults } from './useSearchResults';

interface ResultListProps {
  query: string;
  selectedId?: number;
  /** Receives the query that found `row`, so that the callback need not change with each query. */
  onSelect(row: EntryRow, query: string): void;
}

export const ResultList = memo(function ResultList({
  query,
  ...props
}: ResultListProps): ReactElement {
  return (
    <QueryView query={useSearchResults(query)}>
      {(results) => <LoadedResults {...results} {...props} />}
    </QueryView>
  );
});

const LoadedResults = memo(function LoadedResults({
  query,
  items,
  error,
  selectedId,
  onSelect,
}: ResultListProps & SearchResults): ReactElement {
  const { t } = useTranslation('search');
  const listRef = useRef<FlashListRef<ResultItem>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);
  const selectRow = useCallback((row: EntryRow) => onSelect(row, query), [onSelect, query]);

  if (error)
    return (
      <StateView icon="info" title={t(`errors.${error}.title`)} body={t(`errors.${error}.body`)} />
    );
  if (items.length === 0)
    return <StateView icon="search" title={t('noResultTitle')} body={t('noResultBody')} />;

  return (
    <VirtualList
      ref={listRef}
      data={items}
      getItemType={(item) => item.type}
      renderItem={({ item }) => (
        <Column>
          {item.type === 'label' ? (
            <SectionLabel title={t(item.section)} />
          ) : (
            <ResultRow
              row={item.row}
              query={item.section === 'results' ? query : ''}
              isSelected={item.row.id === selectedId}
              onSelect={selectRow}
            />
          )}
        </Column>
      )}
    />
  );
});
