import { getEntries, type EntryRow } from '@lutrin/lexicon';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { addHistoryItem, listRecentItems, useUserQuery, useUserWrite } from '../../database';
import { useContentDatabase, useServices } from '../../services';

const RECENT_ITEM_COUNT = 10;

/** Adds a history item each time that the component shows another entry. */
export function useRecordView({ id: entryId, lemma }: EntryRow, query = ''): void {
  const { createUuid } = useServices();
  const writeHistory = useUserWrite('history');
  useEffect(() => {
    const item = {
      id: createUuid(),
      entryId,
      label: lemma,
      query: query || lemma,
      viewedAt: Date.now(),
    };
    void writeHistory((database) => addHistoryItem(database, item));
  }, [createUuid, entryId, lemma, query, writeHistory]);
}

/** The ten entries viewed last, without those that this content version lacks. */
export function useRecentEntries(): UseQueryResult<EntryRow[]> {
  const contentDatabase = useContentDatabase();
  return useUserQuery(['history', 'recent'], async (database) => {
    const items = await listRecentItems(database, RECENT_ITEM_COUNT);
    return getEntries(
      contentDatabase,
      items.map(({ entryId }) => entryId),
    );
  });
}
