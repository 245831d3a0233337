import { getEntries, type EntryRow } from '@lutrin/lexicon';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { addHistoryItem, listRecentItems, useUserQuery, useUserWrite } from '../../database';
import { useContentDatabase, useServices } from '../../services';

const RECENT_ITEM_COUNT = 10;

type RecordView = (entry: Pick<EntryRow, 'id' | 'lemma'>, query?: string) => void;

/** Returns a stable function that adds a history item. `query` defaults to the lemma. */
export function useRecordView(): RecordView {
  const { createUuid } = useServices();
  const writeHistory = useUserWrite('history');

  return useCallback(
    ({ id: entryId, lemma }, query) => {
      const item = {
        id: createUuid(),
        entryId,
        label: lemma,
        query: query || lemma,
        viewedAt: Date.now(),
      };
      void writeHistory((database) => addHistoryItem(database, item));
    },
    [createUuid, writeHistory],
  );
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
